import { isDay } from '../days';

// Not the end of "overdue:", nor a part of a web address.
const DUE = /(?<![\w/=])due: ?(\d{4}-\d\d-\d\d)(?!\w|-\d)/gi;
const WRAPPERS = [
  ['(', ')'],
  ['**', '**'],
];

/** The first `due:2027-01-15` in an action's text that names a real day, as `{ day, from, to }`. */
export function findDue(text) {
  if (!text.includes(':')) return null;
  for (const { 0: mark, 1: day, index } of text.matchAll(DUE)) {
    if (isDay(day)) return { day, from: index, to: index + mark.length };
  }
  return null;
}

/** The mark with what would be left over without it: a space, and brackets around nothing. */
export function withSurroundings(text, { from, to }) {
  for (const [opening, closing] of WRAPPERS) {
    if (text.endsWith(opening, from) && text.startsWith(closing, to)) {
      from -= opening.length;
      to += closing.length;
    }
  }
  if (text[from - 1] === ' ') return { from: from - 1, to };
  return { from, to: text[to] === ' ' ? to + 1 : to };
}

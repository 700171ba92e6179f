import { findDue, withSurroundings } from './dueMark';
import { readLines } from './lines';

const STARS = /\*+/g;
const SPACE = /\s/;
// Stars inside a formula or a word, as in x**2 + y**2, are no marks. Only Latin letters count,
// because Chinese and Japanese put no space around a bold word.
const BEFORE_POWER = /[A-Za-z\d)]/;
const WORD_GOES_ON = /[A-Za-z\d]/;

/** Each `**` that opens or closes bold words, as `{ from, to }`. */
function findBoldMarks(text) {
  const marks = [];
  if (!text.includes('**')) return marks;
  let opening = null;
  for (const { 0: stars, index: from } of text.matchAll(STARS)) {
    if (stars.length !== 2) continue;
    const mark = { from, to: from + 2 };
    const before = text[from - 1] ?? ' ';
    const after = text[mark.to] ?? ' ';
    if (opening && !SPACE.test(before) && !WORD_GOES_ON.test(after)) {
      marks.push(opening, mark);
      opening = null;
    } else if (!SPACE.test(after) && !BEFORE_POWER.test(before)) {
      opening = mark;
    }
  }
  return marks;
}

/**
 * A line's words as they are drawn: `{ text, start, isBold }`, where `start` is the place of `text`
 * in the body. An action's due day is left out, or, given `wordDue(day)`, is a span with `isDue`.
 */
export function spansOf({ kind, text, textStart }, wordDue) {
  const marks = findBoldMarks(text);
  const due = kind === 'action' && findDue(text);
  if (due) {
    marks.push(wordDue ? due : { ...due, ...withSurroundings(text, due) });
    marks.sort((a, b) => a.from - b.from);
  }
  const spans = [];
  let place = 0;
  let isBold = false;
  const keepUpTo = (end) =>
    end > place && spans.push({ text: text.slice(place, end), start: textStart + place, isBold });
  for (const { from, to, day } of marks) {
    keepUpTo(from);
    place = Math.max(place, to);
    if (!day) isBold = !isBold;
    else if (wordDue) spans.push({ text: wordDue(day), start: textStart + from, isDue: true });
  }
  keepUpTo(text.length);
  return spans;
}

export const joinSpans = (spans) => spans.map(({ text }) => text).join('');

/** A line as it is read aloud or searched: no marks and no due day. */
export const wordsOf = (line) => joinSpans(spansOf(line)).trim();

/** The parts of `spans` that lie between two places in the body. */
export const spansBetween = (spans, from, to) =>
  spans
    .filter(({ text, start }) => start < to && start + text.length > from)
    .map(({ text, start, isBold }) => ({
      text: text.slice(Math.max(0, from - start), to - start),
      start: Math.max(from, start),
      isBold,
    }));

/** Where the body holds the character at `offset` in the drawn `spans`. Null past their end. */
export function placeInBody(spans, offset) {
  let left = offset;
  for (const { text, start } of spans) {
    if (left < text.length) return start + left;
    left -= text.length;
  }
  return null;
}

/** Whether the body is drawn otherwise than it is typed. */
export const hasMarks = (body) =>
  readLines(body).some(({ kind, text }) => kind !== 'plain' || findBoldMarks(text).length > 0);

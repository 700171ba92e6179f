import { findDue, withSurroundings } from './dueMark';
import { BOX, lineAround } from './lines';
import { wordsOf } from './spans';

const EVERY_ACTION = new RegExp(String.raw`^[ \t]*${BOX}(.+)`, 'gm');

/** An action's line as `{ start, text, words, isDone, due }`. `due` is a day, or null. */
export const actionOf = ({ start, text, isDone }) => ({
  start,
  text,
  words: wordsOf({ kind: 'action', text, textStart: 0 }),
  isDone,
  due: findDue(text)?.day ?? null,
});

/** Every action, as `actionOf` gives it. A box with no words is nothing to do, and is left out. */
export const listActions = (body) =>
  Array.from(body.matchAll(EVERY_ACTION), (match) =>
    actionOf({ start: match.index, text: match[2], isDone: match[1] !== ' ' }),
  ).filter(({ words }) => words);

// An action is known by its `start` and `text`. These give null once it has moved or changed.

function findAction(body, { start, text }) {
  const line = lineAround(body, start);
  return line.kind === 'action' && line.start === start && line.text === text ? line : null;
}

/** The body with one box ticked or unticked. */
export function withTick(body, action, isDone) {
  const line = findAction(body, action);
  if (!line) return null;
  if (line.isDone === isDone) return body;
  const inside = line.textStart - 'x] '.length;
  return body.slice(0, inside) + (isDone ? 'x' : ' ') + body.slice(inside + 1);
}

function textWithDue(text, day) {
  const due = findDue(text);
  if (due) return text.slice(0, due.to - due.day.length) + day + text.slice(due.to);
  const words = text.trimEnd();
  return `${words} due:${day}${text.slice(words.length)}`;
}

// A second mark goes too, or it would become the due day.
function textWithoutDue(text) {
  let kept = '';
  let rest = text;
  for (let due = findDue(rest); due; due = findDue(rest)) {
    const { from, to } = withSurroundings(rest, due);
    kept += rest.slice(0, from);
    rest = rest.slice(to);
  }
  return kept + rest;
}

/** The body with one action due on `day`, or on no day if that is null. */
export function withDue(body, action, day) {
  const line = findAction(body, action);
  if (!line) return null;
  const text = day ? textWithDue(line.text, day) : textWithoutDue(line.text);
  return body.slice(0, line.textStart) + text + body.slice(line.end);
}

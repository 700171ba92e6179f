// A note's body is plain text. A mark at the start of a line makes it a heading, an item or an action.

export const BOX = String.raw`(?:[-*] )?\[([ xX])\] `;
const MARK = new RegExp(String.raw`(#{1,3}) |([ \t]*)(?:${BOX}|([-*•]|\d{1,3}[.)]) )`, 'y');
const LINE_BREAK = /\r\n|[\r\n\u2028\u2029]/g;
// Deeper items would leave a phone no room for their words.
const MAX_DEPTH = 5;

function matchFrom(pattern, text, place) {
  pattern.lastIndex = place;
  return pattern.exec(text);
}

/** A tab or two spaces make a step, and so do one space and the three under "1. ". */
const depthOf = (indent) =>
  indent ? Math.min(MAX_DEPTH, Math.floor(indent.replaceAll('\t', '  ').length / 2) || 1) : 0;

function styleOf(mark) {
  if (!mark) return { kind: 'plain', indent: '', depth: 0 };
  const [, hashes, indent, inside, marker] = mark;
  if (hashes) return { kind: 'heading', indent: '', depth: 0, level: hashes.length };
  return marker
    ? { kind: 'item', indent, depth: depthOf(indent), marker }
    : { kind: 'action', indent, depth: depthOf(indent), isDone: inside !== ' ' };
}

/**
 * The line that begins at `start`, as `{ kind, indent, depth, start, textStart, end, next, text }`.
 * `text` is what was typed after the mark, and `next` is where the next line begins.
 * A 'heading' has a `level`, an 'item' its `marker` and an 'action' `isDone`. The rest are 'plain'.
 */
export function readLine(body, start) {
  const mark = matchFrom(MARK, body, start);
  const textStart = start + (mark?.[0].length ?? 0);
  const lineBreak = matchFrom(LINE_BREAK, body, textStart);
  const end = lineBreak?.index ?? body.length;
  const next = end + (lineBreak?.[0].length ?? 0);
  return Object.assign(styleOf(mark), {
    start,
    textStart,
    end,
    next,
    text: body.slice(textStart, end),
  });
}

function* eachLine(body) {
  for (let start = 0; start < body.length;) {
    const line = readLine(body, start);
    yield line;
    start = line.next;
  }
}

export const readLines = (body) => [...eachLine(body)];

/** The line that holds `place`, such as the cursor's. */
export function lineAround(body, place) {
  let start = Math.min(place, body.length);
  if (body[start] === '\n' && body[start - 1] === '\r') start -= 1;
  while (start > 0 && !'\r\n\u2028\u2029'.includes(body[start - 1])) start -= 1;
  return readLine(body, start);
}

/** A mark with no words after it, as Return leaves at the end of a list. */
export const isBareMark = ({ kind, text }) => kind !== 'plain' && !text.trim();

export const isNumbered = ({ marker = '' }) => marker.length > 1;

/** The lines that a reader sees: no bare mark but a number, since "42. " may be an answer. */
export function* shownLines(body) {
  for (const line of eachLine(body)) if (!isBareMark(line) || isNumbered(line)) yield line;
}

export const isEmptyLine = ({ kind, text }) => kind === 'plain' && !text.trim();

/** As `shownLines`, without the empty ones at both ends. */
export function trimmedLines(body) {
  const lines = [...shownLines(body)];
  const isFilled = (line) => !isEmptyLine(line);
  return lines.slice(lines.findIndex(isFilled), lines.findLastIndex(isFilled) + 1);
}

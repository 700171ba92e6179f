// A note's body is plain text. An action is a line that starts with a box: "- [ ] " or "- [x] ".

const BOX = String.raw`([ \t]*)(?:[-*] )?\[([ xX])\] `;
const BOX_HERE = new RegExp(BOX, 'y');
const EVERY_BOX = new RegExp(`^${BOX}`, 'gm');
// A box with no words after it is what Return leaves behind, and nothing to do.
const EVERY_ACTION = new RegExp(`^${BOX}(?=.*\\S)`, 'gm');
// A longer line comes in pieces, so that none is slow to lay out.
const PIECE = /(.{0,2000}$|.{1,2000} |.{1999}[\udc00-\udfff]?)(\r\n|[\r\n\u2028\u2029])?/my;

function matchAt(pattern, text, place) {
  pattern.lastIndex = place;
  return pattern.exec(text);
}

/**
 * The line that begins at `start`, as `{ start, end, next, text, box }`. `text` leaves the box out.
 * `box` is `{ indent, isDone, textStart }`, or null on a line that is no action.
 */
export function lineAt(body, start) {
  const isLineStart = !/./.test(body[start - 1] ?? '');
  const mark = isLineStart ? matchAt(BOX_HERE, body, start) : null;
  const textStart = start + (mark?.[0].length ?? 0);
  const [withBreak, text] = matchAt(PIECE, body, textStart);
  const box = mark && { indent: mark[1], isDone: mark[2] !== ' ', textStart };
  return { start, end: textStart + text.length, next: textStart + withBreak.length, text, box };
}

export function firstLines(body, count, from = 0) {
  const lines = [];
  for (let start = from; start < body.length && lines.length < count; start = lines.at(-1).next) {
    lines.push(lineAt(body, start));
  }
  return lines;
}

export const hasBoxes = (body) => body.search(EVERY_BOX) >= 0;

const findActions = (body) => [...body.matchAll(EVERY_ACTION)];
const isOpen = (match) => match[2] === ' ';

export function countActions(body) {
  const actions = findActions(body);
  return { actionCount: actions.length, openCount: actions.filter(isOpen).length };
}

export const firstOpenActions = (body, count) =>
  findActions(body)
    .filter(isOpen)
    .slice(0, count)
    .map(({ index }) => lineAt(body, index));

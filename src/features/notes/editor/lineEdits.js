import { lineAt } from '../../../utils/noteLines';

// These take a text whose lines end in "\n", and give `{ text, cursor }`.

const NEW_BOX = '- [ ] ';
const BULLET = /^([ \t]*)(?:([-*•] )|(\d{1,3})([.)] ))?/;

const lineStartBefore = (text, cursor) =>
  cursor === 0 ? 0 : text.lastIndexOf('\n', cursor - 1) + 1;

function replaceRange(text, cursor, [from, to], inserted) {
  return {
    text: text.slice(0, from) + inserted + text.slice(to),
    cursor: from + inserted.length + Math.max(0, cursor - to),
  };
}

/** Turns the cursor's line into an action, or back into plain text. */
export function toggleAction(text, cursor) {
  const start = lineStartBefore(text, cursor);
  const line = lineAt(text, start);
  if (line.box) {
    return replaceRange(text, cursor, [start + line.box.indent.length, line.box.textStart], '');
  }
  // A bullet gives way to the box. A number stays, as part of the words.
  const [, indent, bullet = ''] = BULLET.exec(line.text);
  const from = start + indent.length;
  return replaceRange(text, cursor, [from, from + bullet.length], NEW_BOX);
}

/** Starts an action at the end, unless an empty one waits there already. */
export function appendAction(text) {
  const last = lineAt(text, lineStartBefore(text, text.length));
  const isWaiting = last.box && last.text === '';
  const longer = isWaiting ? text : `${text}${last.text === '' ? '' : '\n'}${NEW_BOX}`;
  return { text: longer, cursor: longer.length };
}

/** A list line's marker, and the marker of the line after it. Null on any other line. */
function markersOf(text, start) {
  const line = lineAt(text, start);
  if (line.box) {
    const own = text.slice(start, line.box.textStart);
    return { own, next: own.replace(/x/i, ' ') };
  }
  const [own, indent, bullet, number, ending] = BULLET.exec(line.text);
  if (bullet) return { own, next: own };
  return number ? { own, next: `${indent}${Number(number) + 1}${ending}` } : null;
}

/**
 * If `after` is `before` with Return pressed at `cursor` in a list, the list goes on, or ends where
 * its line was empty. Null for any other change.
 */
export function continueList(before, after, cursor) {
  const isReturn =
    after[cursor] === '\n' && after === `${before.slice(0, cursor)}\n${before.slice(cursor)}`;
  if (!isReturn) return null;
  const start = lineStartBefore(before, cursor);
  const markers = markersOf(before, start);
  if (!markers || cursor < start + markers.own.length) return null;
  const isEmpty =
    lineAt(before, start).end === cursor &&
    !before.slice(start + markers.own.length, cursor).trim();
  return isEmpty
    ? replaceRange(before, cursor, [start, cursor], '')
    : replaceRange(before, cursor, [cursor, cursor], `\n${markers.next}`);
}

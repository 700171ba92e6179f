import { cursorAt } from '../../../../services/notes/draft';
import { clamp } from '../../../../utils/clamp';
import { spansOf } from '../../../../utils/noteLines';
import { selectedLines, withSplices } from './splices';

const STARS = '**';
// Stars inside a Latin word are no marks, so a selection grows to whole ones.
const LATIN = /[A-Za-z\d\u00c0-\u024f]/;
const ANY_LETTER = /[^\s*.,;:!?()"“”、。，]/;

const adding = (place) => ({ from: place, to: place, inserted: STARS });
const removing = (place) => ({ from: place, to: place + STARS.length, inserted: '' });

/** The selected words of a line, or the cursor's, and the `bold` stretches that they touch. */
function wordsIn(line, { text, selection }) {
  let [from, to] = [selection.start, selection.end].map((at) =>
    clamp(at, line.textStart, line.end),
  );
  const letter = selection.start === selection.end ? ANY_LETTER : LATIN;
  while (from < to && /\s/.test(text[from])) from += 1;
  while (from < to && /\s/.test(text[to - 1])) to -= 1;
  while (from > line.textStart && letter.test(text[from - 1])) from -= 1;
  while (to < line.end && letter.test(text[to])) to += 1;
  // As a plain line, so that a due day parts no span.
  const bold = spansOf({ ...line, kind: 'plain' })
    .filter(({ isBold }) => isBold)
    .map((span) => ({ opening: span.start - STARS.length, closing: span.start + span.text.length }))
    .filter(({ opening, closing }) => opening <= to && from <= closing + STARS.length);
  const isBold = bold.some(
    ({ opening, closing }) => opening <= from && to <= closing + STARS.length,
  );
  return { from, to, isBold, marks: bold.flatMap(({ opening, closing }) => [opening, closing]) };
}

/** Ends the bold words that are being typed. Spaces move out, since they would undo the marks. */
function stepOut({ text, selection: { end } }) {
  const head = text.slice(0, end).trimEnd();
  const closed = head.endsWith(STARS) ? head.slice(0, -STARS.length) : head + STARS;
  const upToCursor = closed + text.slice(head.length, end);
  return {
    text: upToCursor + text.slice(end + STARS.length),
    selection: cursorAt(upToCursor.length),
  };
}

/** Makes the selected words or the cursor's bold, or plain again. With no word, what comes next. */
export function toggleBold(input) {
  const { text, selection } = input;
  const { start, end } = selection;
  const lines = selectedLines(input);
  const isOpen = start === end && text.slice(lines[0].start, end).split(STARS).length % 2 === 0;
  if (isOpen && text.startsWith(STARS, end)) return stepOut(input);

  const stretches = lines
    .map((line) => wordsIn(line, input))
    .filter(({ from, to, isBold }) => from < to || isBold);
  if (stretches.length === 0) {
    const longer = text.slice(0, end) + STARS + STARS + text.slice(end);
    return { text: longer, selection: cursorAt(end + STARS.length) };
  }
  const isAllBold = stretches.every(({ isBold }) => isBold);
  const splices = stretches.flatMap(({ from, to, marks }) => {
    const old = marks.map(removing);
    if (isAllBold) return old;
    return [
      adding(Math.min(from, old[0]?.from ?? from)),
      ...old,
      adding(Math.max(to, old.at(-1)?.to ?? to)),
    ];
  });
  return withSplices(input, splices);
}

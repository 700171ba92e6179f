import { cursorAt } from '../../../../services/notes/draft';
import { clamp } from '../../../../utils/clamp';
import { isNumbered, lineAround } from '../../../../utils/noteLines';
import { selectedLines, withSplices } from './splices';

const MARKS = { plain: '', heading: '# ', item: '- ', action: '- [ ] ' };
const INDENT = '  ';
const MAX_LEVEL = 3;

/** A line's `kind`, but 'numbered' for such an item. */
export const styleOf = (line) => (isNumbered(line) ? 'numbered' : line.kind);

/** Gives the selected lines a style, or takes it from them if all have it. */
export function toggleStyle(input, style) {
  const lines = selectedLines(input);
  const wanted = lines.every((line) => styleOf(line) === style) ? 'plain' : style;
  // The numbers go on from the line above, and each depth counts for itself.
  const counts = [];
  const above = lines[0]?.start > 0 && lineAround(input.text, lines[0].start - 1);
  if (above && styleOf(above) === 'numbered') counts[above.depth] = parseInt(above.marker, 10);

  function markFor({ depth }) {
    counts.length = depth + 1;
    counts[depth] = (counts[depth] ?? 0) + 1;
    return MARKS[wanted] ?? `${counts[depth]}. `;
  }

  const splices = lines
    // An action keeps its tick, and a heading its level.
    .filter((line) => wanted === 'numbered' || styleOf(line) !== wanted)
    .map((line) => {
      const [indent] = /^[ \t]*/.exec(input.text.slice(line.start, line.end));
      const markStart = line.start + indent.length;
      return {
        from: wanted === 'heading' ? line.start : markStart,
        to: Math.max(markStart, line.textStart),
        inserted: markFor(line),
      };
    });
  return withSplices(input, splices);
}

/** Moves the selected lines in by one step, or out if `step` is -1. A heading changes its level. */
export function shiftLines(input, step) {
  const splices = selectedLines(input).map(({ start, level }) => {
    if (level) {
      const inserted = '#'.repeat(clamp(level + step, 1, MAX_LEVEL));
      return { from: start, to: start + level, inserted };
    }
    if (step > 0) return { from: start, to: start, inserted: INDENT };
    const [outer] = /^(\t| {0,2})/.exec(input.text.slice(start, start + INDENT.length));
    return { from: start, to: start + outer.length, inserted: '' };
  });
  return withSplices(input, splices);
}

/** Starts an action at the end, unless an empty one waits there already. */
export function appendAction({ text }) {
  const last = lineAround(text, text.length);
  const longer =
    (last.text || isNumbered(last) ? `${text}\n` : text.slice(0, last.start)) + MARKS.action;
  return { text: longer, selection: cursorAt(longer.length) };
}

/** Each heading with a line to write on, and the cursor on the first. */
export function startOutline(headings) {
  const lines = headings.map(({ typed }) => `${typed}\n`);
  return { text: lines.join('\n'), selection: cursorAt(lines[0].length) };
}

import { lineAround, readLine } from '../../../../utils/noteLines';

// An edit takes the input's `{ text, selection }`, and gives both anew.

/** Each splice is `{ from, to, inserted }`, in the order of the text. The selection keeps its words. */
export function withSplices({ text, selection }, splices) {
  const follow = (place) =>
    splices.reduce(
      (moved, { from, to, inserted }) =>
        place < from ? moved : moved + inserted.length - (Math.min(place, to) - from),
      place,
    );
  const parts = splices.map(
    ({ from, inserted }, index) => text.slice(splices[index - 1]?.to ?? 0, from) + inserted,
  );
  return {
    text: parts.join('') + text.slice(splices.at(-1)?.to),
    selection: { start: follow(selection.start), end: follow(selection.end) },
  };
}

/** The cursor's line, or those with selected words in them. */
export function selectedLines({ text, selection }) {
  const lines = [lineAround(text, selection.start)];
  const end = Math.min(selection.end, text.length);
  while (lines.at(-1).next < end) lines.push(readLine(text, lines.at(-1).next));
  return lines.length > 1 ? lines.filter((line) => line.text.trim()) : lines;
}

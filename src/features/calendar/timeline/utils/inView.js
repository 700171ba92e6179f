import { blockText } from './blockText';
import { MIN_BLOCK_MINUTES, blockFrame, yOf } from './timelineGeometry';

// What of a timeline is on the screen.

const EMPTY_DAY_START = 8 * 60;
const LEAD_MINUTES = 20;
// This much of a block is enough to read it.
const READABLE_MINUTES = 30;

/** The minute at the top of a page that opens: it shows the most events, and now too if both fit. */
export function openingMinute(blocks, nowMinute, shownMinutes) {
  const starts = blocks
    .map(({ top, bottom, isContinued }) => (isContinued ? bottom - READABLE_MINUTES : top))
    .sort((a, b) => a - b);
  if (starts.length === 0) return nowMinute === null ? EMPTY_DAY_START : nowMinute - 120;

  const reach = Math.max(0, shownMinutes - LEAD_MINUTES - READABLE_MINUTES);
  let best = { count: 0 };
  let to = 0;
  starts.forEach((first, from) => {
    while (starts[to + 1] <= first + reach) to += 1;
    const hasNow =
      nowMinute !== null && nowMinute >= starts[to] - reach && nowMinute <= first + reach;
    // Between equals, the one that has room for now wins.
    const count = to - from + (hasNow ? 1.5 : 1);
    if (count > best.count) best = { count, top: hasNow ? Math.min(first, nowMinute) : first };
  });
  return best.top - LEAD_MINUTES;
}

/** The blocks that lie wholly `above` and `below` the points `top` to `bottom`, with their `dayIndex`. */
export function findOutOfView(blocksByDay, top, bottom, geometry) {
  const glimpse = (MIN_BLOCK_MINUTES * geometry.minuteHeight) / 2;
  const those = (isOut) =>
    blocksByDay.flatMap((blocks, dayIndex) =>
      blocks.filter(isOut).map((block) => ({ block, dayIndex })),
    );
  return {
    above: those((block) => yOf(block.bottom, geometry) < top + glimpse),
    below: those((block) => yOf(block.top, geometry) > bottom - glimpse),
  };
}

/**
 * For one day, the titles of the blocks that have lost theirs over the screen's top at `y`:
 * `{ occurrence, title, detail, frame }`. A "+N" has no occurrence. Titles that would cover
 * each other stand one under another.
 */
export function pinTitles(blocks, dayIndex, y, geometry) {
  const { lineHeight, type } = geometry;
  const maxLines = type === 'roomy' ? 1 : 3;
  const pinned = [];
  for (const block of blocks) {
    if (yOf(block.top, geometry) > y - 3) continue;
    const { top: blockTop, height, left, width } = blockFrame(block, dayIndex, geometry);
    const over = pinned.filter(
      ({ frame }) => frame.left < left + width && left < frame.left + frame.width,
    );
    const top = Math.max(0, ...over.map(({ frame }) => frame.top + frame.height));
    const room = Math.min(maxLines, Math.floor((blockTop + height - y - top) / lineHeight));
    if (room < 1) continue;
    const { title, detail } = block.hidden
      ? { title: `+${block.hidden.length}`, detail: '' }
      : blockText(block, width, room, geometry);
    const frame = {
      top,
      left,
      width,
      height: (title + detail).split('\n').length * lineHeight + 1,
    };
    pinned.push({ occurrence: block.occurrence, title, detail, frame });
  }
  return pinned;
}

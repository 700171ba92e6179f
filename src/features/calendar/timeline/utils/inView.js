import { blockText } from './blockText';
import { MIN_BLOCK_MINUTES, blockFrame, minuteOf, yOf } from './timelineGeometry';

// What of a timeline is on the screen.

const EMPTY_DAY_START = 8 * 60;
const LEAD_MINUTES = 20;
// This much of a block is enough to read it.
const READABLE_MINUTES = 30;
// Strips and banners take some of the screen, so what comes first stays in this much of it.
const FIRST_SHARE = 0.7;
const LABEL_HEIGHT = 14;
// From the middle of a count to the screen's edge. The lower one fades out.
const COUNT_REACH = { earlier: 12, later: 24 };

/**
 * The minute at the top of a page that opens. On today's page, the `present` minute and the next
 * event of its `dayIndex` come first. Beyond that, it shows the most events.
 */
export function openingMinute(blocks, present, shownMinutes) {
  if (blocks.length === 0) return present ? present.minute - 120 : EMPTY_DAY_START;
  const starts = blocks.map(({ top, bottom, isContinued }) =>
    isContinued ? bottom - READABLE_MINUTES : top,
  );
  const reach = Math.max(0, shownMinutes - LEAD_MINUTES - READABLE_MINUTES);
  const firstReach = Math.floor(reach * FIRST_SHARE);
  const next =
    present &&
    blocks.find(({ dayIndex, top }) => dayIndex === present.dayIndex && top >= present.minute);
  const firsts = [present?.minute, next?.top].filter(Number.isFinite);

  const countFrom = (top, minutes, length) =>
    minutes.reduce((count, each) => count + (top <= each && each <= top + length), 0);
  let best = { score: -1 };
  // Between equals, the one that leads with now wins, and then the earliest.
  for (const top of new Set([
    ...firsts,
    ...starts.sort((a, b) => a - b),
    ...firsts.map((minute) => minute - firstReach),
  ])) {
    const score =
      countFrom(top, firsts, firstReach) * (starts.length + 1) + countFrom(top, starts, reach);
    if (score > best.score) best = { score, top };
  }
  return best.top - LEAD_MINUTES;
}

/** A test for the blocks that lie wholly beyond an `edge` of the view: 'earlier' or 'later'. */
export function isOutOfView(edge, { y, height }, geometry) {
  const glimpse = MIN_BLOCK_MINUTES / 2;
  const [first, last] = [minuteOf(y, geometry), minuteOf(y + height, geometry)];
  return edge === 'earlier'
    ? ({ bottom }) => bottom < first + glimpse
    : ({ top }) => top > last - glimpse;
}

/** The middle of the gap between two hours' labels that is nearest to an `edge` of the view. */
export function gapNear(edge, { y, height }, geometry) {
  const hourHeight = 60 * geometry.minuteHeight;
  const first = yOf(0, geometry) + (hourHeight + LABEL_HEIGHT * geometry.scale) / 2;
  const hour =
    edge === 'earlier'
      ? Math.ceil((y + COUNT_REACH.earlier - first) / hourHeight)
      : Math.floor((y + height - COUNT_REACH.later - first) / hourHeight);
  return first + hour * hourHeight;
}

/** Whether a block's title is over the screen's top at `y`, and a line of it is still below. */
export const hasLostTitle = ({ top, bottom }, y, geometry) =>
  yOf(top, geometry) <= y - 3 && yOf(bottom, geometry) >= y + geometry.lineHeight;

/**
 * The titles of the blocks that have lost theirs over the screen's top at `y`:
 * `{ occurrence, title, detail, frame }`. A "+N" has no occurrence. Titles that would cover
 * each other stand one under another.
 */
export function pinTitles(blocks, y, geometry) {
  const { lineHeight, type } = geometry;
  const maxLines = type === 'roomy' ? 1 : 3;
  const pinned = [];
  for (const block of blocks) {
    if (!hasLostTitle(block, y, geometry)) continue;
    const { top: blockTop, height, left, width } = blockFrame(block, geometry);
    const over = pinned.filter(
      ({ frame }) => frame.left < left + width && left < frame.left + frame.width,
    );
    const top = Math.max(0, ...over.map(({ frame }) => frame.top + frame.height));
    const room = Math.min(maxLines, Math.floor((blockTop + height - y - top) / lineHeight));
    if (room < 1) continue;
    const { title, detail, lines } = block.hidden
      ? { title: `+${block.hidden.length}`, detail: '', lines: 1 }
      : blockText(block, width, room, geometry);
    const frame = { top, left, width, height: lines * lineHeight + 1 };
    pinned.push({ occurrence: block.occurrence, title, detail, frame });
  }
  return pinned;
}

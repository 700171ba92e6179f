import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { clamp } from '../../../utils/clamp';
import { DAY_MINUTES } from '../../../utils/days';

const HOUR_HEIGHT = 60;
const GUTTER_WIDTH = 42;
const DRAG_STEP_MINUTES = 15;
const SLOT_MINUTES = 30;

/** Sizes for a timeline of `dayCount` columns. Hours grow with the system's text size. */
export function measureTimeline(width, dayCount, fontScale) {
  const scale = clamp(fontScale, 1, DENSE_FONT_SCALE);
  const gutter = GUTTER_WIDTH * scale;
  const dayWidth = (width - gutter) / dayCount;
  return {
    scale,
    gutter,
    dayWidth,
    minuteHeight: (HOUR_HEIGHT * scale) / 60,
    // A 5-minute event is drawn this long, so that it can be read and tapped.
    minMinutes: 30,
    maxColumns: Math.max(2, Math.floor(dayWidth / (dayCount === 1 ? 64 * scale : 16))),
  };
}

/** A block's place within its day's column. */
export function blockFrame({ top, bottom, column, columns }, { dayWidth, minuteHeight }) {
  const width = (dayWidth - 2) / columns;
  return {
    top: top * minuteHeight + 1,
    height: (bottom - top) * minuteHeight - 2,
    left: 1 + column * width,
    width: width - 1,
  };
}

export const slotAt = (y, { minuteHeight }) =>
  clamp(Math.floor(y / minuteHeight / SLOT_MINUTES) * SLOT_MINUTES, 0, DAY_MINUTES - SLOT_MINUTES);

/** What a long press at a point picks up: the occurrence there, or else an hour for a new event. */
export function pickUp({ x, y }, blocksByDay, geometry) {
  const { gutter, dayWidth } = geometry;
  const dayIndex = clamp(Math.floor((x - gutter) / dayWidth), 0, blocksByDay.length - 1);
  const inDay = x - gutter - dayIndex * dayWidth;
  const block = blocksByDay[dayIndex].find((each) => {
    const { top, height, left, width } = blockFrame(each, geometry);
    return y >= top - 1 && y <= top + height + 1 && inDay >= left - 1 && inDay <= left + width + 1;
  });
  if (block?.hidden) return null;
  const top = block?.top ?? slotAt(y, geometry);
  return { bottom: top + 60, ...block, top, dayIndex };
}

/** How far a drag has moved what it holds, in days and 15-minute steps, kept inside the page. */
export function dragShift(
  { dayIndex, top, bottom, isContinued },
  { translationX, translationY },
  dayCount,
  geometry,
) {
  const steps = (minutes, round) => round(minutes / DRAG_STEP_MINUTES) * DRAG_STEP_MINUTES;
  // The part after midnight of an overnight event may move up until little of it is left.
  const earliest = steps(isContinued ? DRAG_STEP_MINUTES - bottom : -top, Math.ceil);
  return {
    days: clamp(Math.round(translationX / geometry.dayWidth), -dayIndex, dayCount - 1 - dayIndex),
    minutes: clamp(
      steps(translationY / geometry.minuteHeight, Math.round),
      earliest,
      steps(DAY_MINUTES - 1 - top, Math.floor),
    ),
  };
}

/** Where the timeline opens: a little above now, or else above the first event. */
export function openingMinute(blocksByDay, nowMinute) {
  if (nowMinute !== null) return Math.max(0, nowMinute - 120);
  const starts = blocksByDay
    .flat()
    .filter((block) => !block.isContinued)
    .map((block) => block.top);
  return Math.max(0, (starts.length > 0 ? Math.min(...starts) : 8 * 60) - 30);
}

import { compareOccurrences } from '../../../../services/occurrences/find';
import { DAY_MINUTES, DAY_MS } from '../../../../utils/days';
import { MIN_BLOCK_MINUTES } from './timelineGeometry';

// However deep a cascade goes, its blocks keep the rest of the column.
const MAX_INDENT_SHARE = 0.25;

/** All-day events, and those of more than a day, are bars in the strip and not blocks. */
export const isBar = ({ allDay, start, end }) => allDay || end - start > DAY_MS;

// Positions are minutes on the clock, so a day with a clock change stays true to its hour labels.
function extentOn(day, dayIndex, occurrence) {
  const isContinued = occurrence.firstDay < day;
  const continues = occurrence.lastDay > day;
  const end = continues ? DAY_MINUTES : occurrence.endMinute;
  const top = isContinued ? Math.min(0, end - MIN_BLOCK_MINUTES) : occurrence.startMinute;
  const bottom = Math.max(end, top + MIN_BLOCK_MINUTES);
  return { occurrence, dayIndex, isContinued, continues, top, bottom };
}

// Splits items, in order of their tops, wherever one starts after `endOf` all those before it.
function splitRuns(items, endOf) {
  const runs = [];
  let end = -Infinity;
  for (const item of items) {
    if (item.top >= end) runs.push([]);
    runs.at(-1).push(item);
    end = Math.max(end, endOf(item));
  }
  return runs;
}

/** Gives each item the first `lane` that is free, and returns how many lanes that takes. */
export function assignLanes(items) {
  const ends = [];
  for (const item of items) {
    const free = ends.findIndex((end) => end <= item.top);
    item.lane = free === -1 ? ends.length : free;
    ends[item.lane] = item.bottom;
  }
  return ends.length;
}

// Shares the column from `indent` on. What is too narrow to draw is gathered at the right.
function placeSideBySide(items, indent, { dayWidth, minLaneWidth, moreWidth }) {
  const room = dayWidth - indent;
  const needed = assignLanes(items);
  const fits = needed <= Math.max(2, room / minLaneWidth);
  const shared = fits ? room : room - moreWidth;
  const lanes = fits ? needed : Math.max(1, Math.floor(shared / minLaneWidth));
  const width = shared / lanes;
  const shown = items.filter(({ lane }) => lane < lanes);
  for (const item of shown) Object.assign(item, { left: indent + item.lane * width, width });
  const overflow = items.filter(({ lane }) => lane >= lanes);
  const gathered = splitRuns(overflow, ({ bottom }) => bottom).map((run) => ({
    hidden: run.map(({ occurrence }) => occurrence),
    dayIndex: run[0].dayIndex,
    top: run[0].top,
    bottom: Math.max(...run.map(({ bottom }) => bottom)),
    left: indent + shared,
    width: moreWidth,
  }));
  return [...shown, ...gathered];
}

const liesOver = (a, b) =>
  a.top < b.bottom && a.left < b.left + b.width - 0.5 && b.left < a.left + a.width - 0.5;

/**
 * The blocks of one day, from the back to the front: `{ occurrence, dayIndex, top, bottom, left,
 * width }`, in minutes and in points within the column. Events that start within a line of each
 * other stand side by side. One that starts later `isRaised` over the others, which stay uncovered
 * down to `clearUntil`. A block with `hidden` occurrences counts those that have no room.
 */
export function layoutBlocks(occurrences, day, geometry, dayIndex = 0) {
  const items = occurrences
    .filter((each) => each.firstDay <= day && day <= each.lastDay && !isBar(each))
    .map((occurrence) => extentOn(day, dayIndex, occurrence))
    .sort(
      (a, b) =>
        a.top - b.top || b.bottom - a.bottom || compareOccurrences(a.occurrence, b.occurrence),
    );
  const lineMinutes = geometry.lineHeight / geometry.minuteHeight;
  const maxIndent = geometry.dayWidth * MAX_INDENT_SHARE;
  const blocks = [];
  let running = [];

  for (const run of splitRuns(items, ({ top, bottom }) => Math.min(bottom, top + lineMinutes))) {
    running = running.filter(({ bottom }) => bottom > run[0].top);
    const deepest = Math.max(0, ...running.map(({ indent }) => indent + geometry.indent));
    const indent = Math.min(deepest, maxIndent);
    const placed = placeSideBySide(run, indent, geometry);
    for (const block of placed) {
      const covered = running.filter((under) => liesOver(block, under));
      for (const under of covered) under.clearUntil = Math.min(under.clearUntil, block.top);
      Object.assign(block, { indent, isRaised: covered.length > 0, clearUntil: block.bottom });
    }
    running.push(...placed);
    blocks.push(...placed);
  }
  return blocks;
}

import { compareOccurrences } from '../../../services/occurrences/find';
import { DAY_MINUTES, DAY_MS } from '../../../utils/days';

/** All-day events, and those of a day or more, are bars in the strip and not blocks. */
const isBar = ({ allDay, start, end }) => allDay || end - start >= DAY_MS;

// Positions are minutes on the clock, so a day with a clock change stays true to its hour labels.
function extentOn(day, occurrence, minMinutes) {
  const isContinued = occurrence.firstDay < day;
  const start = isContinued ? 0 : occurrence.startMinute;
  const end = occurrence.lastDay > day ? DAY_MINUTES : occurrence.endMinute;
  const top = Math.min(start, DAY_MINUTES - minMinutes);
  return { occurrence, isContinued, top, bottom: Math.max(end, top + minMinutes) };
}

// Gives each item the first lane that is free, and splits the items where all lanes are.
function packClusters(items) {
  const clusters = [];
  let laneEnds = [];
  for (const item of items) {
    if (laneEnds.every((end) => end <= item.top)) {
      laneEnds = [];
      clusters.push([]);
    }
    const free = laneEnds.findIndex((end) => end <= item.top);
    item.column = free === -1 ? laneEnds.length : free;
    laneEnds[item.column] = item.bottom;
    clusters.at(-1).push(item);
  }
  return clusters;
}

// What is too narrow to draw becomes one block for each stretch of time that it covers.
const gatherOverflow = (items, column) =>
  packClusters(items).map((group) => ({
    hidden: group.map((item) => item.occurrence),
    top: group[0].top,
    bottom: Math.max(...group.map((item) => item.bottom)),
    column,
  }));

/**
 * The blocks of one day: `{ occurrence, top, bottom, column, columns }`, at least `minMinutes`
 * tall. Past `maxColumns`, the last column holds blocks with the `hidden` occurrences instead.
 */
export function layoutBlocks(occurrences, day, { minMinutes, maxColumns }) {
  const items = occurrences
    .filter((each) => each.firstDay <= day && day <= each.lastDay && !isBar(each))
    .map((occurrence) => extentOn(day, occurrence, minMinutes))
    .sort(
      (a, b) =>
        a.top - b.top || b.bottom - a.bottom || compareOccurrences(a.occurrence, b.occurrence),
    );

  return packClusters(items).flatMap((cluster) => {
    const needed = Math.max(...cluster.map((item) => item.column)) + 1;
    const columns = Math.min(needed, maxColumns);
    const lastShown = needed > maxColumns ? columns - 2 : columns - 1;
    const shown = cluster.filter((item) => item.column <= lastShown);
    const overflow = gatherOverflow(
      cluster.filter((item) => item.column > lastShown),
      columns - 1,
    );
    return [...shown, ...overflow].map((block) => ({ ...block, columns }));
  });
}

/** The strip's bars: `{ occurrence, first, last, lane }`, where `first` and `last` index `days`. */
export function layoutBars(occurrences, days) {
  const items = occurrences
    .filter(isBar)
    .sort(compareOccurrences)
    .map((occurrence) => ({
      occurrence,
      top: Math.max(0, days.indexOf(occurrence.firstDay)),
      bottom: occurrence.lastDay > days.at(-1) ? days.length : days.indexOf(occurrence.lastDay) + 1,
    }));
  return packClusters(items)
    .flat()
    .map(({ occurrence, top, bottom, column }) => ({
      occurrence,
      first: top,
      last: bottom - 1,
      lane: column,
    }));
}

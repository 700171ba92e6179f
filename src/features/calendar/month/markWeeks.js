import { isBackground } from '../../../services/agenda';
import { compareOccurrences } from '../../../services/occurrences/find';
import { daysBetween } from '../../../utils/days';
import { isBar } from '../timeline/utils/layoutBlocks';
import { groupByDay } from './groupByDay';

// A night shift touches two days, and is not long.
const isLong = (occurrence) => occurrence.firstDay !== occurrence.lastDay && isBar(occurrence);

const lengthOf = ({ firstDay, lastDay }) => daysBetween(firstDay, lastDay);
const shortestFirst = (a, b) => lengthOf(a) - lengthOf(b) || compareOccurrences(a, b);

// A lane holds an occurrence, or nothing, for each column. Each occurrence takes the lane in which
// most of its days are still free.
function fillLanes(week, occurrences, laneCount) {
  const lanes = Array.from({ length: laneCount }, () => []);
  for (const occurrence of occurrences) {
    const columns = week.flatMap((cell, column) =>
      cell && occurrence.firstDay <= cell.day && cell.day <= occurrence.lastDay ? [column] : [],
    );
    const freeIn = (lane) => columns.filter((column) => !lane[column]);
    const best = lanes.reduce((a, b) => (freeIn(b).length > freeIn(a).length ? b : a));
    for (const column of freeIn(best)) best[column] = occurrence;
  }
  return lanes;
}

function barsOf(columns, lane) {
  const bars = [];
  columns.forEach((occurrence, column) => {
    if (columns[column - 1] === occurrence) bars.at(-1).last = column;
    else bars.push({ occurrence, lane, first: column, last: column });
  });
  return bars;
}

/**
 * For each of `weeks`, its `bars`, as `{ occurrence, lane, first, last }` with columns for ends, and
 * its `cells`, each with the `count` of its events and the `colors` of its dots. A long event has a
 * dot only on the days that have no room for its bar, and a background one has none.
 */
export function markWeeks(weeks, occurrences, colorOf, laneCount) {
  const days = weeks.flat().filter(Boolean);
  const byDay = groupByDay({ occurrences, from: days[0].day, to: days.at(-1).day });
  const long = laneCount > 0 ? occurrences.filter(isLong).sort(shortestFirst) : [];
  return weeks.map((week) => {
    const lanes = fillLanes(week, long, laneCount);
    const cells = week.map((cell, column) => {
      if (!cell) return null;
      const own = byDay.get(cell.day) ?? [];
      const barred = lanes.map((lane) => lane[column]);
      const colors = own
        .filter((each) => !barred.includes(each) && !isBackground(each))
        .map(({ event }) => colorOf(event.categoryId));
      return { ...cell, count: own.length, colors: [...new Set(colors)].sort() };
    });
    return { cells, bars: lanes.flatMap(barsOf) };
  });
}

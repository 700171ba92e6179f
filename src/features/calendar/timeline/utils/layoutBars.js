import { compareOccurrences } from '../../../../services/occurrences/find';
import { assignLanes, isBar } from './layoutBlocks';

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
  assignLanes(items);
  return items.map(({ occurrence, top, bottom, lane }) => ({
    occurrence,
    isContinued: occurrence.firstDay < days[0],
    first: top,
    last: bottom - 1,
    lane,
  }));
}

/** The bars that are `shown` in so many lanes, and each day's `counts` of the rest, for its last lane. */
export function foldBars(bars, dayCount, laneCount) {
  const beyond = bars.filter(({ lane }) => lane >= laneCount);
  const isFolded = (bar) =>
    bar.lane >= laneCount - 1 &&
    beyond.some(({ first, last }) => first <= bar.last && bar.first <= last);
  const folded = bars.filter(isFolded);
  return {
    shown: bars.filter((bar) => !isFolded(bar)),
    counts: Array.from(
      { length: dayCount },
      (_, index) => folded.filter(({ first, last }) => first <= index && index <= last).length,
    ),
  };
}

import { addDays, clampDay } from '../utils/days';
import { loadOccurrences } from './occurrences/load';

// A full calendar is read a week at a time, and an empty one takes three reads to a year.
const SPANS = [7, 60, 366];

/**
 * The next stretch of days that has events: `{ from, to, occurrences }`, with no occurrences if a
 * year has none. Only the first stretch holds those that began before it.
 */
export async function loadAgendaStretch(from, isFirst, zone) {
  let stretch;
  for (const span of SPANS) {
    const to = clampDay(addDays(from, span - 1));
    const found = await loadOccurrences(from, to, zone);
    stretch = { from, to, occurrences: found.filter((each) => isFirst || each.firstDay >= from) };
    if (stretch.occurrences.length > 0) break;
  }
  return stretch;
}

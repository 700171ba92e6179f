import { addDays, clampDay } from '../utils/days';
import { withoutHidden } from './calendarFilter';
import { hasEvents } from './db/candidates';
import { read } from './db/connection';
import { loadOccurrences } from './occurrences/load';

// A full calendar is read a month at a time, and an empty one takes two reads to a year.
const SPANS = [31, 366];

/**
 * The next stretch of days that has events to show: `{ from, to, occurrences }`. If a year has none,
 * it has no occurrences, and tells whether the whole calendar `isEmpty`.
 */
export async function loadAgendaStretch(from, hiddenIds, zone) {
  let stretch;
  for (const span of SPANS) {
    const to = clampDay(addDays(from, span - 1));
    const found = from <= to ? await loadOccurrences(from, to, zone) : [];
    stretch = { from, to, occurrences: withoutHidden(found, hiddenIds) };
    if (stretch.occurrences.length > 0) return stretch;
  }
  return { ...stretch, isEmpty: !(await read(hasEvents)) };
}

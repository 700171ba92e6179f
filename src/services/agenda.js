import { addDays, clampDay, daysBetween } from '../utils/days';
import { withoutHidden } from './calendarFilter';
import { hasEvents } from './db/candidates';
import { read } from './db/connection';
import { loadOccurrences } from './occurrences/load';

// A full calendar is read a month at a time, and an empty one takes two reads to a year.
const SPANS = [31, 366];

/** What outlasts a month, such as a term, is the background to the rest. */
export const isBackground = ({ firstDay, lastDay }) =>
  firstDay !== lastDay && daysBetween(firstDay, lastDay) >= 31;

/** True for a background event that neither starts nor ends in these days. */
export const runsThrough = (occurrence, from, to = from) =>
  occurrence.firstDay < from && to < occurrence.lastDay && isBackground(occurrence);

/**
 * The next stretch of days that has events to show: `{ from, to, occurrences }`. If a year has none,
 * it has no occurrences, and tells whether the whole calendar `isEmpty`.
 */
export async function loadAgendaStretch(from, hiddenIds, zone) {
  let stretch;
  for (const span of SPANS) {
    const to = clampDay(addDays(from, span - 1));
    const found = from <= to ? await loadOccurrences(from, to, zone) : [];
    const occurrences = withoutHidden(found, hiddenIds).filter(
      (each) => !runsThrough(each, from, to),
    );
    stretch = { from, to, occurrences };
    if (occurrences.length > 0) return stretch;
  }
  return { ...stretch, isEmpty: !(await read(hasEvents)) };
}

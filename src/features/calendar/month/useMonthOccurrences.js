import { useEffect } from 'react';
import { prefetchOccurrences, useOccurrences } from '../../../hooks/queries/events';
import { lastTick } from '../../../store/clockStore';
import { addDays, dayInMonth, startOfWeek, toMonthNumber } from '../../../utils/days';

const WITH_NOTES = { withNotes: true };

const rangeOf = (month, weekStart) => [
  startOfWeek(dayInMonth(month, 1), weekStart),
  addDays(startOfWeek(dayInMonth(month, 31), weekStart), 6),
];

const prefetchMonth = (month, weekStart) =>
  prefetchOccurrences(...rangeOf(month, weekStart), WITH_NOTES);

export const prefetchThisMonth = (weekStart) =>
  prefetchMonth(toMonthNumber(lastTick().today), weekStart);

/** Reads the months on either side, so that a swipe uncovers a filled page. */
export function usePrefetchAround(month, weekStart) {
  useEffect(() => {
    for (const step of [1, -1]) prefetchMonth(month + step, weekStart);
  }, [month, weekStart]);
}

/**
 * The occurrences of every week that touches a month. All three views draw from this one read, so
 * most taps need no other.
 */
export const useMonthOccurrences = (month, weekStart) =>
  useOccurrences(...rangeOf(month, weekStart), WITH_NOTES);

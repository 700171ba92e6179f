import { useEffect } from 'react';
import { useHiddenCategories } from '../../../hooks/queries/calendarFilter';
import { prefetchOccurrences, useOccurrences } from '../../../hooks/queries/events';
import { withoutHidden } from '../../../services/calendarFilter';
import { lastTick } from '../../../store/clockStore';
import { addDays, dayInMonth, startOfWeek, toMonthNumber } from '../../../utils/days';

const WITH_NOTES = { withNotes: true };

export const monthRange = (month, weekStart) => [
  startOfWeek(dayInMonth(month, 1), weekStart),
  addDays(startOfWeek(dayInMonth(month, 31), weekStart), 6),
];

const prefetchMonth = (month, weekStart) =>
  prefetchOccurrences(...monthRange(month, weekStart), WITH_NOTES);

export const prefetchThisMonth = (weekStart) =>
  prefetchMonth(toMonthNumber(lastTick().today), weekStart);

/** Reads the months on either side, so that a swipe uncovers a filled page. */
export function usePrefetchAround(month, weekStart) {
  useEffect(() => {
    for (const step of [1, -1]) prefetchMonth(month + step, weekStart);
  }, [month, weekStart]);
}

/**
 * The occurrences of every week that touches a month, less the hidden categories'. All three views
 * and the month's list draw from this one read, so most taps need no other.
 */
export function useMonthOccurrences(month, weekStart) {
  const [from, to] = monthRange(month, weekStart);
  const hidden = useHiddenCategories();
  const found = useOccurrences(from, to, WITH_NOTES);
  const { isError, error, refetch } = hidden.isError ? hidden : found;
  const data = found.data && hidden.data && withoutHidden(found.data, hidden.data);
  return { data, isError, error, refetch };
}

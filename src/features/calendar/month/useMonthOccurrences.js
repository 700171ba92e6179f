import { useEffect } from 'react';
import { useHiddenCategories } from '../../../hooks/queries/calendarFilter';
import { prefetchOccurrences, useOccurrences } from '../../../hooks/queries/events';
import { withoutHidden } from '../../../services/calendarFilter';
import { lastTick } from '../../../store/clockStore';
import { addDays, dayInMonth, toMonthNumber } from '../../../utils/days';

/** It holds every week that touches the month, on whichever day weeks start. */
export const monthRange = (month) => [
  addDays(dayInMonth(month, 1), -6),
  addDays(dayInMonth(month, 31), 6),
];

const prefetchMonth = (month) => prefetchOccurrences(...monthRange(month));

export const prefetchThisMonth = () => prefetchMonth(toMonthNumber(lastTick().today));

/** Reads the months on either side, so that a swipe uncovers a filled page. */
export function usePrefetchAround(month) {
  useEffect(() => {
    for (const step of [1, -1]) prefetchMonth(month + step);
  }, [month]);
}

/**
 * The occurrences in a month's range, less the hidden categories'. All three views and the month's
 * list draw from this one read, so most taps need no other.
 */
export function useMonthOccurrences(month) {
  const [from, to] = monthRange(month);
  const hidden = useHiddenCategories();
  const found = useOccurrences(from, to);
  const { isError, error, refetch } = hidden.isError ? hidden : found;
  const data = found.data && hidden.data && withoutHidden(found.data, hidden.data);
  return { data, isError, error, refetch };
}

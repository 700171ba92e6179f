import { prefetchOccurrences, useOccurrences } from '../../../hooks/queries/events';
import { useSettled } from '../../../hooks/useSettled';
import { lastTick } from '../../../store/clockStore';
import { addDays, dayInMonth, startOfWeek, toMonthNumber } from '../../../utils/days';

const WITH_NOTES = { withNotes: true };

const rangeOf = (month, weekStart) => [
  startOfWeek(dayInMonth(month, 1), weekStart),
  addDays(startOfWeek(dayInMonth(month, 31), weekStart), 6),
];

export const prefetchThisMonth = (weekStart) =>
  prefetchOccurrences(...rangeOf(toMonthNumber(lastTick().today), weekStart), WITH_NOTES);

/**
 * The occurrences of every week that touches a month. All three views draw from this one read, so
 * most taps need no other. After a change, a page that is out of sight gets them late.
 */
export function useMonthOccurrences(month, weekStart, isInSight) {
  const [from, to] = rangeOf(month, weekStart);
  const { data, isError, error, refetch } = useOccurrences(from, to, WITH_NOTES);
  const lateData = useSettled(data) ?? data;
  return { data: isInSight ? data : lateData, isError, error, refetch };
}

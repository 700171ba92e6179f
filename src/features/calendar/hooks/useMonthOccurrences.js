import { useOccurrences } from '../../../hooks/queries/events';
import { useSettled } from '../../../hooks/useSettled';
import { addDays, dayInMonth, startOfWeek } from '../../../utils/days';

/**
 * The occurrences of every week that touches a month. All three views draw from this one read, so
 * most taps need no other. After a change, a page that is out of sight gets them late.
 */
export function useMonthOccurrences(month, weekStart, isInSight) {
  const { data, isError, error, refetch } = useOccurrences(
    startOfWeek(dayInMonth(month, 1), weekStart),
    addDays(startOfWeek(dayInMonth(month, 31), weekStart), 6),
    { withNotes: true },
  );
  const lateData = useSettled(data) ?? data;
  return { data: isInSight ? data : lateData, isError, error, refetch };
}

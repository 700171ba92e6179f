import { useHiddenCategories } from '../../../hooks/queries/calendarFilter';
import { useMonth } from '../../../hooks/queries/months';
import { withoutHidden } from '../../../services/calendarFilter';

/**
 * The occurrences in a month's range, less the hidden categories'. All three views and the month's
 * list draw from this one read, so most taps need no other.
 */
export function useMonthOccurrences(month) {
  const hidden = useHiddenCategories();
  const found = useMonth(month);
  const { isError, error, refetch } = hidden.isError ? hidden : found;
  const data = found.data && hidden.data && withoutHidden(found.data, hidden.data);
  return { data, isError, error, refetch };
}

import { useOccurrences } from '../../../hooks/queries/events';
import { dayInMonth } from '../../../utils/days';

export const useMonthOccurrences = (month) =>
  useOccurrences(dayInMonth(month, 1), dayInMonth(month, 31));

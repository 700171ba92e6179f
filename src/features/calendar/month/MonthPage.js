import { memo } from 'react';
import ReadError from '../../../components/ui/ReadError';
import { useEventColors } from '../../../hooks/queries/labels';
import { monthWeeks } from '../../../utils/monthWeeks';
import { useMonthOccurrences } from './useMonthOccurrences';
import DayGrid from './DayGrid';

/** `selectedDay` is null on a page that is out of sight. */
function MonthPage({ month, weekStart, today, selectedDay, onPressDay }) {
  const colorOf = useEventColors();
  const occurrences = useMonthOccurrences(month);
  if (occurrences.isError) return <ReadError query={occurrences} />;
  return (
    <DayGrid
      weeks={monthWeeks(month, weekStart)}
      occurrences={occurrences.data}
      colorOf={colorOf}
      today={today}
      selectedDay={selectedDay}
      onPressDay={onPressDay}
    />
  );
}

export default memo(MonthPage);

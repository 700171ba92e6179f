import { useEventColors } from '../../../hooks/queries/labels';
import { startOfWeek, toMonthNumber } from '../../../utils/days';
import { weekRow } from '../../../utils/monthWeeks';
import { useMonthOccurrences } from '../month/useMonthOccurrences';
import DayGrid from '../month/DayGrid';

/** The week of the day view's day, with its dots. */
export default function WeekStrip({ day, today, weekStart, onPressDay }) {
  const colorOf = useEventColors();
  const { data } = useMonthOccurrences(toMonthNumber(day), weekStart, true);
  return (
    <DayGrid
      weeks={[weekRow(startOfWeek(day, weekStart))]}
      occurrences={data}
      colorOf={colorOf}
      today={today}
      selectedDay={day}
      style={{ paddingBottom: 2 }}
      onPressDay={onPressDay}
    />
  );
}

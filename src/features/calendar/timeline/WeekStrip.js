/** @jsxImportSource react */
import { startOfWeek, toMonthNumber } from '../../../utils/days';
import { weekRow } from '../../../utils/monthWeeks';
import { useMonthOccurrences } from '../month/useMonthOccurrences';
import DayGrid from '../month/DayGrid';

/** The week of the day view's day, with its dots. */
export default function WeekStrip({ day, today, weekStart, colorOf, onPressDay }) {
  const { data } = useMonthOccurrences(toMonthNumber(day));
  return (
    <DayGrid
      weeks={[weekRow(startOfWeek(day, weekStart))]}
      occurrences={data}
      colorOf={colorOf}
      today={today}
      selectedDay={day}
      style={{ paddingBottom: 5 }}
      onPressDay={onPressDay}
    />
  );
}

import { useDeferredValue } from 'react';
import { View, useWindowDimensions } from 'react-native';
import WeekdayLabels from '../../../components/domain/WeekdayLabels';
import Pager from '../../../components/ui/Pager';
import { toMonthNumber } from '../../../utils/days';
import DayAgenda from './DayAgenda';
import MonthPage from './MonthPage';

// Six rows of 44, the least that a thumb needs.
const MIN_GRID_HEIGHT = 264;

export default function MonthView({ paging, day, today, weekStart, onPressDay }) {
  const { height, fontScale } = useWindowDimensions();
  const gridHeight = Math.max(MIN_GRID_HEIGHT * Math.min(fontScale, 1.2), height * 0.38);
  // The grid is what a swipe waits for.
  const agendaDay = useDeferredValue(day);
  return (
    <>
      <WeekdayLabels weekStart={weekStart} />
      <View style={{ height: gridHeight }}>
        <Pager
          {...paging}
          renderPage={(month) => (
            <MonthPage
              month={month}
              weekStart={weekStart}
              today={today}
              selectedDay={toMonthNumber(day) === month ? day : null}
              onPressDay={onPressDay}
            />
          )}
        />
      </View>
      <View className="flex-1 border-t border-border bg-page">
        <DayAgenda day={agendaDay} />
      </View>
    </>
  );
}

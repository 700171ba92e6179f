/** @jsxImportSource react */
import { View, useWindowDimensions } from 'react-native';
import WeekdayLabels from '../../../components/domain/WeekdayLabels';
import Pager from '../../../components/ui/Pager';
import { monthWeeks } from '../../../utils/monthWeeks';
import Agenda from './Agenda';
import { measureMonth } from './monthGeometry';
import MonthPage from './MonthPage';

export default function MonthView({ place, paging, today, weekStart, onPressDay }) {
  const weekCount = monthWeeks(paging.index, weekStart).length;
  const { height } = measureMonth(weekCount, useWindowDimensions());
  return (
    <Agenda place={place} gridHeight={height}>
      <WeekdayLabels weekStart={weekStart} />
      <View style={{ height }}>
        <Pager
          {...paging}
          renderPage={(month) => (
            <MonthPage
              month={month}
              weekStart={weekStart}
              today={today}
              selectedDay={month === paging.index ? place.day : null}
              onPressDay={onPressDay}
            />
          )}
        />
      </View>
    </Agenda>
  );
}

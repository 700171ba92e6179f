import { View, useWindowDimensions } from 'react-native';
import Pager from '../../../components/ui/Pager';
import Agenda from './Agenda';
import MonthPage from './MonthPage';

// Six rows of 44, the least that a thumb needs, and their rules.
const MIN_GRID_HEIGHT = 270;

export default function MonthView({ place, paging, today, weekStart, onPressDay }) {
  const { height, fontScale } = useWindowDimensions();
  const gridHeight = Math.max(MIN_GRID_HEIGHT * Math.min(fontScale, 1.2), height * 0.38);
  return (
    <>
      <View style={{ height: gridHeight }}>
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
      <View className="flex-1 border-t border-border">
        <Agenda day={place.day} focus={place.focus} />
      </View>
    </>
  );
}

import { useEffect } from 'react';
import { View, useWindowDimensions } from 'react-native';
import WeekdayLabels from '../../../components/domain/WeekdayLabels';
import { useHourHeight } from '../../../hooks/queries/hourHeight';
import { prefetchAround } from '../../../hooks/queries/months';
import { useClock } from '../../../hooks/useClock';
import { useCalendarStore } from '../../../store/calendarStore';
import { toMonthNumber } from '../../../utils/days';
import MonthView from '../month/MonthView';
import { goToDay, goToPage } from '../moves';
import TimelineView from '../timeline/TimelineView';
import { gutterWidth } from '../timeline/utils/timelineGeometry';
import { pageLimits, pageOf } from '../utils/pages';

export default function CalendarBody({ weekStart }) {
  const place = useCalendarStore();
  const { today } = useClock();
  const { fontScale } = useWindowDimensions();
  // Read here, so that it is known before the first week is asked for.
  const hourHeight = useHourHeight();
  const { view, day } = place;
  const month = toMonthNumber(day);
  useEffect(() => prefetchAround(month), [month]);

  const Body = view === 'month' ? MonthView : TimelineView;
  const paging = {
    ...pageLimits(view, weekStart),
    index: pageOf(view, day, weekStart),
    onIndexChange: (page) => goToPage(view, page, weekStart),
  };
  return (
    <View key={`${view}/${weekStart}`} className="flex-1 overflow-hidden">
      {view !== 'month' && (
        <WeekdayLabels
          weekStart={weekStart}
          indent={view === 'week' ? gutterWidth(fontScale) : 0}
        />
      )}
      <Body
        view={view}
        place={place}
        paging={paging}
        today={today}
        weekStart={weekStart}
        hourHeight={hourHeight}
        onPressDay={goToDay}
      />
    </View>
  );
}

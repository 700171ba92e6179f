import { View, useWindowDimensions } from 'react-native';
import WeekdayLabels from '../../../components/domain/WeekdayLabels';
import { useHourHeight } from '../../../hooks/queries/hourHeight';
import { useClock } from '../../../hooks/useClock';
import { useHasIdled } from '../../../hooks/useHasIdled';
import { VIEWS, pageLimits, pageOf } from '../utils/pages';
import { gutterWidth } from '../timeline/utils/timelineGeometry';
import KeptView from './KeptView';
import MonthView from '../month/MonthView';
import TimelineView from '../timeline/TimelineView';

export default function CalendarBody({ place, weekStart, go }) {
  const { today } = useClock();
  const { fontScale } = useWindowDimensions();
  // Read here, so that it is known before the first week is asked for.
  const hourHeight = useHourHeight();
  const hasIdled = useHasIdled();

  function renderView(view) {
    const Body = view === 'month' ? MonthView : TimelineView;
    const paging = {
      ...pageLimits(view, weekStart),
      index: pageOf(view, place.day, weekStart),
      onIndexChange: (page) => go.toPage(view, page),
    };
    return (
      <KeptView
        key={`${view}/${weekStart}`}
        isShown={view === place.view}
        // The week has the most to draw.
        isExpected={hasIdled && view === 'week'}
      >
        <Body
          view={view}
          place={place}
          paging={paging}
          today={today}
          weekStart={weekStart}
          hourHeight={hourHeight}
          onPressDay={go.toDay}
        />
      </KeptView>
    );
  }

  return (
    <>
      <WeekdayLabels
        weekStart={weekStart}
        indent={place.view === 'week' ? gutterWidth(fontScale) : 0}
      />
      <View className="flex-1 overflow-hidden">{VIEWS.map(renderView)}</View>
    </>
  );
}

import { useWindowDimensions } from 'react-native';
import WeekdayLabels from '../../../components/domain/WeekdayLabels';
import { useHourHeight } from '../../../hooks/queries/hourHeight';
import { useClock } from '../../../hooks/useClock';
import { pageLimits, pageOf } from '../utils/pages';
import { gutterWidth } from '../utils/timelineGeometry';
import MonthView from './MonthView';
import Swap from './Swap';
import TimelineView from './TimelineView';

export default function CalendarBody({ place, weekStart, go }) {
  const { view, day } = place;
  const { today } = useClock();
  const { fontScale } = useWindowDimensions();
  // Read here, so that it is known before the first week is asked for.
  const hourHeight = useHourHeight();
  const paging = {
    ...pageLimits(view, weekStart),
    index: pageOf(view, day, weekStart),
    onIndexChange: go.toPage,
  };
  const Body = view === 'month' ? MonthView : TimelineView;
  return (
    <>
      <WeekdayLabels weekStart={weekStart} indent={view === 'week' ? gutterWidth(fontScale) : 0} />
      <Swap name={`${view}/${weekStart}`}>
        <Body
          place={place}
          paging={paging}
          today={today}
          weekStart={weekStart}
          hourHeight={hourHeight}
          onPressDay={go.toDay}
        />
      </Swap>
    </>
  );
}

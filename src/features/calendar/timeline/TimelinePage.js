/** @jsxImportSource react */
import { memo, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import ReadError from '../../../components/ui/ReadError';
import { listDays, toMonthNumber } from '../../../utils/days';
import { weekRow } from '../../../utils/monthWeeks';
import { useMonthOccurrences } from '../month/useMonthOccurrences';
import { gutterWidth } from './utils/timelineGeometry';
import DayGrid from '../month/DayGrid';
import DueActions from './DueActions';
import Timeline from './Timeline';

/**
 * `selectedDay` is null on a page that is out of sight. A swipe changes it on two pages, and redraws
 * only their dates.
 */
function TimelinePage({
  firstDay,
  dayCount,
  today,
  selectedDay,
  hourHeight,
  colorOf,
  focus,
  actions,
}) {
  const gutter = gutterWidth(useWindowDimensions().fontScale);
  const days = useMemo(() => listDays(firstDay, dayCount), [firstDay, dayCount]);
  const month = toMonthNumber(days[Math.floor(dayCount / 2)]);
  const occurrences = useMonthOccurrences(month);
  if (occurrences.isError) return <ReadError query={occurrences} />;
  return (
    <>
      {dayCount > 1 && (
        <DayGrid
          weeks={[weekRow(firstDay)]}
          today={today}
          selectedDay={selectedDay}
          style={{ paddingLeft: gutter }}
          onPressDay={actions.openDay}
        />
      )}
      <DueActions
        month={month}
        days={days}
        today={today}
        gutter={gutter}
        onPressDay={actions.openDay}
      />
      <Timeline
        days={days}
        occurrences={occurrences.data}
        colorOf={colorOf}
        today={today}
        keptHeight={hourHeight}
        focus={focus}
        actions={actions}
      />
    </>
  );
}

export default memo(TimelinePage);

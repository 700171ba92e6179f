import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import ReadError from '../../../components/ui/ReadError';
import { useEventColors } from '../../../hooks/queries/labels';
import { addDays, toMonthNumber } from '../../../utils/days';
import { weekRow } from '../../../utils/monthWeeks';
import { useMonthOccurrences } from '../month/useMonthOccurrences';
import { gutterWidth } from './utils/timelineGeometry';
import DayGrid from '../month/DayGrid';
import Timeline from './Timeline';

/**
 * `selectedDay` is null on a page that is out of sight. A swipe changes it on two pages, and redraws
 * only their dates.
 */
function TimelinePage({
  firstDay,
  dayCount,
  weekStart,
  today,
  selectedDay,
  hourHeight,
  focus,
  actions,
}) {
  const { fontScale } = useWindowDimensions();
  const colorOf = useEventColors();
  const month = toMonthNumber(addDays(firstDay, Math.floor(dayCount / 2)));
  const occurrences = useMonthOccurrences(month, weekStart, selectedDay !== null);
  if (occurrences.isError) return <ReadError query={occurrences} />;
  return (
    <>
      {dayCount > 1 && (
        <DayGrid
          weeks={[weekRow(firstDay)]}
          today={today}
          selectedDay={selectedDay}
          style={{ paddingLeft: gutterWidth(fontScale) }}
          onPressDay={actions.openDay}
        />
      )}
      <Timeline
        firstDay={firstDay}
        dayCount={dayCount}
        occurrences={occurrences.data}
        colorOf={colorOf}
        today={today}
        hourHeight={hourHeight}
        focus={focus}
        actions={actions}
      />
    </>
  );
}

export default memo(TimelinePage);

import { memo } from 'react';
import ReadError from '../../../components/ui/ReadError';
import { useOccurrences } from '../../../hooks/queries/events';
import { useEventColors } from '../../../hooks/queries/labels';
import { addDays, listDays } from '../../../utils/days';
import { useTimelineGeometry } from '../hooks/useTimelineGeometry';
import DayHeadings from './DayHeadings';
import Timeline from './Timeline';

// A swipe changes `selectedDay` on two pages, and must redraw only their headings.
function TimelinePage({ selectedDay, ...props }) {
  const { firstDay, dayCount, today, actions } = props;
  const { gutter } = useTimelineGeometry(dayCount);
  const colorOf = useEventColors();
  const occurrences = useOccurrences(firstDay, addDays(firstDay, dayCount - 1), {
    withNotes: true,
  });
  if (occurrences.isError) return <ReadError query={occurrences} />;
  return (
    <>
      {dayCount > 1 && (
        <DayHeadings
          days={listDays(firstDay, dayCount)}
          today={today}
          selectedDay={selectedDay}
          indent={gutter}
          onPress={actions.openDay}
        />
      )}
      <Timeline occurrences={occurrences.data} colorOf={colorOf} {...props} />
    </>
  );
}

export default memo(TimelinePage);

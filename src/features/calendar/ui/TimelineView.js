import Pager from '../../../components/ui/Pager';
import { useOpen } from '../../../hooks/useOpen';
import { targetOf } from '../../../services/occurrences/find';
import { fromDayNumber, listDays, startOfWeek } from '../../../utils/days';
import { moveOccurrence } from '../../events';
import { firstDayOfWeekPage } from '../utils/pages';
import DayHeadings from './DayHeadings';
import TimelinePage from './TimelinePage';

export default function TimelineView({ view, paging, day, today, weekStart, onPressDay }) {
  const open = useOpen();
  const isWeek = view === 'week';
  const actions = {
    openDay: onPressDay,
    openEvent: (occurrence) => open.event(targetOf(occurrence)),
    addEvent: (onDay, minute) => open.eventEditor({ day: onDay, minute }),
    moveEvent: moveOccurrence,
  };
  return (
    <>
      {!isWeek && (
        <DayHeadings
          days={listDays(startOfWeek(day, weekStart), 7)}
          today={today}
          selectedDay={day}
          onPress={onPressDay}
        />
      )}
      <Pager
        {...paging}
        renderPage={(page) => (
          <TimelinePage
            firstDay={isWeek ? firstDayOfWeekPage(page, weekStart) : fromDayNumber(page)}
            dayCount={isWeek ? 7 : 1}
            today={today}
            selectedDay={isWeek && page === paging.index ? day : null}
            actions={actions}
          />
        )}
      />
    </>
  );
}

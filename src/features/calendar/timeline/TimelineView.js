/** @jsxImportSource react */
import Pager from '../../../components/ui/Pager';
import { keepHourHeight } from '../../../hooks/queries/hourHeight';
import { useEventColors } from '../../../hooks/queries/labels';
import { useOpen } from '../../../hooks/useOpen';
import { targetOf } from '../../../services/occurrences/find';
import { fromDayNumber } from '../../../utils/days';
import { moveOccurrence, resizeOccurrence } from '../../events';
import { firstDayOfWeekPage } from '../utils/pages';
import TimelinePage from './TimelinePage';
import WeekStrip from './WeekStrip';

export default function TimelineView({
  view,
  place,
  paging,
  today,
  weekStart,
  hourHeight,
  onPressDay,
}) {
  const open = useOpen();
  const colorOf = useEventColors();
  const { day, focus } = place;
  const isWeek = view === 'week';
  const actions = {
    openDay: onPressDay,
    openEvent: (occurrence) => open.event(targetOf(occurrence)),
    addEvent: (onDay, minute) => open.eventEditor({ day: onDay, minute }),
    moveEvent: moveOccurrence,
    resizeEvent: resizeOccurrence,
    keepHourHeight,
  };
  return (
    <>
      {!isWeek && (
        <WeekStrip
          day={day}
          today={today}
          weekStart={weekStart}
          colorOf={colorOf}
          onPressDay={onPressDay}
        />
      )}
      <Pager
        {...paging}
        renderPage={(page) => (
          <TimelinePage
            firstDay={isWeek ? firstDayOfWeekPage(page, weekStart) : fromDayNumber(page)}
            dayCount={isWeek ? 7 : 1}
            today={today}
            selectedDay={page === paging.index ? day : null}
            focus={page === paging.index ? focus : null}
            hourHeight={hourHeight}
            colorOf={colorOf}
            actions={actions}
          />
        )}
      />
    </>
  );
}

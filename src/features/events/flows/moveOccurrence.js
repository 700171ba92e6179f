import { attempt } from '../../../hooks/queries/client';
import { readClock } from '../../../services/clock';
import { loadOpenDate } from '../../../services/events';
import { moveStart, setDuration } from '../../../services/events/draft';
import { targetOf } from '../../../services/occurrences/find';
import { DAY_MINUTES, addDays } from '../../../utils/days';
import { dayAt, minuteAt, toWall, wallToInstant } from '../../../utils/zones';
import { commitEdit } from './commitEdit';

async function commitDrag(occurrence, done, change) {
  const target = targetOf(occurrence);
  const { before } = await loadOpenDate(target);
  // The drag is on the device's clock, and the draft on the event's.
  const instantAt = (day, minute) => wallToInstant(toWall(day, minute), readClock().zone);
  await commitEdit({ ...target, draft: change(before, instantAt) }, { done });
}

/** Moves an occurrence by whole days and minutes, with the editor's own question. */
export async function moveOccurrence(occurrence, { days, minutes }) {
  function move(draft, instantAt) {
    if (draft.allDay) return moveStart(draft, { startDay: addDays(draft.startDay, days) });
    const start = instantAt(
      occurrence.firstDay,
      occurrence.startMinute + days * DAY_MINUTES + minutes,
    );
    return moveStart(draft, {
      startDay: dayAt(start, draft.timeZone),
      startMinute: minuteAt(start, draft.timeZone),
    });
  }
  if (days !== 0 || minutes !== 0) await attempt(commitDrag(occurrence, 'moved', move));
}

/** Moves the end of a timed occurrence by `minutes`. */
export async function resizeOccurrence(occurrence, minutes) {
  const resize = (draft, instantAt) =>
    setDuration(
      draft,
      instantAt(occurrence.lastDay, occurrence.endMinute + minutes) - occurrence.start,
    );
  if (minutes !== 0) await attempt(commitDrag(occurrence, 'changed', resize));
}

import { attempt } from '../../../hooks/queries/client';
import { readClock } from '../../../services/clock';
import { loadOpenDate } from '../../../services/events';
import { moveStart, setDuration } from '../../../services/events/draft';
import { targetOf } from '../../../services/occurrences/find';
import { addDays } from '../../../utils/days';
import { dayAt, minuteAt } from '../../../utils/zones';
import { movedTimes, resizedTimes } from '../utils/draggedTimes';
import { commitEdit } from './commitEdit';

async function commitDrag(occurrence, done, change) {
  const target = targetOf(occurrence);
  const { before } = await loadOpenDate(target);
  await commitEdit({ ...target, draft: change(before) }, { done });
}

/** Moves an occurrence by a `shift` of whole `days` and `minutes`, with the editor's own question. */
export async function moveOccurrence(occurrence, shift) {
  function move(draft) {
    if (draft.allDay) return moveStart(draft, { startDay: addDays(draft.startDay, shift.days) });
    // The drag is on the device's clock, and the draft on the event's.
    const { start, end } = movedTimes(occurrence, shift, readClock().zone);
    const moved = moveStart(draft, {
      startDay: dayAt(start, draft.timeZone),
      startMinute: minuteAt(start, draft.timeZone),
    });
    return setDuration(moved, end - start);
  }
  if (shift.days !== 0 || shift.minutes !== 0) await attempt(commitDrag(occurrence, 'moved', move));
}

/** Moves the end of a timed occurrence by `minutes`. */
export async function resizeOccurrence(occurrence, minutes) {
  const { start, end } = resizedTimes(occurrence, { minutes }, readClock().zone);
  const resize = (draft) => setDuration(draft, end - start);
  if (minutes !== 0) await attempt(commitDrag(occurrence, 'changed', resize));
}

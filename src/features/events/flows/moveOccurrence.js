import { attempt } from '../../../hooks/queries/client';
import { t } from '../../../locales';
import { readClock } from '../../../services/clock';
import { loadEventDetail } from '../../../services/events';
import { draftOf, moveStart } from '../../../services/events/draft';
import { targetOf } from '../../../services/occurrences/find';
import { DAY_MINUTES } from '../../../utils/days';
import { UserError } from '../../../utils/UserError';
import { dayAt, minuteAt, toWall, wallToInstant } from '../../../utils/zones';
import { commitEdit } from './commitEdit';

async function move(occurrence, { days, minutes }) {
  const clock = readClock();
  const target = targetOf(occurrence);
  const detail = await loadEventDetail(target, clock);
  if (!detail) throw new UserError(t('events.gone'));
  // The drag is on the device's clock, and the draft on the event's.
  const wall = toWall(occurrence.firstDay, occurrence.startMinute + days * DAY_MINUTES + minutes);
  const start = wallToInstant(wall, clock.zone);
  const before = draftOf(detail);
  const { timeZone } = before;
  const draft = moveStart(before, {
    startDay: dayAt(start, timeZone),
    startMinute: minuteAt(start, timeZone),
  });
  await commitEdit(target, before, draft);
}

/** Moves a timed occurrence by whole days and minutes, with the editor's own questions. */
export async function moveOccurrence(occurrence, shift) {
  if (shift.days !== 0 || shift.minutes !== 0) await attempt(move(occurrence, shift));
}

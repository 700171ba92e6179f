import { MINUTE_MS } from '../../utils/days';
import { isFinished } from '../../utils/isFinished';
import { meetingIdOf } from '../db/events';
import { keysOf, missedNotice, noticeFor } from './notices';
import { alarmsBetween } from './plan';
import { readCoveredAlarm } from './source';
import { trayRoom } from './tray';

// An all-day alarm follows the device zone, so after travel one set this far ahead may be due.
const TRAVEL_MS = 26 * 60 * MINUTE_MS;

/** The reminders that `notices` cover, and whose time has come. */
export async function readOverdue(db, notices, clock) {
  const overdue = [];
  for (const { fireAt, covers } of notices) {
    for (const covered of covers) {
      const mayBeDue = fireAt <= clock.now + (covered.allDay ? TRAVEL_MS : 0);
      const alarm = mayBeDue && (await readCoveredAlarm(db, covered, clock));
      if (alarm && alarm.fireAt <= clock.now) overdue.push(alarm);
    }
  }
  return overdue;
}

/** "A reminder saved within the past minute fires at once." */
export const findJustMissed = (runs, saves, { now, zone }) =>
  saves.flatMap(({ eventId, savedAt }) => {
    const saved = runs.find(({ event }) => event.id === eventId)?.event ?? { id: eventId };
    const own = runs.filter(({ event }) => meetingIdOf(event) === meetingIdOf(saved));
    return alarmsBetween({ runs: own }, savedAt - MINUTE_MS, now, zone);
  });

/** What to show now: each alarm that was not given, and one count of those that are over or too many. */
export function noticesDueNow(alarms, { pending, given }, { now, today, zone }) {
  const owed = [...new Map(alarms.map((alarm) => [alarm.key, alarm])).values()].filter(
    ({ key }) => !given.has(key),
  );
  const isOver = ({ occurrence, dueActions }) =>
    dueActions ? dueActions.day < today : isFinished(occurrence, { now, today });
  // Under its trigger's id, a late delivery by the system replaces it instead of doubling it.
  const triggerIds = new Map(pending.map((notice) => [keysOf(notice)[0], notice.id]));
  // One place is the count's, and one the next alarm's.
  const current = owed.filter((alarm) => !isOver(alarm)).slice(0, trayRoom() - 2);
  const notices = current.map((alarm) => {
    const notice = noticeFor({ ...alarm, fireAt: now }, zone);
    return { ...notice, id: triggerIds.get(alarm.key) ?? notice.id };
  });
  const missed = owed.filter((alarm) => !current.includes(alarm));
  return missed.length > 0 ? [missedNotice(missed, now), ...notices] : notices;
}

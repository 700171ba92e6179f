import { LAST_DAY } from '../../constants/limits';
import { readCandidates } from '../db/candidates';
import { listReminderOffsets, listRemindersInRange } from '../db/reminders';
import { listSnoozes } from '../db/snoozes';
import { readOccurrence } from '../occurrences/load';
import { alarmFor } from './plan';

/** Everything that can still remind from `today` on. Past events are never read. */
export async function readAlarmSource(db, today) {
  return {
    ...(await readCandidates(db, today, LAST_DAY)),
    reminders: await listRemindersInRange(db, today, LAST_DAY),
  };
}

/** The snoozes whose occurrence still exists, as alarms. */
export async function readSnoozeAlarms(db, clock) {
  const alarms = [];
  for (const snooze of await listSnoozes(db)) {
    const occurrence = await readOccurrence(db, snooze, clock);
    if (occurrence) alarms.push({ key: `snooze/${snooze.id}`, fireAt: snooze.fireAt, occurrence });
  }
  return alarms;
}

/** The alarm that a notice's target stands for today, or null if it was deleted or moved. */
export async function readTargetAlarm(db, target, clock) {
  const occurrence = await readOccurrence(db, target, clock);
  if (!occurrence || !(await listReminderOffsets(db, target.eventId)).includes(target.offset)) {
    return null;
  }
  const alarm = alarmFor(occurrence, { offsetMinutes: target.offset }, clock.zone);
  return alarm.key === target.key ? alarm : null;
}

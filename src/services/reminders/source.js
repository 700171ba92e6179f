import { LAST_DAY } from '../../constants/limits';
import { readCandidates } from '../db/candidates';
import { listDueDays } from '../db/openActions';
import { listReminderOffsets, listRemindersInRange } from '../db/reminders';
import { listSnoozes } from '../db/snoozes';
import { readDatesOnDay, readSnoozedDate } from './namedDate';
import { isForActions, isSnooze } from './notices';
import { actionAlarmFor, alarmFor, listRuns } from './plan';

export const snoozeKey = (id) => `snooze/${id}`;

const readActionAlarms = async (db, from, zone) =>
  (await listDueDays(db, from)).map((dueActions) => actionAlarmFor(dueActions, zone));

/** Everything that can still remind from `today` on. Past events are never read. */
export const readSources = async (db, today, zone) => ({
  runs: listRuns({
    ...(await readCandidates(db, today, LAST_DAY)),
    reminders: await listRemindersInRange(db, today, LAST_DAY),
  }),
  actionAlarms: await readActionAlarms(db, today, zone),
});

/**
 * The snoozes whose occurrence still exists, as alarms, the soonest first. Each is one of the
 * `notices`, or has a row because the app was stopped before it was set.
 */
export async function readSnoozeAlarms(db, notices, clock) {
  const stored = (await listSnoozes(db)).map((row) => ({ ...row, key: snoozeKey(row.id) }));
  const held = notices.flatMap(({ covers, fireAt }) =>
    covers.filter(isSnooze).map((covered) => ({ ...covered, fireAt })),
  );
  const alarms = [];
  for (const snooze of new Map([...stored, ...held].map((each) => [each.key, each])).values()) {
    const occurrence = await readSnoozedDate(db, snooze, clock);
    if (occurrence) alarms.push({ key: snooze.key, fireAt: snooze.fireAt, occurrence });
  }
  return alarms.sort((a, b) => a.fireAt - b.fireAt);
}

/** A reminder that a notice covers, as it stands today, or null if it was deleted or moved. */
export async function readCoveredAlarm(db, covered, clock) {
  const isCovered = ({ key }) => key === covered.key;
  if (isForActions(covered)) {
    return (await readActionAlarms(db, covered.day, clock.zone)).find(isCovered) ?? null;
  }
  const alarm = (await readDatesOnDay(db, covered, clock))
    .map((occurrence) => alarmFor(occurrence, covered.offset, clock.zone))
    .find(isCovered);
  if (!alarm) return null;
  const { id, reminderOffsets } = alarm.occurrence.event;
  const offsets = reminderOffsets ?? (await listReminderOffsets(db, id));
  return offsets.includes(covered.offset) ? alarm : null;
}

import { groupBy } from '../../utils/groupBy';
import { listActionsDueOn } from '../db/alarmRows';
import { listReminderOffsets } from '../db/reminders';
import { readDatesOnDay, readSnoozedDate } from './namedDate';
import { isForActions, isSnooze } from './notices';
import { actionAlarmFor, alarmFor, listRuns } from './plan';

export const snoozeKey = (id) => `snooze/${id}`;

const toActionAlarms = (actions, zone) =>
  [...groupBy(actions, ({ due }) => due)].map(([day, own]) =>
    actionAlarmFor({ day, texts: own.map(({ words }) => words) }, zone),
  );

/** What the planner takes from the rows of `readAlarmRows`. */
export const toSources = (rows, zone) => ({
  runs: listRuns(rows),
  actionAlarms: toActionAlarms(rows.dueActions, zone),
});

/**
 * The snoozes whose occurrence still exists, as alarms, the soonest first. Each is one of the
 * `notices`, or one of the `rows` because the app was stopped before it was set.
 */
export async function readSnoozeAlarms(db, rows, notices, clock) {
  const stored = rows.map((row) => ({ ...row, key: snoozeKey(row.id) }));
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
  if (isForActions(covered)) {
    return toActionAlarms(await listActionsDueOn(db, covered.day), clock.zone)[0] ?? null;
  }
  const alarm = (await readDatesOnDay(db, covered, clock))
    .map((occurrence) => alarmFor(occurrence, covered.offset, clock.zone))
    .find(({ key }) => key === covered.key);
  if (!alarm) return null;
  const { id, reminderOffsets } = alarm.occurrence.event;
  const offsets = reminderOffsets ?? (await listReminderOffsets(db, id));
  return offsets.includes(covered.offset) ? alarm : null;
}

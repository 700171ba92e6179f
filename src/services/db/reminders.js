import { newId } from '../device/ids';
import { CANDIDATE_IDS, widenRange } from './candidates';
import { defineTable } from './table';

export const reminderTable = defineTable('reminders', {
  fields: ['id', 'eventId', 'offsetMinutes'],
});

export async function listReminderOffsets(db, eventId) {
  const rows = await reminderTable.list(db, 'WHERE event_id = ? ORDER BY offset_minutes', [
    eventId,
  ]);
  return rows.map((row) => row.offsetMinutes);
}

/** An offset that stays keeps its row, and so its scheduled alarms. */
export async function setReminderOffsets(db, eventId, offsets) {
  await db.run(
    `DELETE FROM reminders
     WHERE event_id = ? AND offset_minutes NOT IN (SELECT value FROM json_each(?))`,
    [eventId, JSON.stringify(offsets)],
  );
  const kept = await listReminderOffsets(db, eventId);
  const added = offsets.filter((offset) => !kept.includes(offset));
  await reminderTable.put(
    db,
    added.map((offsetMinutes) => ({ id: newId(), eventId, offsetMinutes })),
  );
}

export const listRemindersInRange = (db, from, to) =>
  reminderTable.list(db, `WHERE event_id IN (${CANDIDATE_IDS})`, widenRange(from, to));

export const hasAnyReminder = async (db) =>
  (await db.first('SELECT 1 FROM reminders LIMIT 1')) !== null;

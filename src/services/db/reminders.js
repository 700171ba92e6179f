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

export const listRemindersInRange = (db, from, to) =>
  reminderTable.list(db, `WHERE event_id IN (${CANDIDATE_IDS})`, widenRange(from, to));

export const hasAnyReminder = async (db) =>
  (await db.first('SELECT 1 FROM reminders LIMIT 1')) !== null;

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

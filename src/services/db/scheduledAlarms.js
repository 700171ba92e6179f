import { defineTable } from './table';

export const scheduledAlarmTable = defineTable('scheduled_alarms', {
  fields: ['id', 'reminderId', 'occurrenceStart', 'fireAt', 'osNotificationId'],
});

/** A reminder may have been deleted since the list was planned. Its alarms are left out. */
export async function replaceScheduledAlarms(db, alarms) {
  const live = await db.all(
    'SELECT id FROM reminders WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(alarms.map((alarm) => alarm.reminderId))],
  );
  const liveIds = new Set(live.map((row) => row.id));
  await scheduledAlarmTable.clear(db);
  await scheduledAlarmTable.put(
    db,
    alarms.filter((alarm) => liveIds.has(alarm.reminderId)),
  );
}

import { defineTable } from './table';

export const scheduledAlarmTable = defineTable('scheduled_alarms', {
  fields: ['id', 'reminderId', 'occurrenceStart', 'fireAt', 'osNotificationId'],
});

/**
 * Each alarm names its reminder by `eventId` and `offset`. One with no such row is left out: it is
 * a date's own reminder, or was deleted since the list was planned.
 */
export async function replaceScheduledAlarms(db, alarms) {
  await scheduledAlarmTable.clear(db);
  await db.run(
    `INSERT INTO scheduled_alarms (id, reminder_id, occurrence_start, fire_at, os_notification_id)
     SELECT value ->> 'id', reminders.id, value ->> 'occurrenceStart', value ->> 'fireAt',
       value ->> 'osNotificationId'
     FROM json_each(?) CROSS JOIN reminders
       ON event_id = value ->> 'eventId' AND offset_minutes = value ->> 'offset'`,
    [JSON.stringify(alarms)],
  );
}

import { eventTable } from './events';
import { exceptionTable } from './exceptions';
import { linkTable } from './links';
import { reminderTable } from './reminders';
import { eventTagTable } from './tags';

const CHILDREN = {
  eventExceptions: exceptionTable,
  eventTags: eventTagTable,
  reminders: reminderTable,
  noteEventLinks: linkTable,
};

/** Every row of the meetings whose `meetingId`, or else `id`, is one of `meetingIds`. */
export async function readEventRows(db, meetingIds) {
  const events = await eventTable.list(
    db,
    `WHERE id IN (SELECT value FROM json_each(?1))
        OR meeting_id IN (SELECT value FROM json_each(?1))`,
    [JSON.stringify(meetingIds)],
  );
  const rows = { events };
  const ids = events.map(({ id }) => id);
  for (const [name, table] of Object.entries(CHILDREN))
    rows[name] = await table.listIn(db, 'eventId', ids);
  return rows;
}

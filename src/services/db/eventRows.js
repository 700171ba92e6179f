import { eventTable } from './events';
import { exceptionTable } from './exceptions';
import { linkTable } from './links';
import { reminderTable } from './reminders';
import { listTogether } from './table';
import { eventTagTable } from './tags';

const AMONG_IDS = 'IN (SELECT value FROM json_each(?1))';

const CHILDREN = {
  eventExceptions: exceptionTable.query(`WHERE event_id ${AMONG_IDS}`),
  eventTags: eventTagTable.query(`WHERE event_id ${AMONG_IDS}`),
  reminders: reminderTable.query(`WHERE event_id ${AMONG_IDS}`),
  noteEventLinks: linkTable.query(`WHERE event_id ${AMONG_IDS}`),
};

/** Every row of the meetings whose `meetingId`, or else `id`, is one of `meetingIds`. */
export async function readEventRows(db, meetingIds) {
  // Apart from their children, since all the descriptions of an import would not fit in one text.
  const events = await eventTable.list(db, `WHERE id ${AMONG_IDS} OR meeting_id ${AMONG_IDS}`, [
    JSON.stringify(meetingIds),
  ]);
  const ids = JSON.stringify(events.map(({ id }) => id));
  return { events, ...(await listTogether(db, CHILDREN, [ids])) };
}

/** A map from each of `noteIds` to what a list calls that note. */
export async function readNoteHeadings(db, noteIds) {
  const rows = await db.all(`SELECT id, heading FROM notes WHERE id ${AMONG_IDS}`, [
    JSON.stringify(noteIds),
  ]);
  return new Map(rows.map(({ id, heading }) => [id, heading]));
}

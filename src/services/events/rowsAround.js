import { readEventRows } from '../db/eventRows';
import { eventTable, meetingIdOf } from '../db/events';

/**
 * Gives a reader of the rows of an event's meeting. The meeting is looked up once, since a change may
 * delete the event that led to it.
 */
export function rowsAround(eventId) {
  let meetingId;
  return async (db) => {
    meetingId ??= meetingIdOf((await eventTable.get(db, eventId)) ?? { id: eventId });
    return readEventRows(db, [meetingId]);
  };
}

import { LAST_DAY } from '../../constants/limits';
import { addDays, daysBetween } from '../../utils/days';
import { FOLDED_FIELDS, foldedFieldsOf } from './foldedColumns';
import { defineTable } from './table';

/** What the calendar needs to draw an event: everything but its long text and timestamps. */
export const EVENT_SUMMARY_FIELDS = [
  'id',
  'title',
  'location',
  'allDay',
  'start',
  'end',
  'timeZone',
  'recurrence',
  'recurrenceUntil',
  'recurrenceRule',
  'meetingId',
  'categoryId',
];

/** The days that an event or its whole series touches, in its own zone. */
export function daysOfEvent({ start, end, recurrence, recurrenceUntil }) {
  const firstDay = start.slice(0, 10);
  const spanDays = daysBetween(firstDay, end.slice(0, 10));
  const lastStart = recurrence === 'none' ? firstDay : (recurrenceUntil ?? LAST_DAY);
  return { firstDay, lastDay: addDays(lastStart, spanDays), spanDays };
}

export const eventTable = defineTable('events', {
  fields: [...EVENT_SUMMARY_FIELDS, 'uid', 'description', 'createdAt', 'updatedAt'],
  booleans: ['allDay'],
  json: ['recurrenceRule'],
  derived: ['firstDay', 'lastDay', 'spanDays', ...FOLDED_FIELDS],
  derive: (event) => ({ ...daysOfEvent(event), ...foldedFieldsOf(event) }),
});

/** The ids of the event ?1 and of the other parts of its meeting. */
const PART_IDS = `
  SELECT id FROM events WHERE id = ?1
  UNION SELECT id FROM events WHERE meeting_id = (SELECT meeting_id FROM events WHERE id = ?1)`;

/** An event and the other parts of its meeting, the earliest first. */
export const listParts = (db, eventId) =>
  eventTable.list(db, `WHERE id IN (${PART_IDS}) ORDER BY first_day, id`, [eventId]);

/** What the parts of a split series have in common, and any other event has alone. */
export const meetingIdOf = (event) => event.meetingId ?? event.id;

/** `eventId` if that event exists, and otherwise another part of its meeting, or null. */
export const findPartId = async (db, eventId, meetingId) =>
  (
    await db.first(
      'SELECT id FROM events WHERE id IN (?1, ?2) OR meeting_id = ?2 ORDER BY id = ?1 DESC LIMIT 1',
      [eventId, meetingId],
    )
  )?.id ?? null;

/** A map to its meeting's id from each of `names` that is an event's id, UID or meeting id. */
export async function findMeetingIds(db, names) {
  const events = await eventTable.list(
    db,
    `WHERE id IN (SELECT value FROM json_each(?1)) OR uid IN (SELECT value FROM json_each(?1))
        OR meeting_id IN (SELECT value FROM json_each(?1))`,
    [JSON.stringify(names)],
    ['id', 'uid', 'meetingId'],
  );
  return new Map(
    events.flatMap((event) => Object.values(event).map((name) => [name, meetingIdOf(event)])),
  );
}

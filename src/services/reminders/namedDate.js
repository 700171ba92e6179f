import { addDays, daysBetween } from '../../utils/days';
import { findPartId } from '../db/events';
import { expandEvents } from '../occurrences/expand';
import { exceptionOn, exceptionsOf, findOccurrence } from '../occurrences/find';
import { readMeeting } from '../occurrences/load';

// A notification names its date as `{ eventId, meetingId, day }`. Since it was set, a split may have
// given that date to another part, and an undo may have removed the part that it names.

const FURTHEST_MOVE_DAYS = 366;

const readNamedMeeting = async (db, { eventId, meetingId = eventId }) =>
  readMeeting(db, await findPartId(db, eventId, meetingId));

const partsThatDeleted = (meeting, day) =>
  meeting.events.filter(
    (event) => exceptionOn(event, exceptionsOf(meeting, event), day)?.kind === 'cancelled',
  );

const closest = (occurrences, distanceOf) =>
  occurrences.sort((a, b) => Math.abs(distanceOf(a)) - Math.abs(distanceOf(b)))[0] ?? null;

// An event that does not repeat answers to any day, so that it is still found after a move.
const listOnDay = (meeting, { eventId, day }, zone) =>
  meeting.events
    .flatMap((event) => findOccurrence(event, exceptionsOf(meeting, event), day, zone) ?? [])
    .filter((occurrence) => occurrence.day === day || occurrence.event.id === eventId);

function findNamed(meeting, named, { now, zone }) {
  if (partsThatDeleted(meeting, named.day).some(({ id }) => id === named.eventId)) return null;
  const found = listOnDay(meeting, named, zone);
  return (
    found.find(({ event }) => event.id === named.eventId) ??
    closest(found, ({ start }) => start - now)
  );
}

// A change to a series' days renames its dates, so the closest one is taken for the old one.
function findSuccessor(meeting, { day }, { today, zone }) {
  const ahead = expandEvents(meeting, today, addDays(day, FURTHEST_MOVE_DAYS), zone);
  const wasDeleted =
    partsThatDeleted(meeting, day).length > 0 || ahead.every((each) => each.day < day);
  return wasDeleted ? null : closest(ahead, (each) => daysBetween(day, each.day));
}

/** What each part of the meeting has on the named day. */
export const readDatesOnDay = async (db, named, { zone }) =>
  listOnDay(await readNamedMeeting(db, named), named, zone);

/** The occurrence that a notification names, or null. */
export const readNamedDate = async (db, named, clock) =>
  findNamed(await readNamedMeeting(db, named), named, clock);

/** As `readNamedDate`, but follows a date that has gone to another day with its series. */
export async function readSnoozedDate(db, named, clock) {
  const meeting = await readNamedMeeting(db, named);
  return findNamed(meeting, named, clock) ?? findSuccessor(meeting, named, clock);
}

import { groupBy } from '../../utils/groupBy';
import { readCandidates, readCandidatesWithNotes } from '../db/candidates';
import { read } from '../db/connection';
import { listParts } from '../db/events';
import { exceptionTable } from '../db/exceptions';
import { expandEvents } from './expand';
import { exceptionsOf, findNearestOccurrence, findOccurrence } from './find';
import { firstDayOf, isSeries, originalDayOf } from './series';

/** The occurrences that touch the days `from` to `to`, in no set order. */
export async function loadOccurrences(from, to, zone) {
  return expandEvents(await read((db) => readCandidates(db, from, to)), from, to, zone);
}

/** As `loadOccurrences`, each with `hasNotes`. */
export async function loadOccurrencesWithNotes(from, to, zone) {
  const stored = await read((db) => readCandidatesWithNotes(db, from, to));
  const occurrences = expandEvents(stored, from, to, zone);
  const withSeriesNotes = new Set(stored.notedMeetings.map(({ meetingId }) => meetingId));
  const linksByEvent = groupBy(stored.links, (link) => link.eventId);
  for (const occurrence of occurrences) {
    const { event, day } = occurrence;
    occurrence.hasNotes =
      withSeriesNotes.has(event.meetingId) ||
      (linksByEvent.get(event.id) ?? []).some(
        ({ occurrenceStart }) => !occurrenceStart || originalDayOf(event, occurrenceStart) === day,
      );
  }
  return occurrences;
}

/** The `{ events, exceptions }` of an event and of the other parts of its series. */
export async function readMeeting(db, eventId) {
  const events = await listParts(db, eventId);
  const ids = events.filter(isSeries).map(({ id }) => id);
  return { events, exceptions: await exceptionTable.listIn(db, 'eventId', ids) };
}

/**
 * The occurrence of a meeting that `{ eventId, day }` names, or null. With no `day`, it is the one
 * nearest to `today`.
 */
export function findInMeeting(meeting, { eventId, day }, { today, zone }) {
  const named = meeting.events.find(({ id }) => id === eventId);
  if (!named) return null;
  if (!day && isSeries(named)) return findNearestOccurrence(meeting, today, zone);
  const findIn = (event) => findOccurrence(event, exceptionsOf(meeting, event), day, zone);
  // A notification or an address from before a split names a date that another part now holds.
  const others = meeting.events.filter((event) => isSeries(event) || firstDayOf(event) === day);
  return findIn(named) ?? others.map(findIn).find(Boolean) ?? null;
}

/** As `findInMeeting`, from the database. */
export const readOccurrence = async (db, target, clock) =>
  findInMeeting(await readMeeting(db, target.eventId), target, clock);

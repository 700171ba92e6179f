import { groupBy } from '../../utils/groupBy';
import { readCandidates } from '../db/candidates';
import { read } from '../db/connection';
import { eventTable } from '../db/events';
import { listExceptions } from '../db/exceptions';
import { listLinksInRange } from '../db/links';
import { expandEvents } from './expand';
import { findNearestOccurrence, findOccurrence } from './find';
import { originalDayOf } from './series';

/** The occurrences that touch the days `from` to `to`, in no set order. */
export async function loadOccurrences(from, to, zone) {
  return expandEvents(await read((db) => readCandidates(db, from, to)), from, to, zone);
}

/** As `loadOccurrences`, each with `hasNotes`. */
export async function loadOccurrencesWithNotes(from, to, zone) {
  const [occurrences, links] = await Promise.all([
    loadOccurrences(from, to, zone),
    read((db) => listLinksInRange(db, from, to)),
  ]);
  const linksByEvent = groupBy(links, (link) => link.eventId);
  for (const occurrence of occurrences) {
    const { event, day } = occurrence;
    occurrence.hasNotes = (linksByEvent.get(event.id) ?? []).some(
      ({ occurrenceStart }) => !occurrenceStart || originalDayOf(event, occurrenceStart) === day,
    );
  }
  return occurrences;
}

/**
 * One occurrence with its whole event, or null if either is gone. With no `day`, it is the
 * occurrence nearest to `today`.
 */
export async function readOccurrence(db, { eventId, day }, { today, zone }) {
  const event = await eventTable.get(db, eventId);
  if (!event) return null;
  const exceptions = await listExceptions(db, eventId);
  return day
    ? findOccurrence(event, exceptions, day, zone)
    : findNearestOccurrence(event, exceptions, today, zone);
}

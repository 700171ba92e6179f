import { addDays } from '../../utils/days';
import { ZONE_SLACK_DAYS } from '../../utils/zones';
import { EVENT_SUMMARY_FIELDS, eventTable } from './events';
import { exceptionTable } from './exceptions';
import { linkTable } from './links';
import { listTogether } from './table';

// Stored days are in each event's own zone. One more day covers a clock change and lets a datetime
// compare as text against a day.
const MARGIN_DAYS = ZONE_SLACK_DAYS + 1;

export const widenRange = (from, to) => [addDays(from, -MARGIN_DAYS), addDays(to, MARGIN_DAYS)];

// The ids of events that may show between the days ?1 and ?2. With a plain UNION, SQLite would walk
// the whole table in id order instead of using the day indexes.
export const CANDIDATE_IDS = `
  SELECT id FROM events WHERE last_day >= ?1 AND first_day <= ?2
  UNION ALL
  SELECT event_id FROM event_exceptions WHERE moved_last_day >= ?1 AND moved_first_day <= ?2`;

export const CANDIDATES = {
  events: eventTable.query(`WHERE id IN (${CANDIDATE_IDS})`, EVENT_SUMMARY_FIELDS),
  exceptions: exceptionTable.query(`WHERE rowid IN (
    SELECT x.rowid FROM events e CROSS JOIN event_exceptions x ON x.event_id = e.id
    WHERE e.last_day >= ?1 AND e.first_day <= ?2
      AND x.original_start BETWEEN date(?1, -e.span_days || ' days') AND ?2
    UNION ALL
    SELECT rowid FROM event_exceptions WHERE moved_last_day >= ?1 AND moved_first_day <= ?2)`),
};

const NOTES_OF_CANDIDATES = {
  links: linkTable.query(
    `WHERE rowid IN (
       SELECT rowid FROM note_event_links
       WHERE event_id IN (${CANDIDATE_IDS}) AND occurrence_start IS NULL
       UNION ALL
       SELECT l.rowid FROM events e CROSS JOIN note_event_links l ON l.event_id = e.id
       WHERE e.last_day >= ?1 AND e.first_day <= ?2
         AND l.occurrence_start BETWEEN date(?1, -e.span_days || ' days') AND ?2
       UNION ALL
       SELECT l.rowid FROM event_exceptions x CROSS JOIN note_event_links l
         ON l.event_id = x.event_id AND l.occurrence_start = x.original_start
       WHERE x.moved_last_day >= ?1 AND x.moved_first_day <= ?2)`,
    ['eventId', 'occurrenceStart'],
  ),
  notedMeetings: eventTable.query(
    `WHERE meeting_id IN (SELECT meeting_id FROM events WHERE id IN (${CANDIDATE_IDS}))
       AND recurrence <> 'none' AND EXISTS (
         SELECT 1 FROM note_event_links WHERE event_id = events.id AND occurrence_start IS NULL)`,
    ['meetingId'],
  ),
};

/** The `events` and `exceptions` that can matter from one day to another, whatever the device zone. */
export const readCandidates = (db, from, to) => listTogether(db, CANDIDATES, widenRange(from, to));

/**
 * The same, with the `links` to those events or to their dates in range, and the `notedMeetings`
 * that have a note for the whole series, whichever part holds the link.
 */
export const readCandidatesWithNotes = (db, from, to) =>
  listTogether(db, { ...CANDIDATES, ...NOTES_OF_CANDIDATES }, widenRange(from, to));

export const hasEvents = async (db) => (await db.first('SELECT 1 FROM events LIMIT 1')) !== null;

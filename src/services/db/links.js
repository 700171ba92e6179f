import { CANDIDATE_IDS, widenRange } from './candidates';
import { defineTable } from './table';

export const linkTable = defineTable('note_event_links', {
  fields: ['id', 'noteId', 'eventId', 'occurrenceStart'],
});

/** Links to a whole series, and to the occurrences that may show from one day to another. */
export const listLinksInRange = (db, from, to) =>
  linkTable.list(
    db,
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
    widenRange(from, to),
    ['eventId', 'occurrenceStart'],
  );

/** Those of the `meetingIds` with a note for the whole series, whichever part holds the link. */
export async function readMeetingsWithSeriesNotes(db, meetingIds) {
  const rows = await db.all(
    `SELECT e.meeting_id AS id FROM events e CROSS JOIN note_event_links l ON l.event_id = e.id
     WHERE e.meeting_id IN (SELECT value FROM json_each(?))
       AND e.recurrence <> 'none' AND l.occurrence_start IS NULL`,
    [JSON.stringify(meetingIds)],
  );
  return new Set(rows.map(({ id }) => id));
}

export const readNoteLink = async (db, noteId) =>
  (await linkTable.list(db, 'WHERE note_id = ?', [noteId]))[0] ?? null;

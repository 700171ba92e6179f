// The notes of a meeting, in all the parts of its series, as seen from one of its dates.
// A `date` is `{ eventId, meetingId, linkDay, start }`: `linkDay` is how the `occurrenceStart` of a
// link to it begins, and `start` is when it is held.

/** Joins a link `l` to the exception `x` of its date, if there is one. */
const LINKED_EXCEPTION = `
  LEFT JOIN event_exceptions x ON x.event_id = l.event_id AND x.original_start = l.occurrence_start`;

/** When the date that `l` links to in the event `e` is held, or null for a whole series. */
export const LINKED_START = `
  iif(e.recurrence = 'none', e.start, coalesce(x.overrides ->> 'start', l.occurrence_start))`;

/** Follows a note `n`, and joins it to its link `l`, its event `e` and that date's exception `x`. */
export const EVENT_OF_NOTE = `
  LEFT JOIN note_event_links l ON l.note_id = n.id
  LEFT JOIN events e ON e.id = l.event_id ${LINKED_EXCEPTION}`;

export const DATES = `
  dates AS MATERIALIZED (
    SELECT key AS place, value ->> 'eventId' AS event_id, value ->> 'meetingId' AS meeting_id,
      value ->> 'linkDay' AS link_day, (value ->> 'linkDay') || 'T24' AS link_day_end,
      julianday(value ->> 'start') AS start
    FROM json_each(?1))`;

const IS_PART = '(e.id = d.event_id OR e.meeting_id = d.meeting_id)';

// CROSS JOIN fixes the order, so that the cost follows the meeting and not all notes.
const LINKED_NOTES = `note_event_links l CROSS JOIN notes n ON n.id = l.note_id ${LINKED_EXCEPTION}`;
const NOTES_OF_DATES = `
  dates d CROSS JOIN events e ON ${IS_PART} CROSS JOIN ${LINKED_NOTES} WHERE l.event_id = e.id`;

const IS_SERIES = `(e.recurrence <> 'none' AND l.occurrence_start IS NULL)`;
const IS_OWN = `(e.id = d.event_id AND
  (e.recurrence = 'none' OR l.occurrence_start BETWEEN d.link_day AND d.link_day_end))`;

/** The notes `n` of the dates before `d` in its meeting. */
export const EARLIER_NOTES = `events e CROSS JOIN ${LINKED_NOTES}
  WHERE ${IS_PART} AND l.event_id = e.id AND NOT ${IS_OWN} AND julianday(${LINKED_START}) < d.start`;

const LATEST_DATE_FIRST = `julianday(${LINKED_START}) DESC, n.updated_at DESC, n.id`;

export const NOTE_ROW = `n.id, n.heading, n.excerpt, n.action_count AS actionCount, n.open_count AS openCount,
  ${LINKED_START} AS linkedStart`;

/** The file of the first photo of the note whose id is in `column`. */
export const firstPhotoOf = (column) =>
  `(SELECT file_name FROM attachments a WHERE a.note_id = ${column}
    ORDER BY a.created_at, a.id LIMIT 1) AS firstPhoto`;

/** The date's own notes and the series', with their `kind`, then `otherCount` of other dates. */
export const listMeetingNotes = (db, date, otherCount) =>
  db.all(
    `WITH ${DATES}
     SELECT *, ${firstPhotoOf('listed.id')} FROM (
       SELECT ${NOTE_ROW}, iif(${IS_SERIES}, 'series', 'own') AS kind FROM ${NOTES_OF_DATES}
       AND (${IS_SERIES} OR ${IS_OWN}) ORDER BY n.updated_at DESC) AS listed
     UNION ALL
     SELECT *, ${firstPhotoOf('listed.id')} FROM (
       SELECT ${NOTE_ROW}, 'others' FROM ${NOTES_OF_DATES}
       AND NOT (${IS_SERIES} OR ${IS_OWN}) ORDER BY ${LATEST_DATE_FIRST} LIMIT ?2) AS listed`,
    [JSON.stringify([date]), otherCount],
  );

/** The bodies of a meeting's last `limit` notes from before `date`, the latest first. */
export const listEarlierMinutes = (db, date, limit) =>
  db.all(
    `WITH ${DATES}, latest AS MATERIALIZED (
       SELECT n.id FROM dates d CROSS JOIN ${EARLIER_NOTES} ORDER BY ${LATEST_DATE_FIRST} LIMIT ?2)
     SELECT body FROM latest CROSS JOIN notes USING (id)`,
    [JSON.stringify([date]), limit],
  );

/** `{ id, linkedStart }` of every note of the `partIds`: the series' own, then the latest date's. */
export const listMinuteIds = (db, partIds) =>
  db.all(
    `SELECT l.note_id AS id, ${LINKED_START} AS linkedStart
     FROM json_each(?) CROSS JOIN events e ON e.id = value CROSS JOIN ${LINKED_NOTES}
     WHERE l.event_id = e.id
     ORDER BY julianday(linkedStart) DESC NULLS FIRST, n.created_at DESC, n.id`,
    [JSON.stringify(partIds)],
  );

/** Those of the `listed` notes that hold all the folded `words`, with their text, in that order. */
export const listMinuteTexts = (db, listed, words) =>
  db.all(
    `SELECT n.id, n.title, n.body, listed.value ->> 'linkedStart' AS linkedStart
     FROM json_each(?) listed CROSS JOIN notes n ON n.id = listed.value ->> 'id'
     WHERE NOT EXISTS (SELECT 1 FROM json_each(?) word WHERE instr(n.folded_text, word.value) = 0)
     ORDER BY listed.key`,
    [JSON.stringify(listed), JSON.stringify(words)],
  );

import { LINKED_EXCEPTION, LINKED_START } from './meetingNotes';

/** Follows an open action `a`, and joins it to its note and to that note's event. */
export const ACTION_SOURCE = `
  CROSS JOIN notes n ON n.id = a.note_id
  LEFT JOIN note_event_links l ON l.note_id = n.id
  LEFT JOIN events e ON e.id = l.event_id ${LINKED_EXCEPTION}`;

// An untitled note's heading is its first line, which may be the action itself.
const SOURCE_ROW = `n.id AS noteId, e.id AS eventId, ${LINKED_START} AS linkedStart,
  coalesce(nullif(trim(n.title), ''), x.overrides ->> 'title', e.title, n.heading) AS source`;

export const ACTION_ROW = `a.place, a.words, a.due, ${SOURCE_ROW}`;

const AS_WRITTEN = 'n.created_at, n.id, a.place';

export const listDueActions = (db, from, to) =>
  db.all(
    `SELECT ${ACTION_ROW} FROM open_actions a ${ACTION_SOURCE}
     WHERE a.due BETWEEN ? AND ? ORDER BY a.due, ${AS_WRITTEN}`,
    [from, to],
  );

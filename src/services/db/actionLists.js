import { EVENT_OF_NOTE, LINKED_START } from './meetingNotes';

/** Follows an open action `a`, and joins it to its note and to that note's event. */
export const ACTION_SOURCE = `CROSS JOIN notes n ON n.id = a.note_id ${EVENT_OF_NOTE}`;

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

/** The `limit` that were last due by `day`. Each row has the `count` of them all. */
export const listActionsDueBy = (db, day, limit) =>
  db.all(
    `SELECT ${ACTION_ROW}, (SELECT count(*) FROM open_actions WHERE due <= ?1) AS count
     FROM open_actions a ${ACTION_SOURCE}
     WHERE a.due <= ?1 ORDER BY a.due DESC, ${AS_WRITTEN} LIMIT ?2`,
    [day, limit],
  );

// Each of the folded words ?1 is in the action, or in the title of its note or of its event.
const MATCHES = `NOT EXISTS (SELECT 1 FROM json_each(?1)
  WHERE instr(a.folded_text, value) = 0
    AND instr(coalesce(x.folded_title, e.folded_title, ''), value) = 0)`;

const searchByDay = (condition, direction) => (db, words, limit, today) =>
  db.all(
    `SELECT ${ACTION_ROW} FROM open_actions a ${ACTION_SOURCE}
     WHERE ${condition} AND ${MATCHES} ORDER BY a.due ${direction}, ${AS_WRITTEN} LIMIT ?2`,
    [JSON.stringify(words), limit, today],
  );

export const searchOverdueActions = searchByDay('a.due < ?3', 'DESC');
export const searchComingActions = searchByDay('a.due >= ?3', 'ASC');

const UNDATED = `open_actions a WHERE a.note_id = n.id AND a.due IS NULL AND ${MATCHES}`;

/** The notes that have matching actions with no day, and their `count`, as the Notes list orders them. */
export const searchNotesWithUndated = (db, words, limit) =>
  db.all(
    `SELECT ${SOURCE_ROW}, (SELECT count(*) FROM ${UNDATED}) AS count FROM notes n ${EVENT_OF_NOTE}
     WHERE n.open_count > 0 AND count > 0 ORDER BY n.sort_key DESC LIMIT ?2`,
    [JSON.stringify(words), limit],
  );

/** Those actions of these notes, in the notes' order. */
export const searchUndatedActions = (db, words, limit, noteIds) =>
  db.all(
    `SELECT ${ACTION_ROW} FROM json_each(?3) wanted
     CROSS JOIN notes n ON n.id = wanted.value ${EVENT_OF_NOTE} CROSS JOIN ${UNDATED}
     ORDER BY wanted.key, a.place LIMIT ?2`,
    [JSON.stringify(words), limit, JSON.stringify(noteIds)],
  );

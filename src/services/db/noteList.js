import { EVENT_OF_NOTE, NOTE_ROW, firstPhotoOf } from './meetingNotes';
import { noteTable } from './notes';

// A link to the whole series belongs to each part `p` of the meeting, and goes by the last one's name.
const SERIES_PARTS = `events p WHERE l.occurrence_start IS NULL AND e.recurrence <> 'none'
  AND p.meeting_id = e.meeting_id AND p.recurrence <> 'none'`;
const SERIES_TITLE = `(SELECT p.title FROM ${SERIES_PARTS} ORDER BY p.first_day DESC LIMIT 1)`;

const ROW = `${NOTE_ROW}, n.pinned, n.updated_at AS updatedAt, n.sort_key AS sortKey,
  coalesce(x.overrides ->> 'title', ${SERIES_TITLE}, e.title) AS linkedTitle,
  (SELECT color FROM categories WHERE id = n.category_id) AS color, ${firstPhotoOf('n.id')}`;

const HOLDS_WORD = `(instr(folded_text, ?) > 0 OR instr(e.folded_title, ?) > 0
  OR instr(x.folded_title, ?) > 0
  OR EXISTS (SELECT 1 FROM ${SERIES_PARTS} AND instr(p.folded_title, ?) > 0))`;

/** One page of the list, after the row whose `sortKey` is `before`. `words` are already folded. */
export async function listNoteRows(db, { words, categoryId, before, limit }) {
  const filters = [
    ...(categoryId ? [['n.category_id = ?', categoryId]] : []),
    ...(before ? [['sort_key < ?', before]] : []),
    ...words.map((word) => [HOLDS_WORD, word, word, word, word]),
  ];
  const rows = await db.all(
    `SELECT ${ROW} FROM notes n ${EVENT_OF_NOTE}
     WHERE ${['1', ...filters.map(([condition]) => condition)].join(' AND ')}
     ORDER BY sort_key DESC LIMIT ?`,
    [...filters.flatMap(([, ...values]) => values), limit],
  );
  return rows.map(noteTable.parse);
}

/**
 * For each `{ id, word }` whose note holds the word, the `passage` of its body around it. Folding
 * changes a text's length, so the place is an estimate, and the margin grows with that change.
 */
export const listPassages = (db, wanted) =>
  db.all(
    `WITH found AS MATERIALIZED (
       SELECT notes.rowid AS note_row, value ->> 'word' AS word,
         instr(folded_text, value ->> 'word') - length(title) AS place,
         200 + min(4000, abs(length(title) + length(body) - length(folded_text))) AS margin,
         1.0 * (length(title) + 1 + length(body)) / length(folded_text) AS scale
       FROM json_each(?) CROSS JOIN notes ON notes.id = value ->> 'id'
       WHERE instr(folded_text, value ->> 'word') > 0)
     SELECT id, word, substr(body, max(1, place * scale - margin), 2 * margin) AS passage
     FROM found CROSS JOIN notes ON notes.rowid = note_row`,
    [JSON.stringify(wanted)],
  );

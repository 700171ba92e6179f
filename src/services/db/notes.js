import { listActions } from '../../utils/noteLines';
import { notePreview } from '../../utils/notePreview';
import { foldText } from '../../utils/text';
import { LINKED_EXCEPTION, LINKED_START } from './meetingNotes';
import { storeOpenActions } from './openActions';
import { defineTable } from './table';

const META_FIELDS = ['id', 'categoryId', 'pinned', 'pinnedAt', 'createdAt', 'updatedAt'];

const table = defineTable('notes', {
  fields: [...META_FIELDS, 'title', 'body'],
  booleans: ['pinned'],
  derived: ['heading', 'excerpt', 'actionCount', 'openCount', 'foldedText'],
  derive: (note) => ({
    ...notePreview(note),
    actionCount: note.actions.length,
    openCount: note.actions.filter(({ isDone }) => !isDone).length,
    foldedText: foldText(`${note.title}\n${note.body}`),
  }),
});

async function put(db, rows) {
  const notes = rows.map((row) => ({ ...row, actions: listActions(row.body) }));
  await table.put(db, notes);
  await storeOpenActions(db, notes);
}

// The cascade would take their actions too, but would not tell the reminders.
async function removeRows(db, rows) {
  const emptied = rows.map(({ id }) => ({ id, actions: [] }));
  await storeOpenActions(db, emptied);
  await table.removeRows(db, rows);
}

/** Every write of a note's text goes through here, so its open actions are written with it. */
export const noteTable = {
  ...table,
  put,
  removeRows,
  remove: (db, id) => removeRows(db, [{ id }]),
};

/** A note without its text. */
export const readNoteMeta = async (db, id) =>
  (await noteTable.list(db, 'WHERE id = ?', [id], META_FIELDS))[0] ?? null;

export const setNotePinnedAt = (db, id, pinnedAt) =>
  db.run('UPDATE notes SET pinned = ?, pinned_at = ? WHERE id = ?', [
    pinnedAt !== null,
    pinnedAt,
    id,
  ]);

export const setNoteCategoryId = (db, id, categoryId) =>
  db.run('UPDATE notes SET category_id = ? WHERE id = ?', [categoryId, id]);

export const touchNote = (db, id, updatedAt) =>
  db.run('UPDATE notes SET updated_at = ? WHERE id = ?', [updatedAt, id]);

const ROW_FIELDS = ['id', 'heading', 'excerpt', 'actionCount', 'openCount', 'pinned', 'updatedAt'];

// A link to the whole series belongs to each part `p` of the meeting, and goes by the last one's name.
const SERIES_PARTS = `events p WHERE l.occurrence_start IS NULL AND e.recurrence <> 'none'
  AND p.meeting_id = e.meeting_id AND p.recurrence <> 'none'`;
const SERIES_TITLE = `(SELECT p.title FROM ${SERIES_PARTS} ORDER BY p.first_day DESC LIMIT 1)`;

const ROW_COLUMNS = `${noteTable.select([...ROW_FIELDS, 'sortKey'])},
  coalesce(x.overrides ->> 'title', ${SERIES_TITLE}, e.title) AS linkedTitle,
  ${LINKED_START} AS linkedStart, (SELECT color FROM categories WHERE id = notes.category_id) AS color,
  (SELECT file_name FROM attachments WHERE note_id = notes.id
   ORDER BY created_at, id LIMIT 1) AS firstPhoto`;

const HOLDS_WORD = `(instr(folded_text, ?) > 0 OR instr(e.folded_title, ?) > 0
  OR instr(x.folded_title, ?) > 0
  OR EXISTS (SELECT 1 FROM ${SERIES_PARTS} AND instr(p.folded_title, ?) > 0))`;

/** One page of the list, after the row whose `sortKey` is `before`. `words` are already folded. */
export async function listNoteRows(db, { words, categoryId, before, limit }) {
  const filters = [
    ...(categoryId ? [['notes.category_id = ?', categoryId]] : []),
    ...(before ? [['sort_key < ?', before]] : []),
    ...words.map((word) => [HOLDS_WORD, word, word, word, word]),
  ];
  const rows = await db.all(
    `SELECT ${ROW_COLUMNS} FROM notes
     LEFT JOIN note_event_links l ON l.note_id = notes.id
     LEFT JOIN events e ON e.id = l.event_id ${LINKED_EXCEPTION}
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

import { notePreview } from '../../utils/notePreview';
import { foldText } from '../../utils/text';
import { defineTable } from './table';

const META_FIELDS = ['id', 'categoryId', 'pinned', 'pinnedAt', 'createdAt', 'updatedAt'];

export const noteTable = defineTable('notes', {
  fields: [...META_FIELDS, 'title', 'body'],
  booleans: ['pinned'],
  derived: ['heading', 'excerpt', 'foldedText'],
  derive: (note) => ({ ...notePreview(note), foldedText: foldText(`${note.title}\n${note.body}`) }),
});

/** A note without its text. */
export const readNoteMeta = async (db, id) =>
  (await noteTable.list(db, 'WHERE id = ?', [id], [...META_FIELDS, 'heading']))[0] ?? null;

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

const ROW_COLUMNS = `${noteTable.select(['id', 'heading', 'excerpt', 'categoryId', 'pinned', 'updatedAt', 'sortKey'])},
  (SELECT event_id FROM note_event_links WHERE note_id = notes.id) AS linkedEventId,
  (SELECT file_name FROM attachments WHERE note_id = notes.id
   ORDER BY created_at, id LIMIT 1) AS firstPhoto`;

/** One page of the list, after the row whose `sortKey` is `before`. `words` are already folded. */
export async function listNoteRows(db, { words, categoryId, before, limit }) {
  const filters = [
    ...(categoryId ? [['category_id = ?', categoryId]] : []),
    ...(before ? [['sort_key < ?', before]] : []),
    ...words.map((word) => ['instr(folded_text, ?) > 0', word]),
  ];
  const rows = await db.all(
    `SELECT ${ROW_COLUMNS} FROM notes
     WHERE ${['1', ...filters.map(([condition]) => condition)].join(' AND ')}
     ORDER BY sort_key DESC LIMIT ?`,
    [...filters.map(([, value]) => value), limit],
  );
  return rows.map(noteTable.parse);
}

/** The notes linked to an event, each with its link's `occurrenceStart`, latest edit first. */
export const listLinkedNotes = (db, eventId) =>
  db.all(
    `SELECT ${noteTable.select(['id', 'heading', 'excerpt'])}, occurrence_start AS occurrenceStart
     FROM note_event_links JOIN notes ON notes.id = note_id
     WHERE event_id = ? ORDER BY updated_at DESC`,
    [eventId],
  );

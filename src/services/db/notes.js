import { listActions } from '../../utils/noteLines';
import { notePreview } from '../../utils/notePreview';
import { foldText } from '../../utils/text';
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

import { defineTable } from './table';

export const attachmentTable = defineTable('attachments', {
  fields: ['id', 'noteId', 'fileName', 'width', 'height', 'createdAt'],
});

export const listNotePhotos = (db, noteId) =>
  attachmentTable.list(db, 'WHERE note_id = ? ORDER BY created_at, id', [noteId]);

// By connection, so that no hold outlasts the launch that made it.
const heldNames = new WeakMap();

/** Keeps the sweep from the files of photos whose rows Undo may bring back. */
export function holdPhotoNames(db, fileNames) {
  heldNames.set(db, [...(heldNames.get(db) ?? []), ...fileNames]);
}

/** The files that the sweep must leave. */
export const listPhotoNames = async (db) => [
  ...(await attachmentTable.list(db, '', [], ['fileName'])).map((row) => row.fileName),
  ...(heldNames.get(db) ?? []),
];

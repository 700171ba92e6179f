import { defineTable } from './table';

export const attachmentTable = defineTable('attachments', {
  fields: ['id', 'noteId', 'fileName', 'width', 'height', 'createdAt'],
});

export const listNotePhotos = (db, noteId) =>
  attachmentTable.list(db, 'WHERE note_id = ? ORDER BY created_at, id', [noteId]);

export const listPhotoNames = async (db) =>
  (await attachmentTable.list(db, '', [], ['fileName'])).map((row) => row.fileName);

import { defineTable } from './table';

export const linkTable = defineTable('note_event_links', {
  fields: ['id', 'noteId', 'eventId', 'occurrenceStart'],
});

export const readNoteLink = async (db, noteId) =>
  (await linkTable.list(db, 'WHERE note_id = ?', [noteId]))[0] ?? null;

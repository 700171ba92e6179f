import { defineTable } from './table';

export const noteVersionTable = defineTable('note_versions', {
  fields: ['id', 'noteId', 'savedAt', 'title', 'body'],
});

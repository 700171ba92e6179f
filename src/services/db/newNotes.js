import { defineTable } from './table';

/** Notes whose first visit has not ended. One that is left empty is dropped. */
export const newNoteTable = defineTable('new_notes', {
  fields: ['id', 'givenTitle', 'madeCategoryId'],
});

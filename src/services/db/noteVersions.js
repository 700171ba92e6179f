import { defineTable } from './table';

export const noteVersionTable = defineTable('note_versions', {
  fields: ['id', 'noteId', 'savedAt', 'title', 'body', 'isMinor'],
  booleans: ['isMinor'],
});

/** A note's versions, in the order in which they were written. */
export const listVersions = (db, noteId) =>
  noteVersionTable.list(db, 'WHERE note_id = ? ORDER BY rowid', [noteId]);

export const listVersionTimes = (db, noteId) =>
  noteVersionTable.list(
    db,
    'WHERE note_id = ? ORDER BY saved_at DESC, is_minor, rowid DESC',
    [noteId],
    ['id', 'savedAt'],
  );

/** It goes by the order of writing, since the clock can be set back. */
export const deleteOlderVersions = (db, noteId, keptCount) =>
  db.run(
    `DELETE FROM note_versions WHERE rowid IN (SELECT rowid FROM note_versions
       WHERE note_id = ? ORDER BY is_minor, rowid DESC LIMIT -1 OFFSET ?)`,
    [noteId, keptCount],
  );

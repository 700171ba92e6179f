import { defineTable } from './table';

export const noteVersionTable = defineTable('note_versions', {
  fields: ['id', 'noteId', 'savedAt', 'title', 'body', 'isMinor'],
  booleans: ['isMinor'],
});

/** A note's versions, in the order in which they were written. */
export const listVersions = (db, noteId) =>
  noteVersionTable.list(db, 'WHERE note_id = ? ORDER BY rowid', [noteId]);

/** The latest first, each with no more of its body than a row shows. */
export const listVersionStarts = (db, noteId) =>
  db.all(
    `SELECT id, saved_at AS savedAt, title, substr(body, 1, 1000) AS body
     FROM note_versions WHERE note_id = ? ORDER BY saved_at DESC, is_minor, rowid DESC`,
    [noteId],
  );

/** It goes by the order of writing, since the clock can be set back. */
export const deleteOlderVersions = (db, noteId, keptCount) =>
  db.run(
    `DELETE FROM note_versions WHERE rowid IN (SELECT rowid FROM note_versions
       WHERE note_id = ? ORDER BY is_minor, rowid DESC LIMIT -1 OFFSET ?)`,
    [noteId, keptCount],
  );

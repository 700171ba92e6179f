import { defineTable } from './table';

export const noteVersionTable = defineTable('note_versions', {
  fields: ['id', 'noteId', 'savedAt', 'title', 'body'],
});

// Versions are ordered as they were written, since the clock can be set back.

/** A note's versions, the oldest first. */
export const listVersions = (db, noteId, fields) =>
  noteVersionTable.list(db, 'WHERE note_id = ? ORDER BY rowid', [noteId], fields);

/** The latest first, each with no more of its body than a row shows. */
export const listVersionStarts = (db, noteId) =>
  db.all(
    `SELECT id, saved_at AS savedAt, title, substr(body, 1, 1000) AS body
     FROM note_versions WHERE note_id = ? ORDER BY rowid DESC`,
    [noteId],
  );

export const deleteOlderVersions = (db, noteId, keptCount) =>
  db.run(
    `DELETE FROM note_versions WHERE rowid IN
       (SELECT rowid FROM note_versions WHERE note_id = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
    [noteId, keptCount],
  );

export const VERSION_CHANGES = `
  -- A minor version differs from another by a few letters, and is the first to go at the limit.
  ALTER TABLE note_versions ADD COLUMN is_minor INTEGER NOT NULL DEFAULT 0;
  DROP INDEX versions_by_note;
  CREATE INDEX versions_by_note ON note_versions (note_id, is_minor);

  -- The category that was made for a new note, which goes if the note is dropped.
  ALTER TABLE new_notes ADD COLUMN made_category_id TEXT;
`;

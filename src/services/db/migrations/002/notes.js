const KEPT_COLUMNS = `id, title, category_id, pinned, pinned_at, created_at, updated_at, heading,
  excerpt, folded_text, body`;

// Rebuilt, not altered: an added column would lie behind the body.
export const NOTE_CHANGES = `
  CREATE TABLE rebuilt_notes (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL CHECK (length(title) <= 200),
    category_id TEXT REFERENCES categories (id) ON DELETE SET NULL,
    pinned INTEGER NOT NULL CHECK (pinned IN (0, 1)),
    pinned_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    heading TEXT NOT NULL,
    excerpt TEXT NOT NULL,
    action_count INTEGER NOT NULL DEFAULT 0,
    open_count INTEGER NOT NULL DEFAULT 0,
    -- The list's order, descending: pinned by when they were pinned, then the rest by last edit.
    sort_key TEXT GENERATED ALWAYS AS
      (pinned || iif(pinned, coalesce(pinned_at, updated_at), updated_at) || id) VIRTUAL,
    -- Last, so that reading the other columns never walks a long text.
    folded_text TEXT NOT NULL,
    body TEXT NOT NULL
  );
  INSERT INTO rebuilt_notes (${KEPT_COLUMNS}) SELECT ${KEPT_COLUMNS} FROM notes ORDER BY rowid;
  DROP TABLE notes;
  ALTER TABLE rebuilt_notes RENAME TO notes;
  CREATE INDEX notes_in_order ON notes (sort_key);
  CREATE INDEX notes_by_category ON notes (category_id, sort_key);

  -- With the note in it, counting a meeting's open actions reads no link's row.
  DROP INDEX links_by_event;
  CREATE INDEX links_by_event ON note_event_links (event_id, occurrence_start, note_id);

  CREATE TABLE note_versions (
    id TEXT PRIMARY KEY NOT NULL,
    note_id TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    saved_at TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX versions_by_note ON note_versions (note_id);

  -- Notes whose first visit has not ended, with the title that they were given.
  CREATE TABLE new_notes (
    id TEXT PRIMARY KEY NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    given_title TEXT NOT NULL
  );
`;

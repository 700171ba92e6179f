export const NOTE_TABLES = `
  CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL CHECK (length(title) <= 200),
    category_id TEXT REFERENCES categories (id) ON DELETE SET NULL,
    pinned INTEGER NOT NULL CHECK (pinned IN (0, 1)),
    pinned_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    heading TEXT NOT NULL,
    excerpt TEXT NOT NULL,
    -- The list's order, descending: pinned by when they were pinned, then the rest by last edit.
    sort_key TEXT GENERATED ALWAYS AS
      (pinned || iif(pinned, coalesce(pinned_at, updated_at), updated_at) || id) VIRTUAL,
    -- Last, so that reading the other columns never walks a long text.
    folded_text TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX notes_in_order ON notes (sort_key);
  CREATE INDEX notes_by_category ON notes (category_id, sort_key);

  CREATE TABLE note_event_links (
    id TEXT PRIMARY KEY NOT NULL,
    note_id TEXT NOT NULL UNIQUE REFERENCES notes (id) ON DELETE CASCADE,
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    occurrence_start TEXT
  );
  CREATE INDEX links_by_event ON note_event_links (event_id, occurrence_start);

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY NOT NULL,
    note_id TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    file_name TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    created_at TEXT NOT NULL
  );
  CREATE INDEX attachments_by_note ON attachments (note_id, created_at);
`;

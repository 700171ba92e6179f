export const CALENDAR_TABLES = `
  CREATE TABLE events (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 200),
    all_day INTEGER NOT NULL CHECK (all_day IN (0, 1)),
    start TEXT NOT NULL,
    "end" TEXT NOT NULL,
    time_zone TEXT NOT NULL,
    recurrence TEXT NOT NULL
      CHECK (recurrence IN ('none', 'daily', 'weekly', 'monthly', 'yearly')),
    recurrence_until TEXT,
    category_id TEXT REFERENCES categories (id) ON DELETE SET NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    -- The days that the whole series touches, and the days that one occurrence adds to its first.
    first_day TEXT NOT NULL,
    last_day TEXT NOT NULL,
    span_days INTEGER NOT NULL,
    folded_title TEXT NOT NULL,
    location TEXT NOT NULL,
    -- Last, so that reading the other columns never walks a long text.
    description TEXT NOT NULL
  );
  CREATE INDEX events_by_days ON events (last_day, first_day);
  CREATE INDEX events_by_category ON events (category_id);

  CREATE TABLE event_exceptions (
    id TEXT PRIMARY KEY NOT NULL,
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    original_start TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('cancelled', 'modified')),
    overrides TEXT,
    moved_first_day TEXT,
    moved_last_day TEXT,
    UNIQUE (event_id, original_start)
  );
  CREATE INDEX exceptions_by_moved_days ON event_exceptions (moved_last_day, moved_first_day);

  CREATE TABLE event_tags (
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (event_id, tag_id)
  );
  CREATE INDEX event_tags_by_tag ON event_tags (tag_id);
`;

const KEPT_COLUMNS = `id, title, all_day, start, "end", time_zone, recurrence, recurrence_until,
  category_id, created_at, updated_at, first_day, last_day, span_days, folded_title, location,
  description`;

// Rebuilt, not altered: an added column would lie behind the description.
export const CALENDAR_CHANGES = `
  CREATE TABLE new_events (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 200),
    all_day INTEGER NOT NULL CHECK (all_day IN (0, 1)),
    start TEXT NOT NULL,
    "end" TEXT NOT NULL,
    time_zone TEXT NOT NULL,
    recurrence TEXT NOT NULL
      CHECK (recurrence IN ('none', 'daily', 'weekly', 'monthly', 'yearly')),
    recurrence_until TEXT,
    recurrence_rule TEXT,
    -- Shared by the parts of a series that was split.
    meeting_id TEXT,
    -- Its name in the calendar file that it came from.
    uid TEXT,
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
  INSERT INTO new_events (${KEPT_COLUMNS}) SELECT ${KEPT_COLUMNS} FROM events ORDER BY rowid;
  DROP TABLE events;
  ALTER TABLE new_events RENAME TO events;
  CREATE INDEX events_by_days ON events (last_day, first_day);
  CREATE INDEX events_by_category ON events (category_id);
  CREATE INDEX events_by_meeting ON events (meeting_id) WHERE meeting_id IS NOT NULL;
  CREATE INDEX events_by_uid ON events (uid) WHERE uid IS NOT NULL;
`;

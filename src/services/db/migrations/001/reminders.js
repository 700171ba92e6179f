export const REMINDER_TABLES = `
  CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    offset_minutes INTEGER NOT NULL CHECK (offset_minutes >= 0),
    UNIQUE (event_id, offset_minutes)
  );

  CREATE TABLE scheduled_alarms (
    id TEXT PRIMARY KEY NOT NULL,
    reminder_id TEXT NOT NULL REFERENCES reminders (id) ON DELETE CASCADE,
    occurrence_start TEXT NOT NULL,
    fire_at TEXT NOT NULL,
    os_notification_id TEXT NOT NULL
  );
  CREATE INDEX alarms_by_reminder ON scheduled_alarms (reminder_id);

  CREATE TABLE snoozes (
    id TEXT PRIMARY KEY NOT NULL,
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    day TEXT NOT NULL,
    fire_at INTEGER NOT NULL
  );
`;

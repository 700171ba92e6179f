export const SETTINGS_TABLES = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    week_start INTEGER NOT NULL CHECK (week_start IN (0, 1)),
    default_reminder INTEGER CHECK (default_reminder >= 0),
    schema_version INTEGER NOT NULL
  );

  -- Facts about this install, which stay out of backups.
  CREATE TABLE device_state (id TEXT PRIMARY KEY NOT NULL, value TEXT);

  CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    color TEXT NOT NULL,
    scope TEXT NOT NULL CHECK (scope IN ('event', 'note')),
    name_key TEXT NOT NULL,
    UNIQUE (scope, name_key)
  );

  CREATE TABLE tags (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    name_key TEXT NOT NULL UNIQUE
  );
`;

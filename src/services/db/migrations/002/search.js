const markOnChange = (table, change, eventIds) => `
  CREATE TRIGGER search_${table}_${change} AFTER ${change} ON ${table} BEGIN
    INSERT INTO search_backlog SELECT id FROM events WHERE id IN (${eventIds}) ON CONFLICT DO NOTHING;
  END;`;

const markOnChildChange = (table) =>
  markOnChange(table, 'insert', 'new.event_id') +
  markOnChange(table, 'update', 'old.event_id, new.event_id') +
  markOnChange(table, 'delete', 'old.event_id');

// The index of event search. The web's SQLite has no full-text module, and folding text takes
// JavaScript, so triggers only note what has changed, and the next search indexes it.
// A migration that rebuilds one of the three tables must make its triggers again.
export const SEARCH_TABLES = `
  CREATE TABLE search_backlog (
    event_id TEXT PRIMARY KEY NOT NULL REFERENCES events (id) ON DELETE CASCADE
  ) WITHOUT ROWID;

  -- An event, or with a day one date of it that has text or labels of its own.
  CREATE TABLE search_entries (
    id INTEGER PRIMARY KEY,
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    day TEXT
  );
  CREATE INDEX search_entries_by_event ON search_entries (event_id);

  -- A term is a folded word or a label. The day number is that of the entry's last date.
  CREATE TABLE search_terms (
    term TEXT NOT NULL,
    day_number INTEGER NOT NULL,
    entry_id INTEGER NOT NULL REFERENCES search_entries (id) ON DELETE CASCADE,
    PRIMARY KEY (term, day_number, entry_id)
  ) WITHOUT ROWID;
  CREATE INDEX search_terms_by_entry ON search_terms (entry_id);

  -- Each word once, since a query may be any part of one.
  CREATE TABLE search_words (word TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;
  CREATE TRIGGER search_word_unused AFTER DELETE ON search_terms
  WHEN NOT EXISTS (SELECT 1 FROM search_terms WHERE term = old.term) BEGIN
    DELETE FROM search_words WHERE word = old.term;
  END;

  ${markOnChange('events', 'insert', 'new.id')}
  ${markOnChange('events', 'update', 'new.id')}
  ${markOnChildChange('event_exceptions')}
  ${markOnChildChange('event_tags')}
`;

const dropTriggers = (table, changes) =>
  changes.map((change) => `DROP TRIGGER search_${table}_${change};`).join('\n');

// Search scans folded text, and needs no index of its own.
export const SEARCH_COLUMNS = `
  ${dropTriggers('events', ['insert', 'update'])}
  ${dropTriggers('event_exceptions', ['insert', 'update', 'delete'])}
  ${dropTriggers('event_tags', ['insert', 'update', 'delete'])}
  DROP TABLE search_terms;
  DROP TABLE search_words;
  DROP TABLE search_entries;
  DROP TABLE search_backlog;

  ALTER TABLE events ADD COLUMN folded_location TEXT;
  ALTER TABLE events ADD COLUMN folded_description TEXT;
  CREATE INDEX events_by_title ON events (folded_title, first_day);

  -- Null where the date has its series' text.
  ALTER TABLE event_exceptions ADD COLUMN folded_title TEXT;
  ALTER TABLE event_exceptions ADD COLUMN folded_location TEXT;
  ALTER TABLE event_exceptions ADD COLUMN folded_description TEXT;
`;

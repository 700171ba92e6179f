export const ACTION_TABLES = `
  -- Derived from the notes' text. An action's place counts the actions before it in its note.
  CREATE TABLE open_actions (
    note_id TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    place INTEGER NOT NULL,
    due TEXT,
    words TEXT NOT NULL,
    note_title TEXT NOT NULL,
    folded_text TEXT NOT NULL,
    PRIMARY KEY (note_id, place)
  ) WITHOUT ROWID;
  CREATE INDEX actions_by_day ON open_actions (due) WHERE due IS NOT NULL;
  CREATE INDEX notes_with_open_actions ON notes (sort_key) WHERE open_count > 0;
`;

// No foreign key: a row outlives its meeting, so that an import can tell what the user deleted.
export const IMPORT_MEMORY = `
  CREATE TABLE imported_meetings (
    meeting_id TEXT NOT NULL,
    is_own_export INTEGER NOT NULL CHECK (is_own_export IN (0, 1)),
    uid TEXT NOT NULL,
    source_id TEXT,
    sequences TEXT NOT NULL,
    parts TEXT,
    PRIMARY KEY (meeting_id, is_own_export)
  );
  CREATE INDEX imported_meetings_by_uid ON imported_meetings (uid);
  CREATE INDEX imported_meetings_by_source ON imported_meetings (source_id);
`;

import { defineTable } from './table';

/** What a calendar file last said of a meeting. `ical/memory.js` describes a row. */
export const importedMeetingTable = defineTable('imported_meetings', {
  fields: ['meetingId', 'isOwnExport', 'uid', 'sourceId', 'sequences', 'parts'],
  key: ['meetingId', 'isOwnExport'],
  booleans: ['isOwnExport'],
  json: ['sequences', 'parts'],
});

/** The ids of the meetings that came together in one calendar. */
export async function listMeetingsFrom(db, sourceId) {
  const rows = await importedMeetingTable.list(
    db,
    'WHERE source_id = ?',
    [sourceId],
    ['meetingId'],
  );
  return rows.map(({ meetingId }) => meetingId);
}

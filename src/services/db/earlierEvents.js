import { EVENT_SUMMARY_FIELDS, eventTable } from './events';

/**
 * The latest event of each title that begins with the folded `start`, with its `tagIds` and
 * `reminderOffsets`. Titles that were used more than once come first.
 */
export async function listLatestByTitle(db, start, limit) {
  const rows = await db.all(
    `SELECT ${eventTable.select(EVENT_SUMMARY_FIELDS)},
       (SELECT json_group_array(tag_id) FROM event_tags WHERE event_id = events.id) AS tags,
       (SELECT json_group_array(offset_minutes) FROM reminders WHERE event_id = events.id) AS offsets
     FROM (SELECT rowid AS latest, max(first_day) AS day, count(*) > 1 AS is_habit FROM events
           WHERE folded_title BETWEEN ?1 AND ?1 || char(0x10ffff)
           GROUP BY folded_title ORDER BY is_habit DESC, day DESC LIMIT ?2)
     CROSS JOIN events ON events.rowid = latest ORDER BY is_habit DESC, day DESC`,
    [start, limit],
  );
  return rows.map(({ tags, offsets, ...event }) => ({
    ...eventTable.parse(event),
    tagIds: JSON.parse(tags),
    reminderOffsets: JSON.parse(offsets),
  }));
}

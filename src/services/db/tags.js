import { nameKey, sortByName } from '../../utils/text';
import { defineTable } from './table';

export const tagTable = defineTable('tags', {
  fields: ['id', 'name'],
  derived: ['nameKey'],
  derive: ({ name }) => ({ nameKey: nameKey(name) }),
});

export const eventTagTable = defineTable('event_tags', {
  fields: ['eventId', 'tagId'],
  key: ['eventId', 'tagId'],
});

export const listTags = async (db) => sortByName(await tagTable.list(db));

export async function listEventTagIds(db, eventId) {
  const rows = await eventTagTable.list(db, 'WHERE event_id = ?', [eventId]);
  return rows.map((row) => row.tagId);
}

// A single date of a series can have tags of its own, which no foreign key covers.
const DATE_TAGS = "json_each(overrides, '$.tagIds')";
const DATE_HAS_TAG = `?1 IN (SELECT value FROM ${DATE_TAGS})`;

export async function countTagUses(db, id) {
  const { uses } = await db.first(
    `SELECT count(DISTINCT coalesce(meeting_id, id)) AS uses FROM events WHERE id IN (
       SELECT event_id FROM event_tags WHERE tag_id = ?1
       UNION SELECT event_id FROM event_exceptions WHERE kind = 'modified' AND ${DATE_HAS_TAG})`,
    [id],
  );
  return uses;
}

export async function removeTag(db, id) {
  await db.run(
    `UPDATE event_exceptions SET overrides = json_set(overrides, '$.tagIds',
       json((SELECT json_group_array(value) FROM ${DATE_TAGS} WHERE value <> ?1)))
     WHERE ${DATE_HAS_TAG}`,
    [id],
  );
  await tagTable.remove(db, id);
}

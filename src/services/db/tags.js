import { nameKey } from '../../utils/text';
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

export const listTags = (db) => tagTable.list(db, 'ORDER BY name_key');

export async function listEventTagIds(db, eventId) {
  const rows = await eventTagTable.list(db, 'WHERE event_id = ?', [eventId]);
  return rows.map((row) => row.tagId);
}

export async function setEventTagIds(db, eventId, tagIds) {
  await db.run('DELETE FROM event_tags WHERE event_id = ?', [eventId]);
  await eventTagTable.put(
    db,
    tagIds.map((tagId) => ({ eventId, tagId })),
  );
}

export const countTagUses = async (db, id) =>
  (await db.first('SELECT count(*) AS uses FROM event_tags WHERE tag_id = ?', [id])).uses;

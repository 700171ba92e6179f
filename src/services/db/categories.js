import { nameKey, sortByName } from '../../utils/text';
import { defineTable } from './table';

export const categoryTable = defineTable('categories', {
  fields: ['id', 'name', 'color', 'scope'],
  derived: ['nameKey'],
  derive: ({ name }) => ({ nameKey: nameKey(name) }),
});

export const listCategories = async (db, scope) =>
  sortByName(await categoryTable.list(db, 'WHERE scope = ?', [scope]));

// A single date of a series can have a category of its own, which no foreign key covers.
const DATE_HAS_CATEGORY = "overrides ->> 'categoryId' = ?1";

export async function countCategoryUses(db, id) {
  const { uses } = await db.first(
    `SELECT count(DISTINCT coalesce(meeting_id, id))
          + (SELECT count(*) FROM notes WHERE category_id = ?1) AS uses
     FROM events
     WHERE category_id = ?1 OR id IN
       (SELECT event_id FROM event_exceptions WHERE kind = 'modified' AND ${DATE_HAS_CATEGORY})`,
    [id],
  );
  return uses;
}

export async function removeCategory(db, id) {
  await db.run(
    `UPDATE event_exceptions SET overrides = json_set(overrides, '$.categoryId', NULL)
     WHERE ${DATE_HAS_CATEGORY}`,
    [id],
  );
  await categoryTable.remove(db, id);
}

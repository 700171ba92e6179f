import { nameKey } from '../../utils/text';
import { defineTable } from './table';

export const categoryTable = defineTable('categories', {
  fields: ['id', 'name', 'color', 'scope'],
  derived: ['nameKey'],
  derive: ({ name }) => ({ nameKey: nameKey(name) }),
});

export const listCategories = (db, scope) =>
  categoryTable.list(db, 'WHERE scope = ? ORDER BY name_key', [scope]);

export async function countCategoryUses(db, id) {
  const { uses } = await db.first(
    `SELECT (SELECT count(*) FROM events WHERE category_id = ?1)
          + (SELECT count(*) FROM notes WHERE category_id = ?1) AS uses`,
    [id],
  );
  return uses;
}

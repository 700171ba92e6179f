import { nameKey } from '../../utils/text';
import { listCategories } from '../db/categories';
import { tagTable } from '../db/tags';
import { newId } from '../device/ids';
import { leastUsedColor } from '../labels';

/** Gives the ids of tags and categories by name. Those that it had to make wait in `takeNew()`. */
export async function openLabels(db) {
  const stored = { tags: await tagTable.list(db), categories: await listCategories(db, 'event') };
  let made = { tags: [], categories: [] };
  function finderOf(table, furtherFields) {
    const byName = new Map(stored[table].map((label) => [nameKey(label.name), label]));
    return (name) => {
      if (!byName.has(nameKey(name))) {
        const label = { id: newId(), name, ...furtherFields?.([...byName.values()]) };
        byName.set(nameKey(name), label);
        made[table].push(label);
      }
      return byName.get(nameKey(name)).id;
    };
  }
  return {
    tagId: finderOf('tags'),
    categoryId: finderOf('categories', (others) => ({
      scope: 'event',
      color: leastUsedColor(others),
    })),
    takeNew() {
      const taken = made;
      made = { tags: [], categories: [] };
      return taken;
    },
  };
}

import { CATEGORY_SWATCHES } from '../constants/colors';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { t } from '../locales';
import { isBlank, isLongerThan, nameKey } from '../utils/text';
import { UserError } from '../utils/UserError';
import { categoryTable, countCategoryUses, listCategories, removeCategory } from './db/categories';
import { read, write } from './db/connection';
import { pruneHiddenCategories } from './db/hiddenCategories';
import { countTagUses, listTags, removeTag, tagTable } from './db/tags';
import { newId } from './device/ids';

// A label's `kind` is 'tag', or the scope of a category: 'event' or 'note'.

export const loadLabels = (kind) =>
  read((db) => (kind === 'tag' ? listTags(db) : listCategories(db, kind)));

export const countLabelUses = (kind, id) =>
  read((db) => (kind === 'tag' ? countTagUses : countCategoryUses)(db, id));

export const deleteLabel = (kind, id) =>
  write(async (db) => {
    await (kind === 'tag' ? removeTag : removeCategory)(db, id);
    if (kind === 'event') await pruneHiddenCategories(db);
  });

export function leastUsedColor(categories) {
  const usesOf = (hex) => categories.filter(({ color }) => color === hex).length;
  return Object.values(CATEGORY_SWATCHES).reduce((best, hex) =>
    usesOf(hex) < usesOf(best) ? hex : best,
  );
}

// Categories and tags share their naming rules.
async function saveLabel(db, table, siblings, { id = newId(), name: typed, ...rest }) {
  const name = typed.trim();
  if (isBlank(name)) throw new UserError(t('common.name.empty'));
  if (isLongerThan(name, MAX_NAME_LENGTH)) {
    throw new UserError(t('common.tooLong', { limit: MAX_NAME_LENGTH }));
  }
  const twin = siblings.find((other) => other.id !== id && nameKey(other.name) === nameKey(name));
  if (twin) throw new UserError(t('common.name.taken', { name: twin.name }));
  const label = { id, name, ...rest };
  await table.put(db, [label]);
  return label;
}

/** Takes `{ id?, name, color, scope }`, and gives back the stored category. */
export const saveCategory = (category) =>
  write(async (db) =>
    saveLabel(db, categoryTable, await listCategories(db, category.scope), category),
  );

/** Takes `{ id?, name }`, and gives back the stored tag. */
export const saveTag = (tag) =>
  write(async (db) => saveLabel(db, tagTable, await listTags(db), tag));

import { useQuery } from '@tanstack/react-query';
import { NO_CATEGORY_COLOR } from '../../constants/colors';
import { categoryTable, countCategoryUses, listCategories } from '../../services/db/categories';
import { read, write } from '../../services/db/connection';
import { countTagUses, listTags, tagTable } from '../../services/db/tags';
import { saveCategory, saveTag } from '../../services/labels';
import { filterNotesBy, useNoteFilterStore } from '../../store/noteFilterStore';
import { TOPICS, mutation } from './client';

// A label's `kind` is 'tag', or the scope of a category: 'event' or 'note'.

export const useLabels = (kind) =>
  useQuery({
    queryKey: [TOPICS.labels, kind],
    queryFn: () => read((db) => (kind === 'tag' ? listTags(db) : listCategories(db, kind))),
    gcTime: Infinity,
  });

/** Returns `colorOf(categoryId)` for events. */
export function useEventColors() {
  const { data } = useLabels('event');
  const colors = new Map(data?.map(({ id, color }) => [id, color]));
  return (categoryId) => colors.get(categoryId) ?? NO_CATEGORY_COLOR;
}

export const storeLabel = mutation(
  (kind, { id, name, color }) =>
    kind === 'tag' ? saveTag({ id, name }) : saveCategory({ id, name, color, scope: kind }),
  [TOPICS.labels],
);

export const countLabelUses = (kind, id) =>
  read((db) => (kind === 'tag' ? countTagUses : countCategoryUses)(db, id));

export const removeLabel = mutation(
  async (kind, id) => {
    await write((db) => (kind === 'tag' ? tagTable : categoryTable).remove(db, id));
    if (useNoteFilterStore.getState().categoryId === id) filterNotesBy(null);
  },
  [TOPICS.labels, TOPICS.events, TOPICS.notes],
);

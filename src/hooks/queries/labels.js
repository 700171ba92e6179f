import { useQuery } from '@tanstack/react-query';
import { NO_CATEGORY_COLOR } from '../../constants/colors';
import { deleteLabel, loadLabels, saveCategory, saveTag } from '../../services/labels';
import { filterNotesBy, useNoteFilterStore } from '../../store/noteFilterStore';
import { TOPICS, mutation, queryClient } from './client';

const labelsOf = (kind) => ({
  queryKey: [TOPICS.labels, kind],
  queryFn: () => loadLabels(kind),
  gcTime: Infinity,
});

export const prefetchLabels = (kind) => queryClient.prefetchQuery(labelsOf(kind));

export const useLabels = (kind, options) => useQuery({ ...labelsOf(kind), ...options });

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

export const removeLabel = mutation(
  async (kind, id) => {
    await deleteLabel(kind, id);
    if (useNoteFilterStore.getState().categoryId === id) filterNotesBy(null);
  },
  [TOPICS.labels, TOPICS.events, TOPICS.notes],
);

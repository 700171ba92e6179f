import { useQuery } from '@tanstack/react-query';
import { loadHiddenCategories, saveHiddenCategories } from '../../services/calendarFilter';
import { TOPICS, attempt, queryClient } from './client';

const HIDDEN = {
  queryKey: [TOPICS.labels, 'hidden'],
  queryFn: loadHiddenCategories,
  gcTime: Infinity,
};

export const prefetchHiddenCategories = () => queryClient.prefetchQuery(HIDDEN);

export const useHiddenCategories = () => useQuery(HIDDEN);

/** Hides these and shows the rest. The next tap builds on it, so it does not wait for the write. */
export function hideCategories(ids) {
  queryClient.setQueryData(HIDDEN.queryKey, ids);
  return attempt(saveHiddenCategories(ids));
}

export async function showCategory(id) {
  const hidden = await queryClient.fetchQuery(HIDDEN);
  if (hidden.includes(id)) await hideCategories(hidden.filter((each) => each !== id));
}

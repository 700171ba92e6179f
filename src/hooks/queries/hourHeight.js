import { useQuery } from '@tanstack/react-query';
import { HOUR_HEIGHT } from '../../constants/layout';
import { loadHourHeight, saveHourHeight } from '../../services/hourHeight';
import { TOPICS, attempt, queryClient } from './client';

const KEY = [TOPICS.readOnce, 'hourHeight'];

/** Nothing waits for it: until it is read, hours have their usual height. */
export const useHourHeight = () =>
  useQuery({
    queryKey: KEY,
    queryFn: async () => (await loadHourHeight()) ?? HOUR_HEIGHT.usual,
    placeholderData: HOUR_HEIGHT.usual,
  }).data ?? HOUR_HEIGHT.usual;

export function keepHourHeight(height) {
  queryClient.setQueryData(KEY, height);
  return attempt(saveHourHeight(height));
}

import { useQuery } from '@tanstack/react-query';
import { HOUR_HEIGHT } from '../../constants/layout';
import { loadHourHeight, saveHourHeight } from '../../services/hourHeight';
import { TOPICS, attempt, queryClient } from './client';

const HEIGHT = { queryKey: [TOPICS.readOnce, 'hourHeight'], queryFn: loadHourHeight };

/** Nothing waits for it: until it is read, hours have their usual height. */
export const useHourHeight = () => useQuery(HEIGHT).data ?? HOUR_HEIGHT.usual;

export function keepHourHeight(height) {
  queryClient.setQueryData(HEIGHT.queryKey, height);
  return attempt(saveHourHeight(height));
}

import { useInfiniteQuery } from '@tanstack/react-query';
import { loadAgendaStretch } from '../../services/agenda';
import { addDays } from '../../utils/days';
import { useClock } from '../useClock';
import { useHiddenCategories } from './calendarFilter';
import { TOPICS } from './client';

/** What is coming up from `day` on, in stretches. Nothing is read until it `isWanted`. */
export function useAgendaStretches(day, isWanted) {
  const { zone } = useClock();
  const hiddenIds = useHiddenCategories().data;
  return useInfiniteQuery({
    queryKey: [TOPICS.events, 'agenda', day, hiddenIds, zone],
    queryFn: ({ pageParam }) => loadAgendaStretch(pageParam, hiddenIds, zone),
    initialPageParam: day,
    getNextPageParam: ({ to, occurrences }) => (occurrences.length > 0 ? addDays(to, 1) : null),
    enabled: isWanted,
    structuralSharing: false,
  });
}

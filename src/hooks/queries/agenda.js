import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { LAST_DAY } from '../../constants/limits';
import { loadAgendaStretch } from '../../services/agenda';
import { addDays } from '../../utils/days';
import { useClock } from '../useClock';
import { TOPICS } from './client';

/** What is coming up from `day` on, in pages. */
export function useAgenda(day) {
  const { zone } = useClock();
  return useInfiniteQuery({
    queryKey: [TOPICS.events, 'agenda', day, zone],
    queryFn: ({ pageParam }) => loadAgendaStretch(pageParam, pageParam === day, zone),
    initialPageParam: day,
    getNextPageParam: ({ to, occurrences }) =>
      occurrences.length > 0 && to < LAST_DAY ? addDays(to, 1) : null,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

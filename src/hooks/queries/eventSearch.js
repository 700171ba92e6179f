import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { arrangeMatches, searchEvents, searchOccurrences } from '../../services/occurrences/search';
import { useClock } from '../useClock';
import { TOPICS } from './client';

const KEEP_WHILE_TYPING = { placeholderData: keepPreviousData, structuralSharing: false };

/** Its data is `{ upcoming, past }`. */
export function useEventSearch(query) {
  const clock = useClock();
  const { today } = clock;
  const select = ({ pages }) =>
    arrangeMatches(
      pages.flatMap(({ found }) => found),
      today,
    );
  return useInfiniteQuery({
    queryKey: [TOPICS.events, 'search', query.trim(), clock],
    queryFn: ({ pageParam, signal }) => searchEvents({ query, page: pageParam, signal }, clock),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    select,
    ...KEEP_WHILE_TYPING,
  });
}

/** Takes `{ query, from, to }`. */
export function useDatesToLink(search) {
  const clock = useClock();
  return useQuery({
    queryKey: [TOPICS.events, 'datesToLink', search, clock],
    queryFn: ({ signal }) => searchOccurrences({ ...search, signal }, clock),
    ...KEEP_WHILE_TYPING,
  });
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { searchEvents, searchOccurrences } from '../../services/occurrences/search';
import { lastTick } from '../../store/clockStore';
import { useClock } from '../useClock';
import { TOPICS, queryClient } from './client';

const queryOf =
  (name, load) =>
  (search, { today, zone }) => ({
    queryKey: [TOPICS.events, name, search, today, zone],
    queryFn: ({ signal }) => load({ ...search, signal }, { today, zone }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });

const matchesOf = queryOf('search', searchEvents);
const datesToLinkOf = queryOf('datesToLink', searchOccurrences);

/** These take `{ query, count }`. */
export const useEventSearch = (search) => useQuery(matchesOf(search, useClock()));
export const prefetchEventSearch = (search) =>
  queryClient.prefetchQuery(matchesOf(search, lastTick()));

/** Takes `{ query, from, to }`. */
export const useDatesToLink = (search) => useQuery(datesToLinkOf(search, useClock()));

import { useQuery } from '@tanstack/react-query';
import { loadOccurrencesWithNotes } from '../../services/occurrences/load';
import { lastTick } from '../../store/clockStore';
import { addDays, dayInMonth, toMonthNumber } from '../../utils/days';
import { useClock } from '../useClock';
import { TOPICS, queryClient } from './client';

const MONTHS = [TOPICS.events, 'month'];
// On either side of the one that is shown.
const MONTHS_KEPT = 3;

/** It holds every week that touches the month, on whichever day weeks start. */
export const monthRange = (month) => [
  addDays(dayInMonth(month, 1), -6),
  addDays(dayInMonth(month, 31), 6),
];

const monthOf = (month, { zone }) => ({
  queryKey: [...MONTHS, month, zone],
  queryFn: () => loadOccurrencesWithNotes(...monthRange(month), zone),
  structuralSharing: false,
  gcTime: Infinity,
});

export const useMonth = (month) => useQuery(monthOf(month, useClock()));

const prefetchMonth = (month) => queryClient.prefetchQuery(monthOf(month, lastTick()));

export const prefetchThisMonth = () => prefetchMonth(toMonthNumber(lastTick().today));

/** Reads the months on either side, so that a swipe uncovers a filled page, and forgets far ones. */
export function prefetchAround(month) {
  queryClient.removeQueries({
    queryKey: MONTHS,
    type: 'inactive',
    predicate: ({ queryKey }) => Math.abs(queryKey[MONTHS.length] - month) > MONTHS_KEPT,
  });
  for (const step of [1, -1]) prefetchMonth(month + step);
}

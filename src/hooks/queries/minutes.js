import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { dateOf, loadDateNotes, loadMeetingDates } from '../../services/notes/links';
import { loadMinutesPage } from '../../services/notes/minutes';
import { useClock } from '../useClock';
import { TOPICS } from './client';

export function useEventNotes(occurrence, otherCount) {
  const { zone } = useClock();
  const date = dateOf(occurrence);
  return useQuery({
    queryKey: [TOPICS.notes, 'ofEvent', date, otherCount, zone],
    queryFn: () => loadDateNotes(date, otherCount, zone),
    placeholderData: keepPreviousData,
  });
}

export function useMeetingDates(range) {
  const clock = useClock();
  return useQuery({
    queryKey: [TOPICS.events, 'meetingDates', range, clock],
    queryFn: () => loadMeetingDates(range, clock),
    placeholderData: keepPreviousData,
  });
}

const joinPages = ({ pages }) =>
  pages[0] && { ...pages[0], notes: pages.flatMap(({ notes }) => notes) };

/** Its data is `{ title, notes, filter }`, or null if the meeting is gone. */
export function useMinutes(filter) {
  const clock = useClock();
  return useInfiniteQuery({
    queryKey: [TOPICS.notes, 'minutes', filter, clock],
    async queryFn({ pageParam }) {
      const page = await loadMinutesPage(filter, pageParam, clock);
      return page && { ...page, filter };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page?.next,
    select: joinPages,
    placeholderData: keepPreviousData,
  });
}

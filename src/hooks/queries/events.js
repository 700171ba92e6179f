import { keepPreviousData, useQuery } from '@tanstack/react-query';
import * as events from '../../services/events';
import { loadOccurrencesWithNotes } from '../../services/occurrences/load';
import { lastTick } from '../../store/clockStore';
import { MINUTE_MS, isDay } from '../../utils/days';
import { useClock } from '../useClock';
import { showCategory } from './calendarFilter';
import { TOPICS, attempt, mutation, queryClient } from './client';

// Long enough for the next swipe.
const KEEP_PREFETCHED_MS = 10 * MINUTE_MS;

const occurrencesOf = (from, to, { zone }) => ({
  queryKey: [TOPICS.events, 'range', from, to, zone],
  queryFn: () => loadOccurrencesWithNotes(from, to, zone),
  structuralSharing: false,
});

export const useOccurrences = (from, to) => useQuery(occurrencesOf(from, to, useClock()));

export const prefetchOccurrences = (from, to) =>
  queryClient.prefetchQuery({
    ...occurrencesOf(from, to, lastTick()),
    gcTime: KEEP_PREFETCHED_MS,
  });

/** Takes an address's `{ id, day }`. */
export function useEventDetail({ id, day }, topic = TOPICS.events) {
  const clock = useClock();
  const target = { eventId: id, day: isDay(day) ? day : undefined };
  return useQuery({
    // What is read once keeps its key at midnight, so an open form stays as it is.
    queryKey: [topic, 'detail', target, topic === TOPICS.events && clock],
    queryFn: () => events.loadEventDetail(target, clock),
    placeholderData: keepPreviousData,
  });
}

// Notes show the title and date of their events.
const CHANGED = [TOPICS.events, TOPICS.notes];

async function save(edit) {
  const saved = await (edit.eventId ? events.updateEvent(edit) : events.createEvent(edit.draft));
  // In a hidden category the event would seem lost.
  await attempt(showCategory(edit.draft.categoryId));
  return saved;
}

/** Takes `{ draft }` for a new event, which has no notes, or `{ eventId, day, draft, scope }`. */
export const saveEvent = (edit) => mutation(save, edit.eventId ? CHANGED : [TOPICS.events])(edit);

export const removeEvent = mutation(events.deleteEvent, CHANGED);

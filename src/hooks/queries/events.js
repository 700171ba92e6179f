import { keepPreviousData, useQuery } from '@tanstack/react-query';
import * as events from '../../services/events';
import { isDay } from '../../utils/days';
import { useClock } from '../useClock';
import { showCategory } from './calendarFilter';
import { TOPICS, attempt, mutation } from './client';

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

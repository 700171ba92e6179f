import { useQuery } from '@tanstack/react-query';
import { restoreDate } from '../../services/events';
import { loadSkippable, skipHoliday } from '../../services/events/holidays';
import { occurrenceKey } from '../../services/occurrences/find';
import { TOPICS, mutation } from './client';

export const useSkippable = (holiday, zone) =>
  useQuery({
    queryKey: [TOPICS.readOnce, 'skippable', occurrenceKey(holiday), zone],
    queryFn: () => loadSkippable(holiday, zone),
    structuralSharing: false,
  });

export const skipDates = mutation(skipHoliday, [TOPICS.events, TOPICS.notes]);

export const bringBackDate = mutation(restoreDate, [TOPICS.events, TOPICS.notes]);

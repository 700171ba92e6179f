import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { loadClashes } from '../../services/editor/clashes';
import { loadEarlierEvents } from '../../services/editor/earlier';
import { loadComingDates } from '../../services/events/comingDates';
import { TIME_FIELDS } from '../../services/events/draft';
import { loadSentenceReader } from '../../services/sentences';
import { loadRecentZones } from '../../services/timeZones/recent';
import { useClock } from '../useClock';
import { TOPICS } from './client';

// Only a draft's times and rule are in the key, so its other fields read nothing.
function aboutSchedule(name, load, draft, target, clock) {
  const fields = [...TIME_FIELDS, 'rule'];
  const schedule = Object.fromEntries(fields.map((field) => [field, draft[field]]));
  return {
    queryKey: [TOPICS.readOnce, name, schedule, target, clock],
    queryFn: () => load(schedule, target, clock),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  };
}

/** For a valid draft that repeats. */
export const useComingDates = (draft, target) =>
  useQuery(aboutSchedule('comingDates', loadComingDates, draft, target, useClock()));

/** For a valid timed draft. */
export const useClashes = (draft, edited) =>
  useQuery(aboutSchedule('clashes', loadClashes, draft, edited, useClock()));

/** Gives `readSentence`, which is loaded when it is first `enabled`. */
export const useSentenceReader = (enabled) =>
  useQuery({ queryKey: [TOPICS.readOnce, 'sentenceReader'], queryFn: loadSentenceReader, enabled });

/** Takes the folded start of a title, or null. */
export const useEarlierEvents = (start) =>
  useQuery({
    queryKey: [TOPICS.readOnce, 'earlier', start],
    queryFn: () => loadEarlierEvents(start),
    enabled: start !== null,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });

async function loadZoneChoices(query, firstZones) {
  const [{ findZones }, recent] = await Promise.all([
    import('../../services/timeZones/directory'),
    loadRecentZones(),
  ]);
  return findZones(query, [...firstZones, ...recent]);
}

export function useZoneChoices(query, chosenZone) {
  const firstZones = [useClock().zone, chosenZone];
  return useQuery({
    queryKey: [TOPICS.readOnce, 'zones', query, firstZones],
    queryFn: () => loadZoneChoices(query, firstZones),
    placeholderData: keepPreviousData,
  });
}

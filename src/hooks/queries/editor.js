import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { loadClashes } from '../../services/editor/clashes';
import { MAX_EARLIER, loadEarlierEvents } from '../../services/editor/earlier';
import { loadComingDates } from '../../services/events/comingDates';
import { TIME_FIELDS } from '../../services/events/draft';
import { loadSentenceReader, mayBeSentence } from '../../services/sentences';
import { loadRecentZones } from '../../services/timeZones/recent';
import { foldText } from '../../utils/text';
import { useClock } from '../useClock';
import { TOPICS } from './client';

// One letter starts too many titles to mean any of them.
const SHORTEST_START = 2;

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

/** `readSentence`, once it is loaded and if the title may need it. */
export function useSentenceReader(title) {
  const enabled = mayBeSentence(title);
  const queryKey = [TOPICS.readOnce, 'sentenceReader'];
  const { data } = useQuery({ queryKey, queryFn: loadSentenceReader, enabled });
  return enabled ? data : undefined;
}

/** The earlier events whose titles start so. More letters read nothing once every one is known. */
export function useEarlierEvents(title) {
  const folded = foldText(title).trimStart();
  const start = folded.length < SHORTEST_START ? null : folded;
  const [asked, setAsked] = useState(start);
  const { data = [], isPlaceholderData } = useQuery({
    queryKey: [TOPICS.readOnce, 'earlier', asked],
    queryFn: () => loadEarlierEvents(asked),
    enabled: asked !== null,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  const isCovered =
    asked !== null && start?.startsWith(asked) && (isPlaceholderData || data.length < MAX_EARLIER);
  if (start !== asked && !isCovered) setAsked(start);
  return start === null ? [] : data.filter((event) => foldText(event.title).startsWith(start));
}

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

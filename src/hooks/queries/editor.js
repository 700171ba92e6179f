import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { loadComingDates } from '../../services/events/comingDates';
import { TIME_FIELDS } from '../../services/events/draft';
import { loadRecentZones } from '../../services/timeZones/recent';
import { useClock } from '../useClock';
import { TOPICS } from './client';

/** For a valid draft that repeats. Only its times and rule are in the key, so typing reads nothing. */
export function useComingDates(draft, target) {
  const clock = useClock();
  const schedule = Object.fromEntries([...TIME_FIELDS, 'rule'].map((name) => [name, draft[name]]));
  return useQuery({
    queryKey: [TOPICS.readOnce, 'comingDates', schedule, target, clock],
    queryFn: () => loadComingDates(schedule, target, clock),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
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

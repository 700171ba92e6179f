import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { loadDueActions, loadNextMeetingDay, loadOpenActions } from '../../services/actions';
import { useClock } from '../useClock';
import { TOPICS, queryClient } from './client';
import { usePreferences } from './settings';

const LISTS = [TOPICS.notes, 'actions'];

// What was ticked in a list stays in its place until the user moves on, so a slip can be taken back.
const justTicked = new Set();

export const keepInLists = ({ key }) => justTicked.add(key);

function dropTicked() {
  if (justTicked.size === 0) return;
  justTicked.clear();
  queryClient.invalidateQueries({ queryKey: LISTS });
}

const dropTickedOnLeaving = () => dropTicked;

function withTicked(list, shown) {
  const actions = [...list.actions];
  shown?.actions.forEach((action, place) => {
    if (justTicked.has(action.key) && !actions.some(({ key }) => key === action.key)) {
      actions.splice(place, 0, { ...action, isDone: true });
    }
  });
  return { ...list, actions };
}

/** `load(clock)` gives `{ actions }`, and whatever else the list needs. */
function useActionList(key, load, options) {
  const clock = useClock();
  const queryKey = [...LISTS, ...key, clock];
  useFocusEffect(dropTickedOnLeaving);
  return useQuery({
    queryKey,
    queryFn: async () => withTicked(await load(clock), queryClient.getQueryData(queryKey)),
    ...options,
  });
}

const ONLY_ACTIONS = { select: ({ actions }) => actions };

export const useDueActions = (from, to) =>
  useActionList(['due', from, to], (clock) => loadDueActions(from, to, clock), ONLY_ACTIONS);

/** With no `target` there is no data. */
export const useOpenActions = (target, limit) =>
  useActionList(
    ['earlier', target, limit],
    (clock) => loadOpenActions(target, limit, clock),
    target ? { placeholderData: keepPreviousData } : { enabled: false },
  );

export function useNextMeetingDay(eventId) {
  const clock = useClock();
  return useQuery({
    queryKey: [TOPICS.events, 'nextDay', eventId, clock],
    queryFn: () => loadNextMeetingDay(eventId, clock),
    enabled: Boolean(eventId),
  }).data;
}

const findDayIn = async (words, calendar) =>
  (await import('../../services/sentences/dueDay')).findDueDay(words, calendar);

/** The day that words such as "by Friday" name, or null. */
export function useDayInWords(words) {
  const calendar = { today: useClock().today, weekStart: usePreferences().weekStart };
  const { data } = useQuery({
    queryKey: [TOPICS.readOnce, 'dayInWords', words, calendar],
    queryFn: () => findDayIn(words, calendar),
    enabled: Boolean(words),
    // An offer must not blink at each key.
    placeholderData: (last) => (words ? last : undefined),
  });
  return data ?? null;
}

import { useFocusEffect } from '@react-navigation/native';
import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { loadDueActions, loadNextMeetingDay, loadOpenActions } from '../../services/actions';
import { loadOverview } from '../../services/actions/overview';
import { loadToday } from '../../services/actions/today';
import { useClock } from '../useClock';
import { TOPICS, queryClient } from './client';
import { usePreferences } from './settings';

const LISTS = [TOPICS.notes, 'actions'];

// What was ticked in a list stays in its place until the user moves on, so a slip can be taken back.
const justTicked = new Set();

export const keepInLists = ({ key }, isTicked) => justTicked[isTicked ? 'add' : 'delete'](key);

function dropTicked() {
  if (justTicked.size === 0) return;
  justTicked.clear();
  queryClient.invalidateQueries({ queryKey: LISTS });
}

const dropTickedOnLeaving = () => dropTicked;

/** `rows`, with those of `shown` that `stays` picks and that it lacks, each back in its place. */
function putBack(rows, shown, { key, stays, as }) {
  const all = [...rows];
  shown?.forEach((row, place) => {
    if (stays(row) && !all.some((each) => each[key] === row[key]))
      all.splice(place, 0, { ...row, ...as });
  });
  return all;
}

function withTicked(list, shown) {
  const actions = putBack(list.actions, shown?.actions, {
    key: 'key',
    stays: ({ key }) => justTicked.has(key),
    as: { isDone: true },
  });
  const notes = putBack(list.notes ?? [], shown?.notes, {
    key: 'noteId',
    stays: (note) =>
      actions.some(({ noteId, due, isDone }) => isDone && !due && noteId === note.noteId),
    as: { count: 0 },
  });
  return { ...list, actions, notes };
}

/** `load(clock)` gives `{ actions }` and more. `name` says which list it is, and `extent` how much of it. */
function useActionList({ name, extent, load, ...options }) {
  const clock = useClock();
  const listKey = [...LISTS, ...name, clock];
  // A write restarts the first read of a new extent, and by then the cache has dropped the last one.
  const shown = useRef({});
  useFocusEffect(dropTickedOnLeaving);
  return useQuery({
    queryKey: [...listKey, extent],
    async queryFn() {
      const id = hashKey(listKey);
      const cached = queryClient.getQueriesData({ queryKey: listKey }).findLast(([, data]) => data);
      const before = cached?.[1] ?? shown.current[id];
      shown.current = { [id]: before };
      return withTicked(await load(clock), before);
    },
    ...options,
  });
}

const onlyActions = ({ actions }) => actions;

export const useDueActions = (from, to) =>
  useActionList({
    name: ['due', from, to],
    load: (clock) => loadDueActions(from, to, clock),
    select: onlyActions,
  });

export const useToday = () =>
  useActionList({ name: ['today'], load: loadToday, placeholderData: keepPreviousData });

export const useOverview = ({ query, ...extent }) =>
  useActionList({
    name: ['overview', query.trim()],
    extent,
    load: (clock) => loadOverview({ query, ...extent }, clock),
    placeholderData: keepPreviousData,
  });

/** With no `target` there is no data. */
export const useOpenActions = (target, limit) =>
  useActionList({
    name: ['earlier', target],
    extent: limit,
    load: (clock) => loadOpenActions(target, limit, clock),
    ...(target ? { placeholderData: keepPreviousData } : { enabled: false }),
  });

export function useNextMeetingDay(eventId) {
  const clock = useClock();
  return useQuery({
    queryKey: [TOPICS.events, 'nextDay', eventId, clock],
    queryFn: () => loadNextMeetingDay(eventId, clock),
    enabled: Boolean(eventId),
  }).data;
}

const findDayIn = async (words, calendar) =>
  (await import('../../services/sentences/readers')).findDueDay(words, calendar)?.day ?? null;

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

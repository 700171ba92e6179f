import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { t } from '../../locales';
import { readClock } from '../../services/clock';
import * as notes from '../../services/notes';
import { linkNote, loadEventNotes, loadMeetingDates } from '../../services/notes/links';
import { loadOpenActionCounts, loadOpenActions } from '../../services/notes/openActions';
import { changeBody } from '../../services/notes/session';
import { loadVersion, loadVersionRows } from '../../services/notes/versions';
import { occurrenceKey } from '../../services/occurrences/find';
import * as photos from '../../services/photos';
import { offerUndo } from '../../store/undoStore';
import { useClock } from '../useClock';
import { TOPICS, mutation, queryClient } from './client';

// Long enough for a list to take over a search's result.
const SEARCH_KEPT_MS = 1000;

const notePages = ({ query, categoryId = null }, zone) => ({
  queryKey: [TOPICS.notes, 'list', query.trim(), categoryId, zone],
  queryFn: ({ pageParam }) => notes.loadNotePage({ query, categoryId, before: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

export const useNotePages = (filter) =>
  useInfiniteQuery({
    ...notePages(filter, useClock().zone),
    select: joinPages,
    placeholderData: keepPreviousData,
  });

/** `[query, search]`. The query changes once its notes are read, so a key draws the list only once. */
export function useNoteSearch(categoryId) {
  const { zone } = useClock();
  const [query, setQuery] = useState('');
  const latest = useRef('');
  async function search(text) {
    latest.current = text;
    const options = notePages({ query: text, categoryId }, zone);
    await queryClient.prefetchInfiniteQuery({ ...options, gcTime: SEARCH_KEPT_MS });
    if (latest.current === text) setQuery(text);
  }
  return [query, search];
}

const joinPages = ({ pages }) => pages.flatMap((page) => page.rows);

/** Read once for each screen that shows the note, which `screenKey` names. */
export const useNoteText = (id, seed, screenKey) =>
  useQuery({
    queryKey: [TOPICS.readOnce, 'note', id, screenKey],
    queryFn: () => notes.loadNoteText(id, seed, readClock()),
  });

/** A read that is repeated when notes change, and shows its last result meanwhile. */
function useNoteQuery(key, load, enabled = true) {
  const clock = useClock();
  return useQuery({
    queryKey: [TOPICS.notes, ...key, clock],
    queryFn: () => load(clock),
    enabled,
    placeholderData: enabled ? keepPreviousData : undefined,
  });
}

export const useNoteContext = (id, seed) =>
  useNoteQuery(['context', id], (clock) => notes.loadNoteContext(id, seed, clock));

export const useEventNotes = (target, otherCount) =>
  useNoteQuery(['ofEvent', target, otherCount], () => loadEventNotes(target, otherCount));

/** With no `target` there is no data. */
export const useOpenActions = (target, limit) =>
  useNoteQuery(
    ['openActions', target, limit],
    (clock) => loadOpenActions(target, limit, clock),
    target !== null,
  );

/** The counts by `occurrenceKey`. */
export const useOpenActionCounts = (occurrences) =>
  useNoteQuery(['openCounts', occurrences.map(occurrenceKey)], async () => {
    const counts = occurrences.length > 0 ? await loadOpenActionCounts(occurrences) : [];
    return Object.fromEntries(occurrences.map((each, at) => [occurrenceKey(each), counts[at]]));
  });

export const useMeetingDates = (range) =>
  useNoteQuery(['meetingDates', range], (clock) => loadMeetingDates(range, clock));

export const useVersionRows = (noteId) =>
  useNoteQuery(['versions', noteId], () => loadVersionRows(noteId));

export const useVersion = (id) => useNoteQuery(['version', id], () => loadVersion(id));

/** Event blocks show whether they have notes. */
export const NOTE_TOPICS = [TOPICS.notes, TOPICS.events];

export const changeNoteBody = mutation(changeBody, [TOPICS.notes]);
export const setPinned = mutation(notes.pinNote, [TOPICS.notes]);
export const setCategory = mutation(notes.setNoteCategory, [TOPICS.notes]);
export const attachPhotos = mutation(photos.addPhotos, [TOPICS.notes]);
export const detachPhoto = mutation(photos.removePhoto, [TOPICS.notes]);

export const setLink = mutation(async (noteId, target) => {
  const change = await linkNote(noteId, target);
  if (change.losesLink) offerUndo(t(target ? 'notes.link.changed' : 'notes.link.removed'), change);
}, NOTE_TOPICS);

export const removeNote = mutation(async (id) => {
  const change = await notes.deleteNote(id);
  const deleteFiles = () => photos.deleteUnusedPhotoFiles(change.fileNames).catch(console.error);
  if (change.wasStored) offerUndo(t('notes.delete.done'), change, deleteFiles);
}, NOTE_TOPICS);

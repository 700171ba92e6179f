import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import * as notes from '../../services/notes';
import { linkNote, loadEventNotes } from '../../services/notes/links';
import * as photos from '../../services/photos';
import { useClock } from '../useClock';
import { TOPICS, mutation } from './client';

export const useNotePages = ({ query, categoryId = null }) =>
  useInfiniteQuery({
    queryKey: [TOPICS.notes, 'list', query.trim(), categoryId],
    queryFn: ({ pageParam }) => notes.loadNotePage({ query, categoryId, before: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: joinPages,
    placeholderData: keepPreviousData,
  });

const joinPages = ({ pages }) => pages.flatMap((page) => page.rows);

export const useNoteText = (id) =>
  useQuery({ queryKey: [TOPICS.readOnce, 'note', id], queryFn: () => notes.loadNoteText(id) });

export function useNoteContext(id, seed) {
  const clock = useClock();
  return useQuery({
    queryKey: [TOPICS.notes, 'context', id, clock],
    queryFn: () => notes.loadNoteContext(id, seed, clock),
    placeholderData: keepPreviousData,
  });
}

export const useEventNotes = (target) =>
  useQuery({ queryKey: [TOPICS.notes, 'ofEvent', target], queryFn: () => loadEventNotes(target) });

/** Event blocks show whether they have notes. */
export const NOTE_TOPICS = [TOPICS.notes, TOPICS.events];

export const setPinned = mutation(notes.pinNote, [TOPICS.notes]);
export const setCategory = mutation(notes.setNoteCategory, [TOPICS.notes]);
export const setLink = mutation(linkNote, NOTE_TOPICS);
export const removeNote = mutation(notes.deleteNote, NOTE_TOPICS);
export const attachPhotos = mutation(photos.addPhotos, [TOPICS.notes]);
export const detachPhoto = mutation(photos.removePhoto, [TOPICS.notes]);

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { t } from '../../locales';
import * as notes from '../../services/notes';
import { linkNote } from '../../services/notes/links';
import { loadNote } from '../../services/notes/load';
import { settleAbandonedNotes } from '../../services/notes/save';
import { changeBody } from '../../services/notes/session';
import { loadVersion, loadVersionRows } from '../../services/notes/versions';
import * as photos from '../../services/photos';
import { offerUndo } from '../../store/undoStore';
import { useClock } from '../useClock';
import { TOPICS, mutation, refresh } from './client';

/** A read that is repeated when notes change, and shows its last result meanwhile. */
function useNoteQuery(key, load) {
  const clock = useClock();
  return useQuery({
    queryKey: [TOPICS.notes, ...key, clock],
    queryFn: () => load(clock),
    placeholderData: keepPreviousData,
  });
}

// The screen that started a note may still be open further down. If it started the note again, that
// empty text would overwrite the one that Undo brings back.
const deletedIds = new Set();

export const useNote = (id, seed) =>
  useNoteQuery(['note', id], (clock) => loadNote(id, deletedIds.has(id) ? null : seed, clock));

export const useVersionRows = (noteId) =>
  useNoteQuery(['versions', noteId], () => loadVersionRows(noteId));

export const useVersion = (id) => useNoteQuery(['version', id], () => loadVersion(id));

/** Event blocks show whether they have notes. */
const NOTE_TOPICS = [TOPICS.notes, TOPICS.events];

// A new note may also bring a category along, or take it away again.
const NEW_NOTE_TOPICS = [...NOTE_TOPICS, TOPICS.labels];

/** Saving tells no query, so that nothing is read or drawn as the user types. This catches up. */
export async function showNoteChanges(session) {
  if (session.takeNews()) await refresh(session.seed ? NEW_NOTE_TOPICS : [TOPICS.notes]);
}

export async function dropAbandonedNotes(openId) {
  if (await settleAbandonedNotes(openId)) await refresh(NEW_NOTE_TOPICS);
}

export const changeNoteBody = mutation(changeBody, [TOPICS.notes]);
export const setPinned = mutation(notes.pinNote, [TOPICS.notes]);
export const setCategory = mutation(notes.setNoteCategory, [TOPICS.notes]);
export const attachPhotos = mutation(photos.addPhotos, [TOPICS.notes]);

export const setLink = mutation(async (noteId, target) => {
  const change = await linkNote(noteId, target);
  if (change.losesLink) offerUndo(t(target ? 'notes.link.changed' : 'notes.link.removed'), change);
}, NOTE_TOPICS);

/** The files of the photos that went stay for as long as the offer does. */
const offerUndoWithFiles = (title, change) =>
  offerUndo(title, change, () =>
    photos.deleteUnusedPhotoFiles(change.fileNames).catch(console.error),
  );

export const detachPhoto = mutation(
  async (photo) => offerUndoWithFiles(t('notes.photos.removed'), await photos.removePhoto(photo)),
  [TOPICS.notes],
);

export const removeNote = mutation(async (id) => {
  const change = await notes.deleteNote(id);
  if (!change.wasStored) return;
  deletedIds.add(id);
  offerUndoWithFiles(t('notes.delete.done'), change);
}, NOTE_TOPICS);

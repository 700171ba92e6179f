import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { t } from '../../locales';
import { isLongerThan, searchWords } from '../../utils/text';
import { UserError } from '../../utils/UserError';
import { timestampNow } from '../clock';
import { listNotePhotos } from '../db/attachments';
import { categoryTable } from '../db/categories';
import { read, write } from '../db/connection';
import {
  listNoteRows,
  noteTable,
  readNoteMeta,
  setNoteCategoryId,
  setNotePinnedAt,
} from '../db/notes';
import { deletePhotoFiles } from '../photos/store';
import { describeNoteLink, describeTarget, storeLink } from './links';

const PAGE_SIZE = 30;
// SQLite limits how deep a condition may nest, and a pasted page is not a search.
const MAX_QUERY_WORDS = 100;

/** `{ rows, next }`, where `next` is the `before` of the following page, or null. */
export async function loadNotePage({ query = '', categoryId = null, before = null }) {
  const words = searchWords(query);
  if (words.length > MAX_QUERY_WORDS) {
    throw new UserError(t('notes.queryTooLong', { limit: MAX_QUERY_WORDS }));
  }
  const rows = await read((db) =>
    listNoteRows(db, { words, categoryId, before, limit: PAGE_SIZE }),
  );
  return { rows, next: rows.length === PAGE_SIZE ? rows.at(-1).sortKey : null };
}

export const loadNoteText = (id) =>
  read(async (db) => {
    const note = await noteTable.get(db, id);
    return note && { title: note.title, body: note.body };
  });

/**
 * Everything around a note's text. Until a new note is stored, it comes from `seed`, the
 * `{ eventId, day, categoryId }` that the note was started with.
 */
export const loadNoteContext = (id, seed, clock) =>
  read(async (db) => {
    const note = await readNoteMeta(db, id);
    if (note) {
      const link = await describeNoteLink(db, id, clock);
      const photos = await listNotePhotos(db, id);
      return { pinned: note.pinned, categoryId: note.categoryId, link, photos };
    }
    const link = seed?.eventId ? await describeTarget(db, seed, clock) : null;
    return { pinned: false, categoryId: seed?.categoryId ?? null, link, photos: [] };
  });

const TEXT_LIMITS = { title: MAX_TITLE_LENGTH, body: MAX_TEXT_LENGTH };

/** Stores a note's text, creating it from `seed` if need be. A field over its limit is refused. */
export async function saveNoteText(id, text, seed) {
  const tooLong = Object.keys(text).filter((field) =>
    isLongerThan(text[field], TEXT_LIMITS[field]),
  );
  await write(async (db) => {
    const updatedAt = timestampNow();
    const stored = await noteTable.get(db, id);
    const category = !stored && seed?.categoryId && (await categoryTable.get(db, seed.categoryId));
    const before = stored ?? {
      id,
      title: '',
      body: '',
      categoryId: category?.id,
      pinned: false,
      createdAt: updatedAt,
    };
    // One field being too long must not cost the other its words.
    const note = { ...before, ...text, updatedAt };
    for (const field of tooLong) note[field] = before[field];
    if (stored?.title === note.title && stored.body === note.body) return;
    await noteTable.put(db, [note]);
    if (!stored && seed?.eventId) await storeLink(db, id, seed);
  });
  const [field] = tooLong;
  if (field) throw new UserError(t(`notes.tooLong.${field}`, { limit: TEXT_LIMITS[field] }));
}

export const pinNote = (id, pinned) =>
  write((db) => setNotePinnedAt(db, id, pinned ? timestampNow() : null));

export const setNoteCategory = (id, categoryId) =>
  write((db) => setNoteCategoryId(db, id, categoryId));

export async function deleteNote(id) {
  const photos = await write(async (db) => {
    const rows = await listNotePhotos(db, id);
    await noteTable.remove(db, id);
    return rows;
  });
  await deletePhotoFiles(photos.map((photo) => photo.fileName));
}

/** A new note left with no title, body or photo is dropped. */
export const dropNoteIfEmpty = (id) =>
  write(async (db) => {
    const note = await readNoteMeta(db, id);
    if (note?.heading === '' && (await listNotePhotos(db, id)).length === 0) {
      await noteTable.remove(db, id);
    }
  });

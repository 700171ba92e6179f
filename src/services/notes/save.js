import { readLines } from '../../utils/noteLines';
import { nameKey } from '../../utils/text';
import { listNotePhotos } from '../db/attachments';
import { categoryTable, countCategoryUses, listCategories } from '../db/categories';
import { read, write } from '../db/connection';
import { linkTable } from '../db/links';
import { newNoteTable } from '../db/newNotes';
import { noteTable, readNoteMeta } from '../db/notes';
import { listVersions } from '../db/noteVersions';
import { newId } from '../device/ids';
import { readLinkFields } from './links';
import { keepVersions } from './versions';

// A shorter text that was written and cleared was mostly a false start.
const WORTH_KEEPING_LENGTH = 100;

/** The note category with the name of `category`, or else one like it that has no `id` yet. */
export async function findNamesake(db, { name, color }) {
  const all = await listCategories(db, 'note');
  return all.find((each) => nameKey(each.name) === nameKey(name)) ?? { name, color, scope: 'note' };
}

async function createNote(db, note, seed) {
  const category = seed?.category && (await findNamesake(db, seed.category));
  const madeCategoryId = category && !category.id ? newId() : null;
  if (madeCategoryId) await categoryTable.put(db, [{ ...category, id: madeCategoryId }]);
  const categoryId = madeCategoryId ?? category?.id;
  await noteTable.put(db, [{ ...note, categoryId, pinned: false, createdAt: note.updatedAt }]);
  await newNoteTable.put(db, [{ id: note.id, givenTitle: seed?.title ?? '', madeCategoryId }]);
  const link = seed?.eventId && (await readLinkFields(db, seed));
  if (link) await linkTable.put(db, [{ id: newId(), noteId: note.id, ...link }]);
}

/** Writes a note's text and the versions that go with it. A new note is made from its `seed`. */
export async function storeText(db, { id, text, savedAt, isEdit, versions }, seed) {
  const stored = await readNoteMeta(db, id);
  const note = {
    ...stored,
    id,
    ...text,
    updatedAt: stored && !isEdit ? stored.updatedAt : savedAt,
  };
  await (stored ? noteTable.put(db, [note]) : createNote(db, note, seed));
  await keepVersions(db, id, versions);
}

/** Ends a new note's first visit. It is dropped if it holds nothing of the user's. */
export async function settleNewNote(db, id) {
  const row = await newNoteTable.get(db, id);
  if (!row) return;
  const ownTitleOf = ({ title }) => (title.trim() === row.givenTitle.trim() ? '' : title.trim());
  const isShort = (version) => (ownTitleOf(version) + version.body).length < WORTH_KEEPING_LENGTH;
  const note = await noteTable.get(db, id);
  const isEmpty =
    !ownTitleOf(note) &&
    readLines(note.body).every(({ text }) => !text.trim()) &&
    (await listNotePhotos(db, id)).length === 0 &&
    (await listVersions(db, id)).every(isShort);
  await (isEmpty ? noteTable : newNoteTable).remove(db, id);
  if (row.madeCategoryId && (await countCategoryUses(db, row.madeCategoryId)) === 0) {
    await categoryTable.remove(db, row.madeCategoryId);
  }
}

/** Settles the new notes that the last run never left, apart from the one that is open again. */
export async function settleAbandonedNotes(openId) {
  // The latest first, since it may be in a category that an earlier one made.
  const abandoned = (await read(newNoteTable.list)).filter(({ id }) => id !== openId).reverse();
  for (const { id } of abandoned) await write((db) => settleNewNote(db, id));
  return abandoned.length > 0;
}

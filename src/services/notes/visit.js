import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { t } from '../../locales';
import { isLongerThan } from '../../utils/text';
import { UserError } from '../../utils/UserError';
import { timestampNow } from '../clock';
import { listNotePhotos } from '../db/attachments';
import { categoryTable } from '../db/categories';
import { read, write } from '../db/connection';
import { linkTable } from '../db/links';
import { newNoteTable } from '../db/newNotes';
import { noteTable } from '../db/notes';
import { listVersions } from '../db/noteVersions';
import { newId } from '../device/ids';
import { restoreCount } from '../restoreCount';
import { readLinkFields } from './links';
import { keepVersion } from './versions';

const TEXT_LIMITS = { title: MAX_TITLE_LENGTH, body: MAX_TEXT_LENGTH };

// Words that were written and wiped in one visit are in no version yet. A key over a selection is
// mostly a slip, while a short text that is cleared was mostly a false start.
const isWipe = (before, after) =>
  before.length >= (after ? 20 : 100) && after.length < before.length / 10;

async function createNote(db, note, seed) {
  const category = seed?.categoryId && (await categoryTable.get(db, seed.categoryId));
  const row = { ...note, categoryId: category?.id, pinned: false, createdAt: note.updatedAt };
  await noteTable.put(db, [row]);
  await newNoteTable.put(db, [{ id: note.id, givenTitle: seed?.title ?? '' }]);
  const link = seed?.eventId && (await readLinkFields(db, seed));
  if (link) await linkTable.put(db, [{ id: newId(), noteId: note.id, ...link }]);
}

/** Ends a new note's first visit. It is dropped if it holds nothing of the user's. */
async function settleNewNote(db, { id, givenTitle }) {
  const { title, body } = await noteTable.get(db, id);
  const isEmpty =
    ['', givenTitle.trim()].includes(title.trim()) &&
    body.trim() === '' &&
    (await listNotePhotos(db, id)).length === 0 &&
    (await listVersions(db, id, ['id'])).length === 0;
  await (isEmpty ? noteTable : newNoteTable).remove(db, id);
}

/** Settles the new notes that the last run never left, apart from the one that is open again. */
export async function settleAbandonedNotes(openId) {
  const abandoned = (await read(newNoteTable.list)).filter(({ id }) => id !== openId);
  for (const row of abandoned) await write((db) => settleNewNote(db, row));
  return abandoned.length > 0;
}

/**
 * The writes of one visit to a note. A new note has a `seed`, with the `title` that it was given.
 * A visit from before a restore writes nothing: its text is that of the data that was replaced.
 */
export function beginVisit(id, seed) {
  const restoresBefore = restoreCount();
  const isOutdated = () => restoreCount() !== restoresBefore;
  // Asked in the write's own turn, since a restore may be ahead of it in the queue.
  const writeIfCurrent = (task) => write((db) => !isOutdated() && task(db));
  let owesVersion = !seed;

  async function storeText(db, text) {
    const stored = await noteTable.get(db, id);
    const note = { id, title: '', body: '', ...stored, ...text, updatedAt: timestampNow() };
    if (stored?.title === note.title && stored.body === note.body) return false;
    if (stored && (owesVersion || isWipe(stored.body, note.body))) await keepVersion(db, stored);
    await (stored ? noteTable.put(db, [note]) : createNote(db, note, seed));
    return true;
  }

  return {
    isOutdated,
    /** A field over its limit is refused, and does not cost the other its words. */
    async save(text) {
      const fields = Object.keys(TEXT_LIMITS);
      const tooLong = fields.filter((field) => isLongerThan(text[field], TEXT_LIMITS[field]));
      const fitting = fields.filter((field) => !tooLong.includes(field));
      const kept = Object.fromEntries(fitting.map((field) => [field, text[field]]));
      if (await writeIfCurrent((db) => storeText(db, kept))) owesVersion = false;
      const [field] = tooLong;
      if (field) throw new UserError(t(`notes.tooLong.${field}`, { limit: TEXT_LIMITS[field] }));
    },
    /** The text that is stored now becomes a version at the next change. */
    keepStoredText() {
      owesVersion = true;
    },
    end: () =>
      writeIfCurrent(async (db) => {
        const row = await newNoteTable.get(db, id);
        if (row) await settleNewNote(db, row);
      }),
  };
}

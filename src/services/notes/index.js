import { timestampNow } from '../clock';
import { holdPhotoNames, listNotePhotos } from '../db/attachments';
import { read, write } from '../db/connection';
import { linkTable } from '../db/links';
import { noteTable, readNoteMeta, setNoteCategoryId, setNotePinnedAt } from '../db/notes';
import { listVersions } from '../db/noteVersions';
import { changeRows } from '../undoable';
import { describeNoteLink, describeTarget } from './links';

export { loadNotePage } from './list';

// A `seed` is the `{ eventId, day, categoryId }` that a new note was started with. It stands for
// the note until that is stored.

const describeSeed = (db, seed, clock) => (seed.eventId ? describeTarget(db, seed, clock) : null);

/** `{ title, body, isStored }`, or null if the note is gone. A new one takes its event's title. */
export const loadNoteText = (id, seed, clock) =>
  read(async (db) => {
    const note = await noteTable.get(db, id);
    if (note) return { title: note.title, body: note.body, isStored: true };
    if (!seed) return null;
    return { title: (await describeSeed(db, seed, clock))?.title ?? '', body: '', isStored: false };
  });

/** Everything around a note's text, or null if the note is gone. */
export const loadNoteContext = (id, seed, clock) =>
  read(async (db) => {
    // Side by side, since each is a trip to the database's thread.
    const [note, link, photos] = await Promise.all([
      readNoteMeta(db, id),
      describeNoteLink(db, id, clock),
      listNotePhotos(db, id),
    ]);
    if (note) {
      const { pinned, categoryId, createdAt } = note;
      return { pinned, categoryId, createdAt, link, photos };
    }
    if (!seed) return null;
    const seedLink = await describeSeed(db, seed, clock);
    return { pinned: false, categoryId: seed.categoryId ?? null, link: seedLink, photos };
  });

export const pinNote = (id, pinned) =>
  write((db) => setNotePinnedAt(db, id, pinned ? timestampNow() : null));

export const setNoteCategory = (id, categoryId) =>
  write((db) => setNoteCategoryId(db, id, categoryId));

/** A change that can be undone. It leaves the photos' files, and names them in `fileNames`. */
export const deleteNote = (id) =>
  changeRows({
    readRows: async (db) => ({
      notes: await noteTable.listIn(db, 'id', [id]),
      noteEventLinks: await linkTable.listIn(db, 'noteId', [id]),
      attachments: await listNotePhotos(db, id),
      noteVersions: await listVersions(db, id),
    }),
    plan({ notes, attachments }, db) {
      const fileNames = attachments.map((photo) => photo.fileName);
      holdPhotoNames(db, fileNames);
      return { rows: {}, fileNames, wasStored: notes.length > 0 };
    },
  });

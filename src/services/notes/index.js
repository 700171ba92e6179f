import { timestampNow } from '../clock';
import { holdPhotoNames, listNotePhotos } from '../db/attachments';
import { write } from '../db/connection';
import { linkTable } from '../db/links';
import { noteTable, setNoteCategoryId, setNotePinnedAt } from '../db/notes';
import { listVersions } from '../db/noteVersions';
import { changeRows } from '../undoable';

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

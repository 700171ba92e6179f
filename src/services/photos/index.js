import { MAX_PHOTOS_PER_NOTE } from '../../constants/limits';
import { t } from '../../locales';
import { UserError } from '../../utils/UserError';
import { timestampNow } from '../clock';
import { attachmentTable, holdPhotoNames, listNotePhotos } from '../db/attachments';
import { read, write } from '../db/connection';
import { readNoteMeta, touchNote } from '../db/notes';
import {
  adoptFile,
  deleteFile,
  discardTemporary,
  fileSize,
  fileUri,
  readUriAsBase64,
  releaseUri,
} from '../device/files';
import { newId } from '../device/ids';
import { renderJpeg } from '../device/images';
import { changeRows } from '../undoable';
import { deleteFromSet, loadPhotoSet, photoPath, thumbnailPath, withPhotoSet } from './store';

const PHOTO_EDGE = 2048;
const THUMBNAIL_EDGE = 320;

const logFailure = (error) => console.error('A temporary image could not be deleted', error);

const storePhoto = (noteId, { uri, width, height }) =>
  withPhotoSet(async (set) => {
    const id = newId();
    const fileName = `${id}.jpg`;
    try {
      await adoptFile(uri, photoPath(set, fileName));
      await write(async (db) => {
        if (!(await readNoteMeta(db, noteId))) throw new UserError(t('notes.gone'));
        // Photos are ordered by this time, so no two of a note may share it.
        const last = (await listNotePhotos(db, noteId)).at(-1);
        const time = Math.max(Date.now(), last ? Date.parse(last.createdAt) + 1 : 0);
        const createdAt = new Date(time).toISOString();
        await attachmentTable.put(db, [{ id, noteId, fileName, width, height, createdAt }]);
        await touchNote(db, noteId, timestampNow());
      });
    } catch (error) {
      await deleteFromSet(set, fileName);
      await discardTemporary(uri).catch(logFailure);
      if (error instanceof UserError) throw error;
      throw new UserError(t('notes.photos.notStored'), { cause: error });
    }
  });

/** Stores picked images, deletes the picker's copies, and counts those that it could not take. */
export async function addPhotos(noteId, uris, onProgress) {
  const outcome = { leftOut: 0, unreadable: 0 };
  try {
    let room = MAX_PHOTOS_PER_NOTE - (await read((db) => listNotePhotos(db, noteId))).length;
    for (const [index, uri] of uris.entries()) {
      onProgress?.(index / uris.length);
      const image = room > 0 && (await renderJpeg(uri, PHOTO_EDGE).catch(() => null));
      if (image) {
        await storePhoto(noteId, image);
        room -= 1;
      } else {
        outcome[room > 0 ? 'unreadable' : 'leftOut'] += 1;
      }
    }
  } finally {
    for (const uri of uris) await discardTemporary(uri).catch(logFailure);
  }
  return outcome;
}

/** A change that can be undone. It leaves the photo's file, and names it in `fileNames`. */
export const removePhoto = ({ id, noteId, fileName }) =>
  changeRows({
    // All of the note's, so that Undo cannot take it past the limit once another is added.
    readRows: async (db) => ({ attachments: await listNotePhotos(db, noteId) }),
    async plan({ attachments }, db) {
      holdPhotoNames(db, [fileName]);
      await touchNote(db, noteId, timestampNow());
      const others = attachments.filter((photo) => photo.id !== id);
      return { rows: { attachments: others }, fileNames: [fileName] };
    },
  });

/** Deletes the files of photos that were removed, unless a restore has brought their names back. */
export const deleteUnusedPhotoFiles = (fileNames) =>
  withPhotoSet(async (set) => {
    const inUse = await read((db) => attachmentTable.listIn(db, 'fileName', fileNames));
    for (const fileName of fileNames) {
      if (!inUse.some((photo) => photo.fileName === fileName)) await deleteFromSet(set, fileName);
    }
  });

export const loadPhotoUri = (fileName) => withPhotoSet((set) => fileUri(photoPath(set, fileName)));

const makeThumbnail = (fileName) =>
  withPhotoSet(async (set) => {
    const path = thumbnailPath(set, fileName);
    if (await fileSize(path)) return;
    const photoUri = await fileUri(photoPath(set, fileName));
    const { uri } = await renderJpeg(photoUri, THUMBNAIL_EDGE).finally(() => releaseUri(photoUri));
    await deleteFile(path);
    await adoptFile(uri, path);
  });

/** Thumbnails are made when first shown, so a backup need not hold them. Only that takes a turn. */
export async function loadThumbnailUri(fileName) {
  const path = thumbnailPath(await loadPhotoSet(), fileName);
  if (!(await fileSize(path))) await makeThumbnail(fileName);
  return fileUri(path);
}

/** A photo as a base64 JPEG whose longest edge is at most `maxEdge`. */
export const loadPhotoAsBase64 = ({ fileName, width, height }, maxEdge) =>
  withPhotoSet(async (set) => {
    const photoUri = await fileUri(photoPath(set, fileName));
    try {
      if (Math.max(width, height) <= maxEdge) return await readUriAsBase64(photoUri);
      const { uri } = await renderJpeg(photoUri, maxEdge);
      return await readUriAsBase64(uri).finally(() => discardTemporary(uri));
    } finally {
      releaseUri(photoUri);
    }
  });

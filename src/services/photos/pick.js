import { t } from '../../locales';
import { UserError } from '../../utils/UserError';
import { read, write } from '../db/connection';
import { readDeviceState, writeDeviceState } from '../db/deviceState';
import { readNoteMeta } from '../db/notes';
import { pickImages, takeUnclaimedImages } from '../device/images';
import { addPhotos } from '.';

// Android may end the app while the camera is open, and hand the photo to its next launch.
const PICKING_FOR = 'pickingPhotosFor';

/** Temporary addresses of the photos taken or chosen for a note. */
export async function pickPhotos(noteId, source, limit) {
  await write((db) => writeDeviceState(db, PICKING_FOR, noteId)).catch((cause) => {
    throw new UserError(t('notes.photos.notStored'), { cause });
  });
  return pickImages(source, limit);
}

/** Adds what was picked as the app was ended. Resolves to the note's id, or to null. */
export async function recoverPickedPhotos() {
  const uris = await takeUnclaimedImages();
  if (uris.length === 0) return null;
  const note = await read(async (db) => readNoteMeta(db, await readDeviceState(db, PICKING_FOR)));
  if (note) await addPhotos(note.id, uris);
  return note?.id ?? null;
}

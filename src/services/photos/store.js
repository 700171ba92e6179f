import { createQueue } from '../../utils/createQueue';
import { listPhotoNames } from '../db/attachments';
import { read } from '../db/connection';
import { readDeviceState, writeDeviceState } from '../db/deviceState';
import { deleteFile, deleteFolder, listFolder } from '../device/files';

// Photos lie in `photos/<set>/` and thumbnails in `thumbnails/<set>/`. The database names the
// current set, so the transaction that restores a backup switches the photos with it.
const CURRENT_SET = 'photoSet';
const KINDS = ['photos', 'thumbnails'];

export const photoPath = (set, fileName) => ['photos', set, fileName];
export const thumbnailPath = (set, fileName) => ['thumbnails', set, fileName];

export const switchPhotoSet = (db, set) => writeDeviceState(db, CURRENT_SET, set);
const readPhotoSet = async (db) => (await readDeviceState(db, CURRENT_SET)) ?? 'first';

const enqueue = createQueue();

/** Work on photo files takes turns, so that a sweep never meets a file that awaits its row. */
export const withPhotoSet = (task) => enqueue(async () => task(await read(readPhotoSet)));

export async function deleteFromSet(set, fileName) {
  for (const kind of KINDS) {
    // The row is gone, so the user's change is done. The next launch sweeps what is left.
    await deleteFile([kind, set, fileName]).catch((error) =>
      console.error('A photo file could not be deleted', error),
    );
  }
}

export const deletePhotoFiles = (fileNames) =>
  withPhotoSet(async (set) => {
    for (const fileName of fileNames) await deleteFromSet(set, fileName);
  }).catch((error) => console.error('Photo files could not be deleted', error));

/** Deletes what a kill or a failed restore left behind: other sets, and files with no row. */
export const sweepPhotos = () =>
  withPhotoSet(async (set) => {
    const known = new Set(await read(listPhotoNames));
    for (const kind of KINDS) {
      for (const other of await listFolder([kind])) {
        if (other !== set) await deleteFolder([kind, other]);
      }
      for (const fileName of await listFolder([kind, set])) {
        if (!known.has(fileName)) await deleteFile([kind, set, fileName]);
      }
    }
  }).catch((error) => console.error('Leftover photos could not be swept', error));

import { createQueue } from '../../utils/createQueue';
import { listPhotoNames } from '../db/attachments';
import { currentGeneration, isDatabaseSound, read } from '../db/connection';
import { readDeviceState, writeDeviceState } from '../db/deviceState';
import { deleteFile, deleteFolder, listFolder } from '../device/files';

// Photos lie in `photos/<set>/` and thumbnails in `thumbnails/<set>/`. The database names the
// current set, so the transaction that restores a backup switches the photos with it.
const CURRENT_SET = 'photoSet';
const folders = () => [currentGeneration().photos, currentGeneration().thumbnails];

export const photoPath = (set, fileName) => [currentGeneration().photos, set, fileName];
export const thumbnailPath = (set, fileName) => [currentGeneration().thumbnails, set, fileName];

// By connection. Every thumbnail asks.
const knownSets = new WeakMap();

export function switchPhotoSet(db, set) {
  knownSets.delete(db);
  return writeDeviceState(db, CURRENT_SET, set);
}

export const loadPhotoSet = () =>
  read(async (db) => {
    if (!knownSets.has(db)) knownSets.set(db, (await readDeviceState(db, CURRENT_SET)) ?? 'first');
    return knownSets.get(db);
  });

/** Work on photo files takes turns, so that a sweep never meets a file that awaits its row. */
export const inPhotoTurn = createQueue();

export const withPhotoSet = (task) => inPhotoTurn(async () => task(await loadPhotoSet()));

export async function deleteFromSet(set, fileName) {
  for (const folder of folders()) {
    // The row is gone, so the user's change is done. The next launch sweeps what is left.
    await deleteFile([folder, set, fileName]).catch((error) =>
      console.error('A photo file could not be deleted', error),
    );
  }
}

/** Deletes what a kill or a failed restore left behind: other sets, and files with no row. */
export const sweepPhotos = () =>
  withPhotoSet(async (set) => {
    const known = new Set(await read(listPhotoNames));
    const [sets, files] = [[], []];
    for (const folder of folders()) {
      for (const other of await listFolder([folder])) {
        if (other !== set) sets.push([folder, other]);
      }
      for (const fileName of await listFolder([folder, set])) {
        if (!known.has(fileName)) files.push([folder, set, fileName]);
      }
    }
    // A damaged database may have lost the rows of photos that the user still wants.
    if (sets.length + files.length === 0 || !(await isDatabaseSound())) return;
    for (const path of sets) await deleteFolder(path);
    for (const path of files) await deleteFile(path);
  }).catch((error) => console.error('Leftover photos could not be swept', error));

import { disconnect, read, write } from '../src/services/db/connection';
import { readAllRows, replaceAllRows } from '../src/services/db/allRows';
import { emptyData } from './data/rows';
import { faults } from './fakes/faults';
import { disk, eraseDisk, filesUnder } from './fakes/fileSystem';
import { dropConnection, eraseDatabase } from './fakes/sqlite';

export const storeRows = (tables) =>
  write((db) => replaceAllRows(db, { ...emptyData(), ...tables }));

export const storedRows = () => read(readAllRows);

/** Every photo file by its name, as hex. */
export const storedPhotos = () =>
  Object.fromEntries(
    filesUnder('/documents/photos').map((path) => [
      path.split('/').pop(),
      disk.get(path).toString('hex'),
    ]),
  );

/** The process dies, and the next database call is that of a new launch. */
export async function restartProcess() {
  faults.reset();
  dropConnection();
  await disconnect();
}

export async function reinstall() {
  await restartProcess();
  eraseDatabase();
  eraseDisk();
}

/** Lets work that was started in the background finish. */
export async function settle() {
  for (let steps = -1; steps !== faults.steps.length;) {
    steps = faults.steps.length;
    await new Promise((resolve) => setTimeout(resolve));
  }
}

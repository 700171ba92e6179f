import { listFolder, makeFolder } from '../device/files';

// A damaged database is never moved or deleted. It stays where it is with its photos, and the app
// goes on under the next number. A number's photo folder is made only once its database exists, so
// the folders tell which number is current, and that its database cannot be new.
const PHOTO_FOLDER = /^photos(?:-(\d+))?$/;

export function generation(number) {
  const suffix = number === 0 ? '' : `-${number}`;
  return {
    number,
    database: `calendar-notes${suffix}.db`,
    photos: `photos${suffix}`,
    thumbnails: `thumbnails${suffix}`,
  };
}

/** The newest generation that has been used, or null on a fresh install. */
export async function findGeneration() {
  const matches = (await listFolder([])).map((name) => PHOTO_FOLDER.exec(name)).filter(Boolean);
  if (matches.length === 0) return null;
  return generation(Math.max(...matches.map(([, number = 0]) => Number(number))));
}

export const markAsUsed = ({ photos }) => makeFolder([photos]);

import { listFolder, makeFolder } from '../device/files';

// A damaged database is never moved or deleted. It stays where it is with its photos, and the app
// goes on under the next number. A number's marker folder is made only once its database is ready, so
// the markers tell which number is current, and that its database cannot be new. The first marker is
// the photo folder, which version 1.0 made too.
const MARKER = /^(?:photos|in-use-(\d+))$/;

export function generation(number) {
  const suffix = number === 0 ? '' : `-${number}`;
  return {
    number,
    database: `calendar-notes${suffix}.db`,
    photos: `photos${suffix}`,
    thumbnails: `thumbnails${suffix}`,
    marker: number === 0 ? 'photos' : `in-use${suffix}`,
  };
}

/** The newest generation that has been used, or null on a fresh install. */
export async function findGeneration() {
  const matches = (await listFolder([])).map((name) => MARKER.exec(name)).filter(Boolean);
  if (matches.length === 0) return null;
  return generation(Math.max(...matches.map(([, number = 0]) => Number(number))));
}

export const markAsUsed = ({ marker }) => makeFolder([marker]);

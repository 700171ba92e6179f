import { notePreview } from '../../utils/notePreview';
import { read } from '../db/connection';
import { deleteOlderVersions, listVersionStarts, noteVersionTable } from '../db/noteVersions';

const MAX_VERSIONS = 30;

export async function keepVersions(db, noteId, versions) {
  const filled = versions.filter(({ title, body }) => (title + body).trim());
  for (const version of filled) {
    await noteVersionTable.put(db, [{ ...version, noteId }]);
    await deleteOlderVersions(db, noteId, MAX_VERSIONS);
  }
}

/** `{ id, savedAt, heading, excerpt }` for each of a note's versions, the latest first. */
export const loadVersionRows = async (noteId) =>
  (await read((db) => listVersionStarts(db, noteId))).map(({ id, savedAt, ...text }) => ({
    id,
    savedAt,
    ...notePreview(text),
  }));

export const loadVersion = (id) => read((db) => noteVersionTable.get(db, id));

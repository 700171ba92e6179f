import { notePreview } from '../../utils/notePreview';
import { read } from '../db/connection';
import { deleteOlderVersions, listVersionStarts, noteVersionTable } from '../db/noteVersions';
import { newId } from '../device/ids';

const MAX_VERSIONS = 10;

/** Keeps the text of a stored note that is about to be replaced. */
export async function keepVersion(db, { id: noteId, updatedAt, title, body }) {
  if (!(title + body).trim()) return;
  await noteVersionTable.put(db, [{ id: newId(), noteId, savedAt: updatedAt, title, body }]);
  await deleteOlderVersions(db, noteId, MAX_VERSIONS);
}

/** `{ id, savedAt, heading, excerpt }` for each of a note's versions, the latest first. */
export const loadVersionRows = async (noteId) =>
  (await read((db) => listVersionStarts(db, noteId))).map(({ id, savedAt, ...text }) => ({
    id,
    savedAt,
    ...notePreview(text),
  }));

export const loadVersion = (id) => read((db) => noteVersionTable.get(db, id));

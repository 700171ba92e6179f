import { notePreview } from '../../utils/notePreview';
import { read } from '../db/connection';
import { noteTable } from '../db/notes';
import { deleteOlderVersions, listVersionTimes, noteVersionTable } from '../db/noteVersions';
import { MAX_VERSIONS } from './trail';

export async function keepVersions(db, noteId, versions) {
  const filled = versions.filter(({ title, body }) => (title + body).trim());
  // One at a time, since each may be as long as the note.
  for (const version of filled) await noteVersionTable.put(db, [{ ...version, noteId }]);
  if (filled.length > 0) await deleteOlderVersions(db, noteId, MAX_VERSIONS);
}

const linesOf = ({ title, body }) => [title, ...body.split('\n')];

// Versions mostly begin alike, so a row shows what went after it.
function excerptOf(version, newer) {
  const kept = new Set(linesOf(newer));
  const gone = linesOf(version).filter((line) => line.trim() && !kept.has(line));
  const { heading, excerpt } = notePreview(
    gone.length > 0 ? { title: '', body: gone.join('\n') } : version,
  );
  return `${heading} ${excerpt}`.trim();
}

/** `{ id, savedAt, excerpt }` for each of a note's versions, the latest first. */
export const loadVersionRows = (noteId) =>
  read(async (db) => {
    const rows = [];
    let newer = await noteTable.get(db, noteId);
    for (const { id, savedAt } of await listVersionTimes(db, noteId)) {
      const version = await noteVersionTable.get(db, id);
      rows.push({ id, savedAt, excerpt: excerptOf(version, newer) });
      newer = version;
    }
    return rows;
  });

export const loadVersion = (id) => read((db) => noteVersionTable.get(db, id));

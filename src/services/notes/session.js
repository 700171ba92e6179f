import { t } from '../../locales';
import { UserError } from '../../utils/UserError';
import { write } from '../db/connection';
import { noteTable } from '../db/notes';

// A note has one session however many screens show it, so none can overwrite another's words.
// One whose last words could not be stored outlives its screen, which opens on them again.
export const sessions = new Map();

export function findSession(id) {
  const session = sessions.get(id);
  return session?.isOutdated() ? undefined : session;
}

/** Changes a body from outside its editor. If one is open, `change` gets its newest words. */
export async function changeBody(id, change) {
  const session = await write(async (db) => {
    const note = await noteTable.get(db, id);
    if (!note) throw new UserError(t('notes.gone'));
    const open = findSession(id);
    if (!open) await noteTable.put(db, [{ ...note, body: change(note.body) }]);
    return open;
  });
  session?.draft.edit({ body: change(session.draft.getState().body) });
  await session?.store();
}

import { TOPICS, mutation } from '../../../hooks/queries/client';
import { storeTick, tickedBody } from '../../../services/notes/openActions';
import { findNoteSession } from '../editor/noteSession';

/** Saves a tick in the note that the action came from, through its session if it is open. */
export const tickOpenAction = mutation(
  async (action, isDone) => {
    const session = findNoteSession(action.noteId);
    if (!session) return storeTick(action, isDone);
    session.draft.edit({ body: tickedBody(session.draft.getState().body, action, isDone) });
    return session.store();
  },
  [TOPICS.notes],
);

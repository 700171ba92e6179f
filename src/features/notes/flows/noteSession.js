import { ask } from '../../../components/ui/dialog';
import { TOPICS, attempt, refresh } from '../../../hooks/queries/client';
import { NOTE_TOPICS, removeNote } from '../../../hooks/queries/notes';
import { t } from '../../../locales';
import { dropNoteIfEmpty, saveNoteText } from '../../../services/notes';
import { createAutosave } from '../../../services/notes/autosave';
import { messageOf, showError } from '../../../store/toast';

// A session whose last words could not be stored outlives its screen, which opens on them again.
const unsaved = new Map();

const confirmLoss = (error) =>
  ask({
    title: t('notes.unsaved.title'),
    message: `${messageOf(error, t('notes.saveFailed'))}\n${t('notes.unsaved.message')}`,
    choices: [{ label: t('notes.unsaved.confirm'), isDestructive: true }],
    cancelLabel: t('common.keepEditing'),
  });

function createSession(id, text, seed) {
  // Saving tells no query, so nothing is redrawn under the cursor. Lists catch up on leaving.
  const autosave = createAutosave(text, (current) => saveNoteText(id, current, seed));
  let isStored = !seed;

  /** Resolves to whether the note exists and holds every word, and says so if it does not. */
  async function store() {
    const isSaved = await autosave.flush({ force: !isStored });
    if (isSaved) isStored = true;
    else showError(autosave.status.getState().error);
    return isSaved;
  }

  // A new note may have given its event the first mark, or taken it away.
  const refreshLists = () => refresh(seed ? NOTE_TOPICS : [TOPICS.notes]);

  const session = {
    id,
    autosave,
    refreshLists,
    /** Runs an action that needs the stored note, such as a link, a photo or a share. */
    withStored: async (action, fallback) => (await store()) && attempt(action(), fallback),
    async remove() {
      await autosave.flush();
      await removeNote(id);
      await autosave.discard();
    },
    /** Stores the last words. If that fails and the user wants them, it calls `reopen(params)`. */
    async close(reopen) {
      if (!(await autosave.flush())) {
        unsaved.set(id, session);
        if (!(await confirmLoss(autosave.status.getState().error))) {
          reopen({ id, ...(seed && { fresh: '1', ...seed }) });
          return;
        }
        await autosave.discard();
      }
      unsaved.delete(id);
      if (seed) await dropNoteIfEmpty(id).catch(console.error);
      await refreshLists();
    },
  };
  return session;
}

/** One visit to a note. A `seed` marks a new note, which is stored only once it has something. */
export const openNoteSession = (id, text, seed) => unsaved.get(id) ?? createSession(id, text, seed);

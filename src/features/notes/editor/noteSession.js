import { ask } from '../../../components/ui/dialog';
import { TOPICS, attempt, refresh } from '../../../hooks/queries/client';
import { NOTE_TOPICS, removeNote } from '../../../hooks/queries/notes';
import { t } from '../../../locales';
import { createAutosave } from '../../../services/notes/autosave';
import { findSession, sessions } from '../../../services/notes/session';
import { beginVisit } from '../../../services/notes/visit';
import { messageOf, showError } from '../../../store/toast';
import { createDraft } from './draft';

const confirmLoss = (error) =>
  ask({
    title: t('notes.unsaved.title'),
    message: `${messageOf(error, t('notes.saveFailed'))}\n${t('notes.unsaved.message')}`,
    choices: [{ label: t('notes.unsaved.confirm'), isDestructive: true }],
    cancelLabel: t('common.keepEditing'),
  });

function createSession(id, text, seed) {
  const visit = beginVisit(id, seed && { ...seed, title: text.title });
  // Saving tells no query, so nothing is redrawn under the cursor. Lists catch up on leaving.
  const autosave = createAutosave(text, visit.save);
  const draft = createDraft(text, autosave.change);
  let isStored = !seed;
  let screenCount = 0;
  let workUnderWay = Promise.resolve();

  /** Resolves to whether the note exists and holds every word, and says so if it does not. */
  async function store() {
    const isSaved = await autosave.flush({ force: !isStored });
    if (isSaved) isStored = true;
    else showError(autosave.status.getState().error);
    return isSaved && !visit.isOutdated();
  }

  // A new note may have given its event the first mark, or taken it away.
  const refreshLists = () => refresh(seed ? NOTE_TOPICS : [TOPICS.notes]);

  async function close(reopen) {
    if (!(await autosave.flush())) {
      sessions.set(id, session);
      if (!(await confirmLoss(autosave.status.getState().error))) {
        if (!visit.isOutdated()) reopen({ id, ...(seed && { fresh: '1', ...seed }) });
        return;
      }
      sessions.delete(id);
      await autosave.discard();
    }
    // A photo may still be on its way from the picker, and then the note is not empty.
    await workUnderWay;
    await visit.end().catch(console.error);
    await refreshLists();
  }

  const session = {
    id,
    autosave,
    draft,
    store,
    refreshLists,
    isOutdated: visit.isOutdated,
    /** Runs an action that needs the stored note, such as a link, a photo or a share. */
    withStored(action, fallback) {
      const work = store().then((isReady) => isReady && attempt(action(), fallback));
      workUnderWay = Promise.all([workUnderWay, work]);
      return work;
    },
    /** The text that `version` replaces becomes a version in its turn. */
    async bringBack({ title, body }) {
      await autosave.flush();
      visit.keepStoredText();
      draft.edit({ title, body });
      return store();
    },
    async remove() {
      await autosave.flush();
      await removeNote(id);
      await autosave.discard();
    },
    enter() {
      screenCount += 1;
      sessions.set(id, session);
    },
    /** The last screen stores the last words. If that fails it may call `reopen(params)`. */
    async leave(reopen) {
      screenCount -= 1;
      if (screenCount > 0) return;
      if (sessions.get(id) === session) sessions.delete(id);
      await close(reopen);
    },
  };
  return session;
}

export const findNoteSession = findSession;

/** One visit to a note. A `seed` marks a new note, which is stored only once it has something. */
export const openNoteSession = (id, text, seed) =>
  findNoteSession(id) ?? createSession(id, text, seed);

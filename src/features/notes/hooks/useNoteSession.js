import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { attempt, refresh } from '../../../hooks/queries/client';
import { NOTE_TOPICS, removeNote } from '../../../hooks/queries/notes';
import { dropNoteIfEmpty, saveNoteText } from '../../../services/notes';
import { createAutosave } from '../../../services/notes/autosave';
import { showError } from '../../../store/toast';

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

  return {
    id,
    autosave,
    /** Runs an action that needs the stored note, such as a link, a photo or a share. */
    withStored: async (action, fallback) => (await store()) && attempt(action(), fallback),
    async remove() {
      await autosave.flush();
      await removeNote(id);
      await autosave.discard();
    },
    async close() {
      await autosave.flush();
      if (seed) await dropNoteIfEmpty(id).catch(console.error);
      await refresh(NOTE_TOPICS);
    },
  };
}

/** One visit to a note. A `seed` marks a new note, which is stored only once it has something. */
export function useNoteSession(id, text, seed, navigation) {
  const [session] = useState(() => createSession(id, text, seed));

  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') session.autosave.flush();
    });
    const stopBlur = navigation.addListener('blur', () =>
      session.autosave.flush().then(() => refresh(NOTE_TOPICS)),
    );
    return () => {
      appState.remove();
      stopBlur();
      session.close();
    };
  }, [session, navigation]);

  return session;
}

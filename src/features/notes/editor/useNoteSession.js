import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { destinationsOf } from '../../../hooks/useOpen';
import { guardUnload } from '../../../services/device/unload';
import { openNoteSession } from './noteSession';

/** Saves the note on every way out of its screen. Nothing here redraws as the user types. */
export function useNoteSession(id, text, seed) {
  const navigation = useNavigation();
  const [session] = useState(() => openNoteSession(id, text, seed));

  useEffect(() => {
    const { flush, status } = session.autosave;
    session.enter();
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') flush();
    });
    const stopBlur = navigation.addListener('blur', () => flush().then(session.refreshLists));
    const stopGuard = guardUnload(() => {
      flush();
      return status.getState().isDirty;
    });
    return () => {
      appState.remove();
      stopBlur();
      session.leave(destinationsOf(navigation).note).finally(stopGuard);
    };
  }, [session, navigation]);

  return session;
}

import { useEffect } from 'react';
import { useHasIdled } from '../hooks/useHasIdled';
import { SCREENS } from './screens';

const MOST_OPENED = [SCREENS.Event, SCREENS.EventEditor, SCREENS.NotesTab, SCREENS.Note];

/** Loads the screens that are opened most, at a moment when no tap has to wait for that. */
export default function Preload() {
  const hasIdled = useHasIdled();
  useEffect(() => {
    if (!hasIdled) return;
    for (const load of MOST_OPENED) load();
  }, [hasIdled]);
  return null;
}

import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useOccurrences } from '../hooks/queries/events';
import { useLabels } from '../hooks/queries/labels';
import { useNotePages } from '../hooks/queries/notes';
import { useClock } from '../hooks/useClock';
import { useHasIdled } from '../hooks/useHasIdled';
import { SCREENS } from './screens';

// A library's code is loaded when one of its exports is first read.
const loadLibraries = () => [FlashList, KeyboardAvoidingView, KeyboardAwareScrollView];

const LOADERS = [SCREENS.Event, SCREENS.EventEditor, SCREENS.NotesTab, SCREENS.Note, loadLibraries];

function CodeAndReads() {
  const { today } = useClock();
  useEffect(() => LOADERS.forEach((load) => load()), []);
  useNotePages({ query: '' });
  useOccurrences(today, today, { withNotes: true });
  useLabels('note');
  useLabels('tag');
  return null;
}

/** Loads the screens that are opened most, and what they show first, while no tap waits for it. */
export default function Preload() {
  return useHasIdled() && <CodeAndReads />;
}

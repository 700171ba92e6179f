import { useNavigation } from '@react-navigation/native';
import { newId } from '../services/device/ids';
import { findLatestNoteId } from '../services/notes/links';
import { showError } from '../store/toast';

// Such a note is not stored until it has content.
const newNoteParams = (seed) => ({ id: newId(), fresh: '1', ...seed });

/** The app's destinations. A target is `{ eventId, day }`. */
export function destinationsOf(navigation) {
  // Going back to a note that is open already keeps two editors from overwriting each other.
  const note = (params) => navigation.navigate('Note', params, { pop: true });
  // The second of two quick taps finds its screen covered, and must not start another note.
  const noteOnce = (params) => navigation.isFocused() && note(params);
  return {
    note,
    newNote: (seed) => noteOnce(newNoteParams(seed)),
    noteFor: (target) =>
      findLatestNoteId(target).then(
        (id) => noteOnce(id ? { id } : newNoteParams(target)),
        showError,
      ),
    event: ({ eventId, day }) => navigation.navigate('Event', { id: eventId, day }, { pop: true }),
    eventEditor: (params) => navigation.navigate('EventEditor', params),
    eventSearch: (query) => navigation.navigate('EventSearch', { query }),
    calendar: (params) =>
      navigation.navigate('Tabs', { screen: 'Calendar', params }, { pop: true }),
  };
}

export const useOpen = () => destinationsOf(useNavigation());

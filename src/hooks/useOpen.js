import { CommonActions, useNavigation } from '@react-navigation/native';
import { newId } from '../services/device/ids';
import { findLatestNoteId } from '../services/notes/links';
import { showInCalendar, useCalendarStore } from '../store/calendarStore';
import { showError } from '../store/toast';

// Such a note is not stored until it has content.
const newNoteParams = (seed) => ({ id: newId(), fresh: '1', ...seed });

/**
 * Lays a screen on top, so that Back retraces every step. `navigate` and `push` would fetch an
 * earlier screen with the same id out of the stack.
 */
function stackUp(navigation, name, params) {
  const stack = navigation.getParent() ?? navigation;
  // Reminders come through the container, whose own `getState` is empty until the first move.
  const state = (stack.getRootState ?? stack.getState)();
  const top = state.routes.at(-1);
  // The second of two quick taps finds its screen open already.
  if (top.name === name && top.params.id === params.id && top.params.day === params.day) return;
  const routes = [...state.routes, { name, params }];
  const reset = CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  stack.dispatch({ ...reset, target: state.key });
}

/** The app's destinations. A target is `{ eventId, day }`. */
export function destinationsOf(navigation) {
  const note = (params) => stackUp(navigation, 'Note', params);
  // The second of two quick taps finds its screen covered, and must not start another note.
  const noteOnce = (params) => navigation.isFocused() && note(params);
  return {
    note,
    newNote: (seed) => noteOnce(newNoteParams(seed)),
    noteFor: (target, options) =>
      findLatestNoteId(target, options).then(
        (id) => noteOnce(id ? { id } : newNoteParams(target)),
        showError,
      ),
    event: ({ eventId, day }) => stackUp(navigation, 'Event', { id: eventId, day }),
    eventEditor: (params) => navigation.navigate('EventEditor', params),
    newEvent: () => navigation.navigate('EventEditor', { day: useCalendarStore.getState().day }),
    actions: () => navigation.navigate('Actions'),
    minutes: ({ eventId }) => stackUp(navigation, 'Minutes', { id: eventId }),
    eventSearch: (query) => navigation.navigate('EventSearch', { query }),
    calendar(place) {
      showInCalendar(place);
      navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true });
    },
  };
}

export const useOpen = () => destinationsOf(useNavigation());

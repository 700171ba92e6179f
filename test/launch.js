import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { ActionSheetIOS, Linking, Platform, TextInput } from 'react-native';
import App from '../src/App';
import { cancelQuestion } from '../src/components/ui/dialog';
import QuestionCard from '../src/components/ui/QuestionCard';
import NoteCard from '../src/features/notes/list/NoteCard';
import { queryClient } from '../src/hooks/queries/client';
import { SCREENS } from '../src/navigation/screens';
import { listenToReminders } from '../src/services/reminders';
import { reminderState } from '../src/services/reminders/state';
import { showInCalendar } from '../src/store/calendarStore';
import { tickClock } from '../src/store/clockStore';
import { withdrawUndo } from '../src/store/undoStore';
import { media } from './fakes/media';
import { settle } from './store';

// On a busy machine with a cold cache, Babel compiles whatever a step loads during the wait for it.
const PATIENCE = { timeout: 60_000 };
const iosMenu = jest
  .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
  .mockImplementation(() => {});

// React Native's own stand-in lacks this method of the real input.
TextInput.prototype.setSelection = jest.fn();

beforeAll(() => {
  for (const load of Object.values(SCREENS)) load();
  listenToReminders();
});
afterEach(quit);

/** Ends the app, and leaves what it stored. */
export async function quit() {
  await settle();
  cleanup();
  cancelQuestion();
  withdrawUndo();
  await settle();
  queryClient.clear();
  reminderState.setState(reminderState.getInitialState());
}

/** Starts the whole app at an address. */
export function launch(path) {
  const url = path.startsWith('/') ? `calendarnotes:/${path}` : path;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  tickClock();
  showInCalendar({ view: 'month' });
  render(<App />);
}

export const eventually = (check) => waitFor(check, PATIENCE);
export const findText = (text) => screen.findByText(text, {}, PATIENCE);
export const findField = (label) => screen.findByLabelText(label, {}, PATIENCE);
export const find = (name, role = 'button') => screen.findByRole(role, { name }, PATIENCE);
export const type = async (label, text) => fireEvent.changeText(await findField(label), text);

/** Does not wait for the handler, which may itself be waiting for an answer. */
export async function press(name, role) {
  fireEvent.press(await find(name, role));
}

export const isAsking = () => screen.UNSAFE_queryByType(QuestionCard) !== null;

/** Presses a button of the open question, and gives back its title, message and details. */
export async function answer(label) {
  await eventually(() => expect(isAsking()).toBe(true));
  const card = screen.UNSAFE_getByType(QuestionCard);
  const { title, message, choices } = card.props.question;
  fireEvent.press(within(card).getByRole('button', { name: label }));
  return [title, message, ...choices.map(({ detail }) => detail)].filter(Boolean).join(' ');
}

/** iOS draws the menu itself. On Android it is a sheet that ignores presses as it slides in. */
export async function pickFromMenu(label) {
  if (Platform.OS === 'ios') {
    await eventually(() => expect(iosMenu).toHaveBeenCalled());
    const [{ options }, onChoose] = iosMenu.mock.calls.pop();
    onChoose(options.indexOf(label));
    return;
  }
  const item = await findText(label);
  await eventually(() => {
    fireEvent.press(item);
    expect(screen.queryAllByText(label).includes(item)).toBe(false);
  });
}

export async function addEventAt(minute, title) {
  launch(`/event-editor?day=2027-01-06&minute=${minute}`);
  await type('Title', title);
  await press('Save');
}

/** Presses a row of Settings that opens the file picker, and picks a file with this content. */
export async function pickFile(row, content) {
  await find(row);
  // The launch empties the picker's folder, and no person is quicker than that.
  await act(settle);
  media.document = content;
  await press(row);
}

export async function addFromGallery(images) {
  media.picked = images;
  await press('Add photo');
  await pickFromMenu('Gallery');
}

/** The headings of the note list's cards, from the top. */
export const listedNotes = () =>
  screen.UNSAFE_queryAllByType(NoteCard.type).map(({ props }) => props.note.heading);

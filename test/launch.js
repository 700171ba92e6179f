import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Alert, Linking } from 'react-native';
import App from '../src/App';
import { queryClient } from '../src/hooks/queries/client';
import { listenToReminders } from '../src/services/reminders';
import { reminderState } from '../src/services/reminders/state';
import { tickClock } from '../src/store/clockStore';
import { settle } from './store';

const PATIENCE = { timeout: 10_000 };
const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

beforeAll(listenToReminders);
afterEach(async () => {
  await settle();
  queryClient.clear();
  alert.mockClear();
  reminderState.setState(reminderState.getInitialState());
});

/** Starts the whole app at an address. */
export function launch(path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`calendarnotes:/${path}`);
  tickClock();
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

/** Presses a button of the system's alert. */
export async function answer(label) {
  await eventually(() => expect(alert).toHaveBeenCalled());
  const [, , buttons] = alert.mock.calls.pop();
  buttons.find(({ text }) => text === label).onPress();
}

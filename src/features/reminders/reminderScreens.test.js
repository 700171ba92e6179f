import { act, screen } from '@testing-library/react-native';
import { system } from '../../../test/fakes/notifeeNative';
import { find, findText, launch, press } from '../../../test/launch';
import { takeLoggedErrors } from '../../../test/loggedErrors';
import {
  doses,
  open,
  save,
  snoozeLatest,
  storeAndOpen,
  waitUntil,
  writeNote,
} from '../../../test/reminding';

test('after a failed rebuild, Settings claims no date until another has worked', async () => {
  await storeAndOpen(doses());
  launch('/settings');
  await findText(/^Scheduled through/);
  system.intercept = () => Promise.reject(new Error('The call failed'));
  await act(open);
  expect(takeLoggedErrors()).toContainEqual(expect.stringContaining('could not be rebuilt'));
  expect(screen.queryByText(/^Scheduled through/)).toBeNull();
  system.intercept = null;
  await press('Try again');
  await findText(/^Scheduled through/);
});

test('an open app says until when a reminder is snoozed', async () => {
  await storeAndOpen(doses());
  await waitUntil('14:01');
  launch('/');
  await find('New event');
  await act(snoozeLatest);
  await findText('Snoozed until 14:11');
});

test('with notifications denied, Settings offers the way to allow them, and no retry', async () => {
  system.answer = 'denied';
  await save('2027-01-06T14:00');
  launch('/settings');
  await findText('Tap to allow them, so that reminders reach you');
  await act(open);
  expect(screen.queryByText('Try again')).toBeNull();
  system.permission = 'granted';
  await act(open);
  await findText('Scheduled through Wed 6 Jan 2027');
});

test('a due action alone brings the banner when notifications are denied', async () => {
  system.answer = 'denied';
  await writeNote('Interview', '- [ ] Send the scorecard due:2027-01-07');
  launch('/');
  await findText('Reminders are off — enable notifications in Settings');
});

test("a tap on a day's alert starts the app on Actions", async () => {
  await writeNote('Interview', '- [ ] Send the scorecard due:2027-01-07');
  system.isForeground = false;
  await waitUntil('09:05', '2027-01-07');
  system.launchWith(system.alerts[0]);
  launch('/');
  await act(() => waitUntil('09:05:02', '2027-01-07'));
  await find('Actions', 'heading');
});

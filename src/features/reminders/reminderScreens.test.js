import { act, screen } from '@testing-library/react-native';
import { system } from '../../../test/fakes/notifeeNative';
import { find, findText, launch, press } from '../../../test/launch';
import { takeLoggedErrors } from '../../../test/loggedErrors';
import { doses, open, snoozeLatest, storeAndOpen, waitUntil } from '../../../test/reminding';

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

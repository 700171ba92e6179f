import { act, fireEvent, screen } from '@testing-library/react-native';
import { eventRow } from '../../../test/data/rows';
import {
  eventually,
  find,
  findField,
  isAsking,
  launch,
  pickFromMenu,
  press,
} from '../../../test/launch';
import { settle, storeRows, storedRows } from '../../../test/store';

async function tapAt(timestamp, name) {
  const nativeEvent = { pageX: 200, pageY: 500, timestamp };
  fireEvent.press(await find(name), { currentTarget: name, nativeEvent });
  await act(settle);
}

test('a double tap on Delete does not answer the question that it opens', async () => {
  await storeRows({ events: [eventRow('Dose', '2027-01-01T08:00', { recurrence: 'daily' })] });
  launch('/events/Dose');
  await tapAt(1000, /^Delete/);
  await tapAt(1120, 'All events');
  expect([isAsking(), (await storedRows()).events.length]).toEqual([true, 1]);
  await tapAt(2000, 'All events');
  expect((await storedRows()).events).toEqual([]);
});

test('the screen takes no tap for a moment as a menu opens', async () => {
  const isShielded = () =>
    screen.queryByTestId('tap-shield', { includeHiddenElements: true }) !== null;
  launch('/settings');
  await press('Export backup');
  expect(isShielded()).toBe(true);
  await eventually(() => expect(isShielded()).toBe(false));
  await pickFromMenu('Cancel');
});

test('a double tap on Edit does not turn the switch that comes to lie under it', async () => {
  await storeRows({ events: [eventRow('Call', '2027-01-07T08:00')] });
  launch('/events/Call');
  await tapAt(5000, 'Edit');
  async function turnOnAt(timestamp) {
    const control = await findField('All day');
    const nativeEvent = { pageX: 200, pageY: 500, timestamp };
    fireEvent(control, 'startShouldSetResponderCapture', { currentTarget: 'switch', nativeEvent });
    fireEvent(control, 'valueChange', true);
    return screen.queryByLabelText(/^Start time/) === null;
  }
  expect([await turnOnAt(5120), await turnOnAt(6000)]).toEqual([false, true]);
});

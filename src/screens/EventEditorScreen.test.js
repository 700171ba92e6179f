import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { edit, minuteOf } from '../../test/edit';
import { nativeNotifee, system } from '../../test/fakes/notifeeNative';
import {
  addEventAt,
  answer,
  eventually,
  find,
  findField,
  findText,
  launch,
  press,
  type,
} from '../../test/launch';
import { storedRows } from '../../test/store';
import { storeSeries } from '../../test/weeklySync';

/** Answers the system's picker, which runs in UTC, with a date such as `1961-01-14T12:00`. */
async function pick(chip, wall) {
  const timestamp = Date.parse(`${wall}Z`);
  for (const picker of [NativeModules.RNCDatePicker, NativeModules.RNCTimePicker]) {
    const action = picker === NativeModules.RNCDatePicker ? 'dateSetAction' : 'timeSetAction';
    picker.open.mockResolvedValue({ action, timestamp, utcOffset: 0 });
  }
  await press(new RegExp(`^${chip}, `));
  if (Platform.OS === 'android') await act(async () => {});
  else {
    const native = screen
      .UNSAFE_getByType(DateTimePicker)
      .find(({ type: tag }) => tag === 'RNDateTimePicker');
    fireEvent(native, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
  }
}

test('typing a title and saving at once keeps every letter, and a double tap saves once', async () => {
  launch('/event-editor');
  const [title, save] = [await findField('Title'), await find('Save')];
  // One batch, so Save is pressed before the last letters are drawn.
  act(() => {
    for (const text of ['Re', 'Revi', 'Review']) fireEvent.changeText(title, text);
    fireEvent.press(save);
    fireEvent.press(save);
  });
  await find('Wednesday 6 January 2027, 1 event');
  expect((await storedRows()).events).toMatchObject([{ title: 'Review' }]);
});

test('an empty title gets a message and keeps the form', async () => {
  await addEventAt(14 * 60, ' ');
  await findText('Enter a title');
  expect((await storedRows()).events).toEqual([]);
});

test('Save does not wait for the rebuild', async () => {
  let finishRebuild;
  const stalled = new Promise((resolve) => (finishRebuild = resolve));
  jest.spyOn(nativeNotifee, 'getTriggerNotifications').mockReturnValueOnce(stalled);
  await addEventAt(14 * 60, 'Review');
  await find('Wednesday 6 January 2027, 1 event');
  expect(system.triggers.size).toBe(0);
  finishRebuild([]);
  await eventually(() => expect(system.triggers.size).toBe(1));
});

test("the system's pickers set a birthday in 1961 and its time", async () => {
  launch('/event-editor');
  await type('Title', 'Mum');
  await pick('Start date', '1961-01-14T12:00');
  await pick('Start time', '2000-01-01T18:45');
  await press('Yearly', 'radio');
  await press('Save');
  await find('Thursday 14 January 2027, 1 event');
  expect((await storedRows()).events).toMatchObject([
    { start: '1961-01-14T18:45:00+01:00', end: '1961-01-14T19:45:00+01:00' },
  ]);
});

test('the form says when it is too late for the chosen reminders', async () => {
  launch(`/event-editor?day=2027-01-06&minute=${minuteOf('12:10')}`);
  await findText(/too late for this reminder/);
  await press('5 minutes', 'checkbox');
  expect(screen.queryByText(/too late for this reminder/)).toBeNull();
});

test('from a moved date, the question says where the other dates would go', async () => {
  await storeSeries();
  await edit('sync', '2027-01-18', 'one', { startMinute: minuteOf('14:00') });
  launch('/event-editor?id=sync&day=2027-01-18');
  await pick('Start time', '2000-01-01T12:00');
  await press('Save');
  expect(await answer('Cancel')).toContain('the other dates become 07:00 – 08:00');
});

test('a new rule that drops dates and their notes asks first', async () => {
  await storeSeries();
  const before = await storedRows();
  launch('/event-editor?id=sync&day=2027-01-18');
  await press('Yearly', 'radio');
  await press('Save');
  await answer('All events');
  expect(await answer('Cancel')).toMatch(/start on Mon 18 Jan 2027.*1 note will lose its date/);
  expect(await storedRows()).toEqual(before);
});

test('a later birth date asks before it drops the years before it', async () => {
  await storeSeries({ recurrence: 'yearly' }, '1990-01-11T09:00');
  launch('/event-editor?id=sync&day=2027-01-11');
  await pick('Start date', '2020-01-11T12:00');
  await press('Save');
  await answer('All events');
  expect(await answer('Cancel')).toContain('start on Sat 11 Jan 2020');
});

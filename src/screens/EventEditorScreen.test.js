import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { minuteOf } from '../../test/edit';
import { choose, iosPicker, pick, setRepeat, switchAllDay } from '../../test/editor';
import { device } from '../../test/fakes/device';
import { nativeNotifee, system } from '../../test/fakes/notifeeNative';
import {
  addEventAt,
  eventually,
  find,
  findField,
  findText,
  launch,
  press,
  type,
} from '../../test/launch';
import { storedRows } from '../../test/store';
import { saveSettings } from '../services/settings';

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

test.each([' ', '\u200b\u3164'])('a title that shows nothing gets a message', async (title) => {
  await addEventAt(14 * 60, title);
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
  await setRepeat('Yearly');
  await press('Save');
  await find('Thursday 14 January 2027, 1 event');
  expect((await storedRows()).events).toMatchObject([
    { start: '1961-01-14T18:45:00+01:00', end: '1961-01-14T19:45:00+01:00' },
  ]);
});

test.each([
  { weekStart: 0, is24Hour: true, time: '13:00', locales: ['en_US', 'en_GB'] },
  { weekStart: 1, is24Hour: false, time: '1:00 PM', locales: ['en_GB', 'en_US'] },
])('the pickers start weeks on day $weekStart, and read $time', async (wanted) => {
  const { weekStart, is24Hour, time, locales } = wanted;
  const isIos = Platform.OS === 'ios';
  const lastOpened = (name) => NativeModules[name].open.mock.lastCall[0];
  device.is24Hour = is24Hour;
  await saveSettings({ weekStart });
  launch('/event-editor');
  await find(`Start time, ${time}`);
  await pick('Start date', '2027-01-08T12:00');
  if (isIos) expect(iosPicker().props.locale).toBe(locales[0]);
  else expect(lastOpened('RNCDatePicker').firstDayOfWeek).toBe(weekStart);
  await pick('Start time', '2000-01-01T18:45');
  if (isIos) expect(iosPicker().props.locale).toBe(locales[1]);
  else expect(lastOpened('RNCTimePicker').is24Hour).toBe(is24Hour);
});

describe('the warning that it is too late for a reminder', () => {
  const expectNone = () =>
    eventually(() => expect(screen.queryAllByText(/too late/).length).toBe(0));

  test('stays for a series, and goes with a shorter reminder', async () => {
    launch(`/event-editor?day=2027-01-06&minute=${minuteOf('12:10')}`);
    await findText('It is too late for this reminder. Choose a shorter one.');
    await setRepeat('Daily');
    await findText(/too late for this reminder on Wed 6 Jan/);
    await press('Reminders, 15 minutes before');
    await choose('5 minutes');
    await expectNone();
  });

  test('shows for an all-day event today, and not tomorrow', async () => {
    launch('/event-editor');
    await switchAllDay(true);
    await findText(/too late for this reminder. All-day reminders count back from 09:00/);
    await pick('Start date', '2027-01-07T12:00');
    await expectNone();
  });
});

test('the end date follows a night shift’s end time, until a date is picked', async () => {
  launch(`/event-editor?day=2027-01-06&minute=${minuteOf('22:00')}`);
  await pick('End time', '2000-01-01T06:00');
  await find('End date, Thu 7 Jan 2027');
  await pick('End date', '2027-01-08T12:00');
  await pick('End time', '2000-01-01T07:00');
  await find('End time, 07:00');
  expect(await find('End date, Fri 8 Jan 2027')).toBeTruthy();
});

test('at 23:10, All day makes an event of one day', async () => {
  device.now = Date.parse('2027-01-06T23:10:00+01:00');
  launch('/event-editor');
  await find('End date, Thu 7 Jan 2027');
  await switchAllDay(true);
  expect(await find('End date, Wed 6 Jan 2027')).toBeTruthy();
});

test('02:30 to 02:00 is refused on the night that the clocks go back', async () => {
  launch(`/event-editor?day=2027-10-31&minute=${minuteOf('02:30')}`);
  await type('Title', 'Shift');
  await pick('End time', '2000-01-01T02:00');
  await press('Save');
  await findText('The end must be after the start');
  expect((await storedRows()).events).toEqual([]);
});

test('a duration sets the end, past midnight too', async () => {
  launch(`/event-editor?day=2027-01-06&minute=${minuteOf('23:30')}`);
  await choose('15 min');
  await find('End date, Wed 6 Jan 2027');
  await choose('90 min');
  await find('End date, Thu 7 Jan 2027');
  await find('End time, 01:00');
  expect(await find('90 min', 'radio')).toBeChecked();
});

test('another zone keeps the clock times, and is offered first the next time', async () => {
  launch(`/event-editor?day=2027-01-12&minute=${minuteOf('20:00')}`);
  await type('Title', 'Call');
  await setRepeat('Weekly');
  await press('Time zone, Berlin');
  await type('Search by city or country', 'philadel');
  await choose(/^New York \(GMT-5\)/);
  await find('Start time, 20:00');
  await findText(/For you, that is Wed 13 Jan 2027, 02:00 – 03:00/);
  await findText('Every Tuesday in New York');
  await press('Save');
  await press('New event');
  expect((await storedRows()).events).toMatchObject([
    { start: '2027-01-12T20:00:00-05:00', timeZone: 'America/New_York' },
  ]);
  // The calendar went to the day on which the call falls here.
  await find('Start date, Wed 13 Jan 2027');
  await press('Time zone, Berlin');
  await findText('This device');
  expect(screen.getAllByText(/\(GMT/).map(({ props }) => props.children)).toEqual([
    'Berlin (GMT+1)',
    'New York (GMT-5)',
    'UTC (GMT+0)',
  ]);
});

test('a category and a tag are made without leaving the form', async () => {
  launch('/event-editor');
  await type('Title', 'Pitch');
  for (const [row, action, name] of [
    ['Category', 'New category', 'Clients'],
    ['Tags', 'New tag', 'Launch'],
  ]) {
    await press(`${row}, None`);
    await press(action);
    await type('Name', name);
    fireEvent(await findField('Name'), 'submitEditing');
    await find(`${row}, ${name}`);
  }
  await press('Save');
  await find('New event');
  const { events, categories, eventTags, tags } = await storedRows();
  expect(events).toMatchObject([
    { categoryId: categories.find(({ name }) => name === 'Clients').id },
  ]);
  expect(eventTags).toMatchObject([{ tagId: tags[0].id }]);
});

test('after Save the calendar goes to the new event, in the view that it had', async () => {
  launch('/calendar/week/2027-01-06');
  await press('New event');
  await type('Title', 'Dentist');
  await pick('Start date', '2027-03-18T12:00');
  await press('Save');
  await find(/^Dentist, 13:00 to 14:00/);
  expect(await find('Week', 'tab')).toBeSelected();
});

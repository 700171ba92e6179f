import { Platform } from 'react-native';
import { eventRow } from '../../../test/data/rows';
import { edit, minuteOf, settled } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { system } from '../../../test/fakes/notifeeNative';
import { takeLoggedErrors } from '../../../test/loggedErrors';
import {
  alerts,
  at,
  doses,
  onAndroid,
  pending,
  save,
  storeAndOpen,
  waitUntil,
} from '../../../test/reminding';
import { settle } from '../../../test/store';
import { deleteEvent } from '../events';
import {
  enableReminders,
  followLaunchPress,
  listenToReminders,
  refreshReminders,
  startReminding,
} from '.';
import { reminderState } from './state';

const isAndroid = Platform.OS === 'android';

beforeAll(listenToReminders);
afterEach(settle);

test('an alert sounds on time, with the words of the spec and its two actions', async () => {
  await save('2027-01-06T12:16');
  await waitUntil('12:30');
  expect(system.alerts).toMatchObject([
    { title: 'Meeting', body: 'Starts at 12:16', at: at('12:01') },
  ]);
  const [{ android, ios, subtitle }] = system.alerts;
  expect(subtitle).toBeUndefined();
  if (!isAndroid) expect(ios.interruptionLevel).toBe('timeSensitive');
  const sound = isAndroid ? system.channels.get(android.channelId).sound : ios.sound;
  const { actions } = isAndroid
    ? android
    : system.categories.find(({ id }) => id === ios.categoryId);
  expect([sound, ...actions.map(({ title }) => title)]).toEqual([
    'default',
    'Snooze 10 min',
    'Take notes',
  ]);
});

test('acceptance 4: after a restart the reminder still fires, and nothing fires early', async () => {
  await save('2027-01-06T12:16');
  system.powerOff();
  await waitUntil('12:00:30');
  system.powerOn();
  await waitUntil('12:00:59');
  expect(alerts()).toEqual([]);
  await waitUntil('13:00');
  expect(alerts()).toEqual([['Meeting', at('12:01')]]);
});

test('an alert due while the phone was off comes once', async () => {
  await save('2027-01-06T12:16');
  system.powerOff();
  await waitUntil('12:10');
  system.powerOn();
  await waitUntil('12:11');
  await refreshReminders();
  expect(alerts()).toEqual([['Meeting', at('12:10')]]);
});

test('opening or saving again 20 seconds after an alert neither repeats nor clears it', async () => {
  const { eventId } = await save('2027-01-06T12:16');
  await waitUntil('12:01:20');
  await refreshReminders();
  expect(system.tray.size).toBe(1);
  system.tray.clear();
  await startReminding(eventId);
  expect(system.alerts).toHaveLength(1);
});

test('a reminder saved within the past minute fires at once, and only once', async () => {
  device.now = at('12:00:40');
  const { eventId } = await save('2027-01-06T12:15', { title: 'Just missed' });
  await save('2027-01-06T12:14', { title: 'Too late' });
  system.tray.clear();
  await startReminding(eventId);
  expect(alerts()).toEqual([['Just missed', at('12:00:40')]]);
});

test.each([
  ['its trigger fires', () => system.advanceTo(at('12:01:01'))],
  ['its trigger is slow', () => (device.now = at('12:01:01'))],
])('an alarm that falls due during a rebuild comes once when %s', async (_, letTimePass) => {
  await save('2027-01-06T12:16');
  system.intercept = async (name, run) => {
    if (name === 'getNotificationSettings' && device.now < at('12:01')) await letTimePass();
    return run();
  };
  await refreshReminders();
  await settle();
  await waitUntil('13:00');
  expect(system.alerts).toHaveLength(1);
});

test('a title shows as typed, and a later date goes in the subtitle', async () => {
  await save('2027-01-07T14:00', { title: '<b>Q&A</b>', reminderOffsets: [1440] });
  const [{ notification }] = pending();
  // Android decodes the entities as it parses the title.
  const title = isAndroid ? '&#60;b&#62;Q&#38;A&#60;/b&#62;' : '<b>Q&A</b>';
  expect(notification).toMatchObject({ title, subtitle: 'Thu 7 Jan', body: 'Starts at 14:00' });
});

test("the fifth week's alert opens the fifth week, and its repeat at launch is ignored", async () => {
  const { eventId } = await save('2027-01-06T14:00', { rule: 'weekly' });
  system.isForeground = false;
  await waitUntil('14:00', '2027-02-03');
  await system.press(system.alerts[4]);
  await settle();
  expect(reminderState.getState().pressed).toEqual({ action: 'open', eventId, day: '2027-02-03' });
  reminderState.setState({ pressed: null });
  await followLaunchPress();
  expect(reminderState.getState().pressed).toBeNull();
});

test.each([
  ['Meeting', 'Meeting'],
  ['Review', 'Meeting, Review'],
])('a part named %s on the time of another gives the one alert "%s"', async (title, heard) => {
  const part = (name, index) =>
    eventRow(`${index}`, '2027-01-06T14:00', { title: name, meetingId: '0' });
  await storeAndOpen(['Meeting', title].map(part), 15);
  await waitUntil('20:00');
  expect(alerts()).toEqual([[heard, at('13:45')]]);
});

test('reminders follow a move and die with a delete', async () => {
  const moved = await save('2027-01-06T14:00', { title: 'Moved' });
  const deleted = await save('2027-01-06T15:00');
  await edit(moved.eventId, moved.day, 'all', { startMinute: minuteOf('16:00') });
  await settled(deleteEvent({ ...deleted, scope: 'all' }));
  await waitUntil('20:00');
  expect(alerts()).toEqual([['Moved', at('15:45')]]);
});

test('left unopened, Android tops the list up and iOS hands over', async () => {
  await storeAndOpen(doses());
  expect(reminderState.getState().scheduledThrough).toBe(at('14:00', '2027-01-26'));
  system.isForeground = false;
  await system.advanceTo(at('12:00', '2027-01-31'));
  const last = isAndroid
    ? { title: 'dose08', body: 'Starts at 08:00' }
    : { title: 'dose14', body: 'Starts at 14:00. Open Calendar Notes to keep reminders coming' };
  expect([system.alerts.length, system.alerts.at(-1)]).toMatchObject([isAndroid ? 75 : 61, last]);
});

test('the hand-over names every event due then', async () => {
  await storeAndOpen([
    eventRow('Ana', '1990-06-01', { recurrence: 'yearly' }),
    eventRow('Ben', '2027-06-01'),
  ]);
  expect(pending()).toMatchObject([{ notification: { title: 'Ana, Ben' } }]);
});

test.each([
  ['west after it sounded', '09:30', 'America/New_York'],
  ['east past its time', '08:00', 'Asia/Tokyo'],
])('an all-day reminder comes once when the phone travels %s', async (_, time, zone) => {
  await storeAndOpen([eventRow('Birthday', '2027-01-07')]);
  await waitUntil(time, '2027-01-07');
  device.zone = zone;
  await refreshReminders();
  await waitUntil('12:00', '2027-01-09');
  expect(system.alerts).toHaveLength(1);
});

test('one alarm that cannot be set is logged, spares the rest, and is retried on the next open', async () => {
  system.rejects = ({ title }) => title === 'Unlucky';
  await save('2027-01-06T14:00');
  await save('2027-01-06T15:00', { title: 'Unlucky' });
  expect(takeLoggedErrors()).toEqual(Array(2).fill(expect.stringContaining('could not be set')));
  expect([pending().length, reminderState.getState().hasFailed]).toEqual([1, true]);
  system.rejects = () => false;
  await refreshReminders();
  expect([pending().length, reminderState.getState().hasFailed]).toEqual([2, false]);
});

test('permission is asked at the first save only', async () => {
  system.answer = 'denied';
  await refreshReminders();
  expect([system.timesAsked, reminderState.getState().permission]).toEqual([0, 'unasked']);
  await save('2027-01-06T14:00');
  await save('2027-01-06T15:00');
  expect([system.timesAsked, reminderState.getState().permission]).toEqual([1, 'denied']);
});

onAndroid('a blocked channel counts as off', async () => {
  system.isChannelBlocked = true;
  await save('2027-01-06T14:00');
  expect(reminderState.getState().permission).toBe('denied');
});

onAndroid('without exact alarms a reminder still comes, late or as the app opens', async () => {
  system.allowsExact = false;
  await save('2027-01-06T12:16', { title: 'Late' });
  await save('2027-01-06T13:16', { title: 'Overdue' });
  await waitUntil('13:02');
  await enableReminders();
  await waitUntil('14:00');
  expect(alerts()).toEqual([
    ['Late', at('12:05')],
    ['Overdue', at('13:02')],
  ]);
  expect([reminderState.getState().permission, system.openedPages]).toEqual([
    'exact-alarms-off',
    ['alarms'],
  ]);
});

import { Platform } from 'react-native';
import { eventRow } from '../../../test/data/rows';
import { faults } from '../../../test/fakes/faults';
import { system } from '../../../test/fakes/notifeeNative';
import {
  alerts,
  at,
  doses,
  onAndroid,
  open,
  pending,
  save,
  storeAndOpen,
  waitUntil,
} from '../../../test/reminding';
import { settle } from '../../../test/store';
import { followLaunchPress, listenToReminders } from '.';
import { reminderState } from './state';

beforeAll(listenToReminders);
afterEach(settle);

const heardKeys = () =>
  system.alerts.flatMap(({ data }) => JSON.parse(data.notice).covers.map(({ key }) => key));

describe('a tray that nobody clears', () => {
  test('loses only its oldest, and only on Android', async () => {
    await storeAndOpen(doses());
    await waitUntil('12:00', '2027-01-16');
    expect(system.alerts).toHaveLength(30);
    const newest = system.alerts.slice(Platform.OS === 'android' ? -19 : 0);
    expect([...system.tray.keys()]).toEqual(newest.map(({ id }) => id));
  });

  onAndroid('has room for twelve reminders that come at one time', async () => {
    const birthdays = Array.from({ length: 12 }, (_, index) => eventRow(`${index}`, '2027-01-16'));
    await storeAndOpen([...doses(), ...birthdays]);
    await waitUntil('08:30', '2027-01-16');
    Object.assign(system, { isForeground: false, runsInBackground: false, alerts: [] });
    await waitUntil('09:30', '2027-01-16');
    expect(system.alerts).toHaveLength(12);
  });

  onAndroid(
    'fills up if no delivery runs the app, and the next opening makes that good',
    async () => {
      await storeAndOpen(doses());
      Object.assign(system, { isForeground: false, runsInBackground: false });
      await waitUntil('08:30', '2027-01-16');
      expect(system.alerts).toHaveLength(24);
      system.isForeground = true;
      await open();
      await open();
      expect(system.alerts.slice(24)).toMatchObject([
        { title: '5 reminders were missed' },
        { title: 'dose08', body: 'Starts at 08:00' },
      ]);
    },
  );

  onAndroid('is given no more late alerts than it takes: the rest are counted', async () => {
    await storeAndOpen(
      Array.from({ length: 40 }, (_, index) => eventRow(`${index}`, '2027-01-07')),
    );
    system.forceStop();
    await waitUntil('12:00', '2027-01-07');
    await open();
    expect([heardKeys().length, new Set(heardKeys()).size]).toEqual([40, 40]);
    expect(system.tray.size).toBe(system.alerts.length);
  });
});

onAndroid(
  'triggers that an upgrade made unreadable are replaced, and those it silenced are told',
  async () => {
    await storeAndOpen(doses());
    await waitUntil('15:00');
    system.upgrade();
    await waitUntil('08:30', '2027-01-07');
    await open();
    expect([pending().length, reminderState.getState().hasFailed]).toEqual([61, false]);
    await waitUntil('15:00', '2027-01-07');
    expect(alerts()).toEqual([
      ['dose14', at('14:00')],
      ['1 reminder was missed', at('08:30', '2027-01-07')],
      ['dose08', at('08:30', '2027-01-07')],
      ['dose14', at('14:00', '2027-01-07')],
    ]);
  },
);

test('a press that starts the app is followed, though iOS reports it after the first rebuild', async () => {
  const { eventId, day } = await save('2027-01-06T12:16');
  system.isForeground = false;
  await waitUntil('12:05');
  reminderState.setState({ pressed: null });
  system.launchWith(system.alerts[0]);
  await Promise.all([open(), followLaunchPress()]);
  expect(reminderState.getState().pressed === null).toBe(Platform.OS === 'ios');
  await waitUntil('12:05:02');
  expect(reminderState.getState().pressed).toEqual({ action: 'open', eventId, day });
  expect(system.alerts).toHaveLength(1);
});

describe('the cost of a rebuild', () => {
  test('an opening that changes nothing takes one statement', async () => {
    await storeAndOpen(doses());
    await waitUntil('15:00');
    faults.reset();
    await open();
    expect(faults.steps).toEqual([expect.stringMatching(/^sql SELECT/)]);
  });

  test('a save sets its own alarm, the hand-over and the next one, and leaves the rest', async () => {
    await storeAndOpen(doses());
    const titles = [];
    system.rejects = ({ title }) => !titles.push(title);
    await save('2027-01-08T10:00');
    expect(titles).toEqual(['dose08', 'Meeting', 'dose14']);
  });
});

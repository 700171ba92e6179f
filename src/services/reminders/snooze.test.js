import { eventRow } from '../../../test/data/rows';
import { settled } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { faults } from '../../../test/fakes/faults';
import { system } from '../../../test/fakes/notifeeNative';
import { takeLoggedErrors } from '../../../test/loggedErrors';
import {
  alerts,
  at,
  doses,
  open,
  pending,
  save,
  snoozeLatest,
  storeAndOpen,
  waitUntil,
} from '../../../test/reminding';
import { settle, storedRows } from '../../../test/store';
import { deleteEvent } from '../events';
import { followLaunchPress, listenToReminders, refreshReminders } from '.';

beforeAll(listenToReminders);
afterEach(settle);

async function snoozeFirstAlert() {
  const saved = await save('2027-01-06T12:16');
  system.isForeground = false;
  await waitUntil('12:02');
  await system.press(system.alerts[0], 'snooze');
  await settle();
  return saved;
}

test('a snooze comes back once after 10 minutes, through rebuilds and a repeated report', async () => {
  await snoozeFirstAlert();
  expect(system.tray.size).toBe(0);
  await waitUntil('12:05');
  await followLaunchPress();
  await refreshReminders();
  await waitUntil('13:00');
  expect(alerts()).toEqual([
    ['Meeting', at('12:01')],
    ['Meeting', at('12:12')],
  ]);
});

test('a snooze dies with its event', async () => {
  await settled(deleteEvent({ ...(await snoozeFirstAlert()), scope: 'all' }));
  expect(pending()).toEqual([]);
});

test('a snooze shortens the list to stay within 64', async () => {
  await storeAndOpen([
    ...doses(),
    ...[1, 2, 3, 4, 5].map((n) => eventRow(`call${n}`, '2027-01-06T12:05')),
  ]);
  await waitUntil('12:06');
  for (const alert of [...system.alerts]) await system.press(alert, 'snooze');
  await settle();
  expect(pending()).toHaveLength(64);
  expect((await storedRows()).scheduledAlarms).toHaveLength(58);
  expect(
    pending().filter(({ notification }) => /keep reminders/.test(notification.body)),
  ).toHaveLength(1);
});

test('a snooze that was refused and is pressed again comes once', async () => {
  await save('2027-01-06T12:16');
  await waitUntil('12:02');
  system.rejects = () => true;
  await snoozeLatest();
  expect(takeLoggedErrors()).toContainEqual(expect.stringContaining('could not be set'));
  system.rejects = () => false;
  await waitUntil('12:03');
  await snoozeLatest();
  await waitUntil('13:00');
  expect(alerts().slice(1)).toEqual([
    ['The reminder could not be snoozed', at('12:02')],
    ['Meeting', at('12:13')],
  ]);
});

test.each([
  ['12:05', '12:12'],
  ['12:30', '12:30'],
])(
  'stopped before a snooze was set and opened at %s, the app gives it at %s',
  async (openedAt, time) => {
    await save('2027-01-06T12:16');
    await waitUntil('12:02');
    system.intercept = () => {
      faults.failWhen(() => true);
      return Promise.reject(new Error('Stopped'));
    };
    await snoozeLatest();
    takeLoggedErrors();
    system.intercept = null;
    faults.reset();
    await waitUntil(openedAt);
    await open();
    await waitUntil('13:00');
    expect(alerts().slice(1)).toEqual([['Meeting', at(time)]]);
  },
);

describe('snooze on a full disk', () => {
  async function snoozeOnFullDisk() {
    await storeAndOpen([eventRow('Call', '2027-01-06T12:05')]);
    await waitUntil('12:06');
    faults.failWhen((name) => name.includes('INSERT'));
    await system.press(system.alerts[0], 'snooze');
    await settle();
    await open();
    await waitUntil('13:00');
    expect(takeLoggedErrors()).toContainEqual(expect.stringContaining('could not be recorded'));
  }

  test('still comes, through rebuilds', async () => {
    await snoozeOnFullDisk();
    expect(alerts()).toEqual([
      ['Call', at('12:05')],
      ['Call', at('12:16')],
    ]);
  });

  test('says so if the system loses it too', async () => {
    system.rejects = () => {
      system.losesRows = device.now > at('12:05');
    };
    await snoozeOnFullDisk();
    expect(alerts()).toEqual([
      ['Call', at('12:05')],
      ['The reminder could not be snoozed', at('12:06')],
    ]);
  });
});

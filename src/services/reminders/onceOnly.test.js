import { Platform } from 'react-native';
import { eventRow, reminderRow } from '../../../test/data/rows';
import { device } from '../../../test/fakes/device';
import { faults } from '../../../test/fakes/faults';
import { system } from '../../../test/fakes/notifeeNative';
import { takeLoggedErrors } from '../../../test/loggedErrors';
import { alerts, at, doses, pending, storeAndOpen, waitUntil } from '../../../test/reminding';
import { settle, storeRows } from '../../../test/store';
import { DAY_MS } from '../../utils/days';
import { write } from '../db/connection';
import { eventTable } from '../db/events';
import { reminderTable } from '../db/reminders';
import { listenToReminders, refreshReminders, restartReminders, startReminding } from '.';
import { reminderState } from './state';

const onAndroid = Platform.OS === 'android' ? test : test.skip;

beforeAll(listenToReminders);
afterEach(settle);

async function open() {
  await refreshReminders();
  await settle();
}

onAndroid(
  '25 days after exact alarms were taken away, the stale alerts are one count',
  async () => {
    await storeAndOpen([...doses(), eventRow('Trip', '2027-01-10', { end: '2027-02-05' })]);
    system.setExactAlarms(false);
    await waitUntil('12:00', '2027-01-31');
    await open();
    await open();
    expect(system.alerts).toMatchObject([
      { title: '60 reminders were missed', body: 'dose08, dose20, dose14' },
      { title: 'Trip', body: 'All day' },
    ]);
    expect(pending().filter(({ trigger }) => trigger.timestamp > device.now)).toHaveLength(61);
    expect(pending()).toHaveLength(61);
  },
);

onAndroid('after a force stop, opening the app arms every alarm again', async () => {
  await storeAndOpen(doses());
  system.forceStop();
  await open();
  await waitUntil('15:00');
  expect(alerts()).toEqual([['dose14', at('14:00')]]);
});

onAndroid('if the boot receiver armed one alarm only, each delivery arms the next', async () => {
  await storeAndOpen(doses());
  system.powerOff();
  system.isPoweredOn = true;
  pending().find(({ trigger }) => trigger.timestamp === at('14:00')).isArmed = true;
  await waitUntil('12:00', '2027-01-08');
  expect(system.alerts).toHaveLength(6);
});

describe('a clock that is changed', () => {
  test.each([
    ['open', true, false],
    ['closed, with the alerts still in the tray', false, true],
  ])(
    'back a day and corrected repeats no alert that came with the app %s',
    async (_, isOpen, keepsTray) => {
      await storeAndOpen(doses());
      system.isForeground = isOpen;
      await waitUntil('12:00', '2027-01-08');
      if (!keepsTray) system.tray.clear();
      device.now -= DAY_MS;
      await open();
      await waitUntil('15:00', '2027-01-08');
      expect(alerts().slice(5)).toEqual([
        ['dose08', at('08:00', '2027-01-08')],
        ['dose14', at('14:00', '2027-01-08')],
      ]);
    },
  );

  test('back past the last opening repeats no alert that iOS never reported', async () => {
    await storeAndOpen(doses());
    system.isForeground = false;
    await waitUntil('21:00');
    system.tray.clear();
    device.now -= DAY_MS;
    await open();
    await waitUntil('21:00');
    expect(alerts().filter(([, time]) => time >= at('14:00'))).toHaveLength(2);
  });

  test('back while the system has forgotten its list loses no alarm', async () => {
    await storeAndOpen([eventRow('Call', '2027-01-06T14:00')]);
    system.triggers.clear();
    device.now -= 1000;
    await open();
    await waitUntil('15:00');
    expect(alerts()).toEqual([['Call', at('14:00')]]);
  });

  test('ten days ahead by mistake and corrected silences none of those days', async () => {
    await storeAndOpen(doses());
    device.now += 10 * DAY_MS;
    await system.advanceTo(device.now, settle);
    await open();
    device.now -= 10 * DAY_MS;
    await open();
    system.alerts = [];
    await waitUntil('21:00');
    expect(alerts()).toEqual([
      ['dose14', at('14:00')],
      ['dose20', at('20:00')],
    ]);
  });
});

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

describe("a date's own reminders", () => {
  const series = eventRow('Sync', '2026-12-02T14:00', { recurrence: 'weekly' });
  const own = (day, overrides) => ({
    id: day,
    eventId: 'Sync',
    originalStart: `${day}T14:00:00+01:00`,
    kind: 'modified',
    overrides,
  });

  test("take the place of the series' on that date alone", async () => {
    const eventExceptions = [
      own('2027-01-13', { reminderOffsets: [15, 1440] }),
      own('2027-01-20', { reminderOffsets: [] }),
    ];
    await storeAndOpen([series], 5, { eventExceptions });
    await waitUntil('15:00', '2027-01-27');
    expect(alerts().map(([, time]) => time)).toEqual([
      at('13:55'),
      at('14:00', '2027-01-12'),
      at('13:45', '2027-01-13'),
      at('13:55', '2027-01-27'),
    ]);
  });

  test('come where the series has none, on the day that the date was moved to', async () => {
    const times = { start: '2027-01-08T10:00:00+01:00', end: '2027-01-08T11:00:00+01:00' };
    const eventExceptions = [own('2026-12-09', { ...times, allDay: false, reminderOffsets: [30] })];
    await storeAndOpen([series], 0, { eventExceptions, reminders: [] });
    expect(reminderState.getState().hasReminders).toBe(true);
    await waitUntil('12:00', '2027-02-01');
    expect(alerts()).toEqual([['Sync', at('09:30', '2027-01-08')]]);
  });
});

describe('a split series', () => {
  const whole = eventRow('old', '2026-12-30T12:05', { title: 'Sync', recurrence: 'daily' });
  const head = { ...whole, meetingId: 'old', recurrenceUntil: '2027-01-05' };
  const tail = eventRow('new', '2027-01-06T12:05', {
    title: 'Sync',
    recurrence: 'daily',
    meetingId: 'old',
  });
  const STEPS = {
    split: async (db) => {
      await eventTable.put(db, [head, tail]);
      await reminderTable.put(db, [reminderRow('new', 0)]);
    },
    undo: async (db) => {
      await eventTable.remove(db, 'new');
      await eventTable.put(db, [whole]);
    },
  };

  describe.each([
    ['split', [whole], 'new'],
    ['undo', [head, tail], 'old'],
  ])('after the %s', (step, before, holderId) => {
    beforeEach(() => storeAndOpen(before));
    async function change() {
      await write(STEPS[step]);
      await startReminding(holderId);
      await settle();
    }

    test('the alert of seconds ago does not repeat, and its tap opens the date', async () => {
      await waitUntil('12:05:10');
      system.tray.clear();
      await change();
      await system.press(system.alerts[0]);
      await settle();
      expect(system.alerts).toHaveLength(1);
      expect(reminderState.getState().pressed).toMatchObject({
        eventId: holderId,
        day: '2027-01-06',
      });
    });

    test.each(['before', 'after'])('a snooze pressed %s it comes once', async (when) => {
      await waitUntil('12:06');
      if (when === 'after') await change();
      await system.press(system.alerts[0], 'snooze');
      await settle();
      if (when === 'before') await change();
      await waitUntil('13:00');
      expect(alerts().slice(1)).toEqual([['Sync', at('12:16')]]);
    });

    onAndroid('an overdue alarm is shown', async () => {
      system.forceStop();
      await waitUntil('12:20');
      await change();
      expect(alerts()).toEqual([['Sync', at('12:20')]]);
    });
  });
});

test('an alarm whose time passes between a delete and its undo still comes', async () => {
  const events = [eventRow('Call', '2027-01-06T12:05')];
  await storeAndOpen(events);
  await waitUntil('12:04:57');
  await storeAndOpen([]);
  await waitUntil('12:05:03');
  await storeAndOpen(events);
  await open();
  expect(alerts()).toEqual([['Call', at('12:05:03')]]);
});

test('the notifications that version 1.0 set are kept, and still open their event', async () => {
  await storeAndOpen([eventRow('Call', '2027-01-06T14:00')]);
  const [{ notification }] = pending();
  const day = '2027-01-06';
  const target = {
    key: `0/${day}/${at('14:00')}/Call`,
    eventId: 'Call',
    day,
    allDay: false,
    offset: 0,
  };
  notification.data = { notice: JSON.stringify({ fireAt: at('14:00'), targets: [target] }) };
  await open();
  expect([...system.triggers.keys()]).toEqual([notification.id]);
  await system.press(notification);
  await settle();
  expect(reminderState.getState().pressed).toEqual({ action: 'open', eventId: 'Call', day });
});

test('a restore cancels every old alarm before it sets one', async () => {
  await storeAndOpen(doses());
  await storeRows({ events: doses(), reminders: [reminderRow('dose08', 0)] });
  const heldBefore = [];
  system.rejects = () => !heldBefore.push(system.triggers.size);
  await restartReminders({ hasReminders: true });
  expect([heldBefore[0], pending().length]).toEqual([0, 31]);
});

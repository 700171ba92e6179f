import { eventRow, reminderRow } from '../../../test/data/rows';
import { device } from '../../../test/fakes/device';
import { system } from '../../../test/fakes/notifeeNative';
import {
  alerts,
  at,
  doses,
  onAndroid,
  open,
  pending,
  storeAndOpen,
  waitUntil,
} from '../../../test/reminding';
import { settle, storeRows } from '../../../test/store';
import { DAY_MS } from '../../utils/days';
import { listenToReminders, restartReminders } from '.';
import { reminderState } from './state';

beforeAll(listenToReminders);
afterEach(settle);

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

test('the notifications that version 1.0 set are kept, and still open their event', async () => {
  await storeAndOpen([eventRow('Call', '2027-01-06T14:00')]);
  const [{ notification }] = pending();
  const day = '2027-01-06';
  const covered = {
    key: `0/${day}/${at('14:00')}/Call`,
    eventId: 'Call',
    day,
    allDay: false,
    offset: 0,
  };
  notification.data = { notice: JSON.stringify({ fireAt: at('14:00'), targets: [covered] }) };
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

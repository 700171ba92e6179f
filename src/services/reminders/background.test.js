import { Platform } from 'react-native';
import { eventRow, reminderRow } from '../../../test/data/rows';
import { device } from '../../../test/fakes/device';
import { nativeNotifee, system } from '../../../test/fakes/notifeeNative';
import { settle, storeRows } from '../../../test/store';
import { DAY_MS } from '../../utils/days';
import { listenToReminders, refreshReminders } from '.';

beforeAll(listenToReminders);

test('after a delivery, Android never lacks or doubles its alarms, and iOS is never past its 64', async () => {
  system.permission = 'granted';
  const events = ['08', '14', '20'].map((hour) =>
    eventRow(hour, `2027-01-01T${hour}:00`, { recurrence: 'daily' }),
  );
  await storeRows({ events, reminders: events.map(({ id }) => reminderRow(id, 0)) });
  await refreshReminders();

  const counts = [];
  const { createTriggerNotification } = nativeNotifee;
  jest.spyOn(nativeNotifee, 'createTriggerNotification').mockImplementation((...args) => {
    counts.push(system.triggers.size);
    return createTriggerNotification(...args);
  });
  await system.advanceTo(device.now + DAY_MS, settle);

  // On Android the delivered trigger is still listed for a moment.
  const [fewest, most] = Platform.OS === 'android' ? [60, 61] : [0, 60];
  expect(counts.filter((count) => count < fewest || count > most)).toEqual([]);
  expect(counts).toHaveLength(3 * 61);
  expect([system.alerts.length, system.triggers.size]).toEqual([3, 61]);
});

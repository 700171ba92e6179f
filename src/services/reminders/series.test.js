import { eventRow, reminderRow } from '../../../test/data/rows';
import { system } from '../../../test/fakes/notifeeNative';
import { alerts, at, onAndroid, storeAndOpen, waitUntil } from '../../../test/reminding';
import { settle } from '../../../test/store';
import { write } from '../db/connection';
import { eventTable } from '../db/events';
import { reminderTable } from '../db/reminders';
import { listenToReminders, startReminding } from '.';
import { reminderState } from './state';

beforeAll(listenToReminders);
afterEach(settle);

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

import { Platform } from 'react-native';
import { eventRow, reminderRow } from '../../../test/data/rows';
import { device } from '../../../test/fakes/device';
import { faults } from '../../../test/fakes/faults';
import { system } from '../../../test/fakes/notifeeNative';
import { takeLoggedErrors } from '../../../test/loggedErrors';
import { alerts, at, doses, pending, storeAndOpen } from '../../../test/reminding';
import { DAY_MS, MINUTE_MS, listDays } from '../../utils/days';
import { write } from '../db/connection';
import { eventTable } from '../db/events';
import { reminderTable } from '../db/reminders';
import { snoozeTable } from '../db/snoozes';
import { refreshReminders } from '.';
import { reminderState } from './state';

// No JavaScript listens here, so nothing mends the list once the rebuild has ended.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

const daily = (title, time, from = '2027-01-07') =>
  listDays(from, 4).map((day) => [title, at(time, day)]);
const DOSES = [
  ...daily('dose08', '08:00', '2027-01-08'),
  ...daily('dose14', '14:00'),
  ...daily('dose20', '20:00'),
];
const snoozeRow = (minutes) => ({
  id: `snoozed ${minutes}`,
  eventId: 'dose08',
  day: '2027-01-07',
  fireAt: at('08:30', '2027-01-07') + minutes * MINUTE_MS,
});
const snoozeAlert = (minutes) => ['dose08', snoozeRow(minutes).fireAt];

async function openOnTheNextDay() {
  await storeAndOpen(doses());
  await system.advanceTo(at('08:30', '2027-01-07'));
}

// Each prepares a rebuild. `held` was set before it, and `added` is what it should add.
const SITUATIONS = {
  'an opening after three alerts, with a new snooze and a late one': {
    async prepare() {
      await openOnTheNextDay();
      await write((db) => snoozeTable.put(db, [0, 10].map(snoozeRow)));
    },
    held: DOSES,
    added: [0, 10].map(snoozeAlert),
  },
  'a save that pushes a quarter of a full list out': {
    async prepare() {
      await openOnTheNextDay();
      await write((db) => snoozeTable.put(db, [1, 2, 3].map(snoozeRow)));
      await refreshReminders();
      await write(async (db) => {
        await eventTable.put(db, [eventRow('walk', '2027-01-01T17:00', { recurrence: 'daily' })]);
        await reminderTable.put(db, [reminderRow('walk', 0)]);
      });
    },
    held: [...DOSES, ...[1, 2, 3].map(snoozeAlert)],
    added: daily('walk', '17:00'),
  },
};

const refuse = () => Promise.reject(new Error('The call failed'));

// What each does in place of the chosen native call.
const FAULTS = {
  stops(run) {
    system.intercept = refuse;
    faults.failWhen(() => true);
    return run();
  },
  rejects: refuse,
  hangs: () => new Promise(() => {}),
};

/** Resolves to whether the rebuild got as far as the call. */
async function rebuildWith(fault, chosenCall) {
  let calls = 0;
  let hasEnded = false;
  system.intercept = (name, run) => (calls++ === chosenCall ? fault(run) : run());
  refreshReminders().then(() => (hasEnded = true));
  while (!hasEnded) {
    await new Promise(setImmediate);
    jest.runOnlyPendingTimers();
  }
  system.intercept = null;
  faults.reset();
  return calls > chosenCall;
}

async function startAfresh() {
  await write((db) => db.run('DELETE FROM device_state'));
  [device, system].forEach((fake) => fake.reset());
  Object.assign(system, { isForeground: false, runsInBackground: false });
}

const inOrder = (list) => [...list].sort((a, b) => a[1] - b[1]);

describe.each(Object.entries(SITUATIONS))('%s', (_, { prepare, held, added }) => {
  test.each(Object.keys(FAULTS))(
    'loses and repeats nothing when it %s at any call',
    async (name) => {
      let call = 0;
      for (; ; call += 1) {
        await startAfresh();
        await prepare();
        system.alerts = [];
        if (!(await rebuildWith(FAULTS[name], call))) break;
        takeLoggedErrors();
        const handOvers = pending().filter(({ notification }) =>
          /keep rem/.test(notification.body),
        );
        await system.advanceTo(device.now + 4 * DAY_MS);

        // A process that is stopped cannot be owed what it had yet to set.
        const isHeard = (alert) => alerts().some((heard) => String(heard) === String(alert));
        const owed = [...held, ...added.filter((alert) => name !== 'stops' || isHeard(alert))];
        expect([call, handOvers.length > 0, alerts()]).toEqual([call, true, inOrder(owed)]);
        if (name !== 'stops') expect(reminderState.getState().hasFailed).toBe(false);
      }
      expect(call).toBeGreaterThan(61);
    },
  );
});

test.each([
  [0, 0],
  [3, Platform.OS === 'ios' ? 1 : 0],
])(
  'with %i snoozes, a stop while a series moves leaves at most %i dates unreminded',
  async (snoozes, allowed) => {
    const datesHeld = () =>
      pending().flatMap(({ notification }) =>
        JSON.parse(notification.data.notice).covers.map(({ eventId, day }) => `${eventId} ${day}`),
      );
    let mostLost = 0;
    for (let call = 0, hasStopped = true; hasStopped; call += 3) {
      await startAfresh();
      await storeAndOpen(doses(), 0);
      await write((db) => snoozeTable.put(db, [1, 2, 3].slice(0, snoozes).map(snoozeRow)));
      await refreshReminders();
      const before = datesHeld();
      await write((db) =>
        eventTable.put(db, [eventRow('dose20', '2027-01-01T21:00', { recurrence: 'daily' })]),
      );
      hasStopped = await rebuildWith(FAULTS.stops, call);
      takeLoggedErrors();
      const after = datesHeld();
      mostLost = Math.max(mostLost, before.filter((date) => !after.includes(date)).length);
    }
    expect(mostLost).toBeLessThanOrEqual(allowed);
  },
);

test('while every call hangs, Settings is told, and a later rebuild still runs', async () => {
  await storeAndOpen(doses());
  const hangAll = () => {
    system.intercept = FAULTS.hangs;
    return FAULTS.hangs();
  };
  await rebuildWith(hangAll, 0);
  expect(takeLoggedErrors()).toEqual(Array(2).fill(expect.stringContaining('No answer in time')));
  expect(reminderState.getState().hasFailed).toBe(true);
  await refreshReminders();
  expect([reminderState.getState().hasFailed, pending().length]).toEqual([false, 61]);
});

test('a cancel that lands late does not take the alarm that an undo has set again', async () => {
  const call = eventRow('call', '2027-01-06T14:00');
  await storeAndOpen([call]);
  const lateCancels = [];
  system.intercept = (name, run) =>
    /^cancel/.test(name) ? Promise.resolve(lateCancels.push(run)) : run();
  await storeAndOpen([]);
  await storeAndOpen([call]);
  for (const run of lateCancels) await run();
  await system.advanceTo(at('15:00'));
  expect(alerts()).toEqual([['call', at('14:00')]]);
});

test('a new snooze is set before any alarm of the list', async () => {
  system.runsInBackground = false;
  await SITUATIONS['an opening after three alerts, with a new snooze and a late one'].prepare();
  const order = [];
  system.rejects = ({ data }) => !order.push(data.notice.includes('snooze/'));
  await refreshReminders();
  // Only the hand-over goes before it.
  expect([order.indexOf(true), order.length]).toEqual([1, 62]);
});

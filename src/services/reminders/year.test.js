import { Platform } from 'react-native';
import { createRandom } from '../../../test/data/random';
import { eventRow, reminderRow } from '../../../test/data/rows';
import { draftAt, edit, remove, settled } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { faults } from '../../../test/fakes/faults';
import { system } from '../../../test/fakes/notifeeNative';
import { writeNote } from '../../../test/reminding';
import { settle, storeRows } from '../../../test/store';
import { DAY_MS, MINUTE_MS, addDays, formatMinute, listDays } from '../../utils/days';
import { dayAt, toWall, wallToInstant } from '../../utils/zones';
import { read } from '../db/connection';
import { reminderTable } from '../db/reminders';
import { createEvent } from '../events';
import { loadOccurrences } from '../occurrences/load';
import { listenToReminders, refreshReminders } from '.';

// What the platforms make impossible is left out: neither tells a closed app that the zone or a
// permission has changed, so here the app is opened after each such change. docs/reminders.md
// says what happens when it is not.

const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'];
const SCOPES = ['one', 'following', 'all'];
const QUARTER_MS = 15 * MINUTE_MS;
const isAndroid = Platform.OS === 'android';
const random = createRandom(process.env.SEED ?? 'a year of reminders');

const RULES = [
  ['stand-up', '2027-01-04T08:30', 'weekly', { byDay: ['MO', 'TU', 'WE', 'TH', 'FR'] }],
  ['bins', '2027-01-05T19:00', 'weekly', { interval: 2 }],
  ['review', '2027-01-04T15:00', 'monthly', { byDay: ['1MO'] }],
  ['rent', '2027-01-31T12:00', 'monthly', { byMonthDay: [-1] }],
  [
    'payroll',
    '2027-01-29T17:00',
    'monthly',
    { byDay: ['MO', 'TU', 'WE', 'TH', 'FR'], bySetPos: [-1] },
  ],
  ['plants', '2027-01-02T18:00', 'daily', { interval: 3 }],
  ['fair', '2026-05-10T10:00', 'yearly', { byMonth: [5], byDay: ['2SU'] }],
];

function startingRows() {
  const ruled = RULES.map(([name, at, recurrence, recurrenceRule]) =>
    eventRow(`meeting ${name}`, at, { recurrence, recurrenceRule }),
  );
  const meetings = listDays('2027-01-04', 5).flatMap((day) =>
    ['09', '10', '11', '13', '14', '16'].map((hour) =>
      eventRow(`meeting ${day} ${hour}`, `${day}T${hour}:00`, { recurrence: 'weekly' }),
    ),
  );
  const doses = ['08', '14', '20'].map((hour) =>
    eventRow(`dose ${hour}`, `2027-01-01T${hour}:00`, { recurrence: 'daily' }),
  );
  const birthdays = Array.from({ length: 20 }, (_, index) =>
    eventRow(`birthday ${index}`, addDays('1981-01-01', random.int(0, 364)), {
      recurrence: 'yearly',
    }),
  );
  const remind = (events, offset) => events.map(({ id }) => reminderRow(id, offset));
  return {
    events: [...meetings, ...ruled, ...doses, ...birthdays],
    reminders: [
      ...remind(meetings, 15),
      // The first has no reminder but those that its dates are given.
      ...remind(ruled.slice(1), 30),
      ...remind(doses, 0),
      ...remind(birthdays, 0),
      ...remind(birthdays, 1440),
    ],
  };
}

// The lines of the one note: `{ due, isDone }`.
const todos = [];

/** Every reminder of the stored events and actions around a stretch of time, worked out without the planner. */
async function remindersAround(from, to) {
  const { zone } = device;
  const reminders = await read((db) => reminderTable.list(db));
  const occurrences = await loadOccurrences(
    dayAt(from - 2 * DAY_MS, zone),
    dayAt(to + 3 * DAY_MS, zone),
    zone,
  );
  const offsetsOf = ({ id, reminderOffsets }) =>
    reminderOffsets ??
    reminders.filter(({ eventId }) => eventId === id).map(({ offsetMinutes }) => offsetMinutes);
  const ofEvents = occurrences.flatMap(({ event, day, allDay, start, firstDay }) =>
    offsetsOf(event).map((offset) => ({
      key: `${offset}/${day}/${allDay ? firstDay : start}/${event.meetingId ?? event.id}`,
      fireAt: allDay
        ? wallToInstant(toWall(firstDay, 540 - offset), zone)
        : start - offset * MINUTE_MS,
      isOwn: Boolean(event.reminderOffsets),
      isSplit: Boolean(event.meetingId) && event.meetingId !== event.id,
      hasRule: Boolean(event.recurrenceRule),
    })),
  );
  const dueDays = new Set(todos.flatMap(({ due, isDone }) => (isDone ? [] : due)));
  const ofActions = [...dueDays].map((day) => ({
    key: `actions/${day}`,
    fireAt: wallToInstant(toWall(day, 540), zone),
    isAction: true,
  }));
  return [...ofEvents, ...ofActions];
}

test('over a year in which nobody clears the tray, every due reminder comes exactly once and no other does', async () => {
  // Each key that fell due, and whether the user was owed it.
  const owed = new Map();
  const counts = { handOvers: 0, gaps: 0, isOwn: 0, isSplit: 0, hasRule: 0, isAction: 0 };
  let handedOverAt = Infinity;

  function markDue(reminders) {
    for (const { key, fireAt, ...kinds } of reminders) {
      for (const kind of Object.keys(kinds)) counts[kind] += Number(kinds[kind]);
      const isInGap = fireAt > handedOverAt;
      counts.gaps += Number(isInGap);
      if (!owed.has(key)) owed.set(key, system.permission === 'granted' && !isInGap);
    }
  }

  async function pass(quarters) {
    const from = device.now;
    const to = from + quarters * QUARTER_MS;
    const heardBefore = system.alerts.length;
    system.isForeground = false;
    await system.advanceTo(to);
    const due = (await remindersAround(from, to)).filter(
      ({ fireAt }) => fireAt > from && fireAt <= to,
    );
    const heard = system.alerts.slice(heardBefore);
    // Only a hand-over that the user really got excuses a gap, and only on iOS.
    const handOver = heard.find(({ body }) => body.includes('keep reminders coming'));
    if (handOver && !isAndroid) {
      handedOverAt = Math.min(handedOverAt, JSON.parse(handOver.data.notice).fireAt);
      counts.handOvers += 1;
    }
    markDue(due);
    return heard;
  }

  async function open() {
    system.isForeground = true;
    handedOverAt = Infinity;
    await refreshReminders();
    await settle();
  }

  async function changeAnEvent(change, { canUndo = true } = {}) {
    await open();
    const today = dayAt(device.now, device.zone);
    const upcoming = await loadOccurrences(today, addDays(today, 6), device.zone);
    const { event, day } = random.pick(upcoming.filter((each) => each.title.startsWith('meeting')));
    const made = await change(event.id, day, today);
    if (canUndo && random.chance(0.2)) await settled(made.undo());
  }

  async function changeActions(change) {
    await open();
    const today = dayAt(device.now, device.zone);
    const someDay = () => addDays(today, random.int(0, 40));
    todos.push({ due: someDay() }, { due: someDay() });
    Object.assign(random.pick(todos.filter(({ due }) => due >= today)), change(someDay()));
    const lines = todos.map(({ due, isDone }) => `- [${isDone ? 'x' : ' '}] Chase due:${due}`);
    await writeNote('To do', lines.join('\n'));
  }

  const someTime = () => random.int(28, 80) * 15;
  const ACTIONS = {
    async goAbout() {
      const heard = await pass(random.int(1, 200));
      const allowedDelay = system.allowsExact ? 0 : 4 * MINUTE_MS;
      for (const { at, data } of heard)
        expect(at - JSON.parse(data.notice).fireAt).toBeLessThanOrEqual(allowedDelay);
    },
    open,
    move: () =>
      changeAnEvent((id, day) => edit(id, day, random.pick(SCOPES), { startMinute: someTime() })),
    postpone: () => changeAnEvent((id, day) => edit(id, day, 'one', { startDay: addDays(day, 1) })),
    changeReminders: () =>
      changeAnEvent((id, day) =>
        edit(id, day, random.pick(['one', 'one', 'following']), {
          reminderOffsets: random.pick([[], [0, 45], [120], [15, 1440]]),
        }),
      ),
    cancel: () =>
      changeAnEvent((id, day) => remove(id, day, random.chance(0.2) ? random.pick(SCOPES) : 'one')),
    add: () =>
      changeAnEvent(
        (_, __, today) => {
          const at = `${addDays(today, random.int(0, 40))}T${formatMinute(someTime())}`;
          const rule = random.chance(0.3) ? { kind: 'daily', count: 10 } : null;
          return settled(createEvent(draftAt(at, { reminderOffsets: [0, 60], rule })));
        },
        { canUndo: false },
      ),
    tickAction: () => changeActions(() => ({ isDone: true })),
    moveAction: () => changeActions((due) => ({ due })),
    async reboot() {
      await open();
      system.powerOff();
      await pass(random.int(0, 40));
      system.powerOn();
      await pass(1);
    },
    async upgrade() {
      await open();
      if (isAndroid) system.upgrade();
      await open();
    },
    async travel() {
      await open();
      const ahead = (await remindersAround(device.now, device.now)).filter(
        ({ fireAt }) => fireAt > device.now,
      );
      device.zone = random.pick(ZONES);
      const passed = (await remindersAround(device.now, device.now)).filter(
        ({ fireAt }) => fireAt <= device.now,
      );
      markDue(passed.filter(({ key }) => ahead.some((each) => each.key === key)));
      await open();
    },
    async changePermissions() {
      await open();
      system.permission = random.chance(0.8) ? 'granted' : 'denied';
      if (isAndroid) system.setExactAlarms(random.chance(0.6));
      await open();
    },
  };

  // The user acts at 7 minutes past a quarter, when no alert is on its way.
  device.now += 7 * MINUTE_MS;
  const end = device.now + 365 * DAY_MS;
  system.permission = 'granted';
  listenToReminders();
  await storeRows(startingRows());
  await open();
  while (device.now < end) {
    faults.reset();
    if (random.chance(0.02)) await pass(random.int(14, 28) * 96);
    await ACTIONS[
      random.pick(['goAbout', 'goAbout', 'goAbout', 'goAbout', ...Object.keys(ACTIONS)])
    ]();
  }
  await open();

  const delivered = system.alerts.flatMap(({ data }) =>
    JSON.parse(data.notice).covers.map(({ key }) => key),
  );
  const heardOnce = new Set(delivered);
  expect(delivered).toHaveLength(heardOnce.size);
  expect(delivered.filter((key) => !owed.has(key))).toEqual([]);
  expect([...owed].filter(([key, isOwed]) => isOwed && !heardOnce.has(key))).toEqual([]);
  expect(delivered.length).toBeGreaterThan(1000);
  expect(Math.min(counts.isOwn, counts.isSplit, counts.hasRule, counts.isAction)).toBeGreaterThan(
    5,
  );
  expect([counts.handOvers > 0, counts.gaps > 0]).toEqual([!isAndroid, !isAndroid]);
});

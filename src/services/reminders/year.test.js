import { Platform } from 'react-native';
import { createRandom } from '../../../test/data/random';
import { eventRow, reminderRow } from '../../../test/data/rows';
import { draftAt, edit } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { faults } from '../../../test/fakes/faults';
import { system } from '../../../test/fakes/notifeeNative';
import { settle, storeRows, storedRows } from '../../../test/store';
import { DAY_MS, MINUTE_MS, addDays, formatMinute, listDays } from '../../utils/days';
import { dayAt, toWall, wallToInstant } from '../../utils/zones';
import { createEvent, deleteEvent } from '../events';
import { loadOccurrences } from '../occurrences/load';
import { listenToReminders, refreshReminders, startReminding } from '.';

// What the platforms make impossible is left out: neither tells a closed app that the zone or a
// permission has changed, so here the app is opened after each such change. docs/reminders.md
// says what happens when it is not.

const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'];
const QUARTER_MS = 15 * MINUTE_MS;
const isAndroid = Platform.OS === 'android';
const random = createRandom(process.env.SEED ?? 'a year of reminders');

function startingRows() {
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
    events: [...meetings, ...doses, ...birthdays],
    reminders: [
      ...remind(meetings, 15),
      ...remind(doses, 0),
      ...remind(birthdays, 0),
      ...remind(birthdays, 1440),
    ],
  };
}

/** Every reminder of the stored events around a stretch of time, worked out without the planner. */
async function remindersAround(from, to) {
  const { zone } = device;
  const { reminders } = await storedRows();
  const occurrences = await loadOccurrences(
    dayAt(from - 2 * DAY_MS, zone),
    dayAt(to + 3 * DAY_MS, zone),
    zone,
  );
  return occurrences.flatMap(({ event, day, allDay, start, firstDay }) =>
    reminders
      .filter(({ eventId }) => eventId === event.id)
      .map(({ offsetMinutes }) => ({
        key: `${offsetMinutes}/${day}/${allDay ? firstDay : start}/${event.id}`,
        fireAt: allDay
          ? wallToInstant(toWall(firstDay, 540 - offsetMinutes), zone)
          : start - offsetMinutes * MINUTE_MS,
      })),
  );
}

test('over a year, every due reminder comes exactly once and no other does', async () => {
  // Each key that fell due, and whether the user was owed it.
  const owed = new Map();
  const counts = { handOvers: 0, gaps: 0 };
  let handedOverAt = Infinity;

  function markDue(reminders) {
    for (const { key, fireAt } of reminders) {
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
    system.tray.clear();
    return heard;
  }

  async function open() {
    system.isForeground = true;
    handedOverAt = Infinity;
    await refreshReminders();
    await settle();
  }

  async function changeAnEvent(change) {
    await open();
    const today = dayAt(device.now, device.zone);
    const upcoming = await loadOccurrences(today, addDays(today, 6), device.zone);
    const { event, day } = random.pick(
      upcoming.filter((each) => each.event.id.startsWith('meeting')),
    );
    await change(event.id, day, today);
    await startReminding(event.id);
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
      changeAnEvent((id, day) =>
        edit(id, day, random.pick(['one', 'all']), { startMinute: someTime() }),
      ),
    postpone: () => changeAnEvent((id, day) => edit(id, day, 'one', { startDay: addDays(day, 1) })),
    cancel: () =>
      changeAnEvent((eventId, day) =>
        deleteEvent({ eventId, day, scope: random.chance(0.1) ? 'all' : 'one' }),
      ),
    add: () =>
      changeAnEvent((_, __, today) =>
        createEvent(
          draftAt(`${addDays(today, random.int(0, 40))}T${formatMinute(someTime())}`, {
            reminderOffsets: [0, 60],
          }),
        ),
      ),
    async reboot() {
      await open();
      system.powerOff();
      await pass(random.int(0, 40));
      system.powerOn();
      await pass(1);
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
  expect([counts.handOvers > 0, counts.gaps > 0]).toEqual([!isAndroid, !isAndroid]);
});

import { createRandom } from '../../../test/data/random';
import { noteRow } from '../../../test/data/rows';
import { draftAt, edit, openDraft, remove, settled } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { storeRows, storedRows } from '../../../test/store';
import { addDays, startOfWeek } from '../../utils/days';
import { linkNote } from '../notes/links';
import { compareOccurrences } from '../occurrences/find';
import { loadOccurrences } from '../occurrences/load';
import { WEEKDAY_CODES, withParts } from '../occurrences/rule';
import { saveSettings } from '../settings';
import { createEvent, previewEdit, updateEvent } from '.';

// The checks know nothing of how dates are matched. They compare the calendar before and after.

const random = createRandom(process.env.SEED ?? 'days');
const some = (most, pick) => Array.from({ length: random.int(1, most) }, pick);

const KINDS = {
  weekly: {
    periodOf: startOfWeek,
    pickDays: () => ({ byDay: some(random.pick([1, 5]), () => random.pick(WEEKDAY_CODES)) }),
  },
  monthly: {
    periodOf: (day) => day.slice(0, 7),
    pickDays: () =>
      random.chance(0.5)
        ? { byDay: [], byMonthDay: some(2, () => random.pick([1, 9, 15, 28, -1])) }
        : { byDay: [random.pick([1, 3, -1]) + random.pick(WEEKDAY_CODES)], byMonthDay: [] },
  },
};

async function readCalendar() {
  const dates = await loadOccurrences('2026-12-01', '2029-12-31', device.zone);
  const { noteEventLinks } = await storedRows();
  return {
    days: dates.sort(compareOccurrences).map(({ firstDay }) => firstDay),
    dayOfRoom: (room) => dates.find(({ event }) => event.location === room)?.firstDay,
    dayOfNote: (id) =>
      noteEventLinks.find(({ noteId }) => noteId === id).occurrenceStart?.slice(0, 10),
  };
}

/** A series with some dates `deleted`, and some `marked` by a room and a note named after their day. */
async function storeMarkedSeries(rule, weekStart) {
  const draft = draftAt(`${addDays('2027-01-04', random.int(0, 30))}T09:00`, { rule });
  await storeRows({});
  const { eventId } = await settled(createEvent(draft));
  const days = (await readCalendar()).days.slice(0, 10);
  await storeRows({ ...(await storedRows()), notes: days.map((day) => noteRow(day)) });
  await saveSettings({ weekStart });
  const deleted = [...new Set(some(2, () => random.pick(days)))];
  const left = days.filter((day) => !deleted.includes(day));
  const marked = left.filter(() => random.chance(0.4));
  for (const day of deleted) await remove(eventId, day, 'one');
  for (const day of marked) {
    await edit(eventId, day, 'one', { location: day });
    await linkNote(day, { eventId, day });
  }
  return { target: { eventId, day: random.pick(left) }, deleted, marked };
}

test('new weekdays or month days keep each date in its week or month, or the question counts it', async () => {
  const seen = { following: 0, all: 0, moved: 0, counted: 0, emptied: 0 };
  for (let run = 0; run < 120; run += 1) {
    const [kind, weekStart] = [random.pick(Object.keys(KINDS)), random.int(0, 1)];
    const { pickDays } = KINDS[kind];
    const periodOf = (day) => KINDS[kind].periodOf(day, weekStart);
    const countBeside = (day, days) =>
      days.filter((each) => periodOf(each) === periodOf(day)).length;
    const form = { weekStart: WEEKDAY_CODES[weekStart] };
    const { target, deleted, marked } = await storeMarkedSeries(
      { kind, interval: random.int(1, 2), ...form, ...pickDays() },
      weekStart,
    );
    const before = await readCalendar();
    const opened = await openDraft(target.eventId, target.day);
    const rule = withParts(opened.rule, pickDays(), {
      ...opened,
      ...form,
      openedRule: opened.rule,
    });
    const request = { ...target, draft: { ...opened, rule } };
    const answers = (await previewEdit(request)).filter(({ scope }) => scope !== 'one');
    const { scope, dropped, undated } = random.pick(answers);
    await settled(updateEvent({ ...request, scope }));
    const after = await readCalendar();
    seen[scope] += 1;

    const lost = marked.filter((day) => !after.dayOfNote(day));
    expect([dropped, undated]).toEqual([lost.length, lost.length]);
    for (const day of marked) {
      const now = after.dayOfNote(day);
      expect(after.dayOfRoom(day)).toBe(now);
      if (after.days.includes(day)) expect(now).toBe(day);
      else if (now) expect(periodOf(now)).toBe(periodOf(day));
      if (now !== day) seen[now ? 'moved' : 'counted'] += 1;
    }

    // A fortnight stays the same fortnight. Only where a series or a part starts can a period go empty.
    const ruled = [...before.days, ...deleted].sort();
    const edges = [ruled[0], target.day].map(periodOf);
    const periodsOf = (days) =>
      new Set(days.map(periodOf).filter((period) => period < '2029' && !edges.includes(period)));
    expect(periodsOf([...after.days, ...deleted])).toEqual(periodsOf(ruled));

    expect(after.days.filter((day) => deleted.includes(day))).toEqual([]);
    const daysEach = rule.byDay.length + rule.byMonthDay.length;
    for (const day of deleted.filter((each) => !edges.includes(periodOf(each)))) {
      if (countBeside(day, ruled) !== daysEach) continue;
      expect(countBeside(day, after.days)).toBeLessThanOrEqual(countBeside(day, before.days));
      seen.emptied += 1;
    }
  }
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(20);
});

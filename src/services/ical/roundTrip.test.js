import { execFileSync } from 'node:child_process';
import ICAL from 'ical.js';
import { exportText, importText } from '../../../test/calendarFile';
import { createRandom } from '../../../test/data/random';
import { eventRow, noteRow } from '../../../test/data/rows';
import { draftAt, edit, remove, settled } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { storeRows, storedRows } from '../../../test/store';
import { DAY_MS, addDays } from '../../utils/days';
import { UserError } from '../../utils/UserError';
import { wallToInstant } from '../../utils/zones';
import { meetingIdOf } from '../db/events';
import { createEvent } from '../events';
import { toParts } from '../events/parts';
import { linkNote } from '../notes/links';
import { compareOccurrences, targetOf } from '../occurrences/find';
import { loadOccurrences } from '../occurrences/load';
import { clockText } from './format';

const random = createRandom(process.env.SEED ?? 'round trip');
const [FROM, TO] = ['2026-12-01', '2028-12-31'];
const ZONES = ['Europe/Berlin', 'America/New_York', 'Australia/Sydney', 'Asia/Kolkata', 'UTC'];
const NOTES = ['a', 'b', 'c', 'd'];
const TAGS = [
  { id: 'one', name: 'A, b\\' },
  { id: 'two', name: 'Équipe' },
];
const TEXTS = ['a;b,c\\n', '<b>As typed</b>\n\n  & kept', '日本語 📅 '.repeat(30).trim()];
const PATTERNS = [
  { kind: 'daily', interval: 9 },
  { kind: 'weekly' },
  { kind: 'weekly', interval: 2, byDay: ['SU', 'TU'], weekStart: 'SU' },
  { kind: 'monthly' },
  { kind: 'monthly', byDay: ['-1FR'] },
  { kind: 'monthly', byDay: ['MO', 'TU', 'WE', 'TH', 'FR'], bySetPos: [-1] },
  { kind: 'yearly' },
];
const CHANGES = [
  () => ({ title: `Title, ${random.int(0, 9999)}`, location: 'Room; 2' }),
  () => ({ description: random.pick(TEXTS) }),
  () => ({ tagIds: random.pick([[], ['one'], ['one', 'two']]) }),
  () => ({ reminderOffsets: random.pick([[], [0], [15, 10080]]) }),
  () => ({ timeZone: random.pick(ZONES) }),
  () => ({ startMinute: random.int(16, 95) * 15 }),
  () => ({ allDay: true }),
  ({ firstDay }) => ({ startDay: addDays(firstDay, random.int(1, 3)) }),
];

const occurrences = async () =>
  (await loadOccurrences(FROM, TO, device.zone)).sort(compareOccurrences);

async function storeRandomCalendar() {
  await storeRows({ notes: NOTES.map((id) => noteRow(id)), tags: TAGS });
  for (let count = 0; count < 3; count += 1) {
    const day = addDays('2027-01-01', random.int(0, 120));
    const end = random.pick([{}, { count: random.int(5, 30) }, { until: addDays(day, 400) }]);
    const fields = {
      title: `Event ${count}`,
      rule: count > 0 ? { ...random.pick(PATTERNS), ...end } : null,
      timeZone: random.pick(ZONES),
      allDay: random.chance(0.25),
      reminderOffsets: random.pick([[], [30]]),
    };
    await settled(
      createEvent(draftAt(`${day}T${random.pick(['00:15', '09:00', '22:30'])}`, fields)),
    );
  }
  for (let step = 0; step < 8; step += 1) {
    const date = random.pick((await occurrences()).slice(0, 25));
    const changing = random.chance(0.2)
      ? remove(date.event.id, date.day, 'one')
      : edit(
          date.event.id,
          date.day,
          random.pick(['one', 'one', 'following']),
          random.pick(CHANGES)(date),
        );
    await changing.catch((error) => expect(error).toBeInstanceOf(UserError));
  }
  for (const id of NOTES) await linkNote(id, targetOf(random.pick(await occurrences())));
}

/** Every date with all that its detail shows, and the number of meetings. */
async function readFacts() {
  const rows = await storedRows();
  const series = new Map(toParts(rows).map(({ event }) => [event.id, event]));
  const dates = (await occurrences()).map(({ event, day, ...times }) => {
    const { location, description, tagIds, reminderOffsets } = {
      ...series.get(event.id),
      ...event,
    };
    const tags = tagIds.map((id) => rows.tags.find((tag) => tag.id === id).name);
    return JSON.stringify([
      day,
      times,
      location,
      description,
      tags.sort(),
      [...reminderOffsets].sort(),
    ]);
  });
  return { dates: dates.sort(), meetings: new Set(rows.events.map(meetingIdOf)).size };
}

const readLinks = async () =>
  (await storedRows()).noteEventLinks.map((row) => JSON.stringify(row)).sort();

test('an export gives the same calendar in an empty app, and doubles nothing in a full one', async () => {
  const totals = { parts: 0, edits: 0 };
  for (let run = 0; run < 25; run += 1) {
    await storeRandomCalendar();
    const [text, facts, rows] = [await exportText(), await readFacts(), await storedRows()];
    totals.parts += rows.events.length - facts.meetings;
    totals.edits += rows.eventExceptions.length;
    expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);

    async function expectNoChange() {
      const links = await readLinks();
      expect(await importText(text)).toMatchObject({
        counts: { unchanged: facts.meetings },
        updates: [],
      });
      expect([await readFacts(), await readLinks()]).toEqual([facts, links]);
    }
    await expectNoChange();

    await storeRows({ notes: rows.notes });
    expect(await importText(text)).toMatchObject({
      counts: { new: facts.meetings },
      leftOut: [],
      changed: [],
    });
    expect(await readFacts()).toEqual(facts);
    for (const id of NOTES) await linkNote(id, targetOf(random.pick(await occurrences())));
    await expectNoChange();
  }
  expect(Math.min(totals.parts, totals.edits)).toBeGreaterThan(20);
});

test('node-ical reads an export to the same dates', async () => {
  const [texts, ours] = [[], []];
  const isCompared = (line) => line < '2028-12';
  for (let run = 0; run < 20; run += 1) {
    await storeRandomCalendar();
    texts.push(await exportText());
    ours.push(
      (await occurrences()).map(({ allDay, firstDay, lastDay, start, end, title }) =>
        (allDay
          ? [firstDay, addDays(lastDay, 1), title]
          : [clockText(start), clockText(end), title]
        ).join(' '),
      ),
    );
  }
  const output = execFileSync(
    process.execPath,
    [require.resolve('../../../test/readWithNodeIcal')],
    {
      input: JSON.stringify({ texts, from: FROM, to: TO }),
      env: { ...process.env, TZ: 'UTC' },
    },
  );
  const tidy = (calendars) => calendars.map((lines) => lines.filter(isCompared).sort());
  expect(tidy(JSON.parse(output))).toEqual(tidy(ours));
  expect(ours.flat().length).toBeGreaterThan(500);
});

test.each([
  'America/New_York',
  'Australia/Lord_Howe',
  'Asia/Jerusalem',
  'Africa/Casablanca',
  'America/Sao_Paulo',
  'Asia/Tokyo',
])('the VTIMEZONE of %s gives its true offsets', async (timeZone) => {
  await storeRows({
    events: [eventRow('a', '2005-01-01T12:00', { timeZone, recurrence: 'daily' })],
  });
  const zone = new ICAL.Timezone(
    ICAL.Component.fromString(await exportText()).getFirstSubcomponent('vtimezone'),
  );
  const wrong = [];
  for (let wall = Date.UTC(2045, 0, 1, 12); wall > Date.UTC(2005, 0); wall -= 3 * DAY_MS) {
    const offset = zone.utcOffset(ICAL.Time.fromDateTimeString(clockText(wall))) * 1000;
    if (wall - offset !== wallToInstant(wall, timeZone)) wrong.push(clockText(wall));
  }
  expect(wrong).toEqual([]);
});

test('times in a skipped or repeated hour come back as they were', async () => {
  await storeRows({
    events: [
      eventRow('skipped', '2027-03-28T02:30', { recurrence: 'monthly' }),
      eventRow('repeated', '2027-10-31T02:30', { minutes: 45, recurrence: 'monthly' }),
      eventRow('second pass', '2027-10-31T02:30', { start: '2027-10-31T02:15:00+01:00' }),
    ],
  });
  const [text, facts] = [await exportText(), await readFacts()];
  await storeRows({});
  await importText(text);
  expect(await readFacts()).toEqual(facts);
});

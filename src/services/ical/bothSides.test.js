import { byReason, importText } from '../../../test/calendarFile';
import { createChangingCalendar } from '../../../test/data/changingCalendar';
import { createRandom } from '../../../test/data/random';
import { noteRow } from '../../../test/data/rows';
import { edit, remove, settled } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { disk, pathOf } from '../../../test/fakes/fileSystem';
import { restore } from '../../../test/pickBackup';
import { reinstall, storeRows, storedRows } from '../../../test/store';
import { addDays, startOfWeek } from '../../utils/days';
import { groupBy } from '../../utils/groupBy';
import { compareText } from '../../utils/text';
import { UserError } from '../../utils/UserError';
import { buildBackup } from '../backup';
import { meetingIdOf } from '../db/events';
import { toParts } from '../events/parts';
import { linkNote } from '../notes/links';
import { loadOccurrences } from '../occurrences/load';
import { isSeries } from '../occurrences/series';

const RUNS = Number(process.env.RUNS ?? 12);
const FIELDS = ['title', 'location', 'description', 'time'];
const NOTES = ['a', 'b', 'c'];

/** What the calendar shows, in the form of the changing calendar's `dates()`. */
async function shownDates() {
  const parts = new Map(toParts(await storedRows()).map((part) => [part.event.id, part]));
  const dates = (await loadOccurrences('2027-01-01', '2027-12-31', device.zone)).map(
    (occurrence) => {
      const { day, title, firstDay, startMinute } = occurrence;
      const { event, links } = parts.get(occurrence.event.id);
      const { location, description, reminderOffsets, categoryId } = {
        ...event,
        ...occurrence.event,
      };
      const [, origin] = /_at_(.*)/.exec(event.uid) ?? [];
      const notes = links.filter((link) => link.day === day).map(({ noteId }) => noteId);
      const time = `${firstDay} ${startMinute}`;
      return [
        `${title[0]} ${isSeries(event) ? day : (origin ?? 'once')}`,
        {
          title,
          location,
          description,
          time,
          reminders: reminderOffsets,
          categoryId,
          notes,
          eventId: event.id,
          day,
          firstDay,
          isWeekly: event.recurrence === 'weekly',
        },
      ];
    },
  );
  expect(new Map(dates).size).toBe(dates.length);
  // Sorted, so that the ids cannot steer a seeded choice.
  return new Map(dates.sort(([a], [b]) => compareText(a, b)));
}

async function changeAsUser(random) {
  const [key, { eventId, day, firstDay }] = random.pick(
    [...(await shownDates())].filter(([each]) => each > 'C'),
  );
  const isByRule = /\d$/.test(key) && !key.includes('T2');
  const scope = isByRule ? random.pick(['one', 'one', 'following', 'all']) : 'one';
  const text = `${key[0]} mine ${random.int(0, 9999)}`;
  const fields = random.pick([
    ...['title', 'location', 'description'].map((field) => ({ [field]: text })),
    { startMinute: random.int(8, 17) * 60 + 15 },
    { reminderOffsets: [random.int(10, 99)] },
    { categoryId: 'own' },
    { startDay: addDays(firstDay, scope === 'one' ? random.pick([2, 9]) : 2) },
    null,
  ]);
  if (random.chance(0.2)) await linkNote(random.pick(NOTES), { eventId, day });
  const changing = fields
    ? edit(eventId, day, scope, fields)
    : remove(eventId, day, scope === 'all' ? 'one' : scope);
  await changing.catch((error) => expect(error).toBeInstanceOf(UserError));
}

// A weekly date is the same one on any day of its week, unless a side has two in that week.
function byWeek(sides) {
  const weekOf = ([key, { isWeekly }]) =>
    isWeekly ? `${key[0]} week of ${startOfWeek(key.slice(2), 1)}` : key;
  const weeks = groupBy(
    sides.flatMap((dates) => [...dates]),
    weekOf,
  );
  const hasMoved = (week) =>
    new Set(weeks.get(week).map(([key]) => key)).size > 1 &&
    sides.every((dates) => [...dates].filter((date) => weekOf(date) === week).length <= 1);
  return sides.map(
    (dates) =>
      new Map(
        [...dates].map((date) =>
          hasMoved(weekOf(date)) ? [weekOf(date), { ...date[1], time: 'either' }] : date,
        ),
      ),
  );
}

const lettersIn = (notices) => notices.flatMap(({ items }) => items.map(({ title }) => title[0]));

// The faults of one date, from what the file said, what the user had, what the file says, and the result.
function faultsOf([base, mine, theirs, result], named, takesFile) {
  const faults = [];
  const check = (isTrue, fault) => isTrue || faults.push(fault);
  const mayYield = named.conflict && takesFile;
  if (mine && theirs) check(result, 'lost');
  else if (!mine && !theirs) check(!result, 'invented');
  // One that was kept from an earlier conflict goes with the rest when the series is cut short.
  else if (mine && !base)
    check(result || mayYield || named.ended || named.cutShort, "the user's date is lost");
  else if (mine)
    check(result ? named.conflict : named.removal || named.moved || mayYield, 'removal');
  else if (base) check(!result || mayYield, "the user's deletion is lost");
  else check(result || (named.conflict && !takesFile) || named.deleted, 'the new date is missing');
  if (!mine || !result) return faults;

  check(result.categoryId === mine.categoryId, 'category');
  check(
    mine.reminders.every((offset) => offset < 10 || result.reminders.includes(offset)),
    'reminders',
  );
  check(
    mine.notes.every((id) => result.notes.includes(id)),
    'notes',
  );
  if (!base || !theirs) return faults;
  check(
    theirs.reminders[0] === base.reminders[0] || result.reminders.includes(theirs.reminders[0]),
    'alarm',
  );
  for (const field of FIELDS) {
    const [old, own, said] = [base, mine, theirs].map((date) => date[field]);
    const isConflict = new Set([old, own, said]).size === 3;
    check(result[field] === (own === old || (isConflict && takesFile) ? said : own), field);
    check(!isConflict || named.conflict, `unnamed ${field}`);
  }
  return faults;
}

// With nothing remembered, whatever the user has stays, and every difference is named.
function faultsWithoutMemory([, mine, theirs, result], named) {
  const isSame = (a, b) => FIELDS.every((field) => a?.[field] === b?.[field]);
  if (named.isNew || named.ended) return isSame(theirs, result) ? [] : ['missing'];
  return [
    !isSame(mine, result) && 'changed',
    named.isInFile && !isSame(mine, theirs) && !named.conflict && 'unnamed',
  ].filter(Boolean);
}

const inAnyOrder = (rows) =>
  Object.entries(rows).flatMap(([name, list]) =>
    name === 'scheduledAlarms' ? [] : list.map((row) => JSON.stringify(row)).sort(),
  );

async function playRound(random, calendar, { between, takesFile = false }, totals) {
  const base = calendar.dates();
  for (let step = 0; step < 6; step += 1) await changeAsUser(random);
  const changes = Array.from({ length: 5 }, calendar.change);
  await between?.();
  const [mine, theirs, before] = [await shownDates(), calendar.dates(), await storedRows()];

  const { undo } = await importText(calendar.text(), { takesFile });
  await settled(undo());
  expect(inAnyOrder(await storedRows())).toEqual(inAnyOrder(before));
  const preview = await importText(calendar.text(), { takesFile });
  const [result, after] = [await shownDates(), await storedRows()];

  const has = (dates, letter) => [...dates.keys()].some(([each]) => each === letter);
  const sides = (between === forget ? (all) => all : byWeek)([base, mine, theirs, result]);
  const faults = [...new Set(sides.flatMap((dates) => [...dates.keys()]))].flatMap((key) => {
    const letter = key[0];
    const named = {
      conflict: lettersIn(preview.conflicts).includes(letter),
      removal: lettersIn(preview.removals).includes(letter),
      ended: lettersIn(preview.removals.filter(({ reason }) => reason !== 'dates')).includes(
        letter,
      ),
      deleted: lettersIn(preview.deleted).includes(letter),
      moved: changes.some((each) => each.letter === letter && each.change === 'move'),
      cutShort:
        lettersIn(preview.removals).includes(letter) &&
        changes.some((each) => each.letter === letter && each.change === 'end'),
      isNew: !has(mine, letter),
      isInFile: has(theirs, letter),
    };
    const dates = sides.map((each) => each.get(key));
    const found = (between === forget ? faultsWithoutMemory : faultsOf)(dates, named, takesFile);
    return found.map((fault) => ({
      key,
      fault,
      dates,
      changes: changes.filter((each) => each.letter === letter),
    }));
  });
  expect(faults.slice(0, 1)).toEqual([]);
  expect(after.notes).toEqual(before.notes);
  const countDated = (dates) => [...dates.values()].flatMap(({ notes }) => notes).length;
  if (countDated(result) < countDated(mine))
    expect(byReason(preview.updates)).toHaveProperty('undated');

  const again = await importText(calendar.text());
  expect(again).toMatchObject({ counts: { new: 0, changed: 0 }, conflicts: [], removals: [] });
  expect(inAnyOrder(await storedRows())).toEqual(inAnyOrder(after));
  for (const kind of ['conflicts', 'removals', 'updates'])
    totals[kind] += lettersIn(preview[kind]).length;
  totals.splits +=
    after.events.filter(isSeries).length -
    new Set(after.events.filter(isSeries).map(meetingIdOf)).size;
}

async function backUpAndRestore() {
  const bytes = disk.get(pathOf((await buildBackup(() => {})).file.uri));
  await reinstall();
  await restore(bytes);
}

// Release 2.0 remembered nothing.
const forget = async () => storeRows({ ...(await storedRows()), importedMeetings: [] });

test.each([
  ['with the defaults', [{}, {}]],
  ['across a backup and restore', [{ between: backUpAndRestore }, {}]],
  ['for events that 2.0 imported', [{ between: forget }, {}]],
  ["taking the file's", [{ takesFile: true }, { takesFile: true }]],
])(
  'a calendar that changed on both sides is merged exactly, %s',
  async (name, rounds) => {
    const totals = { conflicts: 0, removals: 0, updates: 0, splits: 0 };
    for (let run = 0; run < RUNS; run += 1) {
      const random = createRandom(`${process.env.SEED} ${name} ${run}`);
      const calendar = createChangingCalendar(random);
      await storeRows({
        notes: NOTES.map((id) => noteRow(id)),
        categories: [{ id: 'own', name: 'Own', color: '#039BE5', scope: 'event' }],
      });
      await importText(calendar.text());
      for (const round of rounds) await playRound(random, calendar, round, totals);
    }
    expect(Math.min(...Object.values(totals))).toBeGreaterThan(RUNS / 4);
  },
  60_000 + 5000 * RUNS,
);

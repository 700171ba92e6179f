import { createRandom } from '../../../test/data/random';
import { noteRow } from '../../../test/data/rows';
import { draftAt, openDraft, remove, settled } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { faults } from '../../../test/fakes/faults';
import { system } from '../../../test/fakes/notifeeNative';
import { pending } from '../../../test/reminding';
import { storeRows, storedRows } from '../../../test/store';
import { addDays } from '../../utils/days';
import { UserError } from '../../utils/UserError';
import { dayAt } from '../../utils/zones';
import { countsOf } from '../backup/format';
import { validateData } from '../backup/validate';
import { linkNote, loadEventNotes } from '../notes/links';
import { compareOccurrences, findOccurrence, targetOf } from '../occurrences/find';
import { loadOccurrences } from '../occurrences/load';
import { makeRule, namesInMonth, ruleOf, weekdayCodeOf } from '../occurrences/rule';
import { originalDayOf } from '../occurrences/series';
import { createEvent, previewDelete, previewEdit, restoreDate, updateEvent } from '.';
import { TIME_FIELDS, changedFields, moveStart, setAllDay } from './draft';

const random = createRandom(process.env.SEED ?? 'edits');
const NOTES = ['a', 'b', 'c'];
const [FROM, TO] = ['2026-06-01', '2030-12-31'];

function randomRule(day) {
  const { byDay, byMonthDay } = namesInMonth(day);
  const pattern = random.pick([
    { kind: 'daily', interval: random.int(2, 4) },
    { kind: 'weekly', interval: random.int(1, 2) },
    { kind: 'weekly', byDay: [weekdayCodeOf(day), 'WE', 'FR'] },
    { kind: 'monthly', byMonthDay: [random.pick(byMonthDay)] },
    { kind: 'monthly', byDay: [random.pick(byDay)], interval: random.int(1, 2) },
    { kind: 'yearly' },
  ]);
  const end = random.pick([{}, { count: random.int(4, 12) }, { until: addDays(day, 150) }]);
  return makeRule({ ...pattern, ...end }, day);
}

const CHANGES = [
  (draft) => ({ ...draft, title: `Title ${random.int(0, 99)}` }),
  (draft) => ({ ...draft, location: `Room ${random.int(0, 99)}` }),
  (draft) => ({ ...draft, tagIds: draft.tagIds.length > 0 ? [] : ['urgent'] }),
  (draft) => ({ ...draft, reminderOffsets: random.pick([[], [15], [0, 60]]) }),
  (draft) => ({ ...draft, timeZone: random.pick(['America/New_York', 'Asia/Tokyo']) }),
  (draft) => moveStart(draft, { startDay: addDays(draft.startDay, random.int(-3, 3)) }),
  (draft) => moveStart(draft, { startDay: addDays(draft.startDay, random.int(-35, 35)) }),
  (draft) => moveStart(draft, { startMinute: random.int(16, 95) * 15 }),
  (draft) => ({ ...draft, endDay: addDays(draft.endDay, random.int(0, 1)), endMinute: 23 * 60 }),
  (draft) => setAllDay(draft, !draft.allDay),
  (draft) => ({ ...draft, rule: random.chance(0.1) ? null : randomRule(draft.startDay) }),
];

const timesOf = ({ title, start, end, firstDay, lastDay }) => ({
  title,
  start,
  end,
  firstDay,
  lastDay,
});

/** The times that the form showed, and whatever else was `changed` in it. */
function formOf(draft, changed) {
  const clock = ['startMinute', 'endMinute', 'timeZone'];
  return [...TIME_FIELDS, ...changed]
    .filter((field) => field !== 'rule' && !(draft.allDay && clock.includes(field)))
    .map((field) => [field, draft[field]]);
}

/** The rows, the alarms, and every date with all that its detail shows. */
async function readState() {
  const { scheduledAlarms: _, ...rows } = await storedRows();
  const valuesIn = (table, id, field) =>
    rows[table].filter(({ eventId }) => eventId === id).map((row) => row[field]);
  const occurrences = (await loadOccurrences(FROM, TO, device.zone)).sort(compareOccurrences);
  const dates = occurrences.map(({ event, day, ...times }) => ({
    eventId: event.id,
    day,
    shownDay: times.allDay ? times.firstDay : dayAt(times.start, event.ownZone ?? event.timeZone),
    facts: JSON.stringify([
      timesOf(times),
      event.location,
      event.tagIds ?? valuesIn('eventTags', event.id, 'tagId'),
      [...(event.reminderOffsets ?? valuesIn('reminders', event.id, 'offsetMinutes'))].sort(),
    ]),
  }));
  const alarms = pending().map(({ notification, trigger }) => [notification.data, trigger]);
  const everything = [...Object.values(rows).flat(), ...alarms];
  return { rows, occurrences, dates, stored: everything.map((row) => JSON.stringify(row)).sort() };
}

/** The dates that a change of `target` in this scope must leave as they are. */
function listSpared({ dates }, { eventId, day }, scope) {
  const open = dates.find((date) => date.eventId === eventId && date.day === day);
  const isSpared = {
    one: (date) => date !== open,
    following: (date) => date.shownDay < open.shownDay,
    all: () => false,
  };
  return dates.filter(isSpared[scope]);
}

function expectOthersUntouched(before, after, target, scope) {
  const remaining = new Set(after.dates.map(({ facts }) => facts));
  expect(listSpared(before, target, scope).filter(({ facts }) => !remaining.has(facts))).toEqual(
    [],
  );
}

function expectAsAsked({ scope, event, first, last, own }, saved, { rows, occurrences }) {
  const ofPart = occurrences.filter((each) => each.event.id === saved.eventId);
  const open = ofPart.filter(({ day }) => day === saved.day);
  if (!(own?.lastDay > TO)) expect(open.map(timesOf)).toEqual(own ? [timesOf(own)] : []);
  if (scope === 'one' || !event) return;
  expect(ruleOf(rows.events.find(({ id }) => id === saved.eventId))).toEqual(ruleOf(event));
  if (first.firstDay >= FROM) expect(timesOf(ofPart[0])).toEqual(timesOf(first));
  if (last?.lastDay <= TO) expect(timesOf(ofPart.at(-1))).toEqual(timesOf(last));
}

async function expectNotesKept(before, target) {
  const listed = Object.values(await loadEventNotes(target)).flat();
  const linked = before.rows.noteEventLinks.map(({ noteId }) => noteId);
  expect(listed.flatMap((note) => note?.id ?? []).sort()).toEqual(linked.sort());
}

function expectSound({ rows }) {
  const whole = { ...rows, scheduledAlarms: [] };
  validateData(whole, countsOf(whole));
  for (const { eventId, occurrenceStart } of rows.noteEventLinks) {
    const event = rows.events.find(({ id }) => id === eventId);
    const exceptions = rows.eventExceptions.filter((row) => row.eventId === eventId);
    const day = occurrenceStart && originalDayOf(event, occurrenceStart);
    if (day) expect(findOccurrence(event, exceptions, day, device.zone)).not.toBeNull();
  }
}

async function editDate(target, before) {
  const opened = await openDraft(target.eventId, target.day);
  const draft = random.pick(CHANGES)(random.pick(CHANGES)(opened));
  const changed = changedFields(opened, draft);
  if (changed.length === 0) return editDate(target, before);
  const outcome = random.pick((await previewEdit({ ...target, draft })) ?? [null]);
  const scope = outcome?.scope ?? 'all';
  const change = await settled(updateEvent({ ...target, draft, scope }));
  const after = await readState();
  // When a series moves far, a date's own times stay with its week, and not with the day chosen.
  const hasOwnTimes = before.rows.eventExceptions.some(
    ({ originalStart, overrides }) => originalStart.startsWith(target.day) && overrides?.start,
  );
  if (!change.day) {
    // Only an end that the form showed can take the open date away.
    expect(draft.rule.count ?? draft.rule.until).not.toBeNull();
  } else if (scope === 'one' || !hasOwnTimes || !changed.includes('startDay')) {
    const reopened = await openDraft(change.eventId, change.day);
    expect(formOf(reopened, changed)).toEqual(formOf(draft, changed));
  }
  if (outcome) expectAsAsked(outcome, change, after);
  if (scope === 'one') expect(after.dates).toHaveLength(before.dates.length);
  await expectNotesKept(before, change);
  return { scope, change, after };
}

/** Deletes a date and brings it back, unless its part went with it. Returns whether it did. */
async function skipAndRestore(target) {
  const factsOf = ({ dates }) => dates.map(({ facts }) => facts);
  const before = await readState();
  const { undo } = await remove(target.eventId, target.day, 'one');
  const isKept = (await storedRows()).events.some(({ id }) => id === target.eventId);
  await settled(isKept ? restoreDate(target) : undo());
  expect(factsOf(await readState())).toEqual(factsOf(before));
  return isKept;
}

async function deleteDate(target, before) {
  const scope = random.pick((await previewDelete(target))?.slice(0, -1) ?? ['all']);
  const change = await remove(target.eventId, target.day, scope);
  const after = await readState();
  // Another date on the very same day is neither earlier nor later.
  const { shownDay } = before.dates.find(
    ({ eventId, day }) => eventId === target.eventId && day === target.day,
  );
  const counted = after.dates.filter((date) => scope === 'one' || date.shownDay !== shownDay);
  expect(counted).toHaveLength(listSpared(before, target, scope).length);
  return { scope, change, after };
}

test('random edits and deletes keep to their scope and question, keep notes, and can be undone', async () => {
  const counts = { one: 0, following: 0, all: 0, refused: 0, undone: 0, restored: 0 };
  system.permission = 'granted';
  for (let run = 0; run < 30; run += 1) {
    faults.reset();
    await storeRows({
      notes: NOTES.map((id) => noteRow(id)),
      tags: [{ id: 'urgent', name: 'Urgent' }],
    });
    const day = `2027-01-${random.pick(['04', '29', '31'])}`;
    const fields = { rule: randomRule(day), reminderOffsets: [15] };
    await settled(createEvent(draftAt(`${day}T09:00`, fields)));

    for (let step = 0; step < 10; step += 1) {
      const shown = (await readState()).occurrences.slice(0, 12).map(targetOf);
      if (shown.length === 0) break;
      if (step % 3 === 0 && (await skipAndRestore(shown[step % shown.length])))
        counts.restored += 1;
      const linked = random.pick(shown);
      await linkNote(random.pick(NOTES), random.chance(0.8) ? linked : { eventId: linked.eventId });

      const [target, before] = [random.pick(shown), await readState()];
      try {
        const take = random.chance(0.15) ? deleteDate : editDate;
        const { scope, change, after } = await take(target, before);
        counts[scope] += 1;
        expectOthersUntouched(before, after, target, scope);
        expectSound(after);
        if (random.chance(0.7)) continue;
        await settled(change.undo());
        counts.undone += 1;
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
        counts.refused += 1;
      }
      expect((await readState()).stored).toEqual(before.stored);
    }
  }
  const { refused, ...succeeded } = counts;
  expect(Math.min(...Object.values(succeeded))).toBeGreaterThan(50);
  expect(refused).toBeLessThan(20);
});

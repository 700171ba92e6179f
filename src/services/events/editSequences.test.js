import { createRandom } from '../../../test/data/random';
import { eventRow, noteRow } from '../../../test/data/rows';
import { openDraft } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { storeRows, storedRows } from '../../../test/store';
import { RECURRENCES } from '../../constants/events';
import { addDays } from '../../utils/days';
import { UserError } from '../../utils/UserError';
import { countsOf } from '../backup/format';
import { validateData } from '../backup/validate';
import { linkNote } from '../notes/links';
import { findOccurrence } from '../occurrences/find';
import { loadOccurrences } from '../occurrences/load';
import { originalDayOf } from '../occurrences/series';
import { deleteEvent, updateEvent } from '.';
import { moveStart, setAllDay } from './draft';

const random = createRandom(process.env.SEED ?? 'edits');
const NOTES = ['a', 'b', 'c'];

const CHANGES = [
  (draft) => ({ ...draft, title: `Title ${random.int(0, 99)}` }),
  (draft) => moveStart(draft, { startDay: addDays(draft.startDay, random.int(-35, 35)) }),
  (draft) => moveStart(draft, { startMinute: random.int(16, 95) * 15 }),
  (draft) => ({ ...draft, endDay: addDays(draft.endDay, random.int(0, 1)), endMinute: 23 * 60 }),
  (draft) => setAllDay(draft, !draft.allDay),
  (draft) => ({ ...draft, recurrence: random.pick(RECURRENCES) }),
];

const timesOf = ({ title, allDay, startDay, endDay, startMinute, endMinute }) =>
  allDay ? { title, startDay, endDay } : { title, startDay, endDay, startMinute, endMinute };

async function takeStep(day) {
  const target = { eventId: 'e', day };
  if (random.chance(0.2)) return linkNote(random.pick(NOTES), target);
  if (random.chance(0.1)) return deleteEvent({ ...target, scope: 'one' });
  const draft = random.pick(CHANGES)(random.pick(CHANGES)(await openDraft('e', day)));
  const saved = await updateEvent({ ...target, draft, scope: random.pick(['one', 'all']) });
  // Whatever else moved, the date that was open is now as the form showed it.
  return expect(timesOf(await openDraft('e', saved.day))).toEqual(timesOf(draft));
}

test('any run of edits keeps the open date as typed, the rows valid and the links on real dates', async () => {
  for (let run = 0; run < 60; run += 1) {
    const start = `2027-01-${random.pick(['04', '29', '31'])}T09:00`;
    const event = eventRow('e', start, { recurrence: random.pick(RECURRENCES) });
    await storeRows({ events: [event], notes: NOTES.map((id) => noteRow(id)) });

    for (let step = 0; step < 12; step += 1) {
      const shown = await loadOccurrences('2026-12-01', '2027-03-20', device.zone);
      if (shown.length === 0) break;
      await takeStep(random.pick(shown).day).catch((error) => {
        if (!(error instanceof UserError)) throw error;
      });

      const rows = await storedRows();
      validateData(rows, countsOf(rows));
      const [stored] = rows.events;
      for (const { occurrenceStart } of rows.noteEventLinks.filter(
        (link) => link.occurrenceStart,
      )) {
        const day = originalDayOf(stored, occurrenceStart);
        expect(findOccurrence(stored, rows.eventExceptions, day, device.zone)).not.toBeNull();
      }
    }
  }
});

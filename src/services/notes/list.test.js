import { eventRow, linkRow, noteRow } from '../../../test/data/rows';
import { storeRows } from '../../../test/store';
import { loadNotePage } from './list';

const found = async (query) =>
  (await loadNotePage({ query })).rows.map(({ id, linkedTitle }) => `${id}: ${linkedTitle}`).sort();

test("a series' note follows a rename from one date on, and an earlier date's does not", async () => {
  const part = { recurrence: 'weekly', meetingId: 'm' };
  await storeRows({
    events: [
      eventRow('Acme sync', '2027-01-04T09:00', { ...part, recurrenceUntil: '2027-01-11' }),
      eventRow('Globex sync', '2027-01-18T09:00', part),
      eventRow('Extra date', '2027-02-05T09:00', { meetingId: 'm' }),
    ],
    notes: [noteRow('agenda'), noteRow('minutes')],
    noteEventLinks: [
      linkRow('agenda', 'Acme sync'),
      linkRow('minutes', 'Acme sync', '2027-01-04T09:00:00+01:00'),
    ],
  });
  expect(await found('globex')).toEqual(['agenda: Globex sync']);
  expect(await found('acme')).toEqual(['agenda: Globex sync', 'minutes: Acme sync']);
  expect(await found('extra')).toEqual([]);
});

import { loadEventNotes } from '../src/services/notes/links';
import { eventRow, linkRow, noteRow } from './data/rows';
import { shown } from './edit';
import { storeRows, storedRows } from './store';

// Mondays at 09:00 from 4 January, with a note on the 11th.
export const storeSeries = (fields, at = '2027-01-04T09:00') =>
  storeRows({
    events: [eventRow('sync', at, { recurrence: 'weekly', ...fields })],
    notes: [noteRow('minutes')],
    noteEventLinks: [linkRow('minutes', 'sync', '2027-01-11T09:00:00+01:00')],
  });
export const january = () => shown('2027-01-01', '2027-01-31');
export const datesIn = async (from, to) => (await shown(from, to)).map((line) => line.slice(5, 10));
export const ownNotes = async (day) =>
  (await loadEventNotes({ eventId: 'sync', day })).own.map(({ id }) => id);
export const overrides = async () =>
  (await storedRows()).eventExceptions.map((row) => row.overrides);

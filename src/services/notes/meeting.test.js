import { eventRow, linkRow, noteRow } from '../../../test/data/rows';
import { storeRows } from '../../../test/store';
import { loadOpenActionCounts, loadOpenActions } from '../actions';
import { readClock } from '../clock';
import { loadOccurrences, loadOccurrencesWithNotes } from '../occurrences/load';
import { loadNotePage } from './list';
import { findLatestNoteId, linkNote, loadEventNotes, loadNoteLink } from './links';

const at = (date, time = '09:00') => `2027-01-${date}T${time}:00+01:00`;
const ids = (notes) => notes.map(({ id }) => id);
const openAt = async (eventId, date, limit = 10) => {
  const found = await loadOpenActions({ eventId, day: `2027-01-${date}` }, limit, readClock());
  return [found.count, ...found.actions.map(({ day, words }) => `${day.slice(8)} ${words}`)];
};
const rowsFor = async (query) => (await loadNotePage({ query })).rows;

// Mondays until the 11th, an extra Friday, then Tuesdays. The 11th has a title of its own.
const MEETING = {
  events: [
    eventRow('old', '2027-01-04T09:00', {
      title: 'Acme review',
      recurrence: 'weekly',
      recurrenceUntil: '2027-01-11',
      meetingId: 'm',
    }),
    eventRow('extra', '2027-01-15T09:00', { meetingId: 'm' }),
    eventRow('new', '2027-01-19T09:00', { recurrence: 'weekly', meetingId: 'm' }),
    eventRow('other', '2027-01-05T09:00'),
  ],
  eventExceptions: [
    {
      id: 'x',
      eventId: 'old',
      originalStart: at('11'),
      kind: 'modified',
      overrides: { title: 'Zürich day' },
    },
  ],
  notes: [
    noteRow('first', { body: '- [ ] A\n- [x] B\n- [ ] C' }),
    ...['second', 'friday', 'third', 'agenda', 'foreign'].map((id) =>
      noteRow(id, { body: `- [ ] ${id}` }),
    ),
  ],
  noteEventLinks: [
    linkRow('first', 'old', at('04')),
    linkRow('second', 'old', at('11')),
    linkRow('friday', 'extra'),
    linkRow('third', 'new', at('19')),
    linkRow('agenda', 'old'),
    linkRow('foreign', 'other'),
  ],
};

beforeEach(() => storeRows(MEETING));

test('every part lists the notes of all the parts', async () => {
  const listed = async (eventId, day) =>
    Object.values(await loadEventNotes({ eventId, day })).map(ids);
  expect(await listed('new', '2027-01-19')).toEqual([
    ['third'],
    ['agenda'],
    ['friday', 'second', 'first'],
  ]);
  expect(await listed('extra', '2027-01-15')).toEqual([
    ['friday'],
    ['agenda'],
    ['third', 'second', 'first'],
  ]);
  // As a notification from before the split would name it.
  expect(await findLatestNoteId({ eventId: 'old', day: '2027-01-19' })).toBe('third');
  expect(await findLatestNoteId({ eventId: 'new', day: '2027-01-26' }, { orSeries: true })).toBe(
    'agenda',
  );
});

test('the whole series means the whole meeting, from an extra date too', async () => {
  await linkNote('foreign', { eventId: 'extra' });
  const { series } = await loadEventNotes({ eventId: 'old', day: '2027-01-04' });
  expect(ids(series).sort()).toEqual(['agenda', 'foreign']);
  expect(await loadNoteLink('friday', readClock())).toMatchObject({
    isSeries: true,
    isWholeSeries: false,
  });
});

test("the series' note marks every part, and an extra date's note only that date", async () => {
  const marked = async () =>
    (await loadOccurrencesWithNotes('2027-01-15', '2027-01-26', 'Europe/Berlin'))
      .filter(({ hasNotes }) => hasNotes)
      .map(({ day }) => day.slice(8))
      .sort();
  await storeRows({ ...MEETING, noteEventLinks: [linkRow('agenda', 'old')] });
  expect(await marked()).toEqual(['15', '19', '26']);
  await storeRows({ ...MEETING, noteEventLinks: [linkRow('friday', 'extra')] });
  expect(await marked()).toEqual(['15']);
});

test('open actions are the unticked ones of earlier dates, the latest first', async () => {
  expect(await openAt('old', '04')).toEqual([0]);
  expect(await openAt('new', '19')).toEqual([4, '15 friday', '11 second', '04 A', '04 C']);
  expect(await openAt('new', '26', 2)).toEqual([5, '19 third', '15 friday']);
  const found = await loadOccurrences('2027-01-05', '2027-01-15', 'Europe/Berlin');
  found.sort((a, b) => a.start - b.start);
  expect(await loadOpenActionCounts(found)).toEqual([0, 2, 3]);
});

test('a moved date counts as when it is held', async () => {
  const overrides = { allDay: false, start: at('20'), end: at('20', '10:00') };
  await storeRows({ ...MEETING, eventExceptions: [{ ...MEETING.eventExceptions[0], overrides }] });
  expect(await openAt('new', '19')).toEqual([3, '15 friday', '04 A', '04 C']);
  expect(await openAt('new', '26', 1)).toEqual([5, '20 second']);
});

test('a short list takes the latest dates, wherever their places in the series are', async () => {
  const dates = ['04', '11', '18', '25'];
  const moved = (from, to) => ({
    ...MEETING.eventExceptions[0],
    id: from,
    originalStart: at(from),
    overrides: { allDay: false, start: at(to), end: at(to, '10:00') },
  });
  await storeRows({
    events: [eventRow('old', '2027-01-04T09:00', { recurrence: 'daily' })],
    eventExceptions: [moved('04', '27'), moved('25', '02'), moved('18', '03')],
    notes: dates.map((date) => noteRow(date, { body: `- [ ] from ${date}` })),
    noteEventLinks: dates.map((date) => linkRow(date, 'old', at(date))),
  });
  expect(await openAt('old', '30', 2)).toEqual([4, '27 from 04', '11 from 11']);
});

test("search finds a note by its event's title, or by its date's own", async () => {
  expect(ids(await rowsFor('ACME b'))).toEqual(['first']);
  expect(await rowsFor('zurich')).toMatchObject([
    { id: 'second', linkedTitle: 'Zürich day', day: '2027-01-11' },
  ]);
  const events = MEETING.events.map((event) => ({ ...event, title: 'Globex' }));
  await storeRows({ ...MEETING, events });
  expect([await rowsFor('acme'), (await rowsFor('globex')).length]).toEqual([[], 6]);
});

test('the excerpt shows the words that matched, wherever they lie', async () => {
  const filler = 'Große Straße, und so weiter. '.repeat(2000);
  const body = `${filler}we saw the Café roof today. ${filler}The new budget holds.`;
  await storeRows({ notes: [noteRow('Plan', { body })] });
  expect((await rowsFor('plan cafe'))[0].excerpt).toMatch(/^…we saw the Café roof/);
  expect((await rowsFor('cafe budget'))[0].excerpt).toMatch(/Café .*…The new budget holds.$/);
});

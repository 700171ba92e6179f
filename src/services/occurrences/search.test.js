import { eventRow, linkRow, noteRow } from '../../../test/data/rows';
import { storeRows } from '../../../test/store';
import { addDays } from '../../utils/days';
import { readClock } from '../clock';
import { read, write } from '../db/connection';
import { eventTable } from '../db/events';
import { exceptionTable } from '../db/exceptions';
import { eventTagTable, tagTable } from '../db/tags';
import { arrangeMatches, searchEvents, searchOccurrences } from './search';

const weekly = (id, day, fields) =>
  eventRow(id, `${day}T09:00`, { recurrence: 'weekly', ...fields });
const ownDate = (eventId, day, overrides) => ({
  id: `${eventId} ${day}`,
  eventId,
  originalStart: `${day}T09:00:00+01:00`,
  kind: 'modified',
  overrides,
});
const lineOf = ({ firstDay, title, hasNotes }) =>
  `${firstDay} ${title}${hasNotes ? ' (notes)' : ''}`;

/** Every page, as the list shows them. */
async function search(query) {
  const found = [];
  let page = null;
  do {
    const result = await searchEvents({ query, page }, readClock());
    found.push(...result.found);
    page = result.next;
  } while (page !== null);
  const { upcoming, past } = arrangeMatches(found, readClock().today);
  return [...upcoming, ...past].map(lineOf);
}

describe('what a query matches', () => {
  beforeEach(() =>
    storeRows({
      categories: [{ id: 'c', name: 'Família', color: '#039BE5', scope: 'event' }],
      tags: [{ id: 't', name: 'Q3 budget' }],
      eventTags: [{ eventId: 'Zahnärztin', tagId: 't' }],
      events: [
        eventRow('Zahnärztin', '2027-02-01', {
          location: 'Łódź, room "9"',
          description: 'Bring the\nX-ray 100%',
          categoryId: 'c',
        }),
        eventRow('Lunch', '2027-02-02', { location: 'Room 4' }),
      ],
    }),
  );

  test.each(['ARZT', 'lodz', 'x-ray', 'familia', 'budg', '"9"', '%', 'room bring q3 zahn'])(
    '%s',
    async (query) => expect(await search(query)).toEqual(['2027-02-01 Zahnärztin']),
  );

  test.each(['lunch bring', '_', 'label', "') OR 1 --", '  '])('nothing for %s', async (query) =>
    expect(await search(query)).toEqual([]),
  );

  test('follows every change, and keeps no deleted word', async () => {
    await search('room');
    await write(async (db) => {
      await eventTable.put(db, [eventRow('Lunch', '2027-02-03', { title: 'Dinner' })]);
      await eventTagTable.put(db, [{ eventId: 'Lunch', tagId: 't' }]);
      await tagTable.put(db, [{ id: 't', name: 'Costs' }]);
      await eventTable.remove(db, 'Zahnärztin');
    });
    expect([await search('room'), await search('budget')]).toEqual([[], []]);
    expect(await search('din costs')).toEqual(['2027-02-03 Dinner']);
    expect(await read((db) => db.all('SELECT word FROM search_words'))).toEqual([
      { word: 'dinner' },
    ]);
    await write((db) => eventTagTable.clear(db));
    expect(await search('costs')).toEqual([]);
  });
});

test('upcoming events come first, then every past one with the newest first', async () => {
  const days = Array.from({ length: 150 }, (_, index) => addDays('2026-10-01', index));
  await storeRows({ events: days.map((day) => eventRow(day, day, { title: 'Swim' })) });
  const [past, upcoming] = [days.slice(0, 97), days.slice(97)];
  expect(upcoming[0]).toBe('2027-01-06');
  expect(await search('swim')).toEqual(
    [...upcoming, ...past.reverse()].map((day) => `${day} Swim`),
  );
});

test('a series is one row, split or not, at its next date or else its last', async () => {
  await storeRows({
    events: [
      weekly('old', '2026-11-02', {
        title: 'Sync',
        meetingId: 'old',
        recurrenceUntil: '2026-12-31',
      }),
      weekly('new', '2027-01-05', { title: 'Sync', meetingId: 'old', location: 'Attic' }),
      weekly('Ended sync', '2026-11-04', { recurrenceUntil: '2026-11-30' }),
    ],
    notes: [noteRow('minutes')],
    noteEventLinks: [linkRow('minutes', 'old', '2026-11-09T09:00:00+01:00')],
  });
  expect(await search('sync')).toEqual(['2027-01-12 Sync (notes)', '2026-11-25 Ended sync']);
});

test("a date's own title and place find that date, and the series' title passes over it", async () => {
  await storeRows({
    events: [weekly('Standup', '2026-11-02')],
    eventExceptions: [
      ownDate('Standup', '2027-01-11', { title: 'Offsite' }),
      ownDate('Standup', '2026-11-09', { location: 'Roof' }),
    ],
  });
  expect(await search('offsite')).toEqual(['2027-01-11 Offsite']);
  expect(await search('standup roof')).toEqual(['2026-11-09 Standup']);
  expect(await search('standup')).toEqual(['2027-01-18 Standup']);
  await write((db) => exceptionTable.clear(db));
  expect([await search('offsite'), await search('standup')]).toEqual([[], ['2027-01-11 Standup']]);
});

test('the link picker gets each matching date in its range, and the nearest of the others', async () => {
  await storeRows({
    events: [
      weekly('Standup', '2026-11-02', { location: 'Attic' }),
      eventRow('Clear the attic', '2025-05-01'),
      eventRow('Lunch', '2027-01-07'),
    ],
  });
  const range = { query: 'attic', from: '2027-01-05', to: '2027-01-20' };
  expect((await searchOccurrences(range, readClock())).map(lineOf)).toEqual([
    '2025-05-01 Clear the attic',
    '2027-01-11 Standup',
    '2027-01-18 Standup',
  ]);
});

import { eventRow, linkRow, noteRow } from '../../../test/data/rows';
import { device } from '../../../test/fakes/device';
import { storeRows } from '../../../test/store';
import { addDays } from '../../utils/days';
import { readClock } from '../clock';
import { write } from '../db/connection';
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

async function listFor(query, count) {
  const result = await searchEvents({ query, count }, readClock());
  const { upcoming, past } = arrangeMatches(result, readClock());
  return { upcoming: upcoming.map(lineOf), past: past.map(lineOf), hasMore: result.hasMore };
}

async function search(query, count) {
  const { upcoming, past } = await listFor(query, count);
  return [...upcoming, ...past];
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
          description: 'Bring O’Brien’s\nX-ray 100%',
          categoryId: 'c',
        }),
        eventRow('Lunch', '2027-02-02', { location: 'Room 4' }),
      ],
    }),
  );

  test.each([
    'ARZT',
    'lodz',
    'x-ray',
    'familia',
    'budg',
    '#q3',
    'obriens',
    "o'brien",
    '"9"',
    '%',
    'room bring q3 zahn',
  ])('%s', async (query) => expect(await search(query)).toEqual(['2027-02-01 Zahnärztin']));

  test.each(['lunch bring', '_', '#familia', '#room', "') OR 1 --", '  '])(
    'nothing for %s',
    async (query) => expect(await search(query)).toEqual([]),
  );

  test('follows every change', async () => {
    await write(async (db) => {
      await eventTable.put(db, [eventRow('Lunch', '2027-02-03', { title: 'Dinner' })]);
      await eventTagTable.put(db, [{ eventId: 'Lunch', tagId: 't' }]);
      await tagTable.put(db, [{ id: 't', name: 'Costs' }]);
      await eventTable.remove(db, 'Zahnärztin');
    });
    expect([await search('room'), await search('budget')]).toEqual([[], []]);
    expect(await search('din costs')).toEqual(['2027-02-03 Dinner']);
    await write((db) => eventTagTable.clear(db));
    expect(await search('costs')).toEqual([]);
  });
});

test('each page is the start of one list: what is upcoming, then the past with the newest first', async () => {
  const days = Array.from({ length: 5000 }, (_, index) => addDays('2020-01-01', index));
  await storeRows({
    events: [
      ...days.map((day, index) => eventRow(day, day, { title: index % 20 ? 'Run' : 'Swim' })),
      eventRow('Swim gala', '2032-06-01', { recurrence: 'yearly' }),
      eventRow('Swim camp', '2020-06-01', { recurrence: 'yearly', recurrenceUntil: '2024-05-01' }),
    ],
  });
  const lines = [
    ...days.filter((_, index) => index % 20 === 0).map((day) => `${day} Swim`),
    '2032-06-01 Swim gala',
    '2023-06-01 Swim camp',
  ].sort();
  const isPast = (line) => line < '2027-01-06';
  const whole = [...lines.filter((line) => !isPast(line)), ...lines.filter(isPast).reverse()];
  for (const count of [10, 40, 70, 160, 320]) {
    const { upcoming, past, hasMore } = await listFor('swim', count);
    const shown = [...upcoming, ...past];
    expect(shown).toEqual(hasMore ? whole.slice(0, shown.length) : whole);
    expect(shown.length).toBeGreaterThanOrEqual(Math.min(count, whole.length));
    expect(shown.length).toBeLessThanOrEqual(2 * count);
  }
});

test('a date that has finished today is past, and its series moves on to the next', async () => {
  await storeRows({
    events: [eventRow('Swim test', '2027-01-06T08:00'), weekly('Swim club', '2026-12-02')],
  });
  const result = await searchEvents({ query: 'swim' }, readClock());
  const at = (time) => {
    device.now = Date.parse(`2027-01-06T${time}:00+01:00`);
    return Object.values(arrangeMatches(result, readClock())).map((dates) => dates.map(lineOf));
  };
  expect(at('08:30')).toEqual([['2027-01-06 Swim test', '2027-01-06 Swim club'], []]);
  expect(at('12:00')).toEqual([['2027-01-13 Swim club'], ['2027-01-06 Swim test']]);
});

test('a series stays upcoming when a date was moved into the one that ended today', async () => {
  const [start, end] = ['2027-01-05T22:30:00+01:00', '2027-01-05T23:00:00+01:00'];
  await storeRows({
    events: [eventRow('Shift', '2026-12-01T22:00', { recurrence: 'weekly', minutes: 480 })],
    eventExceptions: [
      {
        ...ownDate('Shift', '2026-12-08', { start, end }),
        originalStart: '2026-12-08T22:00:00+01:00',
      },
    ],
  });
  expect((await listFor('shift')).upcoming).toEqual(['2027-01-12 Shift']);
});

test('each date that was moved to one place is a row, and so is one with a label of its own', async () => {
  await storeRows({
    categories: [{ id: 'c', name: 'Work', color: '#039BE5', scope: 'event' }],
    tags: [{ id: 't', name: 'Health' }],
    events: [weekly('Standup', '2026-11-02', { categoryId: 'c' })],
    eventExceptions: [
      ownDate('Standup', '2027-01-11', { categoryId: null }),
      ownDate('Standup', '2027-01-18', { location: 'Roof' }),
      ownDate('Standup', '2027-02-01', { location: 'Roof', tagIds: ['t'] }),
      { ...ownDate('Standup', '2027-02-08', { location: 'Roof' }), kind: 'cancelled' },
    ],
  });
  expect(await search('roof')).toEqual(['2027-01-18 Standup', '2027-02-01 Standup']);
  expect(await search('#health work')).toEqual(['2027-02-01 Standup']);
  expect(await search('work')).toEqual(['2027-01-18 Standup']);
  expect(await search('standup')).toEqual(['2027-01-11 Standup']);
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

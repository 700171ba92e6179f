import { eventRow, linkRow, noteRow } from '../../../test/data/rows';
import { device } from '../../../test/fakes/device';
import { storeRows } from '../../../test/store';
import { writeNote } from '../../../test/typing';
import { readClock } from '../clock';
import { searchOccurrences } from '../occurrences/search';
import { pinNote } from '.';
import { loadNotePage } from './list';
import { findLatestNoteId, linkNote, loadEventNotes, loadNoteLink } from './links';

const ids = (notes) => notes.map(({ id }) => id);
const listed = async (filter = {}) => ids((await loadNotePage(filter)).rows);
const editedOn = (date) => ({ updatedAt: `2026-12-${date}T00:00:00.000Z` });

test('pinned notes come first, latest pin first, and pinning or linking is no edit', async () => {
  const notes = [
    noteRow('a', editedOn('01')),
    noteRow('b', editedOn('02')),
    noteRow('c', editedOn('03')),
  ];
  await storeRows({ notes, events: [eventRow('e', '2027-01-06')] });
  await pinNote('b', true);
  device.now += 1000;
  await pinNote('a', true);
  expect(await listed()).toEqual(['a', 'b', 'c']);
  await pinNote('a', false);
  await pinNote('b', false);
  await linkNote('a', { eventId: 'e' });
  await writeNote('a', { title: 'a', body: '' });
  expect(await listed()).toEqual(['c', 'b', 'a']);
});

test('pages hold every note once, and no body', async () => {
  const notes = Array.from({ length: 75 }, (_, index) =>
    noteRow(`n${index}`, { body: 'word '.repeat(500) }),
  );
  await storeRows({ notes });
  const rows = [];
  for (let page = { next: undefined }; page.next !== null; rows.push(...page.rows)) {
    page = await loadNotePage({ before: page.next });
  }
  expect(ids(rows).sort()).toEqual(ids(notes).sort());
  expect(JSON.stringify(rows[0]).length).toBeLessThan(400);
});

test('search keeps the category filter, and follows edits', async () => {
  const categories = [{ id: 'work', name: 'Work', color: '#039BE5', scope: 'note' }];
  await storeRows({
    categories,
    notes: [noteRow('a', { body: 'plan', categoryId: 'work' }), noteRow('b', { body: 'plan' })],
  });
  expect(await listed({ query: 'PLAN', categoryId: 'work' })).toEqual(['a']);
  await writeNote('a', { title: '', body: '\n  First line\nsecond  line' });
  expect(await listed({ query: 'plan' })).toEqual(['b']);
  expect((await loadNotePage({ query: 'second' })).rows).toMatchObject([
    { heading: 'First line', excerpt: 'second line' },
  ]);
});

describe('links', () => {
  const on = (date) => `2027-01-${date}T09:00:00+01:00`;
  beforeEach(() =>
    storeRows({
      events: [
        eventRow('sync', '2027-01-04T09:00', { recurrence: 'weekly' }),
        eventRow('Zürich trip', '2019-05-01'),
      ],
      notes: ['first', 'second', 'third', 'agenda'].map((id) => noteRow(id)),
      noteEventLinks: [
        linkRow('first', 'sync', on('04')),
        linkRow('second', 'sync', on('11')),
        linkRow('third', 'sync', on('18')),
        linkRow('agenda', 'sync'),
      ],
    }),
  );

  test("an occurrence lists its own notes, the series', then other dates' newest first", async () => {
    const { own, series, others } = await loadEventNotes({ eventId: 'sync', day: '2027-01-18' });
    expect([ids(own), ids(series), others.map(({ day }) => day)]).toEqual([
      ['third'],
      ['agenda'],
      ['2027-01-11', '2027-01-04'],
    ]);
  });

  test('a note says what it is linked to', async () => {
    expect(await loadNoteLink('second', readClock())).toMatchObject({
      when: 'Mon 11 Jan 2027, 09:00 – 10:00',
      isWholeSeries: false,
    });
    expect(await loadNoteLink('agenda', readClock())).toMatchObject({
      when: 'Every Monday',
      day: '2027-01-11',
      isWholeSeries: true,
    });
  });

  test("taking notes opens the occurrence's note, or starts one", async () => {
    expect(await findLatestNoteId({ eventId: 'sync', day: '2027-01-11' })).toBe('second');
    expect(await findLatestNoteId({ eventId: 'sync', day: '2027-01-25' })).toBeUndefined();
  });

  test('the picker finds an event from any year', async () => {
    const found = await searchOccurrences(
      { query: 'zurich', from: '2027-01-05', to: '2027-01-20' },
      readClock(),
    );
    expect(found).toMatchObject([{ title: 'Zürich trip', firstDay: '2019-05-01' }]);
  });
});

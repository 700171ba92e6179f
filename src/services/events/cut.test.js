import { edit, editOf, minuteOf, openDraft, remove, shown } from '../../../test/edit';
import { storedRows } from '../../../test/store';
import { datesIn, january, storeSeries } from '../../../test/weeklySync';
import { linkNote, loadEventNotes } from '../notes/links';
import { previewEdit } from '.';

test('shares a count between the parts, and an old address still finds a later date', async () => {
  await storeSeries({ recurrenceRule: { count: 4 }, recurrenceUntil: '2027-01-25' });
  await edit('sync', '2027-01-18', 'following', { startMinute: minuteOf('11:00') });
  expect(await shown('2027-01-01', '2027-03-01')).toEqual([
    '2027-01-04 09:00 – 10:00 sync',
    '2027-01-11 09:00 – 10:00 sync',
    '2027-01-18 11:00 – 12:00 sync',
    '2027-01-25 11:00 – 12:00 sync',
  ]);
  expect((await openDraft('sync', '2027-01-25')).rule.count).toBe(2);
});

test('a later "All events" renames every part, retimes its own, and deletes them all', async () => {
  await storeSeries();
  const { eventId } = await edit('sync', '2027-01-18', 'following', { startDay: '2027-01-19' });
  await edit(eventId, '2027-01-26', 'all', { title: 'Review', startMinute: minuteOf('11:00') });
  expect((await january()).slice(1, 3)).toEqual([
    '2027-01-11 09:00 – 10:00 Review',
    '2027-01-19 11:00 – 12:00 Review',
  ]);
  await remove(eventId, '2027-01-26', 'all');
  expect(await january()).toEqual([]);
});

test("deleting a part keeps the notes for the whole series, and drops only its dates' links", async () => {
  await storeSeries();
  const { eventId } = await edit('sync', '2027-01-18', 'following', { title: 'Later' });
  await linkNote('minutes', { eventId });
  await remove(eventId, '2027-01-18', 'following');
  expect(await datesIn('2027-01-01', '2027-03-01')).toEqual(['01-04', '01-11']);
  expect((await storedRows()).noteEventLinks).toMatchObject([
    { eventId: 'sync', occurrenceStart: null },
  ]);
});

test.each([
  ['2027-01-04', { title: 'Other' }, ['one', 'all']],
  ['2027-01-11', { title: 'Other' }, ['one', 'following', 'all']],
  ['2027-01-11', { rule: { interval: 2 } }, ['following', 'all']],
])('on %s, %j is offered %j', async (day, fields, scopes) => {
  await storeSeries();
  const outcomes = await previewEdit(await editOf('sync', day, undefined, fields));
  expect(outcomes.map(({ scope }) => scope)).toEqual(scopes);
});

describe('where a date was moved past the next', () => {
  beforeEach(async () => {
    await storeSeries();
    await edit('sync', '2027-01-04', 'one', { startDay: '2027-01-13' });
  });

  test.each([
    ['2027-01-04', ['01-11']],
    ['2027-01-11', []],
    ['2027-01-18', ['01-11', '01-13']],
  ])('a delete from the date of %s leaves %j', async (day, dates) => {
    await remove('sync', day, 'following');
    expect(await datesIn('2027-01-01', '2027-03-01')).toEqual(dates);
  });

  test('an edit from it spares the date that it passed, which keeps its note', async () => {
    const saved = await edit('sync', '2027-01-04', 'following', { title: 'Later' });
    expect((await january()).slice(0, 3)).toEqual([
      '2027-01-11 09:00 – 10:00 sync',
      '2027-01-13 09:00 – 10:00 Later',
      '2027-01-18 09:00 – 10:00 Later',
    ]);
    expect((await loadEventNotes(saved)).others).toMatchObject([{ day: '2027-01-11' }]);
  });
});

describe('ten days of medication', () => {
  const course = {
    recurrence: 'daily',
    recurrenceRule: { count: 10 },
    recurrenceUntil: '2027-01-13',
  };
  beforeEach(() => storeSeries(course));

  test('stay ten doses under a new rule', async () => {
    await edit('sync', '2027-01-08', 'following', { rule: { interval: 2 } });
    expect(await january()).toHaveLength(10);
  });

  test('are never doubled by a part that reaches into another', async () => {
    await expect(
      edit('sync', '2027-01-08', 'following', { startDay: '2027-01-07' }),
    ).rejects.toThrow('would run twice from Thu 7 Jan');
    await edit('sync', '2027-01-08', 'following', { title: 'Half a dose' });
    await expect(
      edit('sync', '2027-01-05', 'all', { rule: { until: '2027-01-17' } }),
    ).rejects.toThrow('would run twice from Fri 8 Jan');
  });
});

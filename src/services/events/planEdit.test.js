import { eventRow, linkRow, noteRow } from '../../../test/data/rows';
import { edit, editOf, minuteOf, openDraft, remove, shown } from '../../../test/edit';
import { storeRows, storedRows } from '../../../test/store';
import { datesIn, january, overrides, ownNotes, storeSeries } from '../../../test/weeklySync';
import { linkNote, loadEventNotes } from '../notes/links';
import { previewEdit } from '.';

describe('"All events" from a date with its own times', () => {
  beforeEach(async () => {
    await storeSeries();
    const moved = {
      startDay: '2027-01-20',
      startMinute: minuteOf('14:00'),
      endMinute: minuteOf('16:00'),
    };
    await edit('sync', '2027-01-18', 'one', moved);
  });

  test('putting it back rejoins the series and moves nothing else', async () => {
    const usual = {
      startDay: '2027-01-18',
      startMinute: minuteOf('09:00'),
      endMinute: minuteOf('10:00'),
    };
    await edit('sync', '2027-01-18', 'all', usual);
    expect(await january()).toEqual(
      ['04', '11', '18', '25'].map((date) => `2027-01-${date} 09:00 – 10:00 sync`),
    );
    expect(await overrides()).toEqual([]);
  });

  test('choosing Tuesday gives Tuesdays', async () => {
    await edit('sync', '2027-01-18', 'all', { startDay: '2027-01-19' });
    expect(await january()).toEqual([
      '2027-01-05 09:00 – 10:00 sync',
      '2027-01-12 09:00 – 10:00 sync',
      '2027-01-19 14:00 – 16:00 sync',
      '2027-01-26 09:00 – 10:00 sync',
    ]);
    expect(await ownNotes('2027-01-12')).toEqual(['minutes']);
  });

  test("a new length becomes the others' too, at their own start", async () => {
    await edit('sync', '2027-01-18', 'all', { endMinute: minuteOf('16:15') });
    expect((await january()).slice(1, 3)).toEqual([
      '2027-01-11 09:00 – 11:15 sync',
      '2027-01-20 14:00 – 16:15 sync',
    ]);
  });

  test("a new rule leaves the series' start and time, and the other notes on their dates", async () => {
    await edit('sync', '2027-01-18', 'all', { rule: 'daily' });
    expect((await january())[0]).toBe('2027-01-04 09:00 – 10:00 sync');
    expect(await ownNotes('2027-01-11')).toEqual(['minutes']);
  });

  test('a new rule keeps it when it lies on a cancelled date', async () => {
    await edit('sync', '2027-01-18', 'one', { startDay: '2027-01-25' });
    await remove('sync', '2027-01-25', 'one');
    await edit('sync', '2027-01-18', 'all', { rule: 'daily' });
    expect(await shown('2027-01-25', '2027-01-25')).toEqual(['2027-01-25 14:00 – 16:00 sync']);
  });
});

test("a date that alone is all-day gets the series' times back", async () => {
  await storeSeries({ minutes: 45 }, '2027-01-04T10:00');
  await edit('sync', '2027-01-18', 'one', { allDay: true });
  expect(await openDraft('sync', '2027-01-18')).toMatchObject({ startMinute: 600, endMinute: 645 });
});

test('the notes of an event that begins to repeat stay on its date', async () => {
  await storeRows({
    events: [eventRow('sync', '2027-01-04T09:00')],
    notes: [noteRow('minutes')],
    noteEventLinks: [linkRow('minutes', 'sync')],
  });
  await edit('sync', '2027-01-04', 'all', { rule: 'weekly' });
  expect([await ownNotes('2027-01-04'), await ownNotes('2027-01-11')]).toEqual([['minutes'], []]);
});

test.each(['1961-01-14', '1960-03-02', '1975-01-13'])(
  "a birth date corrected to %s starts the series, and this year's note stays in its year",
  async (startDay) => {
    await storeRows({
      events: [eventRow('sync', '1961-01-13', { recurrence: 'yearly' })],
      notes: [noteRow('gift')],
      noteEventLinks: [linkRow('gift', 'sync', '2027-01-13')],
    });
    const { day } = await edit('sync', '2027-01-13', 'all', { startDay });
    expect((await storedRows()).events).toMatchObject([{ start: startDay }]);
    expect([day, await ownNotes(day)]).toEqual([`2027${startDay.slice(4)}`, ['gift']]);
  },
);

test("a birth date set from a moved date keeps this year's birthday", async () => {
  await storeRows({ events: [eventRow('sync', '2026-03-15', { recurrence: 'yearly' })] });
  await edit('sync', '2027-03-15', 'one', { startDay: '2027-03-16' });
  await edit('sync', '2027-03-15', 'all', { startDay: '1990-03-15' });
  for (const year of [1990, 2027]) {
    expect(await shown(`${year}-01-01`, `${year}-12-31`)).toEqual([`${year}-03-15 All day sync`]);
  }
});

test('a series is never left with no date', async () => {
  await storeSeries({ recurrenceUntil: '2027-01-11' });
  await remove('sync', '2027-01-04', 'one');
  const shortened = await editOf('sync', '2027-01-11', 'all', { rule: { until: '2027-01-05' } });
  await expect(previewEdit(shortened)).rejects.toThrow('No date would be left');
  await remove('sync', '2027-01-11', 'one');
  expect(await storedRows()).toMatchObject({ events: [], notes: [{ id: 'minutes' }] });
});

test('a link to a date that the series lacks goes to the series', async () => {
  await storeSeries();
  await linkNote('minutes', { eventId: 'sync', day: '2027-01-12' });
  expect((await storedRows()).noteEventLinks).toMatchObject([{ occurrenceStart: null }]);
});

test("another date's note is dated in the device's zone", async () => {
  await storeSeries({ timeZone: 'America/New_York' }, '2027-01-04T20:00');
  await linkNote('minutes', { eventId: 'sync', day: '2027-01-11' });
  const { others } = await loadEventNotes({ eventId: 'sync', day: '2027-01-18' });
  expect(others).toMatchObject([{ day: '2027-01-12' }]);
});

test('moving the first date a week earlier leaves the end that the form shows', async () => {
  await storeSeries({ recurrenceUntil: '2027-01-18' });
  await edit('sync', '2027-01-04', 'all', { startDay: '2026-12-28' });
  expect(await datesIn('2026-12-01', '2027-02-28')).toEqual(['12-28', '01-04', '01-11', '01-18']);
});

test('a birthday corrected across New Year keeps its year of birth', async () => {
  await storeRows({ events: [eventRow('sync', '1961-01-02', { recurrence: 'yearly' })] });
  await edit('sync', '2027-01-02', 'all', { startDay: '2026-12-30' });
  expect((await storedRows()).events).toMatchObject([{ start: '1961-12-30' }]);
});

test.each([
  ['a week and a day later', {}, '2027-01-26', ['01-05', '01-12', '01-19', '01-26'], '2027-01-12'],
  [
    'in a daily series',
    { recurrence: 'daily', recurrenceUntil: '2027-01-20' },
    '2027-01-20',
    ['01-04', '01-05', '01-06', '01-07'],
    '2027-01-11',
  ],
  [
    'among several weekdays',
    { recurrenceRule: { byDay: ['MO', 'FR'] } },
    '2027-01-19',
    ['01-05', '01-08', '01-12', '01-15'],
    '2027-01-12',
  ],
])(
  'a later date moved %s keeps the earlier dates and their notes',
  async (_, fields, startDay, dates, noteDay) => {
    await storeSeries(fields);
    await edit('sync', '2027-01-18', 'all', { startDay });
    expect((await datesIn('2027-01-01', '2027-01-31')).slice(0, 4)).toEqual(dates);
    expect(await ownNotes(noteDay)).toEqual(['minutes']);
  },
);

test('a new zone keeps the clock times, and a date with its own times keeps its instant', async () => {
  await storeSeries();
  await edit('sync', '2027-01-18', 'one', { startMinute: minuteOf('11:00') });
  await edit('sync', '2027-01-04', 'all', { timeZone: 'America/New_York' });
  expect((await january()).slice(1, 3)).toEqual([
    '2027-01-11 15:00 – 16:00 sync',
    '2027-01-18 11:00 – 12:00 sync',
  ]);
  expect(await ownNotes('2027-01-11')).toEqual(['minutes']);
});

test('moving a daily date onto the next says that "All events" changes nothing', async () => {
  await storeSeries({ recurrence: 'daily' });
  const outcomes = await previewEdit(
    await editOf('sync', '2027-01-13', undefined, { startDay: '2027-01-14' }),
  );
  expect(outcomes.map(({ changesNothing }) => changesNothing)).toEqual([false, false, true]);
});

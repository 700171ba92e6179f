import { eventRow, linkRow, reminderRow } from '../../../test/data/rows';
import {
  draftAt,
  edit,
  editOf,
  minuteOf,
  openDraft,
  remove,
  settled,
  shown,
} from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { faults } from '../../../test/fakes/faults';
import { storeRows, storedRows } from '../../../test/store';
import { january, overrides, ownNotes, storeSeries } from '../../../test/weeklySync';
import { loadOccurrencesWithNotes } from '../occurrences/load';
import { createEvent, previewEdit, updateEvent } from '.';

describe('"All events"', () => {
  test('renaming from the fourth date keeps the first three', async () => {
    await storeSeries();
    await edit('sync', '2027-01-25', 'all', { title: 'Review' });
    expect(await january()).toEqual(
      ['04', '11', '18', '25'].map((date) => `2027-01-${date} 09:00 – 10:00 Review`),
    );
    expect(await overrides()).toEqual([]);
  });

  test.each([
    ['by an hour', { startMinute: minuteOf('10:00') }, ['04', '11', '25'], '10:00 – 11:00'],
    ['to another weekday', { startDay: '2027-01-27' }, ['06', '13', '27'], '09:00 – 10:00'],
    [
      'back into the week before',
      { startDay: '2027-01-23' },
      ['02', '09', '23', '30'],
      '09:00 – 10:00',
    ],
  ])('moving %s keeps the cancelled date and the notes', async (_, change, dates, times) => {
    await storeSeries();
    await remove('sync', '2027-01-18', 'one');
    const saved = await edit('sync', '2027-01-25', 'all', change);
    expect(await january()).toEqual(dates.map((date) => `2027-01-${date} ${times} sync`));
    expect(await ownNotes(`2027-01-${dates[1]}`)).toEqual(['minutes']);
    expect(saved.day).toBe(`2027-01-${dates[2]}`);
  });

  test('an end date that was left alone keeps the last occurrence', async () => {
    await storeSeries({ recurrenceUntil: '2027-01-18' });
    await edit('sync', '2027-01-04', 'all', { startDay: '2027-01-06' });
    expect((await january()).map((line) => line.slice(8, 10))).toEqual(['06', '13', '20']);
  });

  test('a monthly series moves by month, and a link with no date left goes to the series', async () => {
    await storeSeries({ recurrence: 'monthly' }, '2026-11-11T09:00');
    await remove('sync', '2027-03-11', 'one');
    await edit('sync', '2026-12-11', 'all', { startDay: '2026-12-31' });
    expect((await shown('2026-11-01', '2027-05-31')).map((line) => line.slice(0, 10))).toEqual([
      '2026-12-31',
      '2027-01-31',
      '2027-05-31',
    ]);
    expect(await ownNotes('2027-01-31')).toEqual(['minutes']);

    await edit('sync', '2026-12-31', 'all', { rule: { until: '2027-01-15' } });
    expect((await storedRows()).noteEventLinks).toEqual([linkRow('minutes', 'sync', null)]);
  });

  test('from a moved occurrence, the series takes the time that was chosen', async () => {
    await storeSeries();
    await edit('sync', '2027-01-11', 'one', { startMinute: minuteOf('16:00') });
    await edit('sync', '2027-01-11', 'all', { startMinute: minuteOf('16:30') });
    expect(await shown('2027-01-04', '2027-01-11')).toEqual([
      '2027-01-04 16:30 – 17:30 sync',
      '2027-01-11 16:30 – 17:30 sync',
    ]);
  });

  test('a new rule goes through the date on the form, and counts the edits that it drops', async () => {
    await storeSeries();
    await edit('sync', '2027-01-11', 'one', { title: 'Special' });
    const change = await editOf('sync', '2027-01-25', 'all', { rule: 'monthly' });
    expect((await previewEdit(change)).at(-1)).toMatchObject({ dropped: 1, undated: 1 });
    await settled(updateEvent(change));
    expect(await shown('2027-01-01', '2027-02-28')).toEqual([
      '2027-01-25 09:00 – 10:00 sync',
      '2027-02-25 09:00 – 10:00 sync',
    ]);
  });

  test('ending the series before the open occurrence drops nothing that was edited', async () => {
    await storeSeries();
    const change = await editOf('sync', '2027-01-25', 'all', {
      rule: { until: '2027-01-12' },
      title: 'Short',
    });
    expect(await previewEdit(change)).toMatchObject([{ scope: 'all', dropped: 0, undated: 0 }]);
    expect(await settled(updateEvent(change))).toMatchObject({ eventId: 'sync', day: undefined });
    expect(await january()).toHaveLength(2);
  });

  test('ending the repeat keeps the occurrence as the form shows it', async () => {
    await storeSeries();
    await edit('sync', '2027-01-18', 'one', { title: 'Last', startDay: '2027-01-19' });
    await edit('sync', '2027-01-18', 'all', { rule: null });
    expect(await january()).toEqual(['2027-01-19 09:00 – 10:00 Last']);
    expect(await ownNotes('2027-01-19')).toEqual(['minutes']);
  });

  test('making the series all-day keeps a moved occurrence at its own time', async () => {
    await storeSeries();
    await edit('sync', '2027-01-11', 'one', { startMinute: minuteOf('16:00') });
    await edit('sync', '2027-01-04', 'all', { allDay: true });
    expect(await shown('2027-01-04', '2027-01-11')).toEqual([
      '2027-01-04 All day sync',
      '2027-01-11 16:00 – 17:00 sync',
    ]);
    expect(await ownNotes('2027-01-11')).toEqual(['minutes']);
  });

  test('a series whose first date falls in a clock gap keeps its time', async () => {
    await storeRows({
      events: [eventRow('sync', '2027-03-28T01:30', { recurrence: 'daily', minutes: 15 })],
    });
    await edit('sync', '2027-03-30', 'all', { startMinute: minuteOf('02:30') });
    expect(await shown('2027-03-28', '2027-03-29')).toEqual([
      '2027-03-28 03:30 – 03:45 sync',
      '2027-03-29 02:30 – 02:45 sync',
    ]);
  });

  test('a failure at any step changes nothing', async () => {
    await storeSeries();
    await remove('sync', '2027-01-18', 'one');
    const before = await storedRows();
    const change = await editOf('sync', '2027-01-25', 'all', {
      startDay: '2027-01-27',
      reminderOffsets: [5],
    });
    let failed = 0;
    for (;;) {
      faults.failWhen((_, number) => number === failed + 1);
      const saved = await updateEvent(change).catch(() => null);
      faults.reset();
      if (saved && (await settled(saved))) break;
      failed += 1;
      expect(await storedRows()).toEqual(before);
    }
    expect(failed).toBeGreaterThan(10);
  });
});

describe('"This event only"', () => {
  test('an occurrence moved into the previous month shows once, with its note', async () => {
    await storeSeries();
    await edit('sync', '2027-01-11', 'one', { startDay: '2026-12-30' });
    const december = await loadOccurrencesWithNotes('2026-12-01', '2026-12-31', device.zone);
    expect(december).toMatchObject([{ day: '2027-01-11', firstDay: '2026-12-30', hasNotes: true }]);
    expect((await january()).map((line) => line.slice(8, 10))).toEqual(['04', '18', '25']);
    expect(await ownNotes('2027-01-11')).toEqual(['minutes']);
  });

  test('only the changed fields are stored, and no other date gets them', async () => {
    await storeSeries();
    await edit('sync', '2027-01-11', 'one', { title: 'Special', location: 'Room 9' });
    expect(await overrides()).toEqual([{ title: 'Special', location: 'Room 9' }]);
    expect((await openDraft('sync', '2027-01-11')).location).toBe('Room 9');
    expect((await openDraft('sync', '2027-01-04')).location).toBe('');

    await edit('sync', '2027-01-11', 'one', {
      title: 'sync',
      location: '',
      endMinute: minuteOf('09:30'),
    });
    expect(await overrides()).toEqual([
      { start: '2027-01-11T09:00:00+01:00', end: '2027-01-11T09:30:00+01:00' },
    ]);

    await edit('sync', '2027-01-11', 'one', { endMinute: minuteOf('10:00') });
    expect(await overrides()).toEqual([]);
  });

  test("deleting removes that date's links and keeps the note", async () => {
    await storeSeries();
    await edit('sync', '2027-01-11', 'one', { title: 'Special' });
    await remove('sync', '2027-01-11', 'one');
    expect(await january()).toHaveLength(3);
    expect(await storedRows()).toMatchObject({ notes: [{ id: 'minutes' }], noteEventLinks: [] });
  });
});

test('deleting an event keeps its notes', async () => {
  await storeSeries();
  await remove('sync', '2027-01-04', 'all');
  expect(await storedRows()).toMatchObject({
    events: [],
    notes: [{ id: 'minutes' }],
    noteEventLinks: [],
  });
});

test('saving an all-day span three times in Los Angeles leaves the same days', async () => {
  device.zone = 'America/Los_Angeles';
  const { eventId, day } = await settled(
    createEvent(draftAt('2027-05-10T09:00', { allDay: true, endDay: '2027-05-12' })),
  );
  for (const title of ['One', 'Two', 'Three']) await edit(eventId, day, 'all', { title });
  expect((await storedRows()).events).toMatchObject([
    { title: 'Three', start: '2027-05-10', end: '2027-05-12' },
  ]);
});

test('editing a New York event from Berlin keeps its zone', async () => {
  await storeRows({
    events: [eventRow('call', '2027-03-15T09:00', { timeZone: 'America/New_York' })],
  });
  await edit('call', '2027-03-15', 'all', { startMinute: minuteOf('10:00') });
  expect((await storedRows()).events).toMatchObject([
    { timeZone: 'America/New_York', start: '2027-03-15T10:00:00-04:00' },
  ]);
  expect(await shown('2027-03-15', '2027-03-15')).toEqual(['2027-03-15 15:00 – 16:00 call']);
});

test('14:00 to 14:30 stays on one day', async () => {
  await settled(createEvent(draftAt('2027-01-06T14:00', { endMinute: minuteOf('14:30') })));
  expect((await storedRows()).events).toMatchObject([
    { start: '2027-01-06T14:00:00+01:00', end: '2027-01-06T14:30:00+01:00' },
  ]);
});

test('saving an untouched form changes nothing, and a rename keeps a second-pass time', async () => {
  const times = { start: '2027-10-31T02:30:00+01:00', end: '2027-10-31T02:45:00+01:00' };
  await storeRows({
    events: [eventRow('night', '2027-10-31T02:30', times)],
    reminders: [reminderRow('night', 5)],
  });
  const before = await storedRows();
  await edit('night', '2027-10-31', 'all', {});
  expect(await storedRows()).toEqual(before);
  await edit('night', '2027-10-31', 'all', { title: 'Renamed' });
  expect(await storedRows()).toMatchObject({ events: [times], reminders: before.reminders });
});

describe('a form that was open while another was saved', () => {
  const [later, longer] = [{ startMinute: minuteOf('09:30') }, { endMinute: minuteOf('11:00') }];
  test.each([
    [{ title: 'Mine' }, { location: 'Room B' }, '2027-01-06 09:00 – 10:00 Mine', 'Room B'],
    [
      { location: 'Room C' },
      { ...later, location: 'B' },
      '2027-01-06 09:30 – 10:30 call',
      'Room C',
    ],
    [later, { startDay: '2027-01-07' }, '2027-01-07 09:30 – 10:30 call', 'Room A'],
    [longer, { startMinute: minuteOf('14:00') }, '2027-01-06 14:00 – 16:00 call', 'Room A'],
    [later, { allDay: true }, '2027-01-06 09:30 – 10:30 call', 'Room A'],
  ])('stores its own %j, and not what it opened with over %j', async (mine, other, line, room) => {
    await storeRows({ events: [eventRow('call', '2027-01-06T09:00', { location: 'Room A' })] });
    const opened = await openDraft('call', '2027-01-06');
    const first = await editOf('call', '2027-01-06', 'all', mine);
    await edit('call', '2027-01-06', 'all', other);
    await settled(updateEvent({ ...first, opened }));
    expect([await january(), (await openDraft('call')).location]).toEqual([[line], room]);
  });

  test('stores its own end of the repeat, and not the weekdays that it opened with', async () => {
    await storeRows({ events: [eventRow('call', '2027-01-06T09:00', { recurrence: 'weekly' })] });
    const opened = await openDraft('call', '2027-01-06');
    const first = await editOf('call', '2027-01-06', 'all', { rule: { until: '2027-01-10' } });
    await edit('call', '2027-01-06', 'all', { rule: { byDay: ['WE', 'FR'] } });
    await settled(updateEvent({ ...first, opened }));
    expect((await january()).map((line) => line.slice(0, 10))).toEqual([
      '2027-01-06',
      '2027-01-08',
    ]);
  });
});

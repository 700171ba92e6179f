import { eventRow, noteRow, reminderRow } from '../../../test/data/rows';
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
import { storeRows, storedRows } from '../../../test/store';
import { datesIn } from '../../../test/weeklySync';
import { linkNote } from '../notes/links';
import { saveSettings } from '../settings';
import { createEvent, previewEdit } from '.';
import { moveStart } from './draft';

/** A series from `firstDay`, with a note named after each of `noteDays` on that date. */
async function storeWithNotes(firstDay, fields, noteDays) {
  await storeRows({
    events: [eventRow('sync', `${firstDay}T09:00`, { recurrence: 'weekly', ...fields })],
    reminders: [reminderRow('sync', 15)],
    notes: noteDays.map((day) => noteRow(day)),
  });
  for (const day of noteDays) await linkNote(day, { eventId: 'sync', day: `2027-${day}` });
}

const noteDays = async () =>
  Object.fromEntries(
    (await storedRows()).noteEventLinks.map((link) => [
      link.noteId,
      link.occurrenceStart && link.occurrenceStart.slice(5, 10),
    ]),
  );

const askedFor = async (day, scope, fields) =>
  (await previewEdit(await editOf('sync', day, scope, fields))).find(
    (each) => each.scope === scope,
  );

describe.each([
  ['the Repeat row', { rule: { byDay: ['TH'] } }],
  ['the start', { startDay: '2027-02-04' }],
])('Fridays made Thursdays by %s', (_, change) => {
  test.each([
    ['following', '01-29'],
    ['all', '01-28'],
  ])('each stay in their week, for "%s"', async (scope, lastWeek) => {
    await storeWithNotes('2027-01-08', {}, ['01-29', '02-05']);
    await edit('sync', '2027-02-12', 'one', { location: 'Room B' });
    await remove('sync', '2027-02-19', 'one');
    await edit('sync', '2027-03-12', 'one', { startDay: '2027-03-10' });
    const { eventId, day } = await edit('sync', '2027-02-05', scope, change);
    expect((await datesIn('2027-01-25', '2027-03-21')).join(' ')).toBe(
      `${lastWeek} 02-04 02-11 02-25 03-04 03-10 03-18`,
    );
    expect((await openDraft(eventId, '2027-02-11')).location).toBe('Room B');
    expect([day, await noteDays()]).toEqual([
      '2027-02-04',
      { '01-29': lastWeek, '02-05': '02-04' },
    ]);
  });
});

const monthly = (recurrenceRule) => ({ recurrence: 'monthly', recurrenceRule });
const weekly = (...byDay) => ({ recurrenceRule: { byDay } });

describe.each(['following', 'all'])('for "%s"', (scope) => {
  test.each([
    [
      'bins keep their fortnight',
      '01-05',
      { recurrenceRule: { interval: 2 } },
      '02-02',
      { byDay: ['MO'] },
      '02-01 02-15 03-01',
    ],
    [
      'a review keeps its month',
      '01-05',
      monthly({ byDay: ['1TU'] }),
      '02-02',
      { byDay: ['1MO'] },
      '02-01 03-01 04-05',
    ],
    [
      'rent keeps its month',
      '01-15',
      monthly(null),
      '02-15',
      { byMonthDay: [1] },
      '02-01 03-01 04-01',
    ],
    [
      'two weekdays keep their order',
      '01-04',
      weekly('MO', 'TH'),
      '02-01',
      { byDay: ['WE', 'SA'] },
      '02-03 02-06 02-10',
    ],
  ])('%s', async (_, first, fields, open, rule, dates) => {
    await storeWithNotes(`2027-${first}`, fields, [open]);
    await edit('sync', `2027-${open}`, scope, { rule });
    expect((await datesIn('2027-02-01', '2027-04-30')).slice(0, 3).join(' ')).toBe(dates);
    expect(await noteDays()).toEqual({ [open]: dates.slice(0, 5) });
  });

  test.each([
    ['weekday', weekly('MO', 'TU', 'WE', 'TH', 'FR')],
    ['daily', { recurrence: 'daily' }],
  ])('dropping the open Friday from a %s stand-up moves no date', async (_, fields) => {
    await storeWithNotes('2027-01-04', fields, ['01-15', '01-19']);
    await remove('sync', '2027-01-18', 'one');
    const change = { rule: { kind: 'weekly', byDay: ['MO', 'TU', 'WE', 'TH'] } };
    expect(await askedFor('2027-01-15', scope, change)).toMatchObject({ undated: 1 });
    await edit('sync', '2027-01-15', scope, change);
    expect(await datesIn('2027-01-14', '2027-01-19')).toEqual(['01-14', '01-19']);
    expect(await noteDays()).toEqual({ '01-15': null, '01-19': '01-19' });
  });
});

test.each([
  [0, '01-10'],
  [1, '01-17'],
])('with weeks from day %i, the Sunday of Monday 11 January is %s', async (weekStart, sunday) => {
  await storeWithNotes('2027-01-04', {}, ['01-11']);
  await saveSettings({ weekStart });
  await edit('sync', '2027-01-18', 'all', { rule: { byDay: ['SU'] } });
  expect(await noteDays()).toEqual({ '01-11': sunday });
});

test('of two new weekdays, a date takes the nearer', async () => {
  await storeWithNotes('2027-01-08', {}, ['01-15']);
  await edit('sync', '2027-01-22', 'all', { rule: { byDay: ['MO', 'TH'] } });
  expect(await noteDays()).toEqual({ '01-15': '01-14' });
});

test('"This and following" moves no date back among the earlier ones', async () => {
  await storeWithNotes('2027-01-06', weekly('WE', 'FR'), ['01-15', '01-22']);
  const change = { rule: { byDay: ['MO', 'WE'] } };
  expect(await askedFor('2027-01-15', 'following', change)).toMatchObject({ undated: 1 });
  await edit('sync', '2027-01-15', 'following', change);
  expect(await datesIn('2027-01-11', '2027-01-24')).toEqual(['01-13', '01-18', '01-20']);
  expect(await noteDays()).toEqual({ '01-15': null, '01-22': '01-18' });
});

test('ending the repeat counts the notes of the dates that go', async () => {
  await storeWithNotes('2027-01-04', {}, ['01-04', '01-11', '01-18']);
  expect(await askedFor('2027-01-18', 'all', { rule: null })).toMatchObject({ undated: 2 });
});

describe.each([
  ['2027-03-20', '2027-03-27', '2027-03-28', '2027-04-03'],
  ['2027-10-23', '2027-10-30', '2027-10-31', '2027-11-06'],
])(
  'a weekly 22:00 to 06:00, with the clocks changing a week after %s,',
  (before, night, endDay, after) => {
    const untilSix = { endDay, endMinute: minuteOf('06:00') };
    const create = (at, fields) => settled(createEvent(draftAt(`${at}T22:00`, fields)));

    test.each([
      ['made on that night', () => create(night, { ...untilSix, rule: 'weekly' })],
      [
        'made to repeat from that night',
        async () => edit((await create(night, untilSix)).eventId, night, 'all', { rule: 'weekly' }),
      ],
      [
        'given its end on that night',
        async () =>
          edit((await create(before, { rule: 'weekly' })).eventId, night, 'all', untilSix),
      ],
      [
        'given that date after its times',
        () => {
          const typed = draftAt('2027-01-09T22:00', {
            ...untilSix,
            endDay: '2027-01-10',
            rule: 'weekly',
          });
          return settled(createEvent(moveStart(typed, { startDay: night })));
        },
      ],
    ])('ends at 06:00 when %s', async (_, save) => {
      await save();
      expect(await shown(night, after)).toEqual(
        [night, after].map((day) => `${day} 22:00 – 06:00 Meeting`),
      );
    });
  },
);

test.each([
  ['none', 'all'],
  ['weekly', 'all'],
  ['weekly', 'one'],
])(
  "an all-day event (%s, %s) that gets times takes the device's zone",
  async (recurrence, scope) => {
    await storeRows({ events: [eventRow('fair', '2027-01-11', { recurrence })] });
    device.zone = 'America/New_York';
    await edit('fair', '2027-01-11', scope, { allDay: false });
    expect(await shown('2027-01-11', '2027-01-11')).toEqual(['2027-01-11 09:00 – 10:00 fair']);
  },
);

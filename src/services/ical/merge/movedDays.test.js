import { importText } from '../../../../test/calendarFile';
import { vcalendar, vevent } from '../../../../test/data/calendarText';
import { noteRow } from '../../../../test/data/rows';
import { edit, remove, shown } from '../../../../test/edit';
import { device } from '../../../../test/fakes/device';
import { storeRows, storedRows } from '../../../../test/store';
import { linkNote } from '../../notes/links';
import { targetOf } from '../../occurrences/find';
import { loadOccurrences } from '../../occurrences/load';
import { saveSettings } from '../../settings';

// Today is Wednesday 6 January 2027.

const event = (uid, title, start, ...lines) =>
  vevent(
    `UID:${uid}@google.com`,
    `SUMMARY:${title}`,
    `DTSTART:${start}00`,
    'DURATION:PT1H',
    ...lines,
  );
const sync = (...args) => event('sync', 'Sync', ...args);
const WEEKLY = 'RRULE:FREQ=WEEKLY';
const take = (...lines) => importText(vcalendar(...lines));

const targetOn = async (day) => targetOf((await loadOccurrences(day, day, device.zone))[0]);
const editOn = async (day, ...args) => edit((await targetOn(day)).eventId, day, ...args);
const removeOn = async (day) => remove((await targetOn(day)).eventId, day, 'one');
const linkOn = async (day) => linkNote('minutes', await targetOn(day));
const linkedStart = async () => (await storedRows()).noteEventLinks[0].occurrenceStart;
const dates = async (to = '2027-02-07') =>
  (await shown('2026-12-01', to)).map((line) => line.slice(5).replace(/ – \S+/, ''));

beforeEach(() => storeRows({ notes: [noteRow('minutes')] }));

test.each([
  ['the whole series', [sync('20270105T0900', WEEKLY)], '01-05'],
  [
    'a later part',
    [
      sync('20270104T0900', `${WEEKLY};COUNT=1`),
      event('sync_R20270111T080000', 'Sync', '20270112T0900', WEEKLY),
    ],
    '01-04',
  ],
])('skips, edits and notes keep their week when the file moves %s', async (_, lines, first) => {
  await take(sync('20270104T0900', WEEKLY));
  await linkOn('2027-01-11');
  await removeOn('2027-01-18');
  await editOn('2027-01-25', 'one', { title: 'Mine' });

  expect(await take(...lines)).toMatchObject({ conflicts: [], removals: [] });
  expect(await dates()).toEqual([
    `${first} 09:00 Sync`,
    '01-12 09:00 Sync',
    '01-26 09:00 Mine',
    '02-02 09:00 Sync',
  ]);
  expect(await linkedStart()).toBe('2027-01-12T09:00:00+01:00');
});

test('the user’s split and end stay in their weeks when the file moves the series', async () => {
  await take(sync('20270112T0900', WEEKLY));
  await editOn('2027-01-19', 'following', { title: 'Mine' });
  await remove((await targetOn('2027-02-02')).eventId, '2027-02-02', 'following');
  await take(sync('20270111T0900', WEEKLY));
  expect(await dates()).toEqual(['01-11 09:00 Sync', '01-18 09:00 Mine', '01-25 09:00 Mine']);
  await take(sync('20270113T0900', WEEKLY));
  expect(await dates()).toEqual(['01-13 09:00 Sync', '01-20 09:00 Mine', '01-27 09:00 Mine']);
});

test('they keep their month when the file moves a monthly series', async () => {
  await take(sync('20270115T0900', 'RRULE:FREQ=MONTHLY'));
  await removeOn('2027-02-15');
  await take(sync('20270131T0900', 'RRULE:FREQ=MONTHLY;BYMONTHDAY=-1'));
  expect(await dates('2027-03-31')).toEqual(['01-31 09:00 Sync', '03-31 09:00 Sync']);
});

test('a week is the user’s own', async () => {
  await saveSettings({ weekStart: 0 });
  await take(sync('20270110T0900', `${WEEKLY};COUNT=3`));
  await removeOn('2027-01-17');
  await take(sync('20270111T0900', `${WEEKLY};COUNT=3`));
  expect(await dates()).toEqual(['01-11 09:00 Sync', '01-25 09:00 Sync']);
});

test('what the file changes of a date reaches the weekday that the user chose', async () => {
  await take(sync('20270104T0900', WEEKLY));
  await editOn('2027-01-11', 'following', { startDay: '2027-01-12' });
  const { conflicts, removals } = await take(
    sync('20270104T0900', WEEKLY, 'EXDATE:20270118T090000'),
    sync('20270127T1500', 'RECURRENCE-ID:20270125T090000'),
    event('sync', 'Review', '20270201T0900', 'RECURRENCE-ID:20270201T090000'),
  );
  expect([conflicts, removals]).toMatchObject([[], [{ items: [{ day: '2027-01-19' }] }]]);
  expect(await dates()).toEqual([
    '01-04 09:00 Sync',
    '01-12 09:00 Sync',
    '01-27 15:00 Sync',
    '02-02 09:00 Review',
  ]);
});

test.each([
  ['at another time is a date of its own', '2000', ['01-12 09:00 Sync', '01-12 20:00 Sync']],
  ['at the same time is not doubled', '0900', ['01-12 09:00 Sync']],
])('the file’s extra date on the weekday that the user chose, %s', async (_, time, expected) => {
  await take(sync('20270111T0900', WEEKLY));
  await editOn('2027-01-11', 'all', { startDay: '2027-01-12' });
  const { conflicts } = await take(sync('20270111T0900', WEEKLY, `RDATE:20270112T${time}00`));
  expect([conflicts, await dates('2027-01-17')]).toEqual([[], expected]);
});

test('a date that the file excludes and adds at another time is still that date', async () => {
  await take(sync('20270111T0900', WEEKLY));
  await linkOn('2027-01-18');
  await take(sync('20270111T0900', WEEKLY, 'EXDATE:20270118T090000', 'RDATE:20270118T140000'));
  expect(await dates('2027-01-24')).toEqual(['01-11 09:00 Sync', '01-18 14:00 Sync']);
  expect(await linkedStart()).toBe('2027-01-18T09:00:00+01:00');
});

test('a course that goes on next term leaves last term’s dates as they were held', async () => {
  await take(sync('20261207T0900', `${WEEKLY};COUNT=2`));
  await linkOn('2026-12-14');
  await take(sync('20270111T1100', `${WEEKLY};COUNT=2`));
  expect((await take(sync('20270111T1200', `${WEEKLY};COUNT=2`))).conflicts).toEqual([]);
  expect(await dates()).toEqual([
    '12-07 09:00 Sync',
    '12-14 09:00 Sync',
    '01-11 12:00 Sync',
    '01-18 12:00 Sync',
  ]);
  expect(await linkedStart()).toBe('2026-12-14T09:00:00+01:00');
});

import { byReason, exportText, importText, storedEvents } from '../../../test/calendarFile';
import { vcalendar, vevent } from '../../../test/data/calendarText';
import { edit, remove, shown } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { storeRows } from '../../../test/store';
import { loadOccurrences } from '../occurrences/load';

// Today is Wednesday 6 January 2027. A course is its title and first start, and runs until the 24th.

const ALGEBRA = ['Algebra', '11T09'];
const BOTANY = ['Botany', '12T09'];
const CHEMISTRY = ['Chemistry', '13T09'];
const DRAMA = ['Drama', '11T14'];

const timetable = (courses) =>
  vcalendar(
    ...courses.map(([title, start, ...lines], number) =>
      vevent(
        `UID:${number}@default`,
        `SUMMARY:${title}`,
        `DTSTART:202701${start}0000`,
        'DURATION:PT1H',
        'RRULE:FREQ=WEEKLY;UNTIL=20270124',
        ...lines,
      ),
    ),
  );
const take = (...courses) => importText(timetable(courses));
const january = () => shown('2027-01-01', '2027-01-31');
const idOn = async (day) => (await loadOccurrences(day, day, device.zone))[0].event.id;

async function datesOf(courses) {
  await importText(timetable(courses));
  const dates = await january();
  await storeRows({});
  return dates;
}

test.each([
  ['a new first course', [DRAMA, ALGEBRA, BOTANY, CHEMISTRY], 1],
  ['another order', [CHEMISTRY, ALGEBRA, BOTANY], 0],
  ['a dropped course', [ALGEBRA, CHEMISTRY], 0],
  ['a second hour of a course', [['Algebra', '11T08'], ALGEBRA, BOTANY, CHEMISTRY], 1],
  ['a later first date', [['Chemistry', '20T09'], ALGEBRA, BOTANY], 0],
  ['a course at a new time', [CHEMISTRY, ['Botany', '12T10'], ALGEBRA], 0],
])('a timetable that is numbered anew for %s doubles nothing', async (_, courses, added) => {
  const dates = await datesOf(courses);
  await take(ALGEBRA, BOTANY, CHEMISTRY);
  expect(await take(...courses)).toMatchObject({ counts: { new: added }, conflicts: [] });
  expect(await january()).toEqual(dates);

  const before = await storedEvents();
  for (const file of [timetable(courses), await exportText(), timetable(courses)]) {
    expect((await importText(file)).counts).toMatchObject({ unchanged: courses.length });
  }
  expect(await storedEvents()).toEqual(before);
});

test('a course keeps what the user made of it, and is updated under its new number', async () => {
  await take(ALGEBRA, BOTANY);
  const id = await idOn('2027-01-12');
  await edit(id, '2027-01-12', 'all', { title: 'Plants' });
  await remove(id, '2027-01-19', 'one');
  await take(BOTANY, ALGEBRA);
  await take(['Botany', '14T10'], ALGEBRA);
  expect(await january()).toEqual([
    '2027-01-11 09:00 – 10:00 Algebra',
    '2027-01-14 10:00 – 11:00 Plants',
    '2027-01-18 09:00 – 10:00 Algebra',
  ]);
});

test('a course that now comes in two halves is continued by the first', async () => {
  await take(ALGEBRA, BOTANY);
  const id = await idOn('2027-01-12');
  await importText(
    timetable([['Botany', '19T09'], ALGEBRA, BOTANY]).replace(
      /(DTSTART:20270112.*?)UNTIL=20270124/s,
      '$1COUNT=1',
    ),
  );
  expect([await idOn('2027-01-12'), (await january()).length]).toEqual([id, 4]);
});

test('twins stay with their UIDs when another course is renamed', async () => {
  const twins = ['A', 'B'].map((room) => [...BOTANY, `LOCATION:${room}`]);
  await take(ALGEBRA, ...twins);
  const { updates } = await take(['Geometry', '11T09'], ...twins);
  expect(byReason(updates)).toEqual({ changed: ['Algebra'] });
});

test('a number that a course has left does not lead to it again', async () => {
  const sameDay = ['Drama', '13T14'];
  const dates = await datesOf([ALGEBRA, CHEMISTRY, sameDay]);
  await take(ALGEBRA, BOTANY, CHEMISTRY);
  await take(ALGEBRA, CHEMISTRY);
  await take(ALGEBRA, CHEMISTRY, sameDay);
  expect(await january()).toEqual(dates);
});

test('a cancellation under another course’s old number spares that course', async () => {
  const dates = await datesOf([ALGEBRA, CHEMISTRY]);
  await take(ALGEBRA, BOTANY, CHEMISTRY);
  const { removals } = await take([...BOTANY, 'STATUS:CANCELLED'], ALGEBRA, CHEMISTRY);
  expect([byReason(removals), await january()]).toEqual([{ gone: ['Botany'] }, dates]);
});

import { FAMILY_CLUBS } from '../../../test/data/familyClubs';
import { eventRow } from '../../../test/data/rows';
import { edit, minuteOf, openDraft, remove, settled, shown } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { system } from '../../../test/fakes/notifeeNative';
import { at, pending } from '../../../test/reminding';
import { storeRows, storedRows } from '../../../test/store';
import { countsOf } from '../backup/format';
import { validateData } from '../backup/validate';
import { readClock } from '../clock';
import { targetOf } from '../occurrences/find';
import { loadEventDetail, restoreDate } from '.';
import { canBeHoliday, loadSkippable, skipHoliday } from './holidays';

const detailOf = (eventId, day) => loadEventDetail({ eventId, day }, readClock());
const holiday = async () => (await detailOf('holiday')).occurrence;
const skip = async (...ids) => settled(skipHoliday(await holiday(), ids, device.zone));
const daysOf = (dates) => dates.map(({ firstDay }) => firstDay.slice(5)).join(' ');
const skippedOf = async (eventId) => daysOf((await detailOf(eventId)).skipped);
const bringBack = async (eventId, index = 0) =>
  settled(restoreDate(targetOf((await detailOf(eventId)).skipped[index])));
const swims = async (from = '2027-02-08', to = '2027-03-07') =>
  (await shown(from, to)).filter((line) => line.includes('Swim'));

async function offered() {
  const series = await loadSkippable(await holiday(), device.zone);
  return Object.fromEntries(
    series.map(({ meetingId, dates, ...rest }) => [meetingId, { days: daysOf(dates), ...rest }]),
  );
}

const storeClubs = (...changed) =>
  storeRows({
    ...FAMILY_CLUBS,
    events: [
      ...FAMILY_CLUBS.events.filter(({ id }) => changed.every((event) => event.id !== id)),
      ...changed,
    ],
  });

beforeEach(() => storeClubs());

test.each([
  ['one day', eventRow('holiday', '2027-02-13'), false],
  ['two days', eventRow('holiday', '2027-02-13', { end: '2027-02-14' }), true],
  ['a night shift', eventRow('holiday', '2027-02-13T22:00', { minutes: 8 * 60 }), false],
  ['a weekend with times', eventRow('holiday', '2027-02-13T09:00', { minutes: 32 * 60 }), true],
])('whether %s can be a holiday', async (_, event, expected) => {
  await storeClubs(event);
  expect(canBeHoliday(await holiday())).toBe(expected);
});

test('a holiday lists the other series in it, the soonest first, with the notes at stake', async () => {
  await edit('holiday', '2027-02-13', 'all', { rule: 'yearly' });
  const series = await offered();
  expect(Object.keys(series)).toEqual(['Tablets', 'Football', 'Swimming', 'Choir']);
  expect(series.Swimming).toEqual({
    days: '02-16 02-23',
    unlinked: ['Gala kit'],
    leavesNoDate: false,
  });
});

test('a holiday with times spares what starts before it or after it', async () => {
  await storeClubs(eventRow('holiday', '2027-02-15T17:30', { minutes: 3 * 24 * 60 + 30 }));
  expect(await offered()).toEqual({
    Tablets: expect.objectContaining({ days: '02-16 02-17 02-18' }),
    Swimming: expect.objectContaining({ days: '02-16', unlinked: [] }),
  });
});

test('dates go by where they show, across a split and in another zone', async () => {
  await storeClubs(
    eventRow('Call', '2027-01-01T20:00', { recurrence: 'weekly', timeZone: 'America/New_York' }),
  );
  await edit('Swimming', '2027-02-09', 'one', { startDay: '2027-02-14' });
  await edit('Swimming', '2027-02-16', 'one', { startDay: '2027-02-12' });
  await edit('Swimming', '2027-02-23', 'following', { title: 'Swim team' });
  expect(await offered()).toMatchObject({
    Swimming: { days: '02-14 02-23' },
    Call: { days: '02-13 02-20' },
  });
  await skip('Swimming', 'Call');
  expect((await swims()).map((line) => line.slice(5, 10))).toEqual(['02-12', '03-02']);
  expect([await skippedOf('Swimming'), await skippedOf('Call')]).toEqual([
    '02-14 02-23',
    '02-13 02-20',
  ]);
});

test('the ticked series lose their dates and those dates’ links, and one Undo brings all back', async () => {
  const [rows, lines] = [await storedRows(), await shown('2027-02-01', '2027-03-31')];
  const { undo } = await skip('Swimming', 'Choir');
  const isSkipped = (line) => /^2027-02-(16|18|23|25) .*(Swimming|Choir)/.test(line);
  expect(lines.filter(isSkipped)).toHaveLength(4);
  expect(await shown('2027-02-01', '2027-03-31')).toEqual(lines.filter((line) => !isSkipped(line)));
  expect(await storedRows()).toMatchObject({
    notes: rows.notes,
    noteEventLinks: [{ noteId: 'Coach’s number' }],
  });
  await settled(undo());
  const after = await storedRows();
  expect([after.events, after.eventExceptions]).toEqual([rows.events, []]);
  expect(after.noteEventLinks).toEqual(expect.arrayContaining(rows.noteEventLinks));
});

test('a series with no other date says so, and goes', async () => {
  const course = { recurrence: 'weekly', recurrenceUntil: '2027-02-23' };
  await storeClubs(eventRow('Swimming', '2027-02-16T16:30', course));
  const { leavesNoDate, unlinked } = (await offered()).Swimming;
  expect([leavesNoDate, unlinked.sort()]).toEqual([true, ['Coach’s number', 'Gala kit']]);
  await skip('Swimming');
  expect(await detailOf('Swimming')).toBeNull();
});

describe('a series’ skipped dates', () => {
  test('are the coming ones, in order', async () => {
    for (const day of ['2027-01-20', '2027-01-05', '2027-01-06'])
      await remove('Tablets', day, 'one');
    expect(await skippedOf('Tablets')).toBe('01-06 01-20');
  });

  test('come back with their reminders', async () => {
    system.permission = 'granted';
    const isSet = () =>
      pending().some(({ trigger }) => trigger.timestamp === at('16:00', '2027-01-12'));
    await remove('Swimming', '2027-01-12', 'one');
    expect(isSet()).toBe(false);
    await bringBack('Swimming');
    expect([isSet(), (await storedRows()).eventExceptions]).toEqual([true, []]);
  });

  test('keep their own time, room and reminder, which is silent meanwhile', async () => {
    system.permission = 'granted';
    const own = { startDay: '2027-01-15', location: 'Hall', reminderOffsets: [5] };
    const isSet = () =>
      pending().some(({ trigger }) => trigger.timestamp === at('17:55', '2027-01-15'));
    await edit('Choir', '2027-01-14', 'one', own);
    const { eventExceptions } = await storedRows();
    await remove('Choir', '2027-01-14', 'one');
    expect([isSet(), await skippedOf('Choir')]).toEqual([false, '01-15']);
    await bringBack('Choir');
    expect([isSet(), (await storedRows()).eventExceptions]).toEqual([true, eventExceptions]);
  });

  test.each([{ allDay: true }, { timeZone: 'Asia/Tokyo' }])(
    'keep their own time while the series takes %j',
    async (change) => {
      await edit('Swimming', '2027-02-16', 'one', { startMinute: minuteOf('10:00') });
      await skip('Swimming');
      await edit('Swimming', '2027-02-09', 'all', change);
      const rows = await storedRows();
      validateData(rows, countsOf(rows));
      await bringBack('Swimming');
      expect(await openDraft('Swimming', '2027-02-16')).toMatchObject({
        allDay: false,
        startMinute: minuteOf('10:00'),
        timeZone: 'Europe/Berlin',
      });
    },
  );

  test('follow the series to another weekday', async () => {
    await skip('Swimming');
    await edit('Swimming', '2027-02-09', 'all', { rule: { byDay: ['MO'] } });
    expect(await skippedOf('Swimming')).toBe('02-15 02-22');
  });

  test('do not include one that a split turned into an event of its own', async () => {
    await edit('Swimming', '2027-02-09', 'one', { startDay: '2027-02-19' });
    await edit('Swimming', '2027-02-16', 'following', { title: 'Swim team' });
    expect((await storedRows()).eventExceptions).toMatchObject([{ kind: 'cancelled' }]);
    expect(await skippedOf('Swimming')).toBe('');
  });
});

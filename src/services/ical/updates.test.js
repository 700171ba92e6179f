import {
  byReason,
  exportText,
  importText,
  previewText,
  textOfFile,
} from '../../../test/calendarFile';
import { valarm, vcalendar, vevent } from '../../../test/data/calendarText';
import { edit, remove, shown } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { storeRows, storedRows } from '../../../test/store';
import { loadOccurrences } from '../occurrences/load';
import { exportEvent } from '.';

// Today is Wednesday 6 January 2027.

const event = (uid, title, start, ...lines) =>
  vevent(`UID:${uid}`, `SUMMARY:${title}`, `DTSTART:202701${start}00`, 'DURATION:PT1H', ...lines);
const sync = (...lines) => event('sync', 'Sync', '04T0900', ...lines);
const weekly = (...lines) => sync('RRULE:FREQ=WEEKLY', ...lines);
const dateOf = (day, start, ...lines) =>
  event('sync', 'Sync', start, `RECURRENCE-ID:202701${day}T090000`, ...lines);
const take = (...lines) => importText(vcalendar(...lines));

const dateOn = async (date) =>
  (await loadOccurrences(`2027-01-${date}`, `2027-01-${date}`, device.zone))[0];
const editOn = async (date, scope, fields) =>
  edit((await dateOn(date)).event.id, `2027-01-${date}`, scope, fields);
const removeOn = async (date, scope) =>
  remove((await dateOn(date)).event.id, `2027-01-${date}`, scope);
const january = async (end = 10) =>
  (await shown('2027-01-01', '2027-01-31')).map((line) => line.slice(8, end)).join(', ');
const forget = async () => storeRows({ ...(await storedRows()), importedMeetings: [] });

describe('what the file removes', () => {
  test.each([
    ['a cancellation', ['METHOD:CANCEL', sync()], 'cancelled', '04'],
    ['a cancelled series', [weekly('STATUS:CANCELLED')], 'cancelled', '04'],
    ['an earlier end', [sync('RRULE:FREQ=WEEKLY;COUNT=2')], 'dates', '04, 11'],
    ['a longer interval', [sync('RRULE:FREQ=WEEKLY;INTERVAL=2')], 'dates', '04, 18'],
    [
      'a later start',
      [event('sync', 'Sync', '18T0900', 'RRULE:FREQ=WEEKLY')],
      'dates',
      '04, 18, 25',
    ],
    ['excluded dates', [weekly('EXDATE:20270104T090000,20270118T090000')], 'dates', '04, 11, 25'],
    ['a cancelled date', ['METHOD:CANCEL', dateOf('11', '11T0900')], 'dates', '04, 18, 25'],
    [
      'a cancellation from a date on',
      ['METHOD:CANCEL', sync('RECURRENCE-ID;RANGE=THISANDFUTURE:20270118T090000')],
      'dates',
      '04, 11',
    ],
  ])('%s is named, spares the past, and can be declined', async (_, lines, reason, dates) => {
    await take(weekly());
    const before = await storedRows();
    const { removals, leftOut } = await take(...lines);
    expect([byReason(removals), leftOut, await january()]).toEqual([
      { [reason]: ['Sync'] },
      [],
      dates,
    ]);

    await storeRows(before);
    await importText(vcalendar(...lines), { removes: false });
    expect([(await take(...lines)).removals, await january()]).toEqual([[], '04, 11, 18, 25']);
  });

  test('a cancellation also reaches an event of which nothing is remembered', async () => {
    await take(weekly());
    await forget();
    await take('METHOD:CANCEL', dateOf('11', '11T0900'));
    expect(await january()).toBe('04, 18, 25');
    await take('METHOD:CANCEL', sync());
    expect(await january()).toBe('04');
  });

  test('with nothing remembered, Google’s cancelled parts take the user’s split along', async () => {
    const part = (name, start) => event(`a${name}@google.com`, 'Sync', start, 'RRULE:FREQ=WEEKLY');
    await take(part('', '11T0900'));
    await editOn('25', 'following', { title: 'Mine' });
    await forget();
    await take('METHOD:CANCEL', part('', '11T0900'), part('_R20270118T080000', '18T0900'));
    expect(await january()).toBe('');
  });

  const single = (date, ...lines) => event(date, `On ${date}`, `${date}T0900`, ...lines);
  const ALL = ['02', '05', '10', '15', '20', '25', '30'];
  const without = (...dates) =>
    ALL.filter((date) => !dates.includes(date)).map((date) => single(date));

  test.each([
    ['a coming one', without('15'), ['On 15']],
    ['a past one', without('05'), undefined],
    ['one beyond its last date', without('30'), undefined],
    ['most of them', without('05', '10', '15', '20', '25'), undefined],
    [
      'only one that it cannot read',
      [...without('15'), single('15', 'RRULE:FREQ=HOURLY')],
      undefined,
    ],
  ])('a file that lacks %s', async (_, events, gone) => {
    await take(...without());
    expect(byReason((await take(...events)).removals).gone).toEqual(gone);
    expect((await storedRows()).events).toHaveLength(gone ? 6 : 7);
  });

  test('an invitation in between does not take an event out of its calendar', async () => {
    await take(...without());
    await take('METHOD:REQUEST', single('15', 'LOCATION:Hall'));
    expect(byReason((await take(...without('15'))).removals)).toEqual({ gone: ['On 15'] });
  });

  test('an event beyond a file’s last date has gone once a later file spans it', async () => {
    await take(...without());
    await take(...without('30'));
    const { removals } = await take(...without('30'), single('31'));
    expect([byReason(removals), await dateOn('30')]).toEqual([{ gone: ['On 30'] }, undefined]);
  });

  test('an event that the user deleted is named, and comes back only if they say so', async () => {
    await take(...without());
    await removeOn('15', 'all');
    expect(byReason((await take(...without())).deleted)).toEqual({ deleted: ['On 15'] });
    expect(await dateOn('15')).toBeUndefined();
    await importText(vcalendar(...without()), { restores: true });
    expect(await dateOn('15')).toMatchObject({ title: 'On 15' });
  });
});

describe('SEQUENCE', () => {
  test.each([
    ['a series', [event('sync', 'Sync', '04T1000', 'RRULE:FREQ=WEEKLY', 'SEQUENCE:1')], [weekly()]],
    ['a date', [dateOf('11', '12T1000', 'SEQUENCE:2')], [dateOf('11', '13T1000', 'SEQUENCE:1')]],
    ['the series of an updated date', [dateOf('11', '12T1000', 'SEQUENCE:1')], [weekly()]],
    [
      'the series of a cancelled date',
      ['METHOD:CANCEL', dateOf('11', '11T0900', 'SEQUENCE:1')],
      [weekly()],
    ],
    ['a cancelled series', ['METHOD:CANCEL', sync('SEQUENCE:1')], [weekly()]],
  ])('an older copy of %s is left out', async (_, newer, older) => {
    await take(weekly());
    await take(...newer);
    const dates = await january(16);
    for (let count = 0; count < 2; count += 1) {
      expect([byReason((await take(...older)).leftOut), await january(16)]).toEqual([
        { older: ['Sync'] },
        dates,
      ]);
    }
  });

  test('each term of a timetable that numbers from 0 is its own, and is updated apart', async () => {
    const algebra = (...lines) =>
      event('0@default', 'Algebra', '04T0900', 'RRULE:FREQ=WEEKLY;COUNT=2', ...lines);
    const botany = (hour) =>
      event('0@default', 'Botany', `19T${hour}00`, 'RRULE:FREQ=WEEKLY;COUNT=2');
    await take(algebra());
    expect(byReason((await take(botany('10'))).updates)).toEqual({ reused: ['Botany'] });
    await take(botany('11'));
    await take(algebra('EXDATE:20270111T090000'));
    const dates = '04 09:00 – 10:00 Algebra, 19 11:00 – 12:00 Botany, 26 11:00 – 12:00 Botany';
    expect(await january(99)).toBe(dates);

    const text = await exportText();
    expect((await previewText(text)).counts).toMatchObject({ unchanged: 2 });
    await storeRows({});
    await importText(text);
    expect(await january(99)).toBe(dates);
  });

  test('a higher one updates an event, however unlike', async () => {
    await take(sync());
    await take(event('sync', 'Lunch', '12T1200', 'SEQUENCE:1'));
    expect(await january(99)).toBe('12 12:00 – 13:00 Lunch');
  });

  test('it rises with each change that is sent, and the receiver follows', async () => {
    await take(weekly());
    const [files, dates] = [[], []];
    for (const change of [
      () => {},
      () => removeOn('11', 'one'),
      () => editOn('18', 'following', { startMinute: 600 }),
      () => editOn('04', 'one', { title: 'Kick-off' }),
      () => removeOn('18', 'following'),
    ]) {
      await change();
      files.push(textOfFile(await exportEvent(await dateOn('04'), 'all', () => {})));
      dates.push(await january(99));
    }
    expect(files.map((text) => /SEQUENCE:(\d+)/.exec(text)[1])).toEqual(['0', '1', '2', '3', '4']);
    await storeRows({});
    for (const [index, text] of files.entries()) {
      expect([(await importText(text)).conflicts, await january(99)]).toEqual([[], dates[index]]);
    }
    expect(byReason((await importText(files[1])).leftOut)).toHaveProperty('older');
  });
});

describe('what the user changed', () => {
  test('their own export does not pass for what the calendar last said', async () => {
    await take(weekly());
    await editOn('11', 'all', { title: 'Mine' });
    await importText(await exportText());
    await take(weekly('LOCATION:Hall'));
    expect(await dateOn('11')).toMatchObject({ title: 'Mine', event: { location: 'Hall' } });
  });

  test('a conflict of times says what each side has', async () => {
    await take(weekly());
    await editOn('11', 'one', { startMinute: 600 });
    const { conflicts } = await take(weekly(), dateOf('11', '12T1400'));
    expect(conflicts[0].items[0].fields).toEqual([
      {
        field: 'time',
        days: ['2027-01-11'],
        mine: 'Mon 11 Jan 2027, 10:00 – 11:00',
        theirs: 'Tue 12 Jan 2027, 14:00 – 15:00',
      },
    ]);
  });

  test('a series that they ended does not start again with the file’s further dates', async () => {
    await take(sync('RRULE:FREQ=WEEKLY;COUNT=3'));
    await removeOn('18', 'following');
    expect([byReason((await take(weekly())).conflicts), await january()]).toEqual([
      { both: ['Sync'] },
      '04, 11',
    ]);
  });

  test.each([
    [false, '05, 12, 19'],
    [true, '06, 13, 20'],
  ])(
    'a series that both moved has the days of one of them (taking the file’s: %s)',
    async (takesFile, dates) => {
      await take(sync('RRULE:FREQ=WEEKLY;COUNT=3'));
      await editOn('04', 'all', { startDay: '2027-01-05' });
      await importText(vcalendar(event('sync', 'Sync', '06T0900', 'RRULE:FREQ=WEEKLY;COUNT=3')), {
        takesFile,
      });
      expect(await january()).toBe(dates);
    },
  );

  test('their reminders, tags and category stay, and the chosen category goes to new events', async () => {
    const category = (id) => ({ id, name: id, color: '#039BE5', scope: 'event' });
    await storeRows({
      categories: ['own', 'chosen'].map(category),
      tags: [{ id: 'trip', name: 'Trip' }],
    });
    await take(sync(valarm(':-PT5M')));
    await editOn('04', 'all', { reminderOffsets: [5, 180], tagIds: ['trip'], categoryId: 'own' });
    const file = vcalendar(
      sync(valarm(':-PT30M'), 'CATEGORIES:Air'),
      event('new', 'New', '20T0900'),
    );
    await importText(file, { categoryId: 'chosen', takesFile: true });
    const { events, reminders, eventTags } = await storedRows();
    expect(events.map(({ categoryId }) => categoryId)).toEqual(['own', 'chosen']);
    expect(reminders.map(({ offsetMinutes }) => offsetMinutes).sort()).toEqual([180, 30, 5]);
    expect(eventTags).toHaveLength(2);
  });

  test('each of an event’s two rules is merged with its own', async () => {
    const rules = ['RRULE:FREQ=WEEKLY;COUNT=2', 'RRULE:FREQ=MONTHLY;BYMONTHDAY=4,13,27'];
    await take(sync(...rules));
    await removeOn('13', 'one');
    const { conflicts } = await take(event('sync', 'Review', '04T0900', ...rules));
    expect([conflicts, (await january(99)).replaceAll(' 09:00 – 10:00', '')]).toEqual([
      [],
      '04 Review, 11 Review, 27 Review',
    ]);
  });
});

import {
  byReason,
  exportText,
  importText,
  previewText,
  textOfFile,
} from '../../../test/calendarFile';
import { valarm, vcalendar, vevent } from '../../../test/data/calendarText';
import { noteRow } from '../../../test/data/rows';
import { edit, remove, settled } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { system } from '../../../test/fakes/notifeeNative';
import { pending } from '../../../test/reminding';
import { storeRows, storedRows } from '../../../test/store';
import { january, storeSeries } from '../../../test/weeklySync';
import { linkNote } from '../notes/links';
import { targetOf } from '../occurrences/find';
import { loadOccurrences } from '../occurrences/load';
import { exportEvent } from '.';

const sync = (start, ...lines) =>
  vevent('UID:sync', 'SUMMARY:Sync', `DTSTART:202701${start}00`, 'DURATION:PT1H', ...lines);
const MONDAYS = vcalendar(sync('04T0900', 'RRULE:FREQ=WEEKLY;COUNT=3'));
const dateOn = async (day) => (await loadOccurrences(day, day, device.zone))[0];
const idOn = async (day) => (await dateOn(day)).event.id;
const links = async () => (await storedRows()).noteEventLinks;

async function importWithNote(file, day) {
  await storeRows({ notes: [noteRow('minutes')] });
  await importText(file);
  await linkNote('minutes', targetOf(await dateOn(day)));
}

test('a series that was split here, and lost its first part, is found again', async () => {
  await importWithNote(MONDAYS, '2027-01-18');
  const first = await idOn('2027-01-04');
  await edit(first, '2027-01-11', 'following', { startMinute: 600, reminderOffsets: [30] });
  await remove(first, '2027-01-04', 'one');

  expect(await importText(MONDAYS)).toMatchObject({ counts: { unchanged: 1 }, updates: [] });
  expect(await importText(MONDAYS.replace('Sync', 'Review'))).toMatchObject({
    counts: { changed: 1 },
    conflicts: [],
  });
  expect(await january()).toEqual([
    '2027-01-11 10:00 – 11:00 Review',
    '2027-01-18 10:00 – 11:00 Review',
  ]);
  expect(await links()).toMatchObject([{ occurrenceStart: '2027-01-18T10:00:00+01:00' }]);
  expect((await storedRows()).reminders).toMatchObject([{ offsetMinutes: 30 }]);
});

test('a note whose date is gone links to the series, as the preview says', async () => {
  await importWithNote(MONDAYS, '2027-01-11');
  const { updates, removals } = await importText(
    vcalendar(sync('04T0900', 'RRULE:FREQ=WEEKLY;INTERVAL=2')),
  );
  expect([byReason(updates), byReason(removals)]).toEqual([
    { undated: ['Sync'] },
    { dates: ['Sync'] },
  ]);
  expect(await links()).toMatchObject([
    { eventId: await idOn('2027-01-04'), occurrenceStart: null },
  ]);
});

test('a single event that moved takes its note along', async () => {
  await importWithNote(vcalendar(sync('04T0900')), '2027-01-04');
  expect(byReason((await importText(vcalendar(sync('20T1000')))).updates)).toEqual({
    changed: ['Sync'],
  });
  expect(await january()).toEqual(['2027-01-20 10:00 – 11:00 Sync']);
  expect(await links()).toMatchObject([{ eventId: await idOn('2027-01-20') }]);
});

test('two extra dates on one day each keep their own notes', async () => {
  const file = vcalendar(sync('04T0900', 'RDATE:20270111T090000,20270111T150000'));
  await importWithNote(file, '2027-01-11');
  const before = await links();
  await importText(file.replace('Sync', 'Review'));
  expect([await links(), (await january()).length]).toEqual([before, 3]);
});

test('a file with one edited date changes that date alone', async () => {
  await importWithNote(MONDAYS, '2027-01-11');
  const before = await links();
  await importText(vcalendar(sync('12T1400', 'RECURRENCE-ID:20270111T080000Z')));
  expect(await january()).toEqual([
    '2027-01-04 09:00 – 10:00 Sync',
    '2027-01-12 14:00 – 15:00 Sync',
    '2027-01-18 09:00 – 10:00 Sync',
  ]);
  expect(await links()).toEqual(before);
});

test('lone dates add up, and give way to their series with their notes', async () => {
  await importWithNote(vcalendar(sync('18T1400', 'RECURRENCE-ID:20270111T090000')), '2027-01-18');
  await importText(vcalendar(sync('18T0900', 'RECURRENCE-ID:20270118T090000')));
  await importText(await exportText());
  expect(await january()).toHaveLength(2);
  await importText(MONDAYS);
  expect(await january()).toHaveLength(3);
  expect(await links()).toMatchObject([{ occurrenceStart: '2027-01-11T09:00:00+01:00' }]);
});

test('a shared date comes back, even in the receiver’s export, and doubles or removes nothing', async () => {
  await storeSeries();
  const before = await storedRows();
  const shared = textOfFile(await exportEvent(await dateOn('2027-01-11'), 'one', () => {}));
  expect(shared).not.toMatch(/minutes|RECURRENCE-ID|FREQ=WEEKLY/);
  await storeRows({});
  await importText(shared);
  expect(await january()).toEqual(['2027-01-11 09:00 – 10:00 sync']);
  for (const text of [shared, await exportText()]) {
    await storeSeries();
    await importText(text);
    expect(await storedRows()).toEqual(before);
  }
});

test('events with no UID are known again', async () => {
  const file = vcalendar(vevent('DTSTART:20270104'), vevent('DTSTART:20270105'));
  await importText(file);
  expect(await previewText(file)).toMatchObject({ count: 2, counts: { unchanged: 2 } });
});

test('Undo takes back new events, updates, tags and alarms', async () => {
  system.permission = 'granted';
  await importWithNote(MONDAYS, '2027-01-11');
  const before = await storedRows();
  const { undo } = await importText(
    vcalendar(sync('20T1000', 'CATEGORIES:New', valarm(':-PT5M')), vevent('DTSTART:20270105')),
  );
  expect(pending()).toHaveLength(1);
  await settled(undo());
  expect([await storedRows(), pending()]).toEqual([before, []]);
});

test('the preview names a changed series once, however many dates are edited', async () => {
  const guest = 'ATTENDEE:mailto:me@example.com';
  const { changed } = await previewText(
    vcalendar(
      sync('04T0900', 'RRULE:FREQ=WEEKLY', guest),
      sync('12T0900', 'RECURRENCE-ID:20270111T090000', guest),
    ),
  );
  expect(byReason(changed)).toEqual({ guests: ['Sync'] });
});

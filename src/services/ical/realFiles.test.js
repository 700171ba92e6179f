import { byReason, exportText, importText, previewText } from '../../../test/calendarFile';
import { valarm, vcalendar, vevent } from '../../../test/data/calendarText';
import { shown } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { storedRows } from '../../../test/store';
import { addDays } from '../../utils/days';
import { loadOccurrences } from '../occurrences/load';
import { MAX_EXTRA_DATES } from './read/copies';

const january = () => shown('2027-01-01', '2027-01-31');
const fromOutlook = (text) => text.replace('-//Tests//EN', 'Microsoft Exchange Server 2010');

describe('an edited date', () => {
  const SERIES = vevent(
    'UID:a',
    'SUMMARY:Sync',
    'LOCATION:Room 1',
    'DTSTART:20270111T090000',
    'DURATION:PT2H',
    'RRULE:FREQ=WEEKLY;COUNT=2',
    valarm(':-PT5M'),
  );
  const moved = (...lines) =>
    vevent('UID:a', 'RECURRENCE-ID:20270118T090000', 'DTSTART:20270119T150000', ...lines);
  const INHERITED = { endMinute: 17 * 60, event: { location: 'Room 1' } };

  test.each([
    ['with no title', [vcalendar(SERIES, moved())], { title: 'Sync', ...INHERITED }],
    [
      'with no title, in a later file',
      [vcalendar(SERIES), vcalendar(moved())],
      { title: 'Sync', ...INHERITED },
    ],
    [
      'from Exchange',
      [fromOutlook(vcalendar(SERIES, moved('SUMMARY:Late')))],
      { title: 'Late', ...INHERITED },
    ],
    [
      'from Exchange, with its room cleared',
      [fromOutlook(vcalendar(SERIES, moved('LOCATION:')))],
      { event: { location: '' } },
    ],
    [
      'from elsewhere',
      [vcalendar(SERIES, moved('SUMMARY:Late'))],
      { event: { location: '', reminderOffsets: [] } },
    ],
  ])('%s takes the right fields from its series', async (_, files, expected) => {
    for (const file of files) await importText(file);
    expect(await loadOccurrences('2027-01-18', '2027-01-19', device.zone)).toMatchObject([
      expected,
    ]);
  });

  test.each([':20270117T230000Z', ':20270118T000000Z', ';VALUE=DATE:20270118'])(
    'can be named as %s',
    async (name) => {
      await importText(
        vcalendar(SERIES, vevent('UID:a', `RECURRENCE-ID${name}`, 'DTSTART:20270119T150000')),
      );
      expect(await january()).toEqual([
        '2027-01-11 09:00 – 11:00 Sync',
        '2027-01-19 15:00 – 17:00 Sync',
      ]);
    },
  );
});

test.each([
  '2027-01-11T09:00:00',
  '2027-01-11T09:00',
  '2027-01-11 09:00:00',
  '20270111T09:00:00',
  '2027-01-11T08:00:00.000Z',
  '2027-01-11T03:00:00-05:00',
  '20270111T133000+0530',
])('a time that is written as %s is read', async (start) => {
  await importText(vcalendar(vevent('SUMMARY:Train', `DTSTART:${start}`, 'DURATION:PT1H')));
  expect(await january()).toEqual(['2027-01-11 09:00 – 10:00 Train']);
});

test('so are the end, the rule and the excluded dates of a series', async () => {
  const lines = [
    'DTSTART;TZID="(UTC+01:00) Amsterdam, Berlin":2027-01-04T09:00:00',
    'DTEND:2027-01-04T10:00:00',
  ];
  const repeat = ['RRULE:FREQ=WEEKLY;UNTIL=2027-01-19', 'EXDATE:2027-01-11T09:00:00'];
  await importText(vcalendar(vevent('SUMMARY:Train', lines, repeat)));
  expect(await january()).toEqual(
    ['04', '18'].map((date) => `2027-01-${date} 09:00 – 10:00 Train`),
  );
});

test('an impossible time with an offset is left out', async () => {
  const { leftOut } = await previewText(
    vcalendar(vevent('SUMMARY:Train', 'DTSTART:2027-13-01T09:00:00+01:00')),
  );
  expect(byReason(leftOut)).toEqual({ broken: ['Train'] });
});

test('a UID with a control character is known again, in an export too', async () => {
  const file = vcalendar(
    ...['\x01', '\x02', '\0'].map((mark) => vevent(`UID:a${mark}b`, 'DTSTART:20270111')),
  );
  await importText(file);
  const text = await exportText();
  expect(text).not.toMatch(/[\0-\x02]/);
  for (const again of [file, text])
    expect((await previewText(again)).counts).toMatchObject({ new: 0, unchanged: 3 });
});

test('extra dates that would cost too much are left out by name', async () => {
  const withExtras = (title, count, description) =>
    vevent(
      `UID:${title}`,
      `SUMMARY:${title}`,
      `DESCRIPTION:${description}`,
      'DTSTART:20270101',
      `RDATE:${Array.from({ length: count }, (_, index) => addDays('2027-01-02', index).replaceAll('-', ''))}`,
    );
  const { leftOut } = await importText(
    vcalendar(
      withExtras('Many', MAX_EXTRA_DATES + 1, ''),
      withExtras('Wordy', 300, 'x'.repeat(100_000)),
      withExtras('Fine', 200, 'Agenda'),
    ),
  );
  expect([byReason(leftOut), (await storedRows()).events.length]).toEqual([
    { extraDates: ['Many', 'Wordy'] },
    201,
  ]);
});

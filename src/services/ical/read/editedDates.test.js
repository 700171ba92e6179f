import { importText } from '../../../../test/calendarFile';
import { vcalendar, vevent } from '../../../../test/data/calendarText';
import { shown } from '../../../../test/edit';

const TWICE = 'RRULE:FREQ=WEEKLY;COUNT=2';
const take = (...lines) => importText(vcalendar(...lines));
const january = () => shown('2027-01-01', '2027-01-31');

test('a moved date of Outlook’s whole days stays all-day without its mark', async () => {
  const days = (from, to) => [`DTSTART:202701${from}T000000`, `DTEND:202701${to}T000000`];
  await take(
    vevent('UID:a', 'SUMMARY:Off', ...days(11, 12), TWICE, 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'),
    vevent('UID:a', 'RECURRENCE-ID:20270118T000000', ...days(19, 20)),
  );
  expect(await january()).toEqual(['2027-01-11 All day Off', '2027-01-19 All day Off']);
});

test.each([
  ['of a series at 00:30', '0030', ['DTSTART:20270118T150000'], '15:00 – 16:00'],
  ['with no start of its own', '0900', ['LOCATION:Hall'], '09:00 – 10:00'],
  ['with a space before its start', '0900', ['DTSTART: 20270118T150000'], '15:00 – 16:00'],
])('a date that is named by its midnight, %s, comes once', async (_, start, lines, times) => {
  await take(
    vevent('UID:sync', 'SUMMARY:Sync', `DTSTART:20270111T${start}00`, 'DURATION:PT1H', TWICE),
    vevent('UID:sync', 'RECURRENCE-ID:20270118T000000', ...lines),
  );
  expect((await january()).slice(1)).toEqual([`2027-01-18 ${times} Sync`]);
});

import { byReason, exportText, importText, shownDates } from '../../../test/calendarFile';
import { vcalendar, vevent, vtimezone } from '../../../test/data/calendarText';
import { storedRows } from '../../../test/store';

const sync = (...lines) => vevent('UID:sync', ...lines, 'SUMMARY:Sync');
const berlin = (name, time) => `${name};TZID=Europe/Berlin:2027${time}00`;
const mondays = (...lines) =>
  sync(berlin('DTSTART', '0104T0900'), 'RRULE:FREQ=WEEKLY;COUNT=3', ...lines);
const moved = (from, to, ...lines) =>
  sync(berlin('RECURRENCE-ID', from), berlin('DTSTART', to), ...lines);
const EUROPE = [
  ['+0100', 10, '-1SU', '03'],
  ['+0200', 3, '-1SU', '02'],
];
const AMERICA = [
  ['-0500', 11, '1SU', '02'],
  ['-0400', 3, '2SU', '02'],
];

test.each([
  [
    'an empty rule, and a date that does not say that it is one',
    [sync('DTSTART:20270104', 'RRULE:', 'EXDATE:')],
    '01-04',
  ],
  [
    'a rule with spaces and small letters',
    [sync('DTSTART:20270104', 'RRULE:freq=weekly;count=3;BYDAY=MO, TU;')],
    '01-04 01-05 01-11',
  ],
  [
    'a rule that repeats its own time',
    [sync(berlin('DTSTART', '0104T0930'), 'RRULE:FREQ=DAILY;COUNT=2;BYHOUR=9;BYMINUTE=30')],
    '01-04T09:30 01-05T09:30',
  ],
  [
    'a count of -1',
    [sync('DTSTART:20270104', 'RRULE:FREQ=DAILY;COUNT=-1;UNTIL=20270105')],
    '01-04 01-05',
  ],
  [
    'a count and a later end',
    [sync('DTSTART:20270104', 'RRULE:FREQ=DAILY;COUNT=2;UNTIL=20270110')],
    '01-04 01-05',
  ],
  [
    'an end in 9999',
    [sync(berlin('DTSTART', '0104T0900'), 'RRULE:FREQ=MONTHLY;INTERVAL=6;UNTIL=99991231T235959Z')],
    '01-04T09:00 07-04T09:00',
  ],
  [
    'an end with no time',
    [sync(berlin('DTSTART', '0104T0900'), 'RRULE:FREQ=DAILY;UNTIL=20270105')],
    '01-04T09:00 01-05T09:00',
  ],
  [
    'an end one second before a start',
    [sync('DTSTART:20270104T080030Z', 'RRULE:FREQ=DAILY;UNTIL=20270105T080029Z')],
    '01-04T09:00',
  ],
  [
    'local midnights on an all-day series',
    [
      vtimezone('W. Europe Standard Time', ...EUROPE),
      sync(
        'DTSTART;VALUE=DATE:20270104',
        'RRULE:FREQ=DAILY;UNTIL=20270106T230000Z',
        'EXDATE:20270104T230000Z',
      ),
      sync('RECURRENCE-ID;TZID=Elsewhere:20270106T000000', 'DTSTART;VALUE=DATE:20270120'),
    ],
    '01-04 01-07 01-20',
  ],
  [
    'a birthday of unknown year',
    [sync('DTSTART;VALUE=DATE:16040315', 'RRULE:FREQ=YEARLY')],
    '03-15',
  ],
  [
    'two rules that share dates',
    [mondays('RRULE:FREQ=MONTHLY;BYDAY=2MO;COUNT=2')],
    '01-04T09:00 01-11T09:00 01-18T09:00 02-08T09:00',
  ],
  [
    'an EXDATE by day, and one at a time that the series lacks',
    [mondays('EXDATE;VALUE=DATE:20270104', berlin('EXDATE', '0111T1000'))],
    '01-11T09:00 01-18T09:00',
  ],
  [
    'RDATEs that are in the rule, beside it, excluded and moved',
    [
      mondays(
        ...['0111T0900', '0111T1500', '0201T0900', '0202T0900'].map((at) => berlin('RDATE', at)),
        berlin('EXDATE', '0201T0900'),
      ),
      moved('0202T0900', '0203T1000'),
    ],
    '01-04T09:00 01-11T09:00 01-11T15:00 01-18T09:00 02-03T10:00',
  ],
  [
    'an edit of an excluded date',
    [mondays(berlin('EXDATE', '0111T0900')), moved('0111T0900', '0112T0900')],
    '01-04T09:00 01-18T09:00',
  ],
  [
    'the higher SEQUENCE of a series and of a date',
    [
      sync(berlin('DTSTART', '0301T0900')),
      mondays('SEQUENCE:1'),
      moved('0111T0900', '0112T0900', 'SEQUENCE:1'),
      moved('0111T0900', '0113T0900', 'SEQUENCE:2'),
    ],
    '01-04T09:00 01-13T09:00 01-18T09:00',
  ],
  [
    'one UID on several events',
    [sync('DTSTART:20270104'), sync('DTSTART:20270105'), sync('DTSTART:20270105')],
    '01-04 01-05',
  ],
  [
    'an edit of this and future dates',
    [
      mondays(),
      sync('RECURRENCE-ID;RANGE=THISANDFUTURE:20270111T080000Z', berlin('DTSTART', '0112T1400')),
    ],
    '01-04T09:00 01-12T14:00 01-19T14:00',
  ],
  [
    'a series that starts in a skipped hour',
    [sync(berlin('DTSTART', '0328T0230'), 'RRULE:FREQ=DAILY;COUNT=2')],
    '03-28T03:30 03-29T02:30',
  ],
  ['a time that says it is a date', [sync('DTSTART;VALUE=DATE:20270104T120000')], '01-04T12:00'],
  ['a date with a midnight', [sync('DTSTART;VALUE=DATE:20270104T000000')], '01-04'],
])('the starts for %s', async (_, components, expected) => {
  await importText(vcalendar(...components));
  const dates = await shownDates('2027-01-01', '2027-12-31');
  expect(dates.map(({ start }) => start.slice(5, 16)).join(' ')).toBe(expected);
});

test.each([
  [[berlin('DTSTART', '0327T0900'), 'DURATION:P1D'], '2027-03-28T09:00:00+02:00'],
  [[berlin('DTSTART', '0327T0900'), 'DURATION:PT24H'], '2027-03-28T10:00:00+02:00'],
  [
    [berlin('DTSTART', '0104T0900'), 'DTEND;TZID=America/New_York:20270104T120059'],
    '2027-01-04T18:00:00+01:00',
  ],
  [
    [berlin('DTSTART', '0104T0900'), 'RDATE;VALUE=PERIOD:20270105T080000Z/PT3H'],
    '2027-01-05T12:00:00+01:00',
  ],
  [['DTSTART;VALUE=DATE:20270104', 'DTEND;VALUE=DATE:20270104'], '2027-01-04'],
  [['DTSTART;VALUE=DATE:20270104', 'DURATION:P1W'], '2027-01-10'],
])('%j ends at %s', async (lines, end) => {
  await importText(vcalendar(sync(...lines)));
  expect((await shownDates('2027-01-01', '2027-12-31')).at(-1).end).toBe(end);
});

test.each([
  ['Asia/Tokyo', AMERICA, 'Asia/Tokyo'],
  ['/mozilla.org/20050126_1/America/Denver', null, 'America/Denver'],
  ['Pacific Standard Time', null, 'America/Los_Angeles'],
  ['(UTC-05:00) Eastern Time (US & Canada)', null, 'America/New_York'],
  ['(GMT+10:00) Canberra, Melbourne, Sydney', null, 'Australia/Sydney'],
  ['Customized Time Zone', AMERICA, 'America/New_York'],
  ['Brussels, Madrid, Paris', EUROPE, 'Europe/Paris'],
  ['Europe/lisbon', null, 'Europe/Lisbon'],
  ['Europe/lisbon', EUROPE, 'Europe/Berlin'],
  ['BST', null, undefined],
])('the zone %s with the rules %j is %s', async (tzid, rules, zone) => {
  const event = sync(`DTSTART;TZID="${tzid}":20270104T090000`, 'RRULE:FREQ=DAILY');
  const { leftOut } = await importText(vcalendar(event, rules ? vtimezone(tzid, ...rules) : []));
  expect((await storedRows()).events[0]?.timeZone).toBe(zone);
  expect(byReason(leftOut)).toEqual(zone ? {} : { zone: ['Sync'] });
});

test('a single event keeps the offset of a VTIMEZONE that no real zone has', async () => {
  const zone = vtimezone('Odd', ['+0110', 10, '-1SU', '03'], ['+0210', 3, '-1SU', '02']);
  await importText(vcalendar(zone, sync('DTSTART;TZID=Odd:20270601T090000')));
  expect(await shownDates('2027-06-01', '2027-06-01')).toMatchObject([
    { start: '2027-06-01T08:50:00+02:00' },
  ]);
});

test('a start that the rule would not give comes on top of its count, through an export too', async () => {
  const starts = async () =>
    (await shownDates('2027-01-01', '2027-03-01')).map(({ start }) => start.slice(5));
  await importText(vcalendar(sync('DTSTART:20270104', 'RRULE:FREQ=WEEKLY;BYDAY=TU;COUNT=2')));
  expect(await starts()).toEqual(['01-04', '01-05', '01-12']);
  await importText(await exportText());
  expect(await starts()).toEqual(['01-04', '01-05', '01-12']);
});

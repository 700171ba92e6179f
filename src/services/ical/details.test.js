import { byReason, importText } from '../../../test/calendarFile';
import { valarm, vcalendar, vevent } from '../../../test/data/calendarText';
import { storeRows, storedRows } from '../../../test/store';
import { readableText } from './read/htmlText';

const TIMED = ['DTSTART:20270201T090000Z', 'DTEND:20270201T100000Z'];
const ALL_DAY = ['DTSTART;VALUE=DATE:20270201'];
const named = (title, ...lines) => vevent(`UID:${title}`, `SUMMARY:${title}`, ...lines);

test('text, a link and categories arrive, and a tag that exists is used again', async () => {
  await storeRows({ tags: [{ id: 'work', name: 'Work' }] });
  const lines = [
    'LOCATION:Town hall\\nMain Street 1',
    'DESCRIPTION:One\\, two',
    'URL:https://example.com/a',
    'CATEGORIES:WORK,Trips',
    'CATEGORIES:trips,http://schemas.google.com/g/2005#event',
  ];
  await importText(vcalendar(vevent(TIMED, lines)));
  const { events, tags, eventTags } = await storedRows();
  expect(events).toMatchObject([
    {
      title: 'Untitled event',
      location: 'Town hall, Main Street 1',
      description: 'One, two\n\nhttps://example.com/a',
    },
  ]);
  expect(tags.map(({ name }) => name)).toEqual(['Work', 'Trips']);
  expect(eventTags.map(({ tagId }) => tagId)).toEqual(tags.map(({ id }) => id));
});

test.each([
  [
    '<b>Plan</b><br>\nA &amp; B\nC<ol><li>One</li><li><p>Two</p></li></ol>',
    'Plan\nA & B\nC\n1. One\n2. Two',
  ],
  [
    '<style>p {}</style><p>Long\n line</p><p><a href="https://example.com">Join</a></p>',
    'Long line\n\nJoin (https://example.com)',
  ],
  [
    '<a href="https://example.com">https://example.com</a> or <me@example.com>',
    'https://example.com or <me@example.com>',
  ],
  [
    '<a href="https://www.google.com/url?q=https://example.com/?a%3D1&amp;sa=D">Board</a>',
    'Board (https://example.com/?a=1)',
  ],
  ['<table><tr><td>PIN</td><td>12</td></tr></table><ul><li>Bring ID</ul>', 'PIN\n12\n• Bring ID'],
  [
    'Join<https://example.com>  if a < b &amp; <b>',
    'Join<https://example.com>  if a < b &amp; <b>',
  ],
])('the description %j reads %j', (written, text) => expect(readableText(written)).toBe(text));

test.each([
  [TIMED, [':-PT15M', ':-P0DT0H15M0S', ':PT0S', ':-P1W'], [15, 0, 10080], 0],
  [TIMED, [';RELATED=END:-PT90M', ';VALUE=DATE-TIME:20270201T070000Z'], [30, 120], 0],
  [TIMED, [':PT5M', ':-P400D', ':soon'], [], 1],
  [ALL_DAY, [':PT9H', ':-PT15H', ':-PT10M'], [0, 1440, 550], 0],
])('on %j the alarms %j become %j', async (times, triggers, offsets, notices) => {
  const silent = valarm(';VALUE=DATE-TIME:19760401T005545Z', 'NONE');
  const { changed } = await importText(
    vcalendar(vevent(times, silent, ...triggers.map((each) => valarm(each)))),
  );
  expect((await storedRows()).reminders.map((row) => row.offsetMinutes)).toEqual(offsets);
  expect(changed).toHaveLength(notices);
});

test('the preview names all that is left out or changed, and the rest comes', async () => {
  const { count, span, leftOut, changed } = await importText(
    vcalendar(
      named('Hourly', TIMED, 'RRULE:FREQ=HOURLY'),
      named('Twice a day', TIMED, 'RRULE:FREQ=DAILY;BYHOUR=9,17'),
      named('Week 20', TIMED, 'RRULE:FREQ=YEARLY;BYWEEKNO=20'),
      named('Day 100', TIMED, 'RRULE:FREQ=YEARLY;BYYEARDAY=100'),
      named('No start'),
      named('30 February', 'DTSTART:20270230'),
      named('Month 13', 'DTSTART:20271301T090000Z'),
      named('Hour 25', 'DTSTART:20270101T250000Z'),
      named('Bad rule', TIMED, 'RRULE:FREQ=WEEKLY;BYDAY=XX'),
      named('Misspelt', TIMED, 'RRULE:FREQ=WEEKLY;UNTL=20270301'),
      named('Ended', TIMED, 'RRULE:FREQ=WEEKLY;UNTIL=20270101'),
      named('Old', 'DTSTART:18991231'),
      named('Off', TIMED, 'STATUS:CANCELLED'),
      ['BEGIN:VTODO', 'SUMMARY:Chore', 'END:VTODO'],
      named('📅'.repeat(201), ALL_DAY),
      named('Backwards', 'DTSTART:20270305T100000', 'DTEND:20270305T090000'),
      named('Stray', TIMED, 'a line with no name', 'ATTENDEE:mailto:team@example.com'),
    ),
  );
  expect(byReason(leftOut)).toEqual({
    rule: ['Hourly', 'Twice a day', 'Week 20', 'Day 100'],
    broken: ['No start', '30 February', 'Month 13', 'Hour 25', 'Bad rule', 'Misspelt'],
    noDates: ['Ended'],
    range: ['Old'],
    cancelled: ['Off'],
    task: ['Chore'],
  });
  expect(byReason(changed)).toEqual({
    title: ['📅'.repeat(200)],
    swapped: ['Backwards'],
    lines: ['Stray'],
    guests: ['Stray'],
  });
  expect([count, span]).toEqual([3, { firstDay: '2027-02-01', lastDay: '2027-03-05' }]);
  expect((await storedRows()).events).toHaveLength(3);
});

test('the category goes to all, and the default reminder to upcoming events with none', async () => {
  await storeRows({ categories: [{ id: 'work', name: 'Work', color: '#039be5', scope: 'event' }] });
  const file = vcalendar(
    named('Past', 'DTSTART:20260101'),
    named('Yearly', 'DTSTART:20260101', 'RRULE:FREQ=YEARLY'),
    named('Own', TIMED, valarm(':-PT5M')),
  );
  const { counts } = await importText(file, { categoryId: 'work', reminder: 0 });
  const { events, reminders } = await storedRows();
  const offsetsOf = ({ id }) =>
    reminders.filter((row) => row.eventId === id).map((row) => row.offsetMinutes);
  expect(counts.unreminded).toBe(1);
  expect(events.map((event) => [event.categoryId, ...offsetsOf(event)])).toEqual([
    ['work'],
    ['work', 0],
    ['work', 5],
  ]);
});

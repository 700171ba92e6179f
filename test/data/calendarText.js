import { addDays } from '../../src/utils/days';

const block = (name, lines) => [`BEGIN:${name}`, ...lines.flat(), `END:${name}`];

export const vevent = (...lines) => block('VEVENT', lines);
export const valarm = (trigger, action = 'DISPLAY') =>
  block('VALARM', [`ACTION:${action}`, `TRIGGER${trigger}`]);

/** The text of a file, from lines and lists of lines. */
export const vcalendar = (...lines) =>
  `${block('VCALENDAR', ['VERSION:2.0', 'PRODID:-//Tests//EN', ...lines]).join('\r\n')}\r\n`;

/** A zone as Outlook defines it. Each half of its year is `[offset, month, weekday, hour]`. */
export function vtimezone(tzid, winter, summer) {
  const observance = (name, [offset, month, weekday, hour], [before]) =>
    block(name, [
      `DTSTART:16010101T${hour}0000`,
      `TZOFFSETFROM:${before}`,
      `TZOFFSETTO:${offset}`,
      `RRULE:FREQ=YEARLY;BYDAY=${weekday};BYMONTH=${month}`,
    ]);
  return block('VTIMEZONE', [
    `TZID:${tzid}`,
    observance('STANDARD', winter, summer),
    observance('DAYLIGHT', summer, winter),
  ]);
}

const fold = (line) => line.match(/.{1,74}/g).join('\r\n ');
const RULES = [
  'WEEKLY;COUNT=12',
  'WEEKLY;INTERVAL=2;UNTIL=20271231T225959Z',
  'WEEKLY',
  'DAILY;COUNT=40',
];
const AGENDA =
  'Go through last week’s actions\\, then the budget.\\nBring the figures for the quarter.';
const HTML_AGENDA =
  '<b>Agenda</b><br><ul><li>Last week’s actions</li><li>Budget &amp\\; figures</li></ul><a href="https://example.com/join">Join</a>';

export function workEvent(index) {
  // Of every 20, the first repeats and the second is an edited date of it.
  const kind = index % 20;
  const number = kind === 1 ? index - 1 : index;
  const on = (days) => addDays('2017-01-01', ((number * 37) % 3650) + days).replaceAll('-', '');
  const local = (name, days, time) => `${name};TZID=Europe/Berlin:${on(days)}T${time}00`;
  const schedule = [
    [
      local('DTSTART', 0, '0900'),
      local('DTEND', 0, '0930'),
      `RRULE:FREQ=${RULES[(number / 20) % 4]}`,
      local('EXDATE', 28, '0900'),
    ],
    [local('DTSTART', 15, '1400'), local('DTEND', 15, '1430'), local('RECURRENCE-ID', 14, '0900')],
    [`DTSTART;VALUE=DATE:${on(0)}`, `DTEND;VALUE=DATE:${on(1)}`],
  ][kind] ?? [`DTSTART:${on(0)}T1${index % 8}0000Z`, `DTEND:${on(0)}T1${index % 8}4500Z`];
  return vevent(
    schedule,
    'DTSTAMP:20270106T110000Z',
    `UID:event-${number}@example.com`,
    index % 3
      ? []
      : fold(
          'ATTENDEE;CUTYPE=INDIVIDUAL;ROLE=REQ-PARTICIPANT;PARTSTAT=ACCEPTED;CN=Team:mailto:team@example.com',
        ),
    'CREATED:20161201T080000Z',
    fold(`DESCRIPTION:${index % 10 === 5 ? HTML_AGENDA : AGENDA}`),
    'LAST-MODIFIED:20161202T080000Z',
    `LOCATION:Room ${index % 9}`,
    'SEQUENCE:0',
    'STATUS:CONFIRMED',
    `SUMMARY:Meeting ${number}`,
    'TRANSP:OPAQUE',
    index % 4 ? [] : valarm(':-P0DT0H10M0S'),
  );
}

/** Ten years of a work calendar with `count` VEVENTs, in the form that Google Calendar exports. */
export const workCalendar = (count) =>
  vcalendar(
    'X-WR-TIMEZONE:Europe/Berlin',
    Array.from({ length: count }, (_, index) => workEvent(index)).flat(),
  );

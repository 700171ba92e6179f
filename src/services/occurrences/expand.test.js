import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { eventRow } from '../../../test/data/rows';
import { faults } from '../../../test/fakes/faults';
import { storeRows } from '../../../test/store';
import { RECURRENCES } from '../../constants/events';
import { readCandidates } from '../db/candidates';
import { read } from '../db/connection';
import { expandEvents } from './expand';
import { findNearestOccurrence } from './find';
import { loadOccurrences } from './load';
import { originalDayOf, originalStartOf } from './series';

// Half-hour shifts, changes at and just before midnight, a two-hour shift, and both far edges.
const ZONES = [
  'UTC',
  'Europe/Berlin',
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Australia/Adelaide',
  'Pacific/Chatham',
  'Asia/Kathmandu',
  'America/Santiago',
  'America/Havana',
  'America/Nuuk',
  'Asia/Beirut',
  'Africa/Cairo',
  'Africa/Casablanca',
  'Antarctica/Troll',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const ON_RULE = {
  none: (first, day) => day.equals(first),
  daily: () => true,
  weekly: (first, day) => day.dayOfWeek === first.dayOfWeek,
  monthly: (first, day) => day.day === first.day,
  yearly: (first, day) => day.day === first.day && day.month === first.month,
};

const isoOf = (time) => time.toString({ timeZoneName: 'never' });
const minuteIn = (time) => time.hour * 60 + time.minute;

/** Builds the rows, and by plain trial of each day what they must show. It shares no code with the app. */
function buildScenario({
  zone,
  deviceZone,
  year,
  lead,
  length,
  age,
  clock,
  minutes,
  recurrence,
  allDay,
  until,
  exceptionSpecs,
}) {
  const newYear = Temporal.ZonedDateTime.from({ year, month: 1, day: 1, timeZone: zone });
  const spring = newYear.getTimeZoneTransition('next') ?? newYear.add({ months: 2 });
  const change = (length % 2 ? spring.getTimeZoneTransition('next') : null) ?? spring;
  const from = change.toPlainDate().subtract({ days: lead });
  const to = from.add({ days: length });
  const first = from.subtract({ days: age });
  const last = until === null ? null : first.add({ days: age + until + 5 });
  const spanDays = Math.floor(minutes / 1440);
  const startOn = (day, at = clock) =>
    day.toPlainDateTime().add({ minutes: at }).toZonedDateTime(zone);
  const timesOn = (day, at) =>
    allDay
      ? { start: `${day}`, end: `${day.add({ days: spanDays })}` }
      : { start: isoOf(startOn(day, at)), end: isoOf(startOn(day, at).add({ minutes })) };
  fc.pre(allDay || minuteIn(startOn(first)) === clock);

  const isOn = (day) =>
    Temporal.PlainDate.compare(day, first) >= 0 &&
    (recurrence === 'none' || !last || Temporal.PlainDate.compare(day, last) <= 0) &&
    ON_RULE[recurrence](first, day);
  const exceptions = [];
  const expected = [];
  for (let offset = -12; offset <= length + 12; offset += 1) {
    const day = from.add({ days: offset });
    if (!isOn(day)) continue;
    const own = recurrence !== 'none' && exceptionSpecs.find((each) => each.offset === offset);
    const moved = own?.moveBy && timesOn(day.add({ days: own.moveBy }), 600);
    if (own) {
      const kind = moved ? 'modified' : 'cancelled';
      exceptions.push({
        id: `${day}`,
        eventId: 'e',
        originalStart: timesOn(day).start,
        kind,
        overrides: moved || null,
      });
      if (!moved) continue;
    }
    const { start, end } = moved || timesOn(day);
    const local = (iso, milliseconds = 0) =>
      Temporal.Instant.from(iso).add({ milliseconds }).toZonedDateTimeISO(deviceZone);
    const seen = allDay
      ? { firstDay: start, lastDay: end, start: null, end: null, startMinute: 0 }
      : {
          firstDay: `${local(start).toPlainDate()}`,
          lastDay: `${local(end, -1).toPlainDate()}`,
          start: local(start).epochMilliseconds,
          end: local(end).epochMilliseconds,
          startMinute: minuteIn(local(start)),
        };
    if (seen.lastDay >= `${from}` && seen.firstDay <= `${to}`)
      expected.push({ day: `${day}`, ...seen });
  }
  const recurrenceUntil = recurrence === 'none' || !last ? null : `${last}`;
  const event = eventRow('e', '2000-01-01', {
    allDay,
    timeZone: zone,
    recurrence,
    recurrenceUntil,
    ...timesOn(first),
  });
  return { event, exceptions, expected, from: `${from}`, to: `${to}` };
}

const scenarios = fc.record({
  zone: fc.constantFrom(...ZONES),
  deviceZone: fc.constantFrom(...ZONES),
  year: fc.integer({ min: 2016, max: 2040 }),
  lead: fc.nat(6),
  length: fc.nat(12),
  age: fc.oneof(fc.integer({ min: -5, max: 5 }), fc.constantFrom(28, 30, 59, 364, 365, 1459, 3650)),
  clock: fc.oneof(fc.constantFrom(0, 30, 90, 135, 150, 165, 1380, 1410), fc.nat(1439)),
  minutes: fc.oneof(fc.constantFrom(5, 30, 60, 1440), fc.integer({ min: 1, max: 6000 })),
  recurrence: fc.constantFrom('daily', 'daily', ...RECURRENCES),
  allDay: fc.constantFrom(false, false, false, true),
  until: fc.option(fc.nat(12), { freq: 2 }),
  exceptionSpecs: fc.array(
    fc.record({
      offset: fc.integer({ min: -12, max: 12 }),
      moveBy: fc.integer({ min: -9, max: 9 }),
    }),
    { maxLength: 6 },
  ),
});

test('the database and the expansion agree with Temporal around clock changes', async () => {
  let compared = 0;
  await fc.assert(
    fc.asyncProperty(scenarios, async (scenario) => {
      const { event, exceptions, expected, from, to } = buildScenario(scenario);
      await storeRows({ events: [event], eventExceptions: exceptions });
      const found = await loadOccurrences(from, to, scenario.deviceZone);
      expect(found.sort((a, b) => a.day.localeCompare(b.day))).toMatchObject(expected);
      compared += expected.length;
      faults.reset();
    }),
    { seed: 20270106, numRuns: 700 },
  );
  expect(compared).toBeGreaterThan(1000);
});

test('a start pushed past midnight by a clock change keeps its own day', () => {
  const event = eventRow('late', '2027-03-01T23:30', {
    timeZone: 'America/Nuuk',
    recurrence: 'daily',
  });
  expect(originalStartOf(event, '2027-03-27')).toBe('2027-03-28T00:30:00-01:00');
  expect(originalDayOf(event, '2027-03-28T00:30:00-01:00')).toBe('2027-03-27');
  expect(originalDayOf(event, '2027-03-28T23:30:00-01:00')).toBe('2027-03-28');
});

test("a stored time keeps its clock reading when its zone's rules have changed since", () => {
  const event = eventRow('old', '2027-07-01T09:00', {
    start: '2027-07-01T09:00:00+01:00',
    end: '2027-07-01T10:00:00+01:00',
  });
  const [occurrence] = expandEvents(
    { events: [event], exceptions: [] },
    '2027-07-01',
    '2027-07-01',
    'Europe/Berlin',
  );
  expect(occurrence).toMatchObject({ startMinute: 540, endMinute: 600 });
});

test('past events and the old exceptions of a series are not read', async () => {
  const cancelled = (day) => ({
    id: day,
    eventId: 'pill',
    originalStart: day,
    kind: 'cancelled',
    overrides: null,
  });
  await storeRows({
    events: [
      eventRow('pill', '2015-01-01', { recurrence: 'daily' }),
      eventRow('ended', '2015-01-01', { recurrence: 'daily', recurrenceUntil: '2020-01-01' }),
      eventRow('past', '2026-01-06T10:00'),
    ],
    eventExceptions: [cancelled('2016-05-05'), cancelled('2027-01-07')],
  });
  const { events, exceptions } = await read((db) => readCandidates(db, '2027-01-04', '2027-01-10'));
  expect([...events, ...exceptions].map(({ id }) => id)).toEqual(['pill', '2027-01-07']);
});

test.each([
  ['the next', { recurrence: 'weekly' }, '2020-01-03', '2027-01-08'],
  ['the next leap day', { recurrence: 'yearly' }, '2020-02-29', '2028-02-29'],
  [
    'the last of an ended series',
    { recurrence: 'monthly', recurrenceUntil: '2005-03-30' },
    '2004-01-31',
    '2005-01-31',
  ],
  ['the first of a distant series', { recurrence: 'daily' }, '2090-01-01', '2090-01-01'],
])('the nearest occurrence is %s', (_, rule, first, day) => {
  expect(
    findNearestOccurrence(
      { events: [eventRow('e', first, rule)], exceptions: [] },
      '2027-01-06',
      'UTC',
    ).day,
  ).toBe(day);
});

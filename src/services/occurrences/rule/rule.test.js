import { RRule } from 'rrule';
import { Temporal } from 'temporal-polyfill';
import { createRandom } from '../../../../test/data/random';
import { eventRow } from '../../../../test/data/rows';
import { addDays } from '../../../utils/days';
import { expandEvents } from '../expand';
import { findNearestOccurrence } from '../find';
import { WEEKDAY_CODES, describeRule, makeRule, ruleFields, ruleOf, ruleProblem } from '.';

const random = createRandom(process.env.SEED ?? 'rules');
const ZONES = ['UTC', 'Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Niue'];

const some = (make) => [...new Set(Array.from({ length: random.int(1, 3) }, make))];
const placeUpTo = (limit) => random.int(1, limit) * random.pick([1, 1, -1]);

function randomParts() {
  const kind = random.pick(['daily', 'weekly', 'weekly', 'monthly', 'monthly', 'yearly']);
  const parts = {
    kind,
    interval: random.pick([1, 1, 2, 3, 5]),
    weekStart: random.pick(WEEKDAY_CODES),
  };
  if (random.chance(kind === 'yearly' ? 0.6 : 0.15)) parts.byMonth = some(() => random.int(1, 12));
  if (random.chance(0.6)) {
    // rrule wrongly takes "1MO,TU" as days that are both, so the two forms are not mixed here.
    const hasOrdinals = ['monthly', 'yearly'].includes(kind) && random.chance(0.6);
    const weeks = kind === 'yearly' && !parts.byMonth ? 52 : 5;
    parts.byDay = some(() => (hasOrdinals ? placeUpTo(weeks) : '') + random.pick(WEEKDAY_CODES));
  }
  if (kind !== 'weekly' && random.chance(parts.byDay ? 0.1 : 0.5)) {
    parts.byMonthDay = some(() => placeUpTo(31));
  }
  // rrule gives a day twice if two positions name it, so they count from one end.
  if (parts.byDay && random.chance(0.3)) {
    parts.bySetPos = random.chance(0.3) ? [-1] : some(() => random.int(1, 3));
  }
  return parts;
}

const NAMES = { kind: 'FREQ', weekStart: 'WKST' };
const compact = (day) => `${day.replaceAll('-', '')}T000000Z`;

function peerRule({ until, ...parts }, firstDay) {
  const text = Object.entries({ ...parts, ...(until && { until: compact(until) }) })
    .map(([name, value]) => `${NAMES[name] ?? name}=${value}`.toUpperCase())
    .join(';');
  return RRule.fromString(`DTSTART:${compact(firstDay)}\nRRULE:${text}`);
}

const dayOf = (date) => date.toISOString().slice(0, 10);

test('random rules, zones and ranges give the starts that rrule and Temporal give', () => {
  const compared = { rules: 0, starts: 0 };
  for (let run = 0; run < 700; run += 1) {
    const pattern = randomParts();
    const near = addDays('2019-01-01', random.int(0, 3000));
    // rrule looks until the year 9999 for the day of a rule that has none.
    if (ruleProblem(makeRule(pattern, near), near)) continue;
    const limited = { ...pattern, until: addDays(near, 3000) };
    const ours = makeRule(limited, near);
    const probe = eventRow('e', near, ruleFields(ours, near));
    const later = findNearestOccurrence(
      { events: [probe], exceptions: [] },
      addDays(near, 8),
      'UTC',
    );
    if (later.day < addDays(near, 8)) continue;

    const firstDay = later.day;
    const from = addDays(firstDay, random.pick([-3, 20, 400, 2000]));
    const to = addDays(from, random.pick([6, 41, 400, 800]));
    const parts = {
      ...pattern,
      ...random.pick([{}, {}, { count: random.int(1, 40) }, { until: addDays(from, 300) }]),
    };
    // rrule counts the positions of a first week from the start, and not from the week's.
    if (parts.kind === 'weekly' && parts.bySetPos && (parts.count || from < firstDay)) continue;

    const [timeZone, deviceZone] = [random.pick(ZONES), random.pick(ZONES)];
    const clock = random.pick(['00:15', '02:15', '09:00', '23:30']);
    const fields = ruleFields(makeRule(parts, firstDay), firstDay);
    const event = eventRow('e', `${firstDay}T${clock}`, { timeZone, minutes: 1, ...fields });
    const expected = peerRule(parts, firstDay)
      .between(new Date(addDays(from, -2)), new Date(addDays(to, 2)), true)
      .map((date) => Temporal.PlainDateTime.from(`${dayOf(date)}T${clock}`))
      .map((wall) => wall.toZonedDateTime(timeZone).withTimeZone(deviceZone))
      .filter((start) => `${start.toPlainDate()}` >= from && `${start.toPlainDate()}` <= to)
      .map((start) => start.epochMilliseconds);
    const found = expandEvents({ events: [event], exceptions: [] }, from, to, deviceZone);

    const starts = found.map(({ start }) => start);
    expect({ parts, firstDay, starts }).toEqual({ parts, firstDay, starts: expected });
    expect(ruleFields(ruleOf(event), firstDay)).toEqual(fields);
    compared.rules += 1;
    compared.starts += expected.length;
  }
  expect(compared.rules).toBeGreaterThan(550);
  expect(compared.starts).toBeGreaterThan(5000);
});

test('a weekday with an ordinal and one without are both days of the rule', () => {
  const recurrenceRule = { byDay: ['1MO', 'FR'] };
  const event = eventRow('e', '2027-01-01', { recurrence: 'monthly', recurrenceRule });
  const found = expandEvents(
    { events: [event], exceptions: [] },
    '2027-01-01',
    '2027-01-16',
    'UTC',
  );
  expect(found.map(({ day }) => day.slice(8))).toEqual(['01', '04', '08', '15']);
});

test.each([
  { kind: 'yearly', byMonth: [2], byMonthDay: [30] },
  { kind: 'monthly', byDay: ['1MO'], byMonthDay: [20] },
  { kind: 'weekly', byDay: ['MO'], bySetPos: [2] },
  { kind: 'monthly', byDay: ['6FR'] },
])('%j never occurs from Monday 4 January, and is refused', (parts) => {
  expect(ruleProblem(makeRule(parts, '2027-01-04'), '2027-01-04')).toBe('never');
});

test('a stored rule whose interval always misses its day has its start and nothing more', () => {
  const rule = makeRule({ kind: 'daily', interval: 7, byDay: ['TU'], count: 5 }, '2027-01-04');
  const events = [eventRow('e', '2027-01-04', ruleFields(rule, '2027-01-04'))];
  expect(findNearestOccurrence({ events, exceptions: [] }, '2027-02-01', 'UTC').day).toBe(
    '2027-01-04',
  );
});

test.each([
  [{ kind: 'daily' }, 'Every day'],
  [{ kind: 'daily', byDay: ['FR', 'TH', 'WE', 'TU', 'MO'] }, 'Every weekday'],
  [{ kind: 'daily', interval: 3, count: 10 }, 'Every 3 days, 10 times'],
  [{ kind: 'weekly', interval: 2, byDay: ['TU'] }, 'Every 2 weeks on Tuesday'],
  [{ kind: 'monthly', byDay: ['MO'], bySetPos: [1] }, 'Every month on the first Monday'],
  [{ kind: 'monthly', byMonthDay: [-1] }, 'Every month on the last day'],
  [{ kind: 'monthly', byMonthDay: [22, 11] }, 'Every month on the 11th and the 22nd'],
  [{ kind: 'yearly' }, 'Every year on 4 January'],
  [
    { kind: 'yearly', byMonth: [11], byDay: ['4TH'] },
    'Every year on the fourth Thursday in November',
  ],
])('%j reads "%s"', (parts, words) => {
  expect(describeRule(makeRule(parts, '2027-01-04'))).toBe(words);
});

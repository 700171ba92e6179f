import { RECURRENCES } from '../../../constants/events';
import { LAST_DAY, MAX_REPEAT_COUNT, MAX_REPEAT_INTERVAL } from '../../../constants/limits';
import { fromDayNumber, toDayNumber } from '../../../utils/days';
import { WEEKDAY_CODES, completePattern, nthIn, patternDays, weekdayIn } from './days';

// A rule is null, or `{ kind, interval, byDay, byMonthDay, byMonth, bySetPos, weekStart, until,
// count }` with RFC 5545's meanings. All but `until` and `count` is its pattern. A row holds it as
// `recurrence`, `recurrenceUntil`, and in `recurrenceRule` whatever those two leave unsaid.

const LAST_NUMBER = toDayNumber(LAST_DAY);
const PATTERN_PARTS = ['interval', 'byDay', 'byMonthDay', 'byMonth', 'bySetPos', 'weekStart'];

const isSame = (a, b) => String(a) === String(b);
const inOrder = (items, rankOf) => [...new Set(items)].sort((a, b) => rankOf(a) - rankOf(b));
// Counted from the start first, then from the end.
const placeRank = (place) => (place < 0 ? 1000 + place : place);
const dayRank = (entry) => placeRank(nthIn(entry)) * 7 + ((weekdayIn(entry) + 6) % 7);

// Calendars spell some rules in two ways. These become the one that the editor builds.
function respell(pattern) {
  const { kind, interval, byDay, byMonthDay, byMonth, bySetPos } = pattern;
  const isByWeekdayAlone = byDay.length > 0 && byMonthDay.length === 0;
  if (kind === 'daily' && interval === 1 && isByWeekdayAlone && bySetPos.length === 0) {
    return { ...pattern, kind: 'weekly' };
  }
  const isWithinMonth = kind === 'monthly' || (kind === 'yearly' && byMonth.length === 1);
  const isOneWeekday = isByWeekdayAlone && byDay.length === 1 && nthIn(byDay[0]) === 0;
  if (isWithinMonth && isOneWeekday && bySetPos.length === 1 && Math.abs(bySetPos[0]) <= 5) {
    return { ...pattern, byDay: [bySetPos[0] + byDay[0]], bySetPos: [] };
  }
  return pattern;
}

/** Whether the day on which a week starts can change a pattern's days. */
export const countsWeeks = ({ kind, interval, bySetPos }) =>
  kind === 'weekly' && (interval > 1 || bySetPos.length > 0);

/** The one form of a rule, from its `kind` and any of its other parts. `day` fills in the rest. */
export function makeRule({ kind, until = null, count = null, ...parts }, day) {
  const pattern = completePattern(kind, parts, day);
  const hasOrdinals = kind === 'monthly' || kind === 'yearly';
  const spell = (entry) => ((hasOrdinals && nthIn(entry)) || '') + entry.slice(-2);
  const tidy = respell({
    ...pattern,
    byDay: inOrder(pattern.byDay.map(spell), dayRank),
    byMonthDay: inOrder(pattern.byMonthDay, placeRank),
    byMonth: inOrder(pattern.byMonth, placeRank),
    bySetPos: inOrder(pattern.bySetPos, placeRank),
    weekStart: countsWeeks(pattern) ? pattern.weekStart : 'MO',
  });
  return { ...tidy, until: count === null ? until : null, count };
}

export const ruleOf = ({ recurrence, recurrenceUntil, recurrenceRule, start }) =>
  recurrence === 'none'
    ? null
    : makeRule({ ...recurrenceRule, kind: recurrence, until: recurrenceUntil }, start.slice(0, 10));

export const isSamePattern = (a, b) =>
  ['kind', ...PATTERN_PARTS].every((part) => isSame(a?.[part], b?.[part]));

export const isSameEnd = (a, b) => a?.until === b?.until && a?.count === b?.count;

export const isSameRule = (a, b) => isSamePattern(a, b) && isSameEnd(a, b);

/** The first `count` days of the pattern from the day `from` on, or fewer if 2100 comes first. */
export function nextPatternDays(pattern, anchor, from, count) {
  const days = [];
  let low = toDayNumber(from);
  for (let span = 32; low <= LAST_NUMBER && days.length < count; span *= 4) {
    const high = Math.min(low + span, LAST_NUMBER);
    for (const day of patternDays(pattern, toDayNumber(anchor), low, high)) days.push(day);
    low = high + 1;
  }
  return days.slice(0, count).map(fromDayNumber);
}

/** Where a new series starts when the form shows `day`: there, or on the pattern's next day. */
export const firstRuleDay = (rule, day) =>
  nextPatternDays({ ...rule, interval: 1 }, day, day, 1)[0];

/** The day after which a series that starts on `firstDay` has no date, or null if it never ends. */
export function endOfRule(rule, firstDay) {
  if (rule.count === null) return rule.until;
  // The first day counts, even where the pattern would not give it.
  const dayAfter = fromDayNumber(toDayNumber(firstDay) + 1);
  return nextPatternDays(rule, firstDay, dayAfter, rule.count - 1).at(-1) ?? firstDay;
}

/** The fields of an event's row for a rule, or for null. */
export function ruleFields(rule, firstDay) {
  if (!rule) return { recurrence: 'none', recurrenceUntil: null, recurrenceRule: null };
  const implied = completePattern(rule.kind, {}, firstDay);
  const hasOwnDays = ['byDay', 'byMonthDay', 'byMonth'].some(
    (part) => !isSame(rule[part], implied[part]),
  );
  const stated = PATTERN_PARTS.filter((part) =>
    Array.isArray(rule[part])
      ? rule[part].length > 0 && (hasOwnDays || part === 'bySetPos')
      : rule[part] !== implied[part],
  ).concat(rule.count === null ? [] : 'count');
  return {
    recurrence: rule.kind,
    recurrenceUntil: endOfRule(rule, firstDay),
    recurrenceRule:
      stated.length > 0 ? Object.fromEntries(stated.map((part) => [part, rule[part]])) : null,
  };
}

const isIntegerIn = (value, low, high) => Number.isInteger(value) && value >= low && value <= high;
const placeUpTo = (limit) => (value) => value !== 0 && isIntegerIn(value, -limit, limit);
const listOf = (isItem) => (value) => Array.isArray(value) && value.every(isItem);
const isDayEntry = (entry) => /^([+-]?([1-4]?\d|5[0-3]))?(SU|MO|TU|WE|TH|FR|SA)$/.test(entry);

const PART_CHECKS = new Map([
  ['interval', (value) => isIntegerIn(value, 1, MAX_REPEAT_INTERVAL)],
  ['byDay', listOf((entry) => typeof entry === 'string' && isDayEntry(entry))],
  ['byMonthDay', listOf(placeUpTo(31))],
  ['byMonth', listOf((month) => isIntegerIn(month, 1, 12))],
  ['bySetPos', listOf(placeUpTo(366))],
  ['weekStart', (value) => WEEKDAY_CODES.includes(value)],
  ['count', (value) => value === null || isIntegerIn(value, 1, MAX_REPEAT_COUNT)],
]);

/** The name of the first part that `makeRule` could not take, or undefined. */
export const findBadPart = (parts) =>
  Object.keys(parts).find((part) => !PART_CHECKS.get(part)?.(parts[part]));

export const endsBeforeStart = (until, firstDay) => until !== null && until < firstDay;

/**
 * Why a rule cannot start on `firstDay`, or null: the name of a part that is out of range,
 * 'never' for a pattern with no day, or 'until' for an end before the start.
 */
export function ruleProblem({ kind, until, ...parts }, firstDay) {
  const badPart = kind === 'none' || !RECURRENCES.includes(kind) ? 'kind' : findBadPart(parts);
  if (badPart) return badPart;
  if (!firstRuleDay({ kind, ...parts }, firstDay)) return 'never';
  return endsBeforeStart(until, firstDay) ? 'until' : null;
}

import {
  dayOfMonth,
  fromDayNumber,
  monthStartNumber,
  toDayNumber,
  toMonthNumber,
} from '../../../utils/days';
import { WEEKDAY_CODES, patternDays } from './days';
import { countsWeeks } from './normalForm';

// A period is a pattern's day, week, month or year. A schedule is a `pattern` with the day, its
// `anchor`, that its interval is counted from.

export const isPatternDay = (pattern, anchor, day) =>
  patternDays(pattern, toDayNumber(anchor), toDayNumber(day), toDayNumber(day)).length === 1;

export const hasOneDayPerPeriod = ({ byDay, byMonthDay }) => byDay.length + byMonthDay.length <= 1;

const DAYS_IN = { daily: 1, weekly: 7 };
const MONTHS_IN = { monthly: 1, yearly: 12 };

// `placeOf(day)` is on a scale where every period has one `length`. `startOf(period)` is a day number.
function periodScale(kind, weekStart) {
  if (kind in DAYS_IN) {
    // Day 0 was a Thursday.
    const origin = WEEKDAY_CODES.indexOf(weekStart) - WEEKDAY_CODES.indexOf('TH');
    return {
      length: DAYS_IN[kind],
      placeOf: (day) => toDayNumber(day) - origin,
      startOf: (period) => period * DAYS_IN[kind] + origin,
    };
  }
  return {
    length: MONTHS_IN[kind] * 31,
    placeOf: (day) => toMonthNumber(day) * 31 + dayOfMonth(day) - 1,
    startOf: (period) => monthStartNumber(period * MONTHS_IN[kind]),
  };
}

// As many of `numbers` as there are `others`: those nearest to them, in order.
function nearestTo(others, numbers) {
  const distance = (number) => Math.min(...others.map((other) => Math.abs(other - number)));
  const nearest = [...numbers].sort((a, b) => distance(a) - distance(b) || a - b);
  return nearest.slice(0, others.length).sort((a, b) => a - b);
}

/**
 * Returns a function that gives the day of the schedule `next` that a day of `old` becomes, if any.
 * Both are of one kind, and each date stays in its own period: a day that both have is not moved, and
 * the days that a period loses become, in order, those that it gains.
 *
 * The day `from` was put on the anchor of `next`. If that took it over the end of a period, as from
 * Friday to the Monday after, the others go likewise. Whole periods count only if all `isPostponed`.
 */
export function createDayMover(old, next, { from, isPostponed, weekStart }) {
  const { pattern, anchor: to } = next;
  const { length, placeOf, startOf } = periodScale(
    pattern.kind,
    countsWeeks(pattern) ? pattern.weekStart : weekStart,
  );
  const periodOf = (day) => Math.floor(placeOf(day) / length);
  const rounds = Math.trunc((placeOf(to) - placeOf(from)) / (length * pattern.interval));
  const shift = periodOf(to) - periodOf(from) - (isPostponed ? 0 : rounds * pattern.interval);

  const staysIn = (other, day) => !isPostponed && isPatternDay(other.pattern, other.anchor, day);
  const daysOnlyOf = (own, other, period) =>
    patternDays(
      own.pattern,
      toDayNumber(own.anchor),
      startOf(period),
      startOf(period + 1) - 1,
    ).filter((number) => !staysIn(other, fromDayNumber(number)));

  return (day) => {
    if (staysIn(next, day)) return day;
    const lost = daysOnlyOf(old, next, periodOf(day));
    const gained = daysOnlyOf(next, old, periodOf(day) + shift);
    const rank = nearestTo(gained, lost).indexOf(toDayNumber(day));
    return nearestTo(lost, gained).map(fromDayNumber)[rank];
  };
}

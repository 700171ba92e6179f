import {
  addDays,
  dayOfMonth,
  daysBetween,
  fromDayNumber,
  monthStartNumber,
  toDayNumber,
  toMonthNumber,
} from '../../../utils/days';
import { patternDays } from './days';

const DAYS_IN = { daily: 1, weekly: 7 };
const MONTHS_IN = { monthly: 1, yearly: 12 };

export const isPatternDay = (pattern, anchor, day) =>
  patternDays(pattern, toDayNumber(anchor), toDayNumber(day), toDayNumber(day)).length === 1;

export const hasOneDayPerPeriod = ({ byDay, byMonthDay }) => byDay.length + byMonthDay.length <= 1;

/**
 * Returns a function that lists where a day may go when `from` goes to `to`, a day of the pattern.
 * Monthly and yearly dates match by month, the others by their distance in days. With `isNearest`,
 * the whole periods in that move are left out: a week and a day later is a day later.
 */
export function createDayMover(pattern, from, to, isNearest) {
  const { kind, interval } = pattern;
  if (kind in DAYS_IN) {
    const days = daysBetween(from, to) % (isNearest ? interval * DAYS_IN[kind] : Infinity);
    return (day) => [addDays(day, days)].filter((moved) => isPatternDay(pattern, to, moved));
  }
  const period = interval * MONTHS_IN[kind];
  const crossed = toMonthNumber(to) - toMonthNumber(from);
  const fallsShort = crossed * (dayOfMonth(to) - dayOfMonth(from)) < 0;
  const whole = crossed - (fallsShort ? Math.sign(crossed) : 0);
  const months = crossed - (isNearest ? whole - (whole % period) : 0);
  return (day) => {
    const month = toMonthNumber(day) + months;
    return patternDays(
      pattern,
      toDayNumber(to),
      monthStartNumber(month),
      monthStartNumber(month + 1) - 1,
    ).map(fromDayNumber);
  };
}

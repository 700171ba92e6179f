import {
  DAY_MS,
  dayOfMonth,
  monthStartNumber,
  toDayNumber,
  toMonthNumber,
} from '../../../utils/days';

export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** The parts of a `byDay` entry such as "-1FR". `nth` is 0 for every such weekday. */
export const weekdayIn = (entry) => WEEKDAY_CODES.indexOf(entry.slice(-2));
export const nthIn = (entry) => Number(entry.slice(0, -2));

// Day 0 was a Thursday.
const weekdayOfNumber = (number) => ((number % 7) + 11) % 7;
export const weekdayCodeOf = (day) => WEEKDAY_CODES[weekdayOfNumber(toDayNumber(day))];

const NONE = [];

/** Fills in what RFC 5545 takes from the first day when a rule leaves it out. */
export function completePattern(kind, parts, firstDay) {
  let { byDay = NONE, byMonthDay = NONE, byMonth = NONE } = parts;
  if (byDay.length === 0 && byMonthDay.length === 0 && kind !== 'daily') {
    if (kind === 'weekly') byDay = [weekdayCodeOf(firstDay)];
    else byMonthDay = [dayOfMonth(firstDay)];
    if (kind === 'yearly' && byMonth.length === 0) byMonth = [Number(firstDay.slice(5, 7))];
  }
  const { interval = 1, bySetPos = NONE, weekStart = 'MO' } = parts;
  return { kind, interval, byDay, byMonthDay, byMonth, bySetPos, weekStart };
}

const PERIOD_DAYS = { daily: 1, weekly: 7, monthly: 31, yearly: 366 };

// Numbers the rule's days, weeks, months or years, so that the next is always one more.
function periodCounter({ kind, weekStart }) {
  if (kind === 'monthly') return (day, month) => month;
  if (kind === 'yearly') return (day, month) => Math.floor(month / 12);
  const lead = 4 - WEEKDAY_CODES.indexOf(weekStart);
  return kind === 'daily' ? (day) => day : (day) => Math.floor((day + lead) / 7);
}

// For each weekday, the ordinals that the rule asks of it.
function ordinalsByWeekday(byDay) {
  const ordinals = [];
  for (const entry of byDay) (ordinals[weekdayIn(entry)] ??= []).push(nthIn(entry));
  return ordinals;
}

const isNthOf = (ordinals, day, start, end) =>
  ordinals.includes(0) ||
  ordinals.includes(Math.floor((day - start) / 7) + 1) ||
  ordinals.includes(Math.floor((day - end) / 7));

function matchingDays(pattern, anchor, low, high, onDay) {
  const { kind, interval, byDay, byMonthDay, byMonth } = pattern;
  const periodOf = periodCounter(pattern);
  const anchorPeriod = periodOf(toDayNumber(anchor), toMonthNumber(anchor));
  const ordinals = byDay.length > 0 && ordinalsByWeekday(byDay);
  const countsInYear = kind === 'yearly' && byMonth.length === 0;
  const lowDate = new Date(low * DAY_MS);
  let month = lowDate.getUTCFullYear() * 12 + lowDate.getUTCMonth();

  for (let start = monthStartNumber(month), end; start <= high; start = end, month += 1) {
    end = monthStartNumber(month + 1);
    if (byMonth.length > 0 && !byMonth.includes((month % 12) + 1)) continue;
    const from = countsInYear ? monthStartNumber(month - (month % 12)) : start;
    const to = countsInYear ? monthStartNumber(month - (month % 12) + 12) : end;
    for (let day = Math.max(start, low); day < end && day <= high; day += 1) {
      if (ordinals) {
        const wanted = ordinals[((day % 7) + 11) % 7];
        if (!wanted || !isNthOf(wanted, day, from, to)) continue;
      }
      const isDate =
        byMonthDay.length === 0 ||
        byMonthDay.includes(day - start + 1) ||
        byMonthDay.includes(day - end);
      if (!isDate) continue;
      const period = periodOf(day, month);
      if ((period - anchorPeriod) % interval === 0) onDay(day, period);
    }
  }
}

/** Every `step`th day from `low` to `high`, counted from the day `anchor`. */
export function everyNthDay(step, anchor, low, high) {
  const days = [];
  for (let day = anchor + Math.ceil((low - anchor) / step) * step; day <= high; day += step) {
    days.push(day);
  }
  return days;
}

/**
 * The day numbers from `low` to `high` that a pattern falls on, with its interval counted from the
 * day `anchor`, backwards too. It jumps straight to `low`, so the age of a series costs nothing.
 */
export function patternDays(pattern, anchor, low, high) {
  const { kind, bySetPos } = pattern;
  const days = [];
  if (bySetPos.length === 0) {
    matchingDays(pattern, anchor, low, high, (day) => days.push(day));
    return days;
  }
  // A position counts within a whole period, so the look reaches past both ends.
  const sets = new Map();
  matchingDays(pattern, anchor, low - PERIOD_DAYS[kind], high + PERIOD_DAYS[kind], (day, period) =>
    sets.has(period) ? sets.get(period).push(day) : sets.set(period, [day]),
  );
  for (const set of sets.values()) {
    for (const [index, day] of set.entries()) {
      const isChosen = bySetPos.includes(index + 1) || bySetPos.includes(index - set.length);
      if (isChosen && day >= low && day <= high) days.push(day);
    }
  }
  return days;
}

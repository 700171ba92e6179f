import { dayOfMonth, monthOfDayNumber, monthStartNumber, toDayNumber } from '../../../utils/days';
import { remember } from '../../../utils/remember';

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

const readEntry = remember((entry) => ({ weekday: weekdayIn(entry), nth: nthIn(entry) }));

// A set of days within a month is a number with a bit for each, the 1st lowest. Each part of a rule
// allows a set, and `&` gives the days that all of them allow.
const EVERY_SEVENTH = 0b1_0000001_0000001_0000001_0000001;
const bitAt = (index) => (index >= 0 && index < 31 ? 1 << index : 0);

// Ordinals count from the day `from`, or back from the day `to`. The month begins on `start`.
function weekdayBits(byDay, start, from, to) {
  const startWeekday = weekdayOfNumber(start);
  let bits = 0;
  for (let index = 0; index < byDay.length; index += 1) {
    const { weekday, nth } = readEntry(byDay[index]);
    if (nth === 0) {
      bits |= EVERY_SEVENTH << ((weekday - startWeekday + 7) % 7);
    } else {
      const week = nth > 0 ? from + (nth - 1) * 7 : to + nth * 7;
      bits |= bitAt(week + ((weekday - weekdayOfNumber(week) + 7) % 7) - start);
    }
  }
  return bits;
}

function dateBits(byMonthDay, length) {
  let bits = 0;
  for (let index = 0; index < byMonthDay.length; index += 1) {
    const date = byMonthDay[index];
    bits |= bitAt(date > 0 ? date - 1 : length + date);
  }
  return bits;
}

// Adds the days from `low` to `high` that the months, dates and weekdays allow.
function addAllowedDays(days, { kind, byDay, byMonthDay, byMonth }, low, high) {
  const countsInYear = kind === 'yearly' && byMonth.length === 0;
  let month = monthOfDayNumber(low);
  for (let start = monthStartNumber(month), end; start <= high; start = end, month += 1) {
    end = monthStartNumber(month + 1);
    if (byMonth.length > 0 && !byMonth.includes((month % 12) + 1)) continue;
    let bits = ~(-1 << (high < end ? high - start + 1 : end - start));
    if (low > start) bits &= -1 << (low - start);
    if (byMonthDay.length > 0) bits &= dateBits(byMonthDay, end - start);
    if (byDay.length > 0) {
      const from = countsInYear ? monthStartNumber(month - (month % 12)) : start;
      const to = countsInYear ? monthStartNumber(month - (month % 12) + 12) : end;
      bits &= weekdayBits(byDay, start, from, to);
    }
    // Takes off the lowest bit, and adds its day.
    for (; bits !== 0; bits &= bits - 1) days.push(start + 31 - Math.clz32(bits & -bits));
  }
  return days;
}

/** Every `step`th number from `low` to `high`, counted from `anchor`. */
export function everyNth(step, anchor, low, high) {
  const numbers = [];
  for (let each = anchor + Math.ceil((low - anchor) / step) * step; each <= high; each += step) {
    numbers.push(each);
  }
  return numbers;
}

// Calls `visit` with the first and last day of each of the rule's days, weeks, months or years.
function forEachPeriod({ kind, interval, weekStart }, anchor, low, high, visit) {
  if (kind === 'daily') {
    everyNth(interval, anchor, low, high).forEach((day) => visit(day, day));
  } else if (kind === 'weekly') {
    const week = anchor - weekdayOfNumber(anchor - WEEKDAY_CODES.indexOf(weekStart));
    everyNth(interval * 7, week, low - 6, high).forEach((day) => visit(day, day + 6));
  } else {
    const length = kind === 'yearly' ? 12 : 1;
    const first = Math.floor(monthOfDayNumber(anchor) / length) * length;
    everyNth(
      interval * length,
      first,
      monthOfDayNumber(low) - length + 1,
      monthOfDayNumber(high),
    ).forEach((month) => visit(monthStartNumber(month), monthStartNumber(month + length) - 1));
  }
}

/**
 * The day numbers from `low` to `high` that a pattern falls on, with its interval counted from the
 * day number `anchor`, backwards too. It jumps straight to `low`, so the age of a series costs nothing.
 */
export function patternDays(pattern, anchor, low, high) {
  const { interval, bySetPos } = pattern;
  if (interval === 1 && bySetPos.length === 0) return addAllowedDays([], pattern, low, high);
  const days = [];
  forEachPeriod(pattern, anchor, low, high, (first, last) => {
    if (bySetPos.length === 0) {
      addAllowedDays(days, pattern, Math.max(first, low), Math.min(last, high));
      return;
    }
    const set = addAllowedDays([], pattern, first, last);
    const chosen = bySetPos.map((place) => set.at(place > 0 ? place - 1 : place));
    for (const day of chosen.sort((a, b) => a - b)) {
      if (day >= low && day <= high && day !== days.at(-1)) days.push(day);
    }
  });
  return days;
}

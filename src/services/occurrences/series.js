import { LAST_DAY } from '../../constants/limits';
import {
  DAY_MS,
  addDays,
  dayOfMonth,
  fromDayNumber,
  monthStartNumber,
  toDayNumber,
  toMonthNumber,
} from '../../utils/days';
import { instantToIso, isoToWall, wallToInstant } from '../../utils/zones';

const DAY_STEPS = { daily: 1, weekly: 7 };
const MONTH_STEPS = { monthly: 1, yearly: 12 };
const LAST_NUMBER = toDayNumber(LAST_DAY);

// 29 February can be eight years from the next one.
const LONGEST_GAP_DAYS = 8 * 366;

export const isSeries = (event) => event.recurrence !== 'none';
export const repeatsByMonth = (recurrence) => recurrence in MONTH_STEPS;
export const firstDayOf = (event) => event.start.slice(0, 10);

/**
 * The day numbers from `low` to `high` that a rule through the day `anchor` falls on, before the
 * anchor too. It jumps straight to `low`, so the cost never depends on the age of a series.
 */
function ruleDays(recurrence, anchor, low, high) {
  const days = [];
  const anchorNumber = toDayNumber(anchor);
  const dayStep = DAY_STEPS[recurrence];
  const monthStep = MONTH_STEPS[recurrence];
  if (dayStep) {
    const first = anchorNumber + Math.ceil((low - anchorNumber) / dayStep) * dayStep;
    for (let day = first; day <= high; day += dayStep) days.push(day);
  } else if (monthStep) {
    const anchorMonth = toMonthNumber(anchor);
    const date = dayOfMonth(anchor);
    const lowDate = new Date(low * DAY_MS);
    const lowMonth = lowDate.getUTCFullYear() * 12 + lowDate.getUTCMonth();
    let month = anchorMonth + Math.ceil((lowMonth - anchorMonth) / monthStep) * monthStep;
    for (; ; month += monthStep) {
      const day = monthStartNumber(month) + date - 1;
      if (day > high) break;
      if (day >= low && (date <= 28 || day < monthStartNumber(month + 1))) days.push(day);
    }
  } else if (anchorNumber >= low && anchorNumber <= high) {
    days.push(anchorNumber);
  }
  return days;
}

/** The day numbers from `low` to `high` on which the event starts, in its own zone. */
export function seriesDays(event, low, high) {
  const firstDay = firstDayOf(event);
  const until = event.recurrenceUntil ? toDayNumber(event.recurrenceUntil) : LAST_NUMBER;
  const from = Math.max(low, toDayNumber(firstDay));
  return ruleDays(event.recurrence, firstDay, from, Math.min(high, until));
}

export const isSeriesDay = (event, day) =>
  seriesDays(event, toDayNumber(day), toDayNumber(day)).length === 1;

/** The first day on or after `day` that a rule through `anchor` falls on. */
export function nextRuleDay(recurrence, anchor, day) {
  const low = toDayNumber(day);
  return fromDayNumber(ruleDays(recurrence, anchor, low, low + LONGEST_GAP_DAYS)[0]);
}

/** The last day on or before `day` on which the event starts, or null. */
export function previousSeriesDay(event, day) {
  const high = Math.min(toDayNumber(day), toDayNumber(event.recurrenceUntil ?? LAST_DAY));
  const found = seriesDays(event, high - LONGEST_GAP_DAYS, high).pop();
  return found === undefined ? null : fromDayNumber(found);
}

/** The `originalStart` or `occurrenceStart` that names the occurrence of one series day. */
export function originalStartOf(event, day) {
  if (event.allDay) return day;
  const wall = isoToWall(day + event.start.slice(10));
  return instantToIso(wallToInstant(wall, event.timeZone), event.timeZone);
}

/** The series day that an `originalStart` or `occurrenceStart` names. */
export function originalDayOf(event, originalStart) {
  const day = originalStart.slice(0, 10);
  if (originalStart.slice(11, 16) === event.start.slice(11, 16)) return day;
  // A clock change just before midnight pushes a start into the next day.
  const dayBefore = addDays(day, -1);
  return originalStartOf(event, dayBefore) === originalStart ? dayBefore : day;
}

import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { FIRST_DAY, LAST_DAY } from '../constants/limits';
import { clamp } from './clamp';
import { remember } from './remember';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const DAY_MINUTES = 1440;

// A day is a `YYYY-MM-DD` string. Its number counts days from 1970-01-01.
export const toDayNumber = (day) => (Date.parse(day) / DAY_MS) | 0;
export const fromDayNumber = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

export const addDays = (day, count) => fromDayNumber(toDayNumber(day) + count);
export const daysBetween = (from, to) => toDayNumber(to) - toDayNumber(from);

export function listDays(first, count) {
  const start = toDayNumber(first);
  return Array.from({ length: count }, (_, index) => fromDayNumber(start + index));
}

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay();
export const startOfWeek = (day, weekStart) =>
  addDays(day, -((weekdayOf(day) - weekStart + 7) % 7));

/** Months counted from the year 0, so that month maths is plain subtraction. */
export const toMonthNumber = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
export const dayOfMonth = (day) => Number(day.slice(8, 10));
export const monthStartNumber = remember(
  (month) => (Date.UTC(Math.floor(month / 12), month % 12, 1) / DAY_MS) | 0,
);
export const monthOfDayNumber = remember((number) => {
  const date = new Date(number * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
});
export const monthLength = (month) => monthStartNumber(month + 1) - monthStartNumber(month);

/** That date of the month, or its last day where the month is shorter. */
export const dayInMonth = (month, date) =>
  fromDayNumber(monthStartNumber(month) + Math.min(date, monthLength(month)) - 1);

export const clampDay = (day) => clamp(day, FIRST_DAY, LAST_DAY);

/** True for a date that the calendar has. `Date.parse` cannot tell: on Hermes, month 13 rolls over. */
export const isRealDate = (text) =>
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
  dayOfMonth(text) <= monthLength(toMonthNumber(text));

/** True for a real date that the app covers. */
export const isDay = (text) =>
  typeof text === 'string' && isRealDate(text) && clampDay(text) === text;

export const formatDay = (day, pattern) => dayjs.utc(Date.parse(day)).format(pattern);

const twoDigits = (number) => String(number).padStart(2, '0');

/** `HH:mm` for a minute of the day. The midnight that ends a day reads 00:00. */
export const formatMinute = (minute) =>
  `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`;

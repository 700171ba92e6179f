import { FIRST_DAY, LAST_DAY } from '../../../constants/limits';
import {
  addDays,
  clampDay,
  dayInMonth,
  dayOfMonth,
  formatDay,
  fromDayNumber,
  startOfWeek,
  toDayNumber,
  toMonthNumber,
} from '../../../utils/days';

// Day 0 was a Thursday, so this many days before it a week began.
const weekLead = (weekStart) => 4 - weekStart;

/** Each view numbers its pages, so that the next page is always one more. */
export function pageOf(view, day, weekStart) {
  if (view === 'month') return toMonthNumber(day);
  if (view === 'day') return toDayNumber(day);
  return Math.floor((toDayNumber(day) + weekLead(weekStart)) / 7);
}

export const pageLimits = (view, weekStart) => ({
  min: pageOf(view, FIRST_DAY, weekStart),
  max: pageOf(view, LAST_DAY, weekStart),
});

export const firstDayOfWeekPage = (page, weekStart) =>
  fromDayNumber(page * 7 - weekLead(weekStart));

/** The day to select on turning to a page: `day` or today if it is there, or else the one like `day`. */
export function dayOnPage(view, page, { day, today, weekStart }) {
  if (pageOf(view, day, weekStart) === page) return day;
  if (pageOf(view, today, weekStart) === page) return today;
  if (view === 'month') return clampDay(dayInMonth(page, dayOfMonth(day)));
  return clampDay(addDays(day, (page - pageOf(view, day, weekStart)) * (view === 'week' ? 7 : 1)));
}

export function pageTitle(view, day, weekStart, isNarrow) {
  const first = startOfWeek(day, weekStart);
  const last = addDays(first, 6);
  if (view !== 'week' || toMonthNumber(first) === toMonthNumber(last)) {
    return formatDay(day, isNarrow ? 'MMM YYYY' : 'MMMM YYYY');
  }
  if (first.slice(0, 4) !== last.slice(0, 4)) {
    return `${formatDay(first, 'MMM YYYY')} – ${formatDay(last, 'MMM YYYY')}`;
  }
  return `${formatDay(first, 'MMM')} – ${formatDay(last, isNarrow ? 'MMM' : 'MMM YYYY')}`;
}

import {
  dayInMonth,
  dayOfMonth,
  formatDay,
  isDay,
  listDays,
  monthLength,
  toMonthNumber,
  weekdayOf,
} from './days';

const A_SUNDAY = '2023-01-01';
const weekdayNames = (pattern) => listDays(A_SUNDAY, 7).map((day) => formatDay(day, pattern));

export const SHORT_WEEKDAYS = weekdayNames('ddd');
export const LONG_WEEKDAYS = weekdayNames('dddd');

const MONTHS = Array.from({ length: 12 }, (_, month) =>
  formatDay(dayInMonth(2023 * 12 + month, 1), 'MMMM'),
);
const nameMonth = (month) => `${MONTHS[month % 12]} ${Math.floor(month / 12)}`;

/** "Monday 15 March 2027". A page names many days, and dayjs is slow to format each. */
export const fullDate = (day) =>
  `${LONG_WEEKDAYS[weekdayOf(day)]} ${dayOfMonth(day)} ${nameMonth(toMonthNumber(day))}`;

/** The rows of a month's grid. A cell is `{ day, name }`, or null outside the month. */
export function monthWeeks(month, weekStart) {
  const first = dayInMonth(month, 1);
  const lead = (weekdayOf(first) - weekStart + 7) % 7;
  const length = monthLength(month);
  const monthName = nameMonth(month);
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, row) =>
    LONG_WEEKDAYS.map((__, column) => {
      const date = row * 7 + column - lead + 1;
      if (date < 1 || date > length) return null;
      return {
        day: first.slice(0, 8) + String(date).padStart(2, '0'),
        name: `${LONG_WEEKDAYS[(column + weekStart) % 7]} ${date} ${monthName}`,
      };
    }),
  );
}

/** The seven days from `firstDay` as one such row. Days beyond the app's range are null. */
export const weekRow = (firstDay) =>
  listDays(firstDay, 7).map((day) => (isDay(day) ? { day, name: fullDate(day) } : null));

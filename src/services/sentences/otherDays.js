import { addDays, dayInMonth, startOfWeek, toMonthNumber } from '../../utils/days';
import { writesDayFirst } from '../device/regionDates';
import { PERIODS, calendarDate, fixed, nextWithDate } from './dates';
import { MONTH, TAKEN, UP_TO, WEEKDAY, endsPhrase, monthOf, spanOf } from './spans';

// The days that chrono does not find, as spans like those of `findDates`.

const DATE_ALONE = new RegExp(
  `\\b([12]?\\d|3[01])(?:(?:st|nd|rd|th)\\b|\\.?(?=${UP_TO}(?:${WEEKDAY} \\d|\\d\\d?(?:/\\d|\\.\\d\\d?\\.(?!\\d\\d?\\b)))))`,
  'g',
);

export const dateAlone = (date, isWanted = () => true) => ({
  date,
  period: PERIODS.month,
  from: (day) => nextWithDate(day, date, isWanted),
});

const findDatesAlone = (text) =>
  [...text.matchAll(DATE_ALONE)]
    .map((match) => ({ ...spanOf(match), ...dateAlone(Number(match[1])), isVague: true }))
    .filter((span) => endsPhrase(text, span));

// "3.2." is a date only where the day comes first, and "at 3.10." a time with a full stop.
const DOTTED = /(?<![\w.£$€]|(?:\bat|@) )([0-3]?\d)\.(0?[1-9]|1[0-2])\.(?!\d)/g;

const findDottedDates = (text) =>
  [...(writesDayFirst() ? text.matchAll(DOTTED) : [])].map((match) => ({
    ...spanOf(match),
    ...calendarDate(null, Number(match[2]), Number(match[1])),
  }));

const END_OF = new RegExp(
  `\\bend of (?:the )?(?:(${MONTH})|(?:this |(next ))?(week|month|year))\\b(?! \\d)`,
  'g',
);
// Only after the repeat: "Parcel from June every Monday" names a person.
const MONTH_ALONE = new RegExp(
  `(?<=${TAKEN}.*\\b(from|starting(?: in)?|${MONTH} to|until|till?|through) )(${MONTH})(?: (2[01]\\d\\d))?(?![\\w'’]|\\.? ?\\d)`,
  'g',
);

const lastOf = (month) => dayInMonth(month, 31);

/** The next month of that name, or the one in `year`, as the day that `dayOf` picks in it. */
function monthNamed(name, year, dayOf) {
  if (year) return fixed(dayOf(year * 12 + monthOf(name) - 1));
  const from = (month) => month + ((monthOf(name) + 11 - (month % 12)) % 12);
  return { period: PERIODS.year, from: (day) => dayOf(from(toMonthNumber(day)), day) };
}

function endOf([, name, next, unit], { today, weekStart }) {
  if (name) return monthNamed(name, null, lastOf);
  const [month, ahead] = [toMonthNumber(today), next ? 1 : 0];
  if (unit === 'month') return fixed(lastOf(month + ahead));
  if (unit === 'year') return fixed(lastOf(month - (month % 12) + 11 + 12 * ahead));
  // The working week, which is over on Friday.
  const friday = addDays(startOfWeek(today, weekStart), 5 - weekStart + 7 * ahead);
  return fixed([friday, today].sort()[1]);
}

const findEnds = (text, clock) =>
  [...text.matchAll(END_OF)].map((match) => ({
    ...spanOf(match),
    ...endOf(match, clock),
    isVague: true,
  }));

const firstLeftOf = (month, day = '') => [dayInMonth(month, 1), day].sort()[1];

/** The months that a repeat runs through, as in "from March" and "until June". */
export const findMonths = (text) =>
  [...text.matchAll(MONTH_ALONE)].map((match) => {
    const [, lead, name, year] = match;
    const dayOf = /from|start/.test(lead) ? firstLeftOf : lastOf;
    return { ...spanOf(match), ...monthNamed(name, year, dayOf) };
  });

/** "The 15th", "3.2." and "end of March". */
export const findOtherDays = (text, clock) =>
  [findDatesAlone, findDottedDates, findEnds].flatMap((find) => find(text, clock));

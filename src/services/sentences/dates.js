import { Chrono, casual } from 'chrono-node/en';
import {
  addDays,
  dayInMonth,
  dayOfMonth,
  isDay,
  startOfWeek,
  toMonthNumber,
  weekdayOf,
} from '../../utils/days';
import { toWall } from '../../utils/zones';
import { writesDayFirst } from '../device/regionDates';
import { NAMED_DATE, endsPhrase } from './spans';

// What chrono finds, as spans. A day's span also has:
// - `from(day)`, the first such day on or after that one, or undefined for an impossible date;
// - `period`, about how many days apart such days are, which says how exact the words are;
// - `isVague`, if the words alone are as likely to mean something else.

export const PERIODS = { week: 7, month: 28, year: 365, once: Infinity };

// Only the parsers that read one of these are kept: two of the others take 0.1 s each to compile.
// The refiners stay out too. They join "May" to "to Friday", and read "EAT" after a date as a zone.
const FORMS = 'in 2 days; tomorrow; this evening; friday; 5/3; 2027/01/15; 15 jan; jan 15';
const chronoOf = (parsers) => new Chrono({ parsers, refiners: [] });
const chrono = chronoOf(casual.parsers.filter((one) => chronoOf([one]).parse(FORMS).length > 0));

// chrono counts on the machine's own clock, which no zone changes at noon.
const noonOf = (day) => toWall(day, 12 * 60);
const parse = (text, day) => chrono.parse(text, { instant: new Date(noonOf(day)), timezone: 0 });

function dayAtDate(month, date) {
  const day = dayInMonth(month, date);
  return dayOfMonth(day) === date && isDay(day) ? day : undefined;
}

function dayOfParts(parts) {
  const [year, month, date] = ['year', 'month', 'day'].map((name) => parts.get(name));
  return year <= 9999 ? dayAtDate(year * 12 + month - 1, date) : undefined;
}

/** The first wanted day with that date of the month. Four years reach a 29 February. */
export function nextWithDate(day, date, isWanted) {
  for (let ahead = 0; ahead <= 48; ahead += 1) {
    const found = dayAtDate(toMonthNumber(day) + ahead, date);
    if (found >= day && isWanted(found)) return found;
  }
  return undefined;
}

export const fixed = (day) => ({ period: PERIODS.once, from: () => day });
const nextWeekday = (day, weekday) => addDays(day, (weekday - weekdayOf(day) + 7) % 7);

function readWeekday({ words, parts, before, after, start }, { today, weekStart }) {
  const isOrdinal = /(first|second|third|fourth|\d(st|nd|rd|th)) $/.test(before);
  if (/week(end|day)|[lp]ast/.test(words) || (isOrdinal && /^ (of|in) /.test(after))) return null;
  const weekday = parts.get('weekday');
  const [weekBefore = ''] = /\bnext week,? (on )?$/.exec(before) ?? [];
  if (weekBefore || words.includes('next')) {
    const day = nextWeekday(addDays(startOfWeek(today, weekStart), 7), weekday);
    return { ...fixed(day), weekday, start: start - weekBefore.length };
  }
  const from = (day) => nextWeekday(day, weekday);
  return { period: PERIODS.week, from, weekday, isVague: !/day|this/.test(words) };
}

export function calendarDate(year, month, date) {
  if (year) return fixed(month <= 12 ? dayAtDate(year * 12 + month - 1, date) : undefined);
  const isInMonth = (day) => toMonthNumber(day) % 12 === month - 1;
  return { period: PERIODS.year, from: (day) => nextWithDate(day, date, isInMonth) };
}

const NO_DATE = /^(24\/7(?!\/)|[a-z]+,)/;

function readDate({ words, parts, lastParts, after, end }, { today }) {
  if (NO_DATE.test(words + after) || !/\d| of /.test(words)) return null;
  const [month, date] = [parts.get('month'), parts.get('day')];
  const typedYear = parts.isCertain('year') && parts.get('year');
  const [, firstNumber] = /^(\d\d?)[/.-][\d/.-]+$/.exec(words) ?? [];
  if (firstNumber) {
    const isSwapped = writesDayFirst() && Number(firstNumber) === month && date <= 12;
    return {
      ...(isSwapped ? calendarDate(typedYear, date, month) : calendarDate(typedYear, month, date)),
      // "1/2 tablet"
      isVague: /^[13]\/[24]$/.test(words) && !endsPhrase(after, { end: 0 }),
    };
  }
  // The last number of "15 Jan 10-12" or "15 Jan 1430" is no year.
  const isNear = [0, 1].includes(typedYear - today.slice(0, 4));
  const year = (isNear || /\b(19|2[01])\d\d\b/.test(words)) && typedYear;
  return {
    ...calendarDate(year, month, date),
    lastFrom: lastParts && ((first) => dayAtDate(toMonthNumber(first), lastParts.get('day'))),
    end: typedYear && !year ? end - /[ ,/-]*\d+\D*$/.exec(words)[0].length : end,
  };
}

const FROM_TODAY =
  /(today|tonight|morrow|tmrw?|yesterday)$|^this (morning|afternoon|evening)|^in (?!the).*(day|week|month|year)s?$/;

function readDay(found, clock) {
  const { words, parts, before, after, end } = found;
  const isFromToday = words === 'now' ? /(day|week)s? from $/.test(before) : FROM_TODAY.test(words);
  const [time = ''] = /^['’]?s? time\b/.exec(words.startsWith('in ') ? after : '') ?? [];
  if (isFromToday) return { ...fixed(dayOfParts(parts)), isFromToday, end: end + time.length };
  if (parts.tags().has('result/relativeDate') || parts.isCertain('hour')) return null;
  if (parts.isCertain('day')) return readDate(found, clock);
  return parts.isCertain('weekday') ? readWeekday(found, clock) : null;
}

/** "for 3 days" gives the `lastFrom` of a range. */
function readStay({ words, start, end }) {
  function lastFrom(first) {
    const dayAfter = dayOfParts(parse(words, first).find(({ text }) => text === words).start);
    return dayAfter && addDays(dayAfter, -1);
  }
  return { start, end, lastFrom };
}

// chrono takes in the marks around a weekday, and sees words inside "Friday's", "#5/3" and links.
function locate(text, { index, text: found, start: parts, end: lastParts }) {
  const [, lead, words] = /^([ ,(]*(?:on )?)(.*?)[ ,)]*$/.exec(found);
  const start = index + lead.length;
  const end = start + words.length;
  const [before, after] = [text.slice(0, start), text.slice(end)];
  const isInWord = /[\wÀ-ɏ/.#$£€]$/.test(before) || /^([\wÀ-ɏ/%]|['’.]\w)/.test(after);
  return isInWord ? [] : { start, end, words, before, after, parts, lastParts };
}

// chrono would take the 27 of "13/2-27/2" for a year, and the 28 of "Feb 28-Mar 2" for a day of March.
const WHOLE_DATE = `(?:\\d\\d?/\\d+|${NAMED_DATE})`;
const RANGE_DASH = new RegExp(`(${WHOLE_DATE} ?)-(?= ?${WHOLE_DATE})`, 'g');

/** The `days` that a plain text may name, and a `stay` ("for 3 days"). */
export function findDates(text, clock) {
  const all = parse(text.replace(RANGE_DASH, '$1;'), clock.today).flatMap((result) =>
    locate(text, result),
  );
  const stay = all.find(({ words }) => /^for (?!the|half).*(day|week|month|year)s?$/.test(words));
  return {
    days: all.flatMap((found) => {
      const day = readDay(found, clock);
      return day ? { start: found.start, end: found.end, ...day } : [];
    }),
    stay: stay && readStay(stay),
  };
}

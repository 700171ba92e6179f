import { MAX_REPEAT_COUNT, MAX_REPEAT_INTERVAL } from '../../../constants/limits';
import { t } from '../../../locales';
import { dayInMonth, formatDay } from '../../../utils/days';
import { LONG_WEEKDAYS } from '../../../utils/monthWeeks';
import { shortDate, zoneCity } from '../../wording';
import { nthIn, weekdayIn } from './days';
import { ruleOf } from './normalForm';

const word = (key, values) => t(`repeat.${key}`, values);

const joinList = (items) =>
  items.length > 1
    ? word('and', { most: items.slice(0, -1).join(', '), last: items.at(-1) })
    : items[0];

// Hermes has no Intl.PluralRules, which i18next would need for ordinals.
function numeral(number) {
  const ending = Math.floor(number / 10) % 10 === 1 ? 0 : number % 10;
  return word(`numeral.${ending <= 3 ? ending : 0}`, { number });
}

function placeName(place) {
  if (place === -1) return word('last');
  const size = Math.abs(place);
  const name = size <= 5 ? word(`place.${size}`) : numeral(size);
  return place < 0 ? word('fromEnd', { place: name }) : name;
}

export const WORKING_DAYS = 'MO,TU,WE,TH,FR';

const monthNames = (byMonth) =>
  joinList(byMonth.map((month) => formatDay(dayInMonth(2000 * 12 + month - 1, 1), 'MMMM')));

function weekdayNames(byDay) {
  if (byDay.join() === WORKING_DAYS) return word('workingDay');
  return joinList(
    byDay.map((entry) => {
      const weekday = LONG_WEEKDAYS[weekdayIn(entry)];
      return nthIn(entry) ? word('nth', { place: placeName(nthIn(entry)), day: weekday }) : weekday;
    }),
  );
}

const dateNames = (byMonthDay) =>
  joinList(
    byMonthDay.map((date) =>
      date > 0
        ? word('date', { date: numeral(date) })
        : word('nth', { place: placeName(date), day: word('day') }),
    ),
  );

/** "the first Monday", "the 1st and the 15th", or undefined for a rule that names no days. */
function describeDays({ byDay, byMonthDay, bySetPos }) {
  const weekdays = weekdayNames(byDay);
  const dates = dateNames(byMonthDay);
  const days = weekdays && dates ? word('both', { weekdays, dates }) : (weekdays ?? dates);
  if (bySetPos.length === 0) return days;
  const place = joinList(bySetPos.map(placeName));
  return days === word('workingDay')
    ? word('nth', { place, day: days })
    : word('nthOf', { place, days: days ?? word('day') });
}

/** "Every 2 weeks on Tuesday", with no word of its end. */
export function describePattern(rule) {
  const { kind, interval, byDay, byMonthDay, byMonth, bySetPos } = rule;
  const every = word(`every.${kind}`, { count: interval });
  const months = monthNames(byMonth);
  const isOneDate = byDay.length + bySetPos.length === 0 && byMonthDay.length === 1;
  if (kind === 'yearly' && isOneDate && byMonthDay[0] > 0 && byMonth.length === 1) {
    return word('on', { every, days: `${byMonthDay[0]} ${months}` });
  }
  const days = describeDays(rule);
  const isPlainWeek =
    kind === 'weekly' && interval === 1 && byMonthDay.length + bySetPos.length === 0;
  const often = isPlainWeek
    ? word('everyOf', { days })
    : days
      ? word('on', { every, days: days === word('workingDay') ? word('workingDays') : days })
      : every;
  if (months) return word('in', { rule: often, months });
  return kind === 'yearly' && byMonthDay.length > 0 ? word('inEachMonth', { rule: often }) : often;
}

/** The pattern and its end. A `zone` says whose days are meant. */
export function describeRule(rule, zone) {
  const pattern = describePattern(rule);
  const text = zone ? word('inZone', { rule: pattern, city: zoneCity(zone) }) : pattern;
  if (rule.count !== null) return word('times', { rule: text, count: rule.count });
  return rule.until ? word('until', { rule: text, date: shortDate(rule.until) }) : text;
}

/** A series in words. Read from another `deviceZone`, it says whose Tuesday it means. */
export function describeRepeat(event, deviceZone = event.timeZone) {
  const rule = ruleOf(event);
  const text = describeRule(rule, !event.allDay && deviceZone !== event.timeZone && event.timeZone);
  return rule.kind === 'yearly'
    ? word('since', { rule: text, year: event.start.slice(0, 4) })
    : text;
}

/** Says so when the rule's date is missing from some months or years, or gives null. */
export function describeSkips({ kind, byMonthDay, byMonth }) {
  const date = Math.max(...byMonthDay);
  if (kind === 'monthly' && date > 28) return word('skipsMonths', { date });
  return kind === 'yearly' && date === 29 && byMonth.includes(2) ? word('skipsYears') : null;
}

/** The message for what `ruleProblem` gave. */
export const describeProblem = (problem) =>
  word(`problem.${problem}`, {
    maxInterval: MAX_REPEAT_INTERVAL,
    maxCount: MAX_REPEAT_COUNT,
    defaultValue: word('problem.never'),
  });

import { addDays, startOfWeek, weekdayOf } from '../../utils/days';
import { writesDayFirst } from '../device/regionDates';
import { PERIODS, fixed } from './dates';
import { dateAlone, findOtherDays } from './otherDays';
import {
  MONTH,
  NUMBER_WORD,
  TAKEN,
  UP_TO,
  between,
  endsPhrase,
  numberOf,
  spansOverlap,
} from './spans';
import { PART_OF_DAY } from './times';

// Joins the days of `findDates` into what people say: "from Fri 15th to the 20th of January".
// A phrase is a day's span with its `lead`, such as "on". A range adds `lastFrom(firstDay)`.

// "Sprint 12 March 5" holds two dates, and the one in the region's order is meant.
function withoutOverlaps(text, days) {
  const holds = (a, b) => a.start <= b.start && a.end >= b.end;
  const isRegional = ({ start }) => /\d/.test(text[start]) === writesDayFirst();
  return joinPairs(
    [...days].sort((a, b) => a.start - b.start || b.end - a.end),
    (a, b) => spansOverlap(a, b) && (holds(a, b) || isRegional(a) ? a : b),
  );
}

function joinPairs(spans, join) {
  const joined = [];
  for (const span of spans) {
    const pair = joined.length > 0 && join(joined.at(-1), span);
    if (pair) joined.pop();
    joined.push(pair || span);
  }
  return joined;
}

function withWeekday(text, first, second) {
  const isDate = second.weekday === undefined && !second.isFromToday;
  if (first.weekday === undefined || !isDate || !/^,? (the )?$/.test(between(text, first, second)))
    return null;
  const onWeekday =
    second.date && dateAlone(second.date, (day) => weekdayOf(day) === first.weekday);
  return { ...second, ...onWeekday, start: first.start, isVague: false };
}

/** The range from one phrase to another. The more exact one says which year or month is meant. */
export function rangeOf(first, last) {
  function from(day) {
    const lastDay = first.period > PERIODS.week && last.period > first.period && last.from(day);
    return first.from(lastDay ? addDays(lastDay, 1 - first.period) : day);
  }
  return { ...first, end: last.end, from, lastFrom: last.from, isVague: false };
}

const RANGE_JOINT = new RegExp(`^${UP_TO}(the )?$`);

function asRange(text, first, last) {
  const joint = between(text, first, last);
  const isBetween = joint === ' and ' && /\bbetween $/.test(text.slice(0, first.start));
  return !first.lastFrom && (isBetween || RANGE_JOINT.test(joint)) && rangeOf(first, last);
}

const DAYS_IN = { day: 1, week: 7, fortnight: 14 };
const LEAP = new RegExp(
  `\\b(?:in )?(a|\\d\\d?|${NUMBER_WORD}) (day|week|fortnight)s? (?:from|(?<!days? |\\bin \\w+ weeks? )on) $`,
);

// "A week on Friday", "10 days from today".
function withLeap(text, phrase, today) {
  const match = LEAP.exec(text.slice(0, phrase.start));
  const base = match && !text.slice(0, match.index).endsWith('for ') && phrase.from(today);
  if (!base || !(phrase.isFromToday || phrase.period === PERIODS.week)) return phrase;
  const day = addDays(base, (numberOf(match[1]) || 1) * DAYS_IN[match[2]]);
  return { start: match.index, end: phrase.end, ...fixed(day) };
}

/** The unit of a phrase such as "in 2 weeks" or "3 days from now", and otherwise undefined. */
export const unitAheadOf = (text, { start, end }) =>
  /^(?=in |.* from (?:now|today)$).*?(day|week|month|year)/.exec(text.slice(start, end))?.[1];

// A time may stand between the two halves of a day.
const GAP = `[ ,${TAKEN}]+`;
const HALVES_JOINT = new RegExp(`^${GAP}(on )?$`);

// "Friday in 2 weeks". Once this week's Friday has passed, people differ on which one that is.
function inWeeks(text, first, last, { today, weekStart }) {
  const [named, weeks] = first.period === PERIODS.week ? [first, last] : [last, first];
  const isPair = named.period === PERIODS.week && unitAheadOf(text, weeks) === 'week';
  const joint = isPair && HALVES_JOINT.exec(between(text, first, last));
  const isNoun = text.slice(0, named.start).endsWith('the ') || !endsPhrase(text, named);
  const base = joint && (joint[1] || !isNoun) && weeks.from(today);
  if (!base) return null;
  const day = named.from(base);
  const isSameWeek = startOfWeek(day, weekStart) <= base;
  return { start: first.start, end: last.end, ...fixed(isSameWeek ? day : undefined) };
}

const UNREAD_LEAP = new RegExp(
  `^${GAP}((in a )?fortnight|week|(the week )?after next|next (month|year)|in ${MONTH})(?![\\w'’])`,
);

// "Friday after next" and "Friday next month" are some other day than Friday, and so give none.
function unlessMoved(text, phrase) {
  const [words] = UNREAD_LEAP.exec(text.slice(phrase.end)) ?? [];
  const isMoved = words && endsPhrase(text, { end: phrase.end + words.length });
  return isMoved ? { ...phrase, from: () => undefined } : phrase;
}

const LEAD =
  /(?:\b(on|by|for|from|between|until|till?|through|(?:start(?:ing|s)|beginning|ending)(?: on| from| in)?) )?(\bthe )?$/;

const NOUN_FOLLOWS = new RegExp(`^(sat|sun) (?!${PART_OF_DAY}|mid|every)`);

function withLead(text, phrase) {
  const { 0: words, 1: lead, 2: article } = LEAD.exec(text.slice(0, phrase.start));
  // "The" belongs to a date, but not to the weekday of "the Friday club".
  if (article && phrase.period === PERIODS.week) return phrase;
  // "On" belongs to the verb in "heating on tomorrow" and "put on sun cream".
  const isNoun = NOUN_FOLLOWS.test(text.slice(phrase.start)) && !endsPhrase(text, phrase);
  if (isNoun || (lead === 'on' && phrase.isFromToday)) return phrase;
  const isVague = phrase.isVague && !(phrase.date && article) && (!lead || lead === 'for');
  return { ...phrase, start: phrase.start - words.length, lead, isVague };
}

/** The phrases that the `days` of a plain text make, in their order. */
export function phrasesOf(text, days, clock) {
  const single = withoutOverlaps(text, [...days, ...findOtherDays(text, clock)]);
  const whole = joinPairs(single, (a, b) => withWeekday(text, a, b));
  const ranges = joinPairs(whole, (a, b) => asRange(text, a, b));
  const leaps = ranges.map((phrase) => withLeap(text, phrase, clock.today));
  return joinPairs(leaps, (a, b) => inWeeks(text, a, b, clock)).map((phrase) =>
    withLead(text, unlessMoved(text, phrase)),
  );
}

import { DAY_MINUTES } from '../../utils/days';
import { parseClockTime } from '../../utils/parseTyped';
import {
  MONTH,
  NUMBER_WORD,
  TAKEN,
  UP_TO,
  endsPhrase,
  numberOf,
  spanOf,
  spansOverlap,
} from './spans';

// Clock times. chrono gives one reading of "at 3" or "9-5", and we need each one, the likelier first.

export const NOON = 12 * 60;
const HOUR = `(?:\\d\\d?|${NUMBER_WORD})`;
const HALF_OF_DAY = '(?: ?[ap]\\.m\\b\\.?| ?[ap]m|(?<=\\d)[ap])';
const PAST = '(?:half(?: past)?|quarter (?:past|to)|(?:five|ten|twenty|[12]0|2?5) past)';
const CLOCK =
  `((?:12 ?)?(?:noon|midday|midnight)|${PAST} ${HOUR}${HALF_OF_DAY}?|` +
  `(?:\\d\\d?[:.h]?[0-5]\\d|${HOUR})(?: ?o['’ ]?clock)?(?:${HALF_OF_DAY}|(?<=\\d\\d)h(?:rs)?)?)` +
  `(?:-?ish)?(?![\\wÀ-ɏ%°]|['’]s|[:./]\\d)`;
const LEAD =
  '(?:(\\b(?:(?:start(?:ing|s) )?at(?: about| around)?|around|from|between|by|for|until|till?)) |([@~]) ?)?' +
  '(?<![\\w£$€#]|\\d[-:./])';
const SINGLE = new RegExp(`${LEAD}${CLOCK}`, 'g');
const RANGE = new RegExp(`${LEAD}${CLOCK}(${UP_TO}| and )${CLOCK}(?!-\\d)`, 'g');

const PAST_MINUTES = { half: 30, quarter: 15, twenty: 20 };

const hasHalf = (words) => /[\d ][ap]\.?m?\.?$|noon|mid/.test(words);
// "3", "12.50", "3a" and "noon" are as often a count, a price, a room or part of a name.
const isPlainlyTime = (words) => /:|[ap]\.?m|clock|past|quarter|^(0\d|1[3-9]|2\d)h/.test(words);

/** The minutes of the day that some words can mean, the likelier first. */
function minutesOf(words) {
  if (/night|^24\D?00$/.test(words)) return [DAY_MINUTES];
  if (/noon|mid/.test(words)) return [NOON];
  const [, part, side, hour] = /^(half|\w+(?= past| to)) (past |to )?(.*)/.exec(words) ?? [];
  if (part) {
    const offset = (PAST_MINUTES[part] ?? numberOf(part)) * (side === 'to ' ? -1 : 1);
    return minutesOf(hour).map((minute) => (minute + offset + DAY_MINUTES) % DAY_MINUTES);
  }
  const digits = words
    .replace(/^[a-z]+/, numberOf)
    .replace(/ ?o.?clock|h(rs)?$/, '')
    .replace(/^((?:1[3-9]|2\d)[:.]\d\d) ?pm$/, '$1');
  const [morning, afternoon] = ['a', 'p'].map((half) => parseClockTime(digits, half));
  if (morning === afternoon) return morning === null ? [] : [morning];
  return morning < 8 * 60 ? [afternoon, morning] : [morning, afternoon];
}

// Twelve alone is midday.
const startsOf = (words) => minutesOf(words).filter((minute, index) => index === 0 || minute >= 60);

/** An end that is not after the start is on the next day. */
export const minutesUntil = (start, end) =>
  (end - start + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;

const shortest = (readings) =>
  readings.sort((a, b) => minutesUntil(a.start, a.end) - minutesUntil(b.start, b.end)).slice(0, 1);

/** The one reading that runs from `start` to the first of the ends that `until` can mean. */
export const runningUntil = (start, until) =>
  shortest(until.readings.map(({ end }) => ({ start, end })))[0];

export const isEndAlone = (time) => time.readings[0].start === undefined;

function readRange(first, last) {
  const pairs = (starts, ends) => starts.flatMap((start) => ends.map((end) => ({ start, end })));
  const sides = [first, last];
  if (sides.some(hasHalf)) return shortest(pairs(minutesOf(first), minutesOf(last)));
  const isOn24Hours = sides.some((words) => minutesOf(words).every((minute) => minute > NOON));
  if (isOn24Hours) {
    const earliest = (words) =>
      startsOf(words)
        .sort((a, b) => a - b)
        .slice(0, 1);
    return pairs(earliest(first), earliest(last));
  }
  return startsOf(first).flatMap((start) => shortest(pairs([start], minutesOf(last))));
}

const BEGINS_DATE = new RegExp(`^ (of )?${MONTH}\\b(?! \\d\\d?\\b(?![:.]))`);
const ENDS_DATE = new RegExp(`(?<!\\d(st|nd|rd|th)? )\\b${MONTH} $`);
const ADDRESS = /^( \S+){1,3} (street|st|road|rd|avenue|ave|lane|square|place|way|drive)\b/;
const PLURAL = /^ (?!tues|weds|thurs|starts)[a-z]{2,}[^\Wisu]s\b/;

const isBare = (words) => /^\d+$/.test(words);

// "Jan 8 - 3pm", "Room 101 - 3pm", "8am until 22 Jan" and "3pm - 4 guests" each hold one time.
function isFalseRange(text, match) {
  const [, lead, , first, joint, last] = match;
  const { start, end } = spanOf(match);
  if (joint === ' and ') return lead !== 'between';
  // "7-Eleven"
  if (joint === '-' && isBare(first) && /^[a-z]+$/.test(last) && numberOf(last)) return true;
  if (joint === '-') return isBare(first) && first > 12 && first < 100 && hasHalf(last);
  const isFirstOther = ENDS_DATE.test(text.slice(0, start)) || (first > 12 && isPlainlyTime(last));
  const isLastOther = [BEGINS_DATE, ADDRESS, PLURAL].some((next) => next.test(text.slice(end)));
  return (isBare(first) && !lead && isFirstOther) || (isBare(last) && isLastOther);
}

function asRange(match) {
  const [, , , first, , last] = match;
  return toTime(match, [first, last], readRange(first, last));
}

function toTime(match, sides, readings) {
  if (readings.length === 0) return [];
  const lead = match[2] ? 'at' : match[1];
  return { ...spanOf(match), lead, sides, readings, isSure: sides.some(isPlainlyTime) };
}

function asSingle(match) {
  const [, lead, , words] = match;
  const readings = /til/.test(lead)
    ? minutesOf(words).map((end) => ({ end }))
    : startsOf(words).map((start) => ({ start }));
  return toTime(match, [words], readings);
}

// A time is a span with its `readings`, each a `start` minute, an `end` minute or both.
function findTimes(text) {
  const ranges = [...text.matchAll(RANGE)]
    .filter((match) => !isFalseRange(text, match))
    .flatMap(asRange);
  const singles = [...text.matchAll(SINGLE)]
    .flatMap(asSingle)
    .filter((single) => !ranges.some((range) => spansOverlap(range, single)));
  return [...ranges, ...singles].sort((a, b) => a.start - b.start);
}

/** The times that can be nothing else, such as "3pm" and "15:00". */
export const findSureTimes = (text) => findTimes(text).filter(({ isSure }) => isSure);

const QUARTER = /\.(00|15|30|45)$/;
const readsAsClock = (words) => /^(0\d\.?|1[3-9]\.|2\d\.)(00|15|30|45)$/.test(words);

function isLikely(text, time) {
  const { start, end, lead, sides } = time;
  const [first, last] = sides;
  const after = text.slice(end);
  const followsDay = text.slice(0, start).replace(/,? $/, '').endsWith(TAKEN);
  const precedesDay = after.replace(/^,? /, '').startsWith(TAKEN);
  const isYear = /^20[2-9]\d$/.test(first) && !readsAsClock(first);
  if (isYear || ADDRESS.test(after) || /^-\w/.test(after)) return false;
  if (/^ in the (morning|afternoon|evening)/.test(after)) return true;
  if (/\bat\b|around|til/.test(lead)) return followsDay || !PLURAL.test(after);
  if (/noon|mid/.test(sides)) return Boolean(lead) || followsDay || endsPhrase(text, time);
  if (last) {
    // Rooms and pages count upwards, as "9-5" does not.
    const isLikeClock = Number(first) > Number(last) || sides.some((side) => QUARTER.test(side));
    const isMarked = /from|between/.test(lead) || (precedesDay && isLikeClock);
    return (followsDay || isMarked || sides.some(readsAsClock)) && !PLURAL.test(after);
  }
  const isMarked = followsDay || readsAsClock(first) || (precedesDay && QUARTER.test(first));
  return isMarked && !lead && /^\d/.test(first) && endsPhrase(text, time);
}

/** The numbers that are times for where they stand, such as after "at" or a day that was taken. */
export const findLikelyTimes = (text) =>
  findTimes(text).filter((time) => !time.isSure && isLikely(text, time));

// The minutes that a part of the day runs `from` and `to`, and its `usual` one.
const PARTS = {
  morning: { from: 0, to: NOON, usual: 9 * 60 },
  afternoon: { from: NOON, to: 19 * 60, usual: 14 * 60 },
  evening: { from: 16 * 60, to: DAY_MINUTES, usual: 19 * 60 },
  night: { from: 17 * 60, to: DAY_MINUTES + 5 * 60, usual: 20 * 60 },
};
export const PART_OF_DAY = `(${Object.keys(PARTS).join('|')})`;
export const partNamedIn = (words) =>
  PARTS[new RegExp(`(?:\\b|to)${PART_OF_DAY}`).exec(words)?.[1]];

const PART_AFTER = new RegExp(`(?<=${TAKEN} )(in the |at |this )?${PART_OF_DAY}s?\\b`);

/**
 * The part of the day that follows a day or time that was taken. In "Monday night shift" it stays in
 * the title, and only says which "at 8" is meant.
 */
export function findPartOfDay(text) {
  const match = PART_AFTER.exec(text);
  if (!match) return null;
  const { from, to, usual } = PARTS[match[2]];
  const span = spanOf(match);
  return match[1] || endsPhrase(text, span) ? { from, to, usual, span } : { from, to };
}

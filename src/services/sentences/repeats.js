import { WEEKDAY_CODES, WORKING_DAYS } from '../occurrences/rule';
import {
  MONTH,
  NAMED_DATE,
  NUMBER_WORD,
  TAKEN,
  UP_TO,
  WEEKDAY,
  blank,
  endsPhrase,
  monthOf,
  numberOf,
  spanOf,
} from './spans';
import { PART_OF_DAY } from './times';

const PLACES = { first: 1, second: 2, third: 3, fourth: 4, fifth: 5, last: -1 };
const PLACE = `(?:${Object.keys(PLACES).join('|')}|[1-5](?:st|nd|rd|th))`;
const DATE = '\\d\\d?(?:st|nd|rd|th)';
const AND = '(?:,? and | ?[,&/+] ?| )';
const listOf = (item, joint = AND) => `${item}(?:${joint}${item})*`;

const DAY_NAME = `(?:${WEEKDAY}|week ?day|work(?:ing)? ?day|weekend)s?\\b`;
const DAY_NAMES = listOf(DAY_NAME, `\\.?(?:${AND}|${UP_TO})(?:every )?`);
// "first and third Monday", "last day", "1st and 15th"
const IN_MONTH = `(?:${listOf(PLACE)} (?:${WEEKDAY}|day)\\b|${listOf(DATE)}(?! (?:of )?${MONTH}\\b))`;
const EVERY = `every (?:(other|\\d+|${NUMBER_WORD}) )?`;

const UNITS = {
  day: ['daily', 1],
  week: ['weekly', 1],
  fortnight: ['weekly', 2],
  month: ['monthly', 1],
  quarter: ['monthly', 3],
  year: ['yearly', 1],
};
const UNIT = `(${Object.keys(UNITS).join('|')})s?`;

const placeOf = (word) => PLACES[word] ?? numberOf(word);
const intervalOf = (word = '1') => (word === 'other' ? 2 : placeOf(word));
const findAll = (pattern, words) => words.match(new RegExp(pattern, 'g')) ?? [];

function codesOf(name) {
  if (name.startsWith('weekend')) return ['SA', 'SU'];
  return /^w(ee|or)k/.test(name) ? WORKING_DAYS.split(',') : [name.slice(0, 2).toUpperCase()];
}

const weekdaysIn = (words) =>
  findAll(`${WEEKDAY}\\.?${UP_TO}${WEEKDAY}\\b|${DAY_NAME}`, words).flatMap((item) => {
    const [first, last] = findAll(DAY_NAME, item).map(codesOf);
    if (!last) return first;
    const week = [...WEEKDAY_CODES, ...WEEKDAY_CODES].slice(WEEKDAY_CODES.indexOf(first[0]));
    return week.slice(0, week.indexOf(last[0]) + 1);
  });

function daysInMonth(words) {
  const places = findAll(`${DATE}|${PLACE}`, words).map(placeOf);
  const [code] = weekdaysIn(words);
  return code ? { byDay: places.map((place) => place + code) } : { byMonthDay: places };
}

function everyUnit(count, unit) {
  const [kind, size] = UNITS[unit];
  return { kind, interval: intervalOf(count) * size };
}
const weekly = (count, unit, names) => ({ ...everyUnit(count, unit), byDay: weekdaysIn(names) });
const monthly = (count, days) => ({ ...everyUnit(count, 'month'), ...daysInMonth(days) });

// The first that matches gives the parts of a rule.
const FORMS = [
  [
    `(?:on )?(?:the )?(${IN_MONTH}) (?:of|in) ${EVERY}months?`,
    (days, count) => monthly(count, days),
  ],
  [`${EVERY}months?,? (?:on )?(?:the )?(${IN_MONTH})`, monthly],
  [`${EVERY}(week|fortnight)s?,? (?:on )?(${DAY_NAMES})`, weekly],
  [
    `(?<!next )(?:on )?(${DAY_NAMES}),? ${EVERY}(week|fortnight)s?`,
    (names, count, unit) => weekly(count, unit, names),
  ],
  [`${EVERY}(${DAY_NAMES})`, (count, names) => weekly(count, 'week', names)],
  [`every (${IN_MONTH}) (?:of|in) (?:the |each |every |a )?month`, (days) => monthly('1', days)],
  [
    `every (?:year,? )?(?:on )?(?:the )?(${IN_MONTH}) (?:of|in) (${MONTH})`,
    (days, month) => ({ kind: 'yearly', ...daysInMonth(days), byMonth: [monthOf(month)] }),
  ],
  [`every (?:(other|\\d+|${NUMBER_WORD}|(?!first|1st|last)${PLACE}) )?${UNIT}`, everyUnit],
  [`every (${IN_MONTH})`, (days) => monthly('1', days)],
  [`${EVERY}${PART_OF_DAY}`, (count) => everyUnit(count, 'day')],
  // Before a noun, as in "Everyday maths", it is no slip for two words.
  ['everyday(?= (?:at |from |until |\\d)|,|$)', () => everyUnit('1', 'day')],
  // The date that follows is read as the first day.
  [`every(?= ${NAMED_DATE})`, () => everyUnit('1', 'year')],
].map(([pattern, read]) => ({ pattern: new RegExp(`\\b${pattern}(?![\\w'’])`), read }));

const EXCEPT = new RegExp(`\\b(?:except|but not|but) (?:on |for )?(${DAY_NAMES})`);
const TIMES = new RegExp(
  `\\b(?:for )?(\\d+|${NUMBER_WORD}) times\\b(?! (?:a|per|each|every|daily|weekly|tables?)\\b)`,
);

function without(parts, names) {
  const left = weekdaysIn(names);
  const byDay = (parts.byDay ?? WEEKDAY_CODES).filter((code) => !left.includes(code));
  const isByWeek = parts.kind === 'daily' || (parts.kind === 'weekly' && parts.byDay);
  return isByWeek && byDay.length > 0 && { byDay };
}

/** The `parts` that the words from "every" on give `makeRule`, and the `spans` of those words. */
export function findRepeat(text) {
  if (!text.includes('every')) return null;
  const form = FORMS.find(({ pattern }) => pattern.test(text));
  if (!form) return null;
  const match = form.pattern.exec(text);
  const parts = form.read(...match.slice(1));
  const [except, times] = [EXCEPT, TIMES].map((pattern) => pattern.exec(text));
  const fewer = except && without(parts, except[1]);
  return {
    parts: { ...parts, ...fewer, count: times && numberOf(times[1]) },
    spans: [match, fewer && except, times].filter(Boolean).map(spanOf),
  };
}

const SHORT_COUNT = '(?:twice|thrice|[x×] ?\\d+|\\d+ ?[x×])';
const COUNT_BESIDE = new RegExp(`(?<=${TAKEN},? \\(?)${SHORT_COUNT}(?!\\w|[ .]?\\d)`);
const COUNT_LAST = new RegExp(`(?<!the|\\d)\\W(?:times|${SHORT_COUNT})[ ,.)${TAKEN}]*$`);
const COUNT_BEFORE = /\b(times|twice|thrice|\d+ ?x) $/;

/**
 * The `words` of a repeat with the count that "twice" or "x3" gives right after them. Null where a
 * count may as well say how often or how many: "3 times every week", "every day x3", "every Monday
 * milk x3", and any count beside another end.
 */
export function withCount(text, words) {
  const { repeat, ending, spans } = words;
  const [{ start }] = repeat.spans;
  if (COUNT_BEFORE.test(text.slice(0, start))) return null;
  if (repeat.parts.count !== null) return ending ? null : words;
  const rest = blank(text, [{ start: 0, end: start }, ...spans]);
  const match = COUNT_BESIDE.exec(rest);
  if (!match || !endsPhrase(rest, spanOf(match))) return COUNT_LAST.test(rest) ? null : words;
  if (ending || repeat.parts.kind === 'daily') return null;
  const count = { twice: 2, thrice: 3 }[match[0]] ?? Number(/\d+/.exec(match[0]));
  const parts = { ...repeat.parts, count };
  return { ...words, repeat: { ...repeat, parts }, spans: [...spans, spanOf(match)] };
}

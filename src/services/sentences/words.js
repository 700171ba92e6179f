import { PERIODS, findDates } from './dates';
import { phrasesOf, rangeOf, unitAheadOf } from './dayPhrases';
import { findLengths } from './lengths';
import { findMonths } from './otherDays';
import { findRepeat, withCount } from './repeats';
import {
  TAKEN,
  areNeighbours,
  between,
  blank,
  endsPhrase,
  plainly,
  spanOf,
  spansOverlap,
} from './spans';
import {
  findLikelyTimes,
  findPartOfDay,
  findSureTimes,
  isEndAlone,
  partNamedIn,
  runningUntil,
} from './times';

// Chooses, among all the words that could be a day or a time, those that say when the event is.

const isEnding = ({ lead }) => /til|through|ending/.test(lead);
const ALL_DAY = new RegExp(`(?<=${TAKEN},? \\(?)all[ -]day\\b|\\ball[ -]day(?=,? ${TAKEN}| *$)`);

/** The most exact: in "Sunday roast tomorrow" the weekday is part of the title. */
function bestDay(text, phrases, times, repeat) {
  const beside = [...times, ...(repeat?.spans ?? [])];
  const isBesideTime = (phrase) => beside.some((span) => areNeighbours(text, phrase, span));
  // "Sat", "sun" and "wed" are words too, and "30th" a birthday.
  const isClearedUp = (phrase) =>
    phrase.weekday !== undefined &&
    (isBesideTime(phrase) || (times.length > 0 && ![0, 3, 6].includes(phrase.weekday)));
  const isSecondWeekday = ({ period, lead }) =>
    repeat?.parts.byDay && period === PERIODS.week && !/from|start|begin/.test(lead);
  const scoreOf = (phrase) =>
    Math.min(phrase.period, 999) + isBesideTime(phrase) * 2 + !!phrase.lead;
  return phrases
    .filter((phrase) => (!phrase.isVague || isClearedUp(phrase)) && !isSecondWeekday(phrase))
    .sort((a, b) => scoreOf(a) - scoreOf(b))
    .at(-1);
}

/** "Friday 6pm to Sunday 2pm" as one range of days and one of times. */
function acrossDays(text, { phrases, times }) {
  if (phrases.length !== 2 || times.length !== 2) return null;
  if (![0, 1].every((side) => areNeighbours(text, phrases[side], times[side]))) return null;
  const [first, last] = [0, 1].map((side) => ({
    start: Math.min(phrases[side].start, times[side].start),
    end: Math.max(phrases[side].end, times[side].end),
  }));
  const isJoined =
    /^ *(-|to) *$/.test(between(text, first, last)) || [phrases[1], times[1]].some(isEnding);
  const [{ start, end = start }] = times[1].readings;
  const readings = times[0].readings.map((reading) => ({ ...reading, end }));
  const day = rangeOf(...phrases);
  return isJoined && { day, ending: day, time: { ...first, end: last.end, readings } };
}

/** The `time`, and the `timeEnd` that stands apart from it in "9pm tonight until 2". */
function chooseTime({ times, dayless }) {
  // "John 3:16 at 7pm"
  const isClear = ({ lead, readings }) => lead || readings.length === 1;
  const timeEnd = times.find(isEndAlone);
  const timeStart = times.find(
    (time) => !isEndAlone(time) && (isClear(time) || endsPhrase(dayless, time)),
  );
  if (!timeEnd || !timeStart) return { time: times.find(isClear) ?? times[0] };
  if (timeStart.readings[0].end !== undefined) return { time: timeStart };
  const readings = timeStart.readings.map(({ start }) => runningUntil(start, timeEnd));
  return { time: { ...timeStart, readings }, timeEnd };
}

function chooseWhen(text, candidates, repeat) {
  const { phrases, times, stay, delay } = candidates;
  const day = bestDay(
    text,
    phrases.filter((phrase) => !isEnding(phrase)),
    times,
    repeat,
  );
  const until = phrases.find(isEnding);
  const ending = day?.lastFrom
    ? day
    : until
      ? { ...until, lastFrom: until.from }
      : (day || repeat) && stay;
  // A range of days is all-day, so a time beside it stays in the title.
  if (ending && !repeat) return { day, ending, isAllDay: true };
  return repeat || day || times.length > 0
    ? { day, ending, ...chooseTime(candidates) }
    : delay && { delay };
}

function findCandidates(whole, repeat, clock) {
  const { length, delay } = findLengths(whole);
  const text = blank(whole, [length, delay, ...(repeat?.spans ?? [])]);
  const sureTimes = findSureTimes(text);
  // With the times out of the way, "May 12:30" is no date.
  const untimed = blank(text, sureTimes);
  const { days, stay } = findDates(untimed, clock);
  const months = repeat ? findMonths(untimed) : [];
  const phrases = phrasesOf(untimed, [...days, ...months], clock);
  const dayless = blank(text, [...phrases, stay]);
  const times = [...sureTimes, ...findLikelyTimes(dayless)];
  return { length, delay, stay, phrases, times, dayless };
}

/** The "(Friday)" of "15 Jan (Friday)": words beside the `day` that name it again. */
function findEcho(text, day, phrases, { today }) {
  const date = day?.from(today);
  const isEcho = (phrase) =>
    phrase !== day && /^,? \(?$/.test(between(text, day, phrase)) && endsPhrase(text, phrase);
  return date && phrases.find((phrase) => isEcho(phrase) && phrase.from(date) === date);
}

// "8am and 8pm" and "Monday or Tuesday" are no one event, and an offer of half would mislead.
const hasAlternative = (text, chosen, { phrases, times }) =>
  [...phrases, ...times].some((other) =>
    chosen.some((span) => span && /^,? (and|or|&) $/.test(between(text, span, other))),
  );

// "In 2 months" is no day by itself where the words name one too, as in "Friday in 2 months".
function hasLooseDay(text, day, taken, { phrases }) {
  const namesDay = (phrase) =>
    !phrase.isVague && (endsPhrase(text, phrase) || findPartOfDay(blank(text, [phrase]))?.span);
  const isLeft = (phrase) => !taken.some((span) => spansOverlap(span, phrase));
  return day && unitAheadOf(text, day) && phrases.filter(isLeft).some(namesDay);
}

function findWords(text, clock) {
  const repeat = findRepeat(text);
  const candidates = findCandidates(text, repeat, clock);
  const when = (!repeat && acrossDays(text, candidates)) || chooseWhen(text, candidates, repeat);
  if (!when) return null;

  const { day, ending, time, timeEnd, delay } = when;
  if (hasAlternative(text, [day, time], candidates)) return null;
  const echo = findEcho(text, day, candidates.phrases, clock);
  const taken = [...(repeat?.spans ?? []), day, echo, ending, time, timeEnd, delay].filter(Boolean);
  if (hasLooseDay(text, day, taken, candidates)) return null;
  if (when.isAllDay) return { ...when, spans: taken };
  const rest = blank(text, taken);
  const allDay = !time && !delay && ALL_DAY.exec(rest);
  if (allDay) return { ...when, repeat, isAllDay: true, spans: [...taken, spanOf(allDay)] };

  const takenWords = taken.map(({ start, end }) => text.slice(start, end)).join(' ');
  const part = findPartOfDay(rest) ?? partNamedIn(takenWords);
  const length = time?.readings[0].end === undefined && candidates.length;
  return { ...when, repeat, part, length, spans: [...taken, length, part?.span].filter(Boolean) };
}

/**
 * What a title says: a `repeat`, a `day` phrase, an `ending` with its `lastFrom`, a `time`, a `part`
 * of the day, a `length`, a `delay` and `isAllDay`. `spans` are all their words. Null if it names
 * no day, time or repeat, or could mean two.
 */
export function readWords(title, clock) {
  const text = plainly(title);
  const words = findWords(text, clock);
  return words?.repeat ? withCount(text, words) : words;
}

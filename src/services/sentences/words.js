import { PERIODS, findDates } from './dates';
import { phrasesOf, rangeOf } from './dayPhrases';
import { findRepeat } from './repeats';
import { TAKEN, areNeighbours, between, blank, plainly, spanOf } from './spans';
import { findLikelyTimes, findPartOfDay, findSureTimes, partNamedIn } from './times';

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

function chooseWhen(text, { phrases, times, stay, delay }, repeat) {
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
  // "John 3:16 at 7pm"
  const time = times.find(({ lead, readings }) => lead || readings.length === 1) ?? times[0];
  return repeat || day || time ? { day, ending, time } : delay && { delay };
}

function findCandidates(text, clock) {
  const sureTimes = findSureTimes(text);
  // With the times out of the way, "May 12:30" is no date.
  const untimed = blank(text, sureTimes);
  const { days, ...lengths } = findDates(untimed, clock);
  const phrases = phrasesOf(untimed, days, clock.today);
  const likelyTimes = findLikelyTimes(blank(text, [...phrases, ...Object.values(lengths)]));
  return { ...lengths, phrases, times: [...sureTimes, ...likelyTimes] };
}

/**
 * What a title says: a `repeat`, a `day` phrase, an `ending` with its `lastFrom`, a `time`, a `part`
 * of the day, a `length`, a `delay` and `isAllDay`. `spans` are all their words. Null if it names
 * no day, time or repeat.
 */
export function readWords(title, clock) {
  const text = plainly(title);
  const repeat = findRepeat(text);
  const candidates = findCandidates(blank(text, repeat?.spans ?? []), clock);
  const when = (!repeat && acrossDays(text, candidates)) || chooseWhen(text, candidates, repeat);
  if (!when) return null;

  const { day, ending, time, delay } = when;
  const taken = [...(repeat?.spans ?? []), day, ending, time, delay].filter(Boolean);
  if (when.isAllDay) return { ...when, spans: taken };
  const rest = blank(text, taken);
  const allDay = !time && !delay && ALL_DAY.exec(rest);
  if (allDay) return { ...when, repeat, isAllDay: true, spans: [...taken, spanOf(allDay)] };

  const takenWords = taken.map(({ start, end }) => text.slice(start, end)).join(' ');
  const part = findPartOfDay(rest) ?? partNamedIn(takenWords);
  const length = time?.readings[0].end === undefined && candidates.length;
  return { ...when, repeat, part, length, spans: [...taken, length, part?.span].filter(Boolean) };
}

import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { DAY_MINUTES, MINUTE_MS, addDays, isDay } from '../../utils/days';
import { dayAt, minuteAt } from '../../utils/zones';
import { draftInstants, moveStart, setAllDay, setDuration, validateDraft } from '../events/draft';
import { WEEKDAY_CODES, findBadPart, firstRuleDay, makeRule } from '../occurrences/rule';
import { PERIODS } from './dates';
import { cutOut } from './spans';
import { NOON, isEndAlone, minutesUntil, runningUntil } from './times';
import { readWords } from './words';

// Room for a whole title and the words that will leave it.
const LONGEST_SENTENCE = MAX_TITLE_LENGTH * 2;

// "Tonight until 2". Any longer, as with "tonight until 7", it more likely starts before `start`.
function endingAt(time, start) {
  const reading = runningUntil(start, time);
  const longestHours = time.readings.length > 1 ? 9 : 12;
  return minutesUntil(start, reading.end) <= longestHours * 60 ? [reading] : [];
}

// A reading is the `start` and `end` minutes that one offer takes the words to mean, where they say.
function readingsOf({ time, part }, form) {
  const isInPart = (minute) => minute >= part.from && minute <= part.to;
  if (!part) return time?.readings ?? [{}];
  const usual = !form.allDay && isInPart(form.startMinute) ? form.startMinute : part.usual;
  if (!time) return [{ start: usual }];
  if (isEndAlone(time)) return usual === undefined ? [] : endingAt(time, usual);
  const inPart = (readings) => readings.filter(({ start }) => isInPart(start));
  // "Tonight at 12" and "Friday night 1am" are in the small hours of the next day.
  const smallHours = time.readings
    .filter(({ start }) => part.usual && start < NOON + 60)
    .map(({ start, end }) => ({
      start: (start % NOON) + DAY_MINUTES,
      end: end && start >= NOON ? end % NOON : end,
    }));
  return [inPart(time.readings), inPart(smallHours), time.readings].find(({ length }) => length);
}

/** The form on `day`, at the times that the words give. `lastDay` ends a range. */
function placed(form, { isAllDay, length }, { start, end }, day, lastDay) {
  if (isAllDay)
    return { ...setAllDay(moveStart(form, { startDay: day }), true), endDay: lastDay ?? day };
  if (start === undefined && end === undefined && !length)
    return moveStart(form, { startDay: day });

  const timed = form.allDay ? setAllDay({ ...form, endDay: form.startDay }, false) : form;
  const minute = start ?? timed.startMinute;
  const dayWith = (minutes, from = day) => addDays(from, Math.floor(minutes / DAY_MINUTES));
  const moved = moveStart(timed, { startDay: dayWith(minute), startMinute: minute % DAY_MINUTES });
  if (end === undefined) return length ? setDuration(moved, length.minutes * MINUTE_MS) : moved;
  const endDay = lastDay ? dayWith(end, lastDay) : dayWith(minute + minutesUntil(minute, end));
  return { ...moved, endDay, endMinute: end % DAY_MINUTES };
}

// "Until 10 Jan" counts from today like any date, unless the words themselves begin later.
function lastDayOf({ day, ending }, firstDay, today) {
  const isOwnDate = !day && ending.period > PERIODS.month;
  return ending.lastFrom(isOwnDate ? today : firstDay);
}

function once(form, words, reading, { now, today }) {
  const { day, ending, delay } = words;
  if (delay) {
    const instant = now + delay.minutes * MINUTE_MS;
    const start = minuteAt(instant, form.timeZone);
    return placed(form, words, { start }, dayAt(instant, form.timeZone));
  }
  function from(earliest) {
    const firstDay = day ? day.from(earliest) : form.startDay;
    const lastDay = isDay(firstDay) && ending ? lastDayOf(words, firstDay, today) : null;
    return (
      isDay(firstDay) && lastDay !== undefined && placed(form, words, reading, firstDay, lastDay)
    );
  }
  const draft = from(today);
  const hasPassed = draft && !draft.allDay && draftInstants(draft).start + MINUTE_MS <= now;
  return hasPassed && day?.period === PERIODS.week ? from(addDays(today, 1)) : draft;
}

function repeating(form, words, reading, { today, weekStart }) {
  const { day, ending, repeat } = words;
  const { kind, ...parts } = { ...repeat.parts, weekStart: WEEKDAY_CODES[weekStart] };
  // In "every year on 3 Jan" and "on the 1st every month", the day is the rule's and not its start.
  const isOfRule =
    day && !/from|start|begin/.test(day.lead) && (kind === 'yearly' || day.period < PERIODS.year);
  const earliest = day ? day.from(isOfRule ? form.startDay : today) : form.startDay;
  if (!isDay(earliest) || findBadPart(parts)) return null;
  const firstDay = firstRuleDay(makeRule({ kind, ...parts }, earliest), earliest);
  const until =
    firstDay && ending ? lastDayOf(words, day?.lastFrom ? earliest : firstDay, today) : null;
  if (!firstDay || until === undefined) return null;
  // "Every Friday at midnight" stays on its Fridays.
  const times = { ...reading, start: reading.start && reading.start % DAY_MINUTES };
  return {
    ...placed({ ...form, rule: null }, words, times, firstDay),
    rule: makeRule({ kind, ...parts, until }, earliest),
  };
}

/**
 * The valid drafts that the days, times and repeats in a new event's title make of its `form`, the
 * likelier first, with those words out of their titles. `clock` is `{ now, today, weekStart }`.
 */
export function readSentence(form, clock) {
  const words = form.title.length <= LONGEST_SENTENCE && readWords(form.title, clock);
  if (!words) return [];
  const titled = { ...form, title: cutOut(form.title, words.spans) };
  return readingsOf(words, form)
    .map((reading) => (words.repeat ? repeating : once)(titled, words, reading, clock))
    .filter((draft) => draft && Object.keys(validateDraft(draft)).length === 0);
}

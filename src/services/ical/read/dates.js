import { FIRST_DAY, LAST_DAY } from '../../../constants/limits';
import { DAY_MS, addDays, fromDayNumber, toDayNumber } from '../../../utils/days';
import { dayOfWall, isoToWall, minuteOfWall } from '../../../utils/zones';
import { timesOn, timingOf } from '../../events/fields';
import { DETAIL_FIELDS } from '../../occurrences/overrides';
import {
  endOfRule,
  endsBeforeStart,
  firstRuleDay,
  nextPatternDays,
  ruleFields,
} from '../../occurrences/rule';
import { firstDayOf, originalStartOf, seriesDays } from '../../occurrences/series';
import { LeftOut } from '../format';
import { toRule } from './repeat';
import { instantOf, timesOf, toMoment, wallIn, wholeDayOf } from './times';

const NO_RULE = ruleFields(null);
const HOUR_MS = DAY_MS / 24;
const MAX_RULES = 10;
// Where an event's rules overlap, each shared date costs a row.
const MAX_SHARED_DAYS = 1000;

/** A part with no links yet. */
export const toPart = (event, exceptions = []) => ({ event, exceptions, links: [] });

export const cancelledOn = (day) => ({ day, kind: 'cancelled', overrides: null });

/** Every day number on which an event starts. */
export const allDaysOf = (event) => seriesDays(event, -Infinity, toDayNumber(LAST_DAY));

/** The day of an event's own calendar that a moment falls on. */
export const dayIn = (event, moment, zones) =>
  event.allDay ? wholeDayOf(moment, zones) : dayOfWall(wallIn(moment, event.timeZone));

/** The day that a moment names if it is a midnight, and so no start of this timed series. */
export function midnightDay(event, moment) {
  const [wall, instant] = [wallIn, instantOf].map((read) => read(moment, event.timeZone));
  // A start that is an hour off was written for the other half of the year.
  const gap = Math.abs(Date.parse(originalStartOf(event, dayOfWall(wall))) - instant);
  const isStart = gap === 0 || gap === HOUR_MS;
  const midnight = isStart ? undefined : [wall, moment.wall].find((each) => each % DAY_MS === 0);
  return midnight === undefined ? null : dayOfWall(midnight);
}

/** The original day of the date that a RECURRENCE-ID names. */
export const namedDay = (event, moment, zones) =>
  (!event.allDay && midnightDay(event, moment)) || dayIn(event, moment, zones);

const isMidnight = (time) => time.slice(11, 16) === '00:00';

/** The fields and times of an edited date: its `own`, but for those that it leaves `unsaid`. */
export function withUnsaid(own, unsaid, series) {
  const values = { ...own };
  for (const field of unsaid) if (DETAIL_FIELDS.includes(field)) values[field] = series[field];
  // With no start, it has only its name, which may be its midnight.
  if (unsaid.includes('start') && (own.allDay || isMidnight(own.start))) {
    return { ...values, ...timesOn(firstDayOf(own), timingOf(series)) };
  }
  const hasEnd = !unsaid.includes('end');
  const fillsDays = isMidnight(own.start) && (!hasEnd || isMidnight(own.end));
  if (series.allDay && unsaid.includes('allDay') && fillsDays) {
    const end = addDays(own.end.slice(0, 10), -1);
    Object.assign(values, { allDay: true, start: firstDayOf(own), end });
  }
  if (hasEnd || values.allDay !== series.allDay) return values;
  const { duration } = timingOf(series);
  return { ...values, ...timesOn(firstDayOf(own), { ...timingOf(values), duration }) };
}

export function toEvent(details, times, rule = NO_RULE) {
  // A year past 9999 is written with a sign, which sorts before any digit.
  const isCovered =
    times.start >= FIRST_DAY && times.end >= FIRST_DAY && times.end.slice(0, 10) <= LAST_DAY;
  if (!isCovered) throw new LeftOut('range');
  return { ...details, ...times, ...rule };
}

function lastDayBy(until, times, { period }, zones) {
  const day = dayIn(times, until, zones);
  if (times.allDay || until.isDate) return day;
  const start = Date.parse(originalStartOf(times, day)) + period.start.seconds * 1000;
  return start <= instantOf(until, times.timeZone) + until.seconds * 1000 ? day : addDays(day, -1);
}

function seriesOf(recur, times, { content, calendar: { zones } }, details) {
  const firstDay = firstDayOf(times);
  const end = recur.until && toMoment(recur.until);
  const hasEnd = end && end.wall < Date.parse(LAST_DAY) + 2 * DAY_MS;
  const rule = toRule(recur, {
    firstDay,
    startMinute: times.allDay ? null : minuteOfWall(isoToWall(times.start)),
    until: hasEnd ? lastDayBy(end, times, content, zones) : null,
  });
  // This is how some calendars delete a series.
  if (endsBeforeStart(rule.until, firstDay)) throw new LeftOut('noDates');
  // Calendars differ on whether a start that the rule would not give is counted, so no date is dropped.
  if (rule.count && firstRuleDay(rule, firstDay) !== firstDay) rule.count += 1;
  if (firstDay >= FIRST_DAY) return toEvent(details, times, ruleFields(rule, firstDay));

  // Apple starts a birthday of unknown year in 1604.
  const covered = { ...rule, until: endOfRule(rule, firstDay), count: null };
  const [day] = nextPatternDays(rule, firstDay, FIRST_DAY, 1);
  if (!day || endsBeforeStart(covered.until, day)) throw new LeftOut('range');
  return toEvent(details, timesOn(day, timingOf(times)), ruleFields(covered, day));
}

/** A part for each rule of an entry. A date that two of them give is cancelled in the later. */
export function ruleParts(entry, times, details) {
  if (entry.content.recurs.length > MAX_RULES) throw new LeftOut('rule');
  const recurs = new Map(entry.content.recurs.map((recur) => [JSON.stringify(recur), recur]));
  const events = [...recurs.values()].map((recur) => seriesOf(recur, times, entry, details));
  return events.map((event, index) => {
    const taken = new Set(events.slice(0, index).flatMap(allDaysOf));
    const shared = index > 0 ? allDaysOf(event).filter((day) => taken.has(day)) : [];
    if (shared.length > MAX_SHARED_DAYS) throw new LeftOut('rule');
    return toPart(event, shared.map(fromDayNumber).map(cancelledOn));
  });
}

/** The times of an RDATE. What it leaves unsaid is as on the event's first date. */
export function extraTimes(period, times, zones) {
  const { start, end, length } = period;
  if (end || length) return timesOf(period, times.timeZone);
  const timing = timingOf(times);
  return times.allDay || start.isDate
    ? timesOn(dayIn(times, start, zones), timing)
    : timesOf({ start, length: { days: 0, time: timing.duration } }, times.timeZone);
}

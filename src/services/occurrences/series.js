import { LAST_DAY } from '../../constants/limits';
import { addDays, fromDayNumber, toDayNumber } from '../../utils/days';
import { instantToIso, isoToWall, wallToInstant } from '../../utils/zones';
import { completePattern, everyNth, patternDays } from './rule';

const DAY_STEPS = { daily: 1, weekly: 7 };
const NO_PARTS = {};
const LAST_NUMBER = toDayNumber(LAST_DAY);

export const isSeries = (event) => event.recurrence !== 'none';
export const firstDayOf = (event) => event.start.slice(0, 10);

/** The day numbers from `low` to `high` on which the event starts, in its own zone. */
export function seriesDays(event, low, high) {
  const { recurrence, recurrenceUntil, recurrenceRule } = event;
  const firstDay = firstDayOf(event);
  const first = toDayNumber(firstDay);
  const from = Math.max(low, first);
  const to = Math.min(high, recurrenceUntil ? toDayNumber(recurrenceUntil) : LAST_NUMBER);
  if (from > to) return [];
  if (!isSeries(event)) return from === first ? [first] : [];
  const parts = recurrenceRule ?? NO_PARTS;
  const step =
    !(parts.byDay || parts.byMonthDay || parts.byMonth || parts.bySetPos) && DAY_STEPS[recurrence];
  if (step) return everyNth(step * (parts.interval ?? 1), first, from, to);
  const pattern = completePattern(recurrence, parts, firstDay);
  const days = patternDays(pattern, first, from, to);
  // A start that the rule would not give is still an occurrence.
  if (from === first && days[0] !== first) days.unshift(first);
  return days;
}

export const isSeriesDay = (event, day) =>
  seriesDays(event, toDayNumber(day), toDayNumber(day)).length === 1;

// The look widens until it finds a day, so a rule's longest gap need not be known.
function closestSeriesDay(event, day, direction) {
  const [low, high] = [firstDayOf(event), event.recurrenceUntil ?? LAST_DAY].map(toDayNumber);
  const start = direction > 0 ? Math.max(low, toDayNumber(day)) : Math.min(high, toDayNumber(day));
  for (let span = 8; ; span *= 4) {
    const found =
      direction > 0
        ? seriesDays(event, start, start + span)[0]
        : seriesDays(event, start - span, start).pop();
    if (found !== undefined) return fromDayNumber(found);
    if (span > high - low) return null;
  }
}

/** The first day on or after `day` on which the event starts, or null. */
export const nextSeriesDay = (event, day) => closestSeriesDay(event, day, 1);

/** The last day on or before `day` on which the event starts, or null. */
export const previousSeriesDay = (event, day) => closestSeriesDay(event, day, -1);

/** The `originalStart` or `occurrenceStart` that names the occurrence of one series day. */
export function originalStartOf(event, day) {
  if (event.allDay) return day;
  const wall = isoToWall(day + event.start.slice(10));
  return instantToIso(wallToInstant(wall, event.timeZone), event.timeZone);
}

/** The series day that an `originalStart` or `occurrenceStart` names. */
export function originalDayOf(event, originalStart) {
  const day = originalStart.slice(0, 10);
  if (originalStart.slice(11, 16) === event.start.slice(11, 16)) return day;
  // A clock change just before midnight pushes a start into the next day.
  const dayBefore = addDays(day, -1);
  return originalStartOf(event, dayBefore) === originalStart ? dayBefore : day;
}

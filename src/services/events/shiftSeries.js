import {
  DAY_MINUTES,
  addDays,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  monthLength,
  toDayNumber,
  toMonthNumber,
} from '../../utils/days';
import { isoToWall, minuteOfWall } from '../../utils/zones';
import { makeRule, nextPatternDays } from '../occurrences/rule';
import { firstDayOf, previousSeriesDay } from '../occurrences/series';
import { draftDuration, storedTimes } from './draft';

/** How the series starts on `day` by its own rule, whatever exception that day has. */
export const slotOf = (event, day) => ({
  allDay: event.allDay,
  startDay: day,
  startMinute: event.allDay ? 0 : minuteOfWall(isoToWall(event.start)),
  duration: Date.parse(event.end) - Date.parse(event.start),
});

/** The slot after the change from `before` to `after`. Only what the user changed moves. */
export function shiftSlot(slot, { before, after, isMoved }) {
  // An occurrence that is put back to the series' own value rejoins it, and moves nothing else.
  const change = (usual, from, to) => (to === usual ? 0 : to - from);
  const duration = draftDuration(after);
  const startDay = addDays(
    slot.startDay,
    change(...[slot, before, after].map((each) => toDayNumber(each.startDay))),
  );
  if (before.allDay !== after.allDay) {
    return { allDay: after.allDay, startDay, startMinute: after.startMinute, duration };
  }
  // The times of an occurrence that alone is all-day, or alone is timed, say nothing of the rest.
  if (after.allDay !== slot.allDay) return { ...slot, startDay };

  const shift = after.allDay ? 0 : change(slot.startMinute, before.startMinute, after.startMinute);
  // An unmoved occurrence differs from its slot only in a clock gap, and then the typed time holds.
  const minute = isMoved || shift === 0 ? slot.startMinute + shift : after.startMinute;
  const carriedDays = Math.floor(minute / DAY_MINUTES);
  const stretched = slot.duration + change(slot.duration, draftDuration(before), duration);
  return {
    allDay: slot.allDay,
    startDay: addDays(startDay, carriedDays),
    startMinute: minute - carriedDays * DAY_MINUTES,
    duration: stretched > 0 || (slot.allDay && stretched === 0) ? stretched : duration,
  };
}

// Monthly and yearly occurrences match by month, the others by their distance in days.
function createDayMap(recurrence, from, to) {
  if (!['monthly', 'yearly'].includes(recurrence)) {
    const follow = (day) => addDays(day, daysBetween(from, to));
    return { follow, nearest: follow };
  }
  const monthOf = (day) => toMonthNumber(day) + toMonthNumber(to) - toMonthNumber(from);
  const nearest = (day) => dayInMonth(monthOf(day), dayOfMonth(to));
  const follow = (day) => (dayOfMonth(to) <= monthLength(monthOf(day)) ? nearest(day) : null);
  return { follow, nearest };
}

// An end date that the user left alone keeps the same last occurrence.
function carryUntil(event, shifted, nearest) {
  const lastDay = previousSeriesDay(event, event.recurrenceUntil);
  if (!lastDay) return event.recurrenceUntil;
  const wanted = nearest(lastDay);
  return previousSeriesDay(shifted, event.recurrenceUntil) === wanted
    ? event.recurrenceUntil
    : wanted;
}

/**
 * Rebuilds the series under the new rule, through `slot`, with its day `from` moved to `to`.
 * With `isBirthDate` the series starts on `to`, and each occurrence stays in its year.
 * `follow(day)` gives where each old series day went, or null if it has no match.
 */
export function shiftSeries(
  event,
  { from, to, isBirthDate },
  slot,
  { recurrence, recurrenceUntil },
) {
  const { follow, nearest } = createDayMap(
    event.recurrence,
    isBirthDate ? to.slice(0, 4) + from.slice(4) : from,
    to,
  );
  const isOnce = recurrence === 'none';
  const first = nearest(firstDayOf(event));
  const startDay =
    isOnce || isBirthDate || slot.startDay < first
      ? slot.startDay
      : nextPatternDays(makeRule({ kind: recurrence }, slot.startDay), slot.startDay, first, 1)[0];
  const shifted = {
    ...event,
    ...storedTimes({ ...slot, startDay, timeZone: event.timeZone }, slot.duration),
    recurrence,
    recurrenceUntil: isOnce ? null : recurrenceUntil,
  };
  const keepsItsEnd = recurrence === event.recurrence && recurrenceUntil === event.recurrenceUntil;
  if (shifted.recurrenceUntil && keepsItsEnd) {
    shifted.recurrenceUntil = carryUntil(event, shifted, nearest);
  }
  return { shifted, follow };
}

import {
  DAY_MINUTES,
  addDays,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  monthLength,
  toMonthNumber,
} from '../../utils/days';
import { isoToWall, minuteOfWall } from '../../utils/zones';
import { firstDayOf, nextRuleDay, previousSeriesDay, repeatsByMonth } from '../occurrences/series';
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
  const duration = draftDuration(after);
  const startDay = addDays(slot.startDay, daysBetween(before.startDay, after.startDay));
  if (before.allDay !== after.allDay) {
    return { allDay: after.allDay, startDay, startMinute: after.startMinute, duration };
  }
  // The times of an occurrence that alone is all-day, or alone is timed, say nothing of the rest.
  if (after.allDay !== slot.allDay) return { ...slot, startDay };

  const shift = after.allDay ? 0 : after.startMinute - before.startMinute;
  // An unmoved occurrence differs from its slot only in a clock gap, and then the typed time holds.
  const minute = isMoved || shift === 0 ? slot.startMinute + shift : after.startMinute;
  const carriedDays = Math.floor(minute / DAY_MINUTES);
  return {
    allDay: slot.allDay,
    startDay: addDays(startDay, carriedDays),
    startMinute: minute - carriedDays * DAY_MINUTES,
    duration: duration === draftDuration(before) ? slot.duration : duration,
  };
}

// Monthly and yearly occurrences match by month, the others by their distance in days.
function createDayMap(recurrence, from, to) {
  if (!repeatsByMonth(recurrence)) {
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
 * Rebuilds the series so that its occurrence of `day` falls on `slot` under the new rule.
 * `follow(day)` gives where each old series day went, or null if it has no match.
 */
export function shiftSeries(event, day, slot, { recurrence, recurrenceUntil }) {
  const { follow, nearest } = createDayMap(event.recurrence, day, slot.startDay);
  const isOnce = recurrence === 'none';
  const startDay = isOnce
    ? slot.startDay
    : nextRuleDay(recurrence, slot.startDay, nearest(firstDayOf(event)));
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

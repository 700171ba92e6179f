import { addDays, daysBetween } from '../../utils/days';
import { compareText } from '../../utils/text';
import { expandEvents } from './expand';
import { firstDayOf, isSeries, originalDayOf, originalStartOf } from './series';

export const exceptionOn = (event, exceptions, day) =>
  exceptions.find((exception) => originalDayOf(event, exception.originalStart) === day);

/** The event's occurrence of one original day, wherever it was moved to, or null. */
export function findOccurrence(event, exceptions, day, deviceZone) {
  const originalDay = isSeries(event) ? day : firstDayOf(event);
  const exception = exceptionOn(event, exceptions, originalDay);
  const startDay = exception?.overrides?.start?.slice(0, 10) ?? originalDay;
  const nearby = expandEvents(
    { events: [event], exceptions: exception ? [exception] : [] },
    addDays(startDay, -2),
    addDays(startDay, 2),
    deviceZone,
  );
  return nearby.find((occurrence) => occurrence.day === originalDay) ?? null;
}

const LOOK_AHEAD_DAYS = [7, 370, 8 * 366];

/** The occurrence that best stands for a series on `today`: the next, or else the latest. */
export function findNearestOccurrence(event, exceptions, today, deviceZone) {
  if (!isSeries(event)) return findOccurrence(event, exceptions, today, deviceZone);
  const between = (from, to) =>
    expandEvents({ events: [event], exceptions }, from, to, deviceZone).sort(compareOccurrences);
  const from = daysBetween(today, firstDayOf(event)) > 2 ? addDays(firstDayOf(event), -2) : today;
  const to = event.recurrenceUntil < today ? addDays(event.recurrenceUntil, 2) : today;
  for (const days of LOOK_AHEAD_DAYS) {
    const [next] = between(from, addDays(from, days));
    if (next) return next;
  }
  return between(addDays(to, -LOOK_AHEAD_DAYS.at(-1)), to).at(-1) ?? null;
}

export const hasOccurrences = (event, exceptions) =>
  findNearestOccurrence(event, exceptions, firstDayOf(event), event.timeZone) !== null;

/** By day, all-day first, then by start, with the longer one first. */
export const compareOccurrences = (a, b) =>
  compareText(a.firstDay, b.firstDay) ||
  b.allDay - a.allDay ||
  a.start - b.start ||
  b.end - a.end ||
  compareText(b.lastDay, a.lastDay) ||
  compareText(a.title, b.title) ||
  compareText(a.event.id, b.event.id);

export const occurrenceKey = ({ event, day }) => `${day}/${event.id}`;

/** What a link to this occurrence stores. A link to an event that does not repeat stores null. */
export const linkStartOf = (event, day) => (isSeries(event) ? originalStartOf(event, day) : null);

/** Within one day's schedule: all-day first, then by start. */
export const compareOnDay = (a, b) => b.allDay - a.allDay || compareOccurrences(a, b);

/** The `{ eventId, day }` that addresses, links and notifications use. */
export const targetOf = ({ event, day }) => ({ eventId: event.id, day });

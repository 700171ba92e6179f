import { FIRST_DAY, LAST_DAY } from '../../constants/limits';
import { addDays } from '../../utils/days';
import { compareText } from '../../utils/text';
import { ZONE_SLACK_DAYS } from '../../utils/zones';
import { expandEvents } from './expand';
import { leavesItsTime } from './overrides';
import {
  firstDayOf,
  isSeries,
  nextSeriesDay,
  originalDayOf,
  originalStartOf,
  previousSeriesDay,
} from './series';

export const exceptionOn = (event, exceptions, day) =>
  exceptions.find((exception) => originalDayOf(event, exception.originalStart) === day);

/** The event's occurrence of one original day, wherever it was moved to, or null. */
export function findOccurrence(event, exceptions, day, deviceZone) {
  const originalDay = isSeries(event) ? day : firstDayOf(event);
  if (!originalDay) return null;
  const exception = exceptionOn(event, exceptions, originalDay);
  const startDay = exception?.overrides?.start?.slice(0, 10) ?? originalDay;
  const nearby = expandEvents(
    { events: [event], exceptions: exception ? [exception] : [] },
    addDays(startDay, -ZONE_SLACK_DAYS),
    addDays(startDay, ZONE_SLACK_DAYS),
    deviceZone,
  );
  return nearby.find((occurrence) => occurrence.day === originalDay) ?? null;
}

/** The occurrence that one exception edits, or null. */
export const findEditedDate = (event, exception, deviceZone) =>
  findOccurrence(event, [exception], originalDayOf(event, exception.originalStart), deviceZone);

// A meeting is `{ events, exceptions }`: an event, or the parts of a series that was split.

export const exceptionsOf = ({ exceptions }, { id }) =>
  exceptions.filter(({ eventId }) => eventId === id);

// The day of a part's first date from `day` on, in a `direction` of 1 or -1, that has the series' times.
function closestPlainDay(event, exceptions, day, direction) {
  const closest = direction > 0 ? nextSeriesDay : previousSeriesDay;
  const taken = new Set(
    exceptions
      .filter(leavesItsTime)
      .map(({ originalStart }) => originalDayOf(event, originalStart)),
  );
  let found = closest(event, day);
  while (taken.has(found)) found = closest(event, addDays(found, direction));
  return found;
}

// Two parts in different zones can each show their dates a slack away from the original days.
const NEARBY_DAYS = 2 * ZONE_SLACK_DAYS;

// In order: those that were moved, those around `day`, and each part's closest on either side.
function occurrencesAround(meeting, day, deviceZone) {
  const [from, to] = [addDays(day, -NEARBY_DAYS), addDays(day, NEARBY_DAYS)];
  const further = meeting.events.flatMap((event) => {
    const own = exceptionsOf(meeting, event);
    return [
      findOccurrence(event, own, closestPlainDay(event, own, from, -1), deviceZone),
      findOccurrence(event, own, closestPlainDay(event, own, to, 1), deviceZone),
      ...own
        .filter(({ overrides }) => overrides?.start)
        .map((exception) => findEditedDate(event, exception, deviceZone)),
    ];
  });
  // Those are original days, and the dates between them may show a slack outside.
  const shown = [addDays(from, -ZONE_SLACK_DAYS), addDays(to, ZONE_SLACK_DAYS)];
  return [...expandEvents(meeting, ...shown, deviceZone), ...further]
    .filter(Boolean)
    .sort(compareOccurrences);
}

/** The occurrence that best stands for a meeting on `today`: the next, or else the latest. */
export function findNearestOccurrence(meeting, today, deviceZone) {
  const found = occurrencesAround(meeting, today, deviceZone);
  return found.find(({ lastDay }) => lastDay >= today) ?? found.at(-1) ?? null;
}

/** The meeting's occurrences just before and after one of them, each or null. */
export function findNeighbours(meeting, occurrence, deviceZone) {
  const others = occurrencesAround(meeting, occurrence.firstDay, deviceZone).filter(
    (each) => occurrenceKey(each) !== occurrenceKey(occurrence),
  );
  return {
    previous: others.findLast((each) => compareOccurrences(each, occurrence) < 0) ?? null,
    next: others.find((each) => compareOccurrences(each, occurrence) > 0) ?? null,
  };
}

/** A meeting's first and last occurrence, or undefined if it has none. */
export const findFirstOccurrence = (meeting, zone) =>
  occurrencesAround(meeting, FIRST_DAY, zone)[0];
export const findLastOccurrence = (meeting, zone) =>
  occurrencesAround(meeting, LAST_DAY, zone).at(-1);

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

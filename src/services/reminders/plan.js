import { LAST_DAY } from '../../constants/limits';
import { DAY_MS, MINUTE_MS, addDays } from '../../utils/days';
import { groupBy } from '../../utils/groupBy';
import { compareText } from '../../utils/text';
import { dayAt, toWall, wallToInstant } from '../../utils/zones';
import { expandEvents } from '../occurrences/expand';

export const MAX_ALARMS = 60;
const WINDOW_MS = 30 * DAY_MS;
const ALL_DAY_MINUTE = 9 * 60;
const FIRST_STEP_MS = 4 * DAY_MS;
const LONGEST_STEP_MS = 366 * DAY_MS;
const END_OF_TIME = Date.parse(LAST_DAY) + 2 * DAY_MS;

export const fireTimeOf = ({ allDay, start, firstDay }, offset, zone) =>
  allDay
    ? wallToInstant(toWall(firstDay, ALL_DAY_MINUTE - offset), zone)
    : start - offset * MINUTE_MS;

/**
 * One reminder of one occurrence. Its `key` survives rebuilds and travel, and changes when the
 * occurrence moves, so it tells whether this very alert was given already.
 */
export function alarmFor(occurrence, reminder, zone) {
  const { event, day, start, firstDay } = occurrence;
  const offset = reminder.offsetMinutes;
  return {
    key: `${offset}/${day}/${start ?? firstDay}/${event.id}`,
    fireAt: fireTimeOf(occurrence, offset, zone),
    occurrence,
    reminder,
  };
}

const compareAlarms = (a, b) =>
  a.fireAt - b.fireAt ||
  compareText(a.occurrence.event.id, b.occurrence.event.id) ||
  compareText(a.occurrence.day, b.occurrence.day);

/** The alarms with `after < fireAt <= until`, nearest first. */
export function alarmsBetween({ events, exceptions, reminders }, after, until, zone) {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const alarms = [];
  // Each offset looks at its own stretch of days, so a year's notice costs no more than a minute's.
  for (const [offset, group] of groupBy(reminders, (reminder) => reminder.offsetMinutes)) {
    const remindersByEvent = new Map(group.map((reminder) => [reminder.eventId, reminder]));
    const occurrences = expandEvents(
      { events: group.map((reminder) => eventsById.get(reminder.eventId)), exceptions },
      addDays(dayAt(after + offset * MINUTE_MS, zone), -1),
      addDays(dayAt(until + offset * MINUTE_MS, zone), 1),
      zone,
    );
    for (const occurrence of occurrences) {
      const alarm = alarmFor(occurrence, remindersByEvent.get(occurrence.event.id), zone);
      if (alarm.fireAt > after && alarm.fireAt <= until) alarms.push(alarm);
    }
  }
  return alarms.sort(compareAlarms);
}

/**
 * `alarms` is the nearest `limit` within 30 days. `handOver` holds the alarms due at the first
 * time that did not fit, however far off. Alarms whose key is in `alerted` are left out.
 */
export function planAlarms(
  source,
  { now, zone },
  { limit = MAX_ALARMS, alerted = new Set() } = {},
) {
  const fits = (alarm, index) => index < limit && alarm.fireAt <= now + WINDOW_MS;
  let found = [];
  // Growing steps stop as soon as one alarm is left over, so a busy calendar looks only days ahead.
  let step = FIRST_STEP_MS;
  for (let after = now; after < END_OF_TIME && found.every(fits);) {
    const stretch = alarmsBetween(source, after, after + step, zone);
    found = found.concat(stretch.filter((alarm) => !alerted.has(alarm.key)));
    after += step;
    step = Math.min(step * 2, LONGEST_STEP_MS);
  }
  const alarms = found.filter(fits);
  const leftOver = found.slice(alarms.length);
  return { alarms, handOver: leftOver.filter((alarm) => alarm.fireAt === leftOver[0].fireAt) };
}

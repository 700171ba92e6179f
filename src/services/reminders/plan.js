import { ALL_DAY_REMINDER_MINUTE } from '../../constants/events';
import { LAST_DAY } from '../../constants/limits';
import { DAY_MS, MINUTE_MS, addDays } from '../../utils/days';
import { groupBy } from '../../utils/groupBy';
import { compareText } from '../../utils/text';
import { ZONE_SLACK_DAYS, dayAt, toWall, wallToInstant } from '../../utils/zones';
import { meetingIdOf } from '../db/events';
import { expandEvents } from '../occurrences/expand';
import { isSeries } from '../occurrences/series';

export const MAX_ALARMS = 60;
const WINDOW_MS = 30 * DAY_MS;
const FIRST_STEP_MS = 4 * DAY_MS;
const LONGEST_STEP_MS = 366 * DAY_MS;
// In any zone, an occurrence starts within this much of its stored day's midnight in UTC.
const MARGIN_MS = ZONE_SLACK_DAYS * DAY_MS;

export const fireTimeOf = ({ allDay, start, firstDay }, offset, zone) =>
  allDay
    ? wallToInstant(toWall(firstDay, ALL_DAY_REMINDER_MINUTE - offset), zone)
    : start - offset * MINUTE_MS;

/**
 * One reminder of one occurrence. Its `key` survives rebuilds, travel and a split of the series,
 * and changes when the occurrence moves, so it tells whether this very alert was given already.
 */
export function alarmFor(occurrence, offset, zone) {
  const { event, day, start, firstDay } = occurrence;
  return {
    key: `${offset}/${day}/${start ?? firstDay}/${meetingIdOf(event)}`,
    fireAt: fireTimeOf(occurrence, offset, zone),
    occurrence,
    offset,
  };
}

/** The one alarm of a day's `dueActions`, which are `{ day, texts }`. It has no occurrence. */
export const actionAlarmFor = (dueActions, zone) => ({
  key: `actions/${dueActions.day}`,
  fireAt: fireTimeOf({ allDay: true, firstDay: dueActions.day }, 0, zone),
  dueActions,
});

/** Whether any event or single date among these rows has a reminder. */
export const holdsReminders = ({ reminders, eventExceptions }) =>
  reminders.length > 0 || eventExceptions.some((row) => row.overrides?.reminderOffsets?.length);

const midnightOf = (start) => Date.parse(start.slice(0, 10));

/**
 * A *run* is the alarms that one offset gives one event, all between `earliest` and `latest`.
 * A date with reminders of its own adds a short run for each.
 */
export function listRuns({ events, exceptions, reminders }) {
  const [exceptionsOf, remindersOf] = [exceptions, reminders].map((rows) =>
    groupBy(rows, ({ eventId }) => eventId),
  );
  return events.flatMap((event) => {
    const edits = exceptionsOf.get(event.id) ?? [];
    const offsets = (remindersOf.get(event.id) ?? []).map((row) => row.offsetMinutes);
    function runsOver(starts, runOffsets = []) {
      const midnights = starts.map(midnightOf).sort((a, b) => a - b);
      return runOffsets.map((offset) => ({
        event,
        edits,
        offsets,
        offset,
        earliest: midnights[0] - offset * MINUTE_MS - MARGIN_MS,
        latest: midnights.at(-1) - offset * MINUTE_MS + MARGIN_MS,
      }));
    }
    const last = isSeries(event) ? (event.recurrenceUntil ?? LAST_DAY) : event.start;
    const moved = edits.flatMap(({ overrides }) => overrides?.start ?? []);
    return [
      ...runsOver([event.start, last, ...moved], offsets),
      ...edits.flatMap(({ originalStart, overrides }) =>
        runsOver([overrides?.start ?? originalStart], overrides?.reminderOffsets),
      ),
    ];
  });
}

const compareAlarms = (a, b) =>
  a.fireAt - b.fireAt ||
  compareText(a.occurrence.event.id, b.occurrence.event.id) ||
  compareText(a.occurrence.day, b.occurrence.day);

// Two parts of a series that fall on one time are one alarm, which has the titles of both.
function joinTwins(twins) {
  const [alarm] = twins;
  if (twins.length === 1) return alarm;
  const title = [...new Set(twins.map(({ occurrence }) => occurrence.title))].sort().join(', ');
  return { ...alarm, occurrence: { ...alarm.occurrence, title } };
}

function eventAlarmsBetween(runs, after, until, zone) {
  const current = runs.filter(({ earliest, latest }) => earliest <= until && latest > after);
  const alarms = [];
  // Each offset looks at its own stretch of days, so a year's notice costs no more than a minute's.
  for (const [offset, group] of groupBy(current, (run) => run.offset)) {
    const runsByEvent = new Map(group.map((run) => [run.event.id, run]));
    const distinct = [...runsByEvent.values()];
    const occurrences = expandEvents(
      {
        events: distinct.map((run) => run.event),
        exceptions: distinct.flatMap((run) => run.edits),
      },
      addDays(dayAt(after + offset * MINUTE_MS, zone), -1),
      addDays(dayAt(until + offset * MINUTE_MS, zone), 1),
      zone,
    );
    for (const occurrence of occurrences) {
      const { id, reminderOffsets = runsByEvent.get(id).offsets } = occurrence.event;
      if (!reminderOffsets.includes(offset)) continue;
      const alarm = alarmFor(occurrence, offset, zone);
      if (alarm.fireAt > after && alarm.fireAt <= until) alarms.push(alarm);
    }
  }
  return [...groupBy(alarms, ({ key }) => key).values()].map(joinTwins).sort(compareAlarms);
}

/** The alarms with `after < fireAt <= until`, nearest first. At one time, events go before actions. */
export const alarmsBetween = ({ runs, actionAlarms = [] }, after, until, zone) =>
  eventAlarmsBetween(runs, after, until, zone)
    .concat(actionAlarms.filter(({ fireAt }) => fireAt > after && fireAt <= until))
    .sort((a, b) => a.fireAt - b.fireAt);

/**
 * `alarms` is the nearest `limit` within 30 days. `handOver` holds the alarms due at the first
 * time that did not fit, however far off. Alarms whose key is in `given` are left out.
 */
export function planAlarms(sources, { now, zone }, { limit, given }) {
  const fits = (alarm, index) => index < limit && alarm.fireAt <= now + WINDOW_MS;
  const lastAction = sources.actionAlarms.at(-1)?.fireAt ?? now;
  const end = sources.runs.reduce((furthest, { latest }) => Math.max(furthest, latest), lastAction);
  let found = [];
  // Growing steps stop as soon as one alarm is left over, so a busy calendar looks only days ahead.
  let step = FIRST_STEP_MS;
  for (let after = now; after < end && found.every(fits);) {
    const stretch = alarmsBetween(sources, after, after + step, zone);
    found = found.concat(stretch.filter((alarm) => !given.has(alarm.key)));
    after += step;
    step = Math.min(step * 2, LONGEST_STEP_MS);
  }
  const alarms = found.filter(fits);
  const leftOver = found.slice(alarms.length);
  return { alarms, handOver: leftOver.filter((alarm) => alarm.fireAt === leftOver[0].fireAt) };
}

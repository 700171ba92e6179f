import { isDay } from '../../utils/days';
import { isoToWall, minuteOfWall } from '../../utils/zones';
import { DETAIL_FIELDS } from '../occurrences/overrides';
import { firstRuleDay, ruleFields } from '../occurrences/rule';
import { clockDuration, draftDuration, isSameValue, storedTimes } from './draft';

// The one way from a draft to an event's fields. A timing is `{ allDay, startMinute, timeZone, duration }`.

const TRIMMED = ['title', 'location'];

/** Those of `fields` that are neither time nor rule, as they are stored. */
export const detailsOf = (draft, fields = DETAIL_FIELDS) =>
  Object.fromEntries(
    DETAIL_FIELDS.filter((field) => fields.includes(field)).map((field) => [
      field,
      TRIMMED.includes(field) ? draft[field].trim() : draft[field],
    ]),
  );

export function timingOfDraft(draft) {
  const { allDay, startMinute, timeZone } = draft;
  return { allDay, startMinute, timeZone, duration: draftDuration(draft) };
}

/** The timing of a series that shows the draft's times on the nights when no clock changes. */
export function seriesTimingOf(draft) {
  const [timing, duration] = [timingOfDraft(draft), clockDuration(draft)];
  return draft.allDay || duration <= 0 ? timing : { ...timing, duration };
}

export const timingOf = ({ allDay, start, end, timeZone }) => ({
  allDay,
  startMinute: allDay ? 0 : minuteOfWall(isoToWall(start)),
  timeZone,
  duration: Date.parse(end) - Date.parse(start),
});

/** `allDay`, `start`, `end` and `timeZone` on a day. */
export const timesOn = (startDay, timing) => ({
  ...storedTimes({ ...timing, startDay }, timing.duration),
  timeZone: timing.timeZone,
});

/** A series' fields as its date `day` has them. */
export const eventOn = (event, day, overrides) => ({
  ...event,
  ...timesOn(day, timingOf(event)),
  ...overrides,
});

/** The times and the rule of an event that starts as the draft shows. */
export function scheduleOf(draft) {
  const firstDay = draft.rule ? firstRuleDay(draft.rule, draft.startDay) : draft.startDay;
  const timing = draft.rule ? seriesTimingOf(draft) : timingOfDraft(draft);
  return { ...timesOn(firstDay, timing), ...ruleFields(draft.rule, firstDay) };
}

/** Only what differs from the series is kept, so that later changes to the series show through. */
export function trimOverrides(event, day, { allDay: _, start, end, timeZone, ...details }) {
  const overrides = Object.fromEntries(
    Object.entries(details).filter(([field, value]) => !isSameValue(value, event[field])),
  );
  if (!start) return overrides;
  const usual = timesOn(day, timingOf(event));
  const allDay = isDay(start);
  const hasOwnZone = !allDay && Boolean(timeZone) && timeZone !== event.timeZone;
  const isSameTime = (own, other) => Date.parse(own) === Date.parse(other);
  if (
    allDay === event.allDay &&
    !hasOwnZone &&
    isSameTime(start, usual.start) &&
    isSameTime(end, usual.end)
  ) {
    return overrides;
  }
  return {
    ...overrides,
    start,
    end,
    ...(allDay !== event.allDay && { allDay }),
    ...(hasOwnZone && { timeZone }),
  };
}

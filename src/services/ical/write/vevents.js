import { ALL_DAY_REMINDER_MINUTE } from '../../../constants/events';
import { DAY_MINUTES, addDays } from '../../../utils/days';
import {
  instantToWall,
  isoToInstant,
  isoToWall,
  toWall,
  wallToInstant,
} from '../../../utils/zones';
import { meetingIdOf } from '../../db/events';
import { exceptionOf } from '../../events/exceptionStep';
import { eventOn } from '../../events/fields';
import { firstRuleDay, ruleOf } from '../../occurrences/rule';
import { firstDayOf, isSeries, isSeriesDay } from '../../occurrences/series';
import {
  DAY_PROPERTY,
  MEETING_PROPERTY,
  RULE_LISTS,
  clockText,
  dayInUid,
  loneDateUid,
  toWrittenName,
  uidOf,
} from '../format';

// The format allows no control character but a tab and an escaped line feed.
const toText = (name, value) => [
  name,
  {},
  'text',
  value.replace(/\r\n?/g, '\n').replace(/[\0-\x08\x0b-\x1f\x7f]/g, ''),
];
const toDate = (name, day) => [name, {}, 'date', day];
const toUtc = (name, instant) => [name, {}, 'date-time', `${clockText(instant)}Z`];
const toLocal = (name, wall, tzid) => [name, { tzid }, 'date-time', clockText(wall)];

// A clock time that comes twice means its first pass, so the second is given in UTC.
const toTime = (name, instant, zone, wall = instantToWall(instant, zone)) =>
  wallToInstant(wall, zone) === instant ? toLocal(name, wall, zone) : toUtc(name, instant);

const toOriginal = (name, { allDay, start, timeZone }, day) =>
  allDay ? toDate(name, day) : toLocal(name, isoToWall(day + start.slice(10)), timeZone);

function timeProperties({ allDay, start, end, timeZone }) {
  if (allDay) return [toDate('dtstart', start), toDate('dtend', addDays(end, 1))];
  const instant = isoToInstant(start, timeZone);
  return [
    toTime('dtstart', instant, timeZone, isoToWall(start)),
    toTime('dtend', instant + Date.parse(end) - Date.parse(start), timeZone),
  ];
}

function toRrule(event) {
  const rule = ruleOf(event);
  const recur = { freq: rule.kind.toUpperCase() };
  if (rule.interval > 1) recur.interval = rule.interval;
  for (const part of RULE_LISTS) if (rule[part].length > 0) recur[part.toLowerCase()] = rule[part];
  if (rule.kind === 'weekly') recur.wkst = rule.weekStart;
  const [firstDay, until] = [firstDayOf(event), event.recurrenceUntil];
  // Calendars differ on counting a start that the rule would not give, so that series ends by date.
  if (rule.count && firstRuleDay(rule, firstDay) === firstDay) recur.count = rule.count;
  else if (until) {
    const dayEnd = wallToInstant(toWall(until, DAY_MINUTES), event.timeZone) - 1000;
    recur.until = event.allDay ? until : `${clockText(dayEnd)}Z`;
  }
  return ['rrule', {}, 'recur', recur];
}

function toValarm({ allDay, title }, offset) {
  const lead = offset - (allDay ? ALL_DAY_REMINDER_MINUTE : 0);
  const trigger = ['trigger', {}, 'duration', `${lead > 0 ? '-' : ''}PT${Math.abs(lead)}M`];
  return ['valarm', [toText('action', 'DISPLAY'), toText('description', title), trigger], []];
}

function toVevent(event, further, now) {
  const [createdAt, updatedAt] = [event.createdAt, event.updatedAt].map(Date.parse);
  const meetingId = meetingIdOf(event);
  const properties = [
    toText('uid', toWrittenName(uidOf(event))),
    toUtc('dtstamp', now),
    // It grows with each edit, so a calendar that has the event already takes the newer one.
    ['sequence', {}, 'integer', Math.max(0, Math.ceil((updatedAt - createdAt) / 1000))],
    toText('summary', event.title),
    ...timeProperties(event),
    ...further,
    event.location && toText('location', event.location),
    event.description && toText('description', event.description),
    ...event.tagIds.map((name) => toText('categories', name)),
    meetingId !== uidOf(event) && toText(MEETING_PROPERTY, toWrittenName(meetingId)),
  ];
  return [
    'vevent',
    properties.filter(Boolean),
    event.reminderOffsets.map((offset) => toValarm(event, offset)),
  ];
}

/** A part as jCal VEVENTs: itself, and each edited date. Its `tagIds` are the tags' names. */
export function partToVevents({ event, exceptions }, now) {
  if (!isSeries(event)) {
    const day = dayInUid(event.uid);
    return [toVevent(event, [day && toDate(DAY_PROPERTY, day)], now)];
  }
  const ofKind = (kind) =>
    exceptions.filter((each) => each.kind === kind && isSeriesDay(event, each.day));
  const exdates = ofKind('cancelled').map(({ day }) => toOriginal('exdate', event, day));
  return [
    toVevent(eventOn(event, firstDayOf(event)), [toRrule(event), ...exdates], now),
    ...ofKind('modified').map(({ day, overrides }) =>
      toVevent(eventOn(event, day, overrides), [toOriginal('recurrence-id', event, day)], now),
    ),
  ];
}

/** One date of a meeting as an event of its own, which needs no series to be understood. */
export function dateToVevent(part, day, now) {
  const { event } = part;
  const shown = isSeries(event)
    ? {
        ...eventOn(event, day, exceptionOf(part, day)?.overrides),
        uid: loneDateUid(uidOf(event), day),
      }
    : event;
  return toVevent(shown, [toDate(DAY_PROPERTY, dayInUid(shown.uid) ?? day)], now);
}

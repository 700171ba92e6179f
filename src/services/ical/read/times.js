import ICAL from 'ical.js';
import { DAY_MS, MINUTE_MS, isRealDate } from '../../../utils/days';
import {
  dayOfWall,
  instantToIso,
  instantToWall,
  wallToInstant,
  wallToIso,
} from '../../../utils/zones';
import { LeftOut } from '../format';

// A moment is a date or time as a file gives it: `{ wall, seconds, isDate, isUtc, zone }`. Its wall
// has no seconds, and it has a zone only if it named one.

// Some calendars end a day at 24:00.
const MOMENT = /^(.{10})(?:T((?:[01]\d|2[0-3]):[0-5]\d|24:00):([0-5]\d|60)?(Z)?)?$/;

export function toMoment(value) {
  const match = MOMENT.exec(value);
  if (!match || !isRealDate(match[1])) throw new LeftOut('broken');
  return {
    wall: Date.parse(`${match[1]}T${match[2] ?? '00:00'}:00Z`),
    seconds: Number(match[3] ?? 0),
    isDate: !match[2],
    isUtc: match[4] === 'Z',
    zone: null,
  };
}

const UTC_NAME = /^(Etc\/)?UTC$/;

/**
 * The moment of a property. `zones` is what `readZones` gave for its calendar. If no IANA zone has
 * the offsets that the file gives for that year, a time that `isAlone` needs none, and one of a series
 * takes the zone that has today's.
 */
export function readMoment([, { tzid }, , value], zones, isAlone) {
  const moment = toMoment(value);
  if (!tzid || moment.isDate || moment.isUtc) return moment;
  const zone = zones.find(tzid, value.slice(0, 4)) ?? (isAlone ? null : zones.find(tzid));
  if (zone && !(zones.own && UTC_NAME.test(zone))) return Object.assign(moment, { zone });
  const offset = zone ? 0 : isAlone && zones.offsetAtWall(tzid, moment.wall);
  if (typeof offset !== 'number') throw new LeftOut('zone');
  return { ...moment, wall: moment.wall - offset, isUtc: true };
}

/** Whether a date property has a value at all. Some calendars write empty ones. */
export const isFilled = (property) => property !== undefined && /\d/.test(property[3]);

/** `{ days, time }`: days follow the wall clock, and the time is exact milliseconds. */
export function toLength(value) {
  const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(value);
  const sign = isNegative ? -1 : 1;
  return {
    days: sign * (weeks * 7 + days),
    time: sign * (hours * 3600 + minutes * 60 + seconds) * 1000,
  };
}

/** A moment with no zone of its own is read on the clock of `zone`. */
export const instantOf = (moment, zone) =>
  moment.isUtc ? moment.wall : wallToInstant(moment.wall, moment.zone ?? zone);

export const wallIn = (moment, zone) =>
  moment.isUtc || (moment.zone && moment.zone !== zone)
    ? instantToWall(instantOf(moment, zone), zone)
    : moment.wall;

/**
 * The day that a moment means to an all-day series. Exchange and Google give the start or end of a
 * local day in UTC, where it can have another date.
 */
export function wholeDayOf(moment, zones) {
  const isEdge = (wall) => (wall + (moment.seconds === 59 ? MINUTE_MS : 0)) % DAY_MS === 0;
  if (!moment.isUtc || isEdge(moment.wall)) return dayOfWall(moment.wall);
  const local = zones.all(dayOfWall(moment.wall).slice(0, 4)).map((zone) => wallIn(moment, zone));
  return dayOfWall(local.find(isEdge) ?? moment.wall);
}

/** `from` and `to` of `{ start, end, length }`: instants, or walls if it is all-day. */
export function spanOf({ start, end, length }, zone) {
  const from = start.isDate ? start.wall : instantOf(start, zone);
  if (end) return { from, to: start.isDate ? end.wall : instantOf(end, zone) };
  if (!length) return { from, to: from };
  const wall = start.wall + length.days * DAY_MS;
  const to = (start.isDate ? wall : instantOf({ ...start, wall }, zone)) + length.time;
  return { from, to: Math.floor((to + start.seconds * 1000) / MINUTE_MS) * MINUTE_MS };
}

/** An event's `allDay`, `start`, `end` and `timeZone` for `{ start, end, length }`. */
export function timesOf(period, timeZone) {
  const { start } = period;
  const { from, to } = spanOf(period, timeZone);
  const low = Math.min(from, to);
  const high = Math.max(from, to, low + MINUTE_MS);
  if (start.isDate)
    return { allDay: true, start: dayOfWall(low), end: dayOfWall(high - 1), timeZone };
  const isAsWritten = low === from && !start.isUtc && (start.zone ?? timeZone) === timeZone;
  return {
    allDay: false,
    start: isAsWritten ? wallToIso(start.wall, timeZone) : instantToIso(low, timeZone),
    end: instantToIso(high, timeZone),
    timeZone,
  };
}

import { DAY_MS, isDay } from '../../../utils/days';
import { DAY_PROPERTY, LeftOut, MEETING_PROPERTY } from '../format';
import { listOf, textOf } from './components';
import { readDetails, titleOf } from './details';
import { hasParts } from './repeat';
import { isFilled, readMoment, spanOf, toLength, toMoment } from './times';

const nameIn = (property) => textOf(property).replaceAll('\0', '');

function readExtraDate([name, parameters, type, value], zones) {
  const [start, end] = [value].flat();
  const read = (each) => readMoment([name, parameters, type, each], zones, true);
  if (!end) return { start: read(start) };
  return {
    start: read(start),
    ...(end.includes('P') ? { length: toLength(end) } : { end: read(end) }),
  };
}

// Names a date of a series. For a whole day, the zone that it may give says nothing.
const readOriginal = (property, zones, isAllDay) =>
  isAllDay && /T00:00:00$/.test(property[3]) ? toMoment(property[3]) : readMoment(property, zones);

function readContent(component, { zones, isOurs }) {
  const { first, damage } = component;
  const dtstart = first.dtstart ?? first['recurrence-id'];
  if (damage === 'schedule' || !dtstart) throw new LeftOut('broken');
  if (first.exrule && hasParts(first.exrule[3])) throw new LeftOut('rule');
  const recurs = listOf(component, 'rrule')
    .map((property) => property[3])
    .filter(hasParts);
  const isAlone = recurs.length === 0;
  const period = {
    start: readMoment(dtstart, zones, isAlone),
    end: isFilled(first.dtend) ? readMoment(first.dtend, zones, isAlone) : null,
    length: isFilled(first.duration) ? toLength(first.duration[3]) : null,
  };
  // Some calendars write a whole day as VALUE=DATE, and give it midnights all the same.
  if (dtstart[2] === 'date' && [period.start, period.end].every((each) => !(each?.wall % DAY_MS))) {
    period.start.isDate = true;
  }
  const staysInUtc = period.start.isUtc && !isAlone;
  const zone = period.start.zone ?? zones.own ?? (staysInUtc ? 'UTC' : zones.device);
  const changes = damage ? ['lines'] : [];
  const { from, to } = spanOf(period, zone);
  if (first.attendee || first.attach) changes.push('guests');
  if (to < from) changes.push('swapped');
  return {
    period,
    zone,
    recurs,
    extraDates: listOf(component, 'rdate')
      .filter(isFilled)
      .map((each) => readExtraDate(each, zones)),
    excluded: listOf(component, 'exdate')
      .filter(isFilled)
      .map((each) => readOriginal(each, zones, period.start.isDate)),
    details: readDetails(component, { period, zone, isOurs }, changes),
    changes,
  };
}

/**
 * An entry is one VEVENT: who it is, and either its `content` or the `reason` that it is left out.
 * One that edits a date of a series has that date's moment as `original`.
 */
export function readEntry(component, calendar) {
  const { first } = component;
  const original = first['recurrence-id'] ?? first[DAY_PROPERTY];
  const entry = {
    uid: nameIn(first.uid),
    meetingId: nameIn(first[MEETING_PROPERTY]),
    sequence: Number(first.sequence?.[3]) || 0,
    writtenStart: textOf(first.dtstart),
    title: '',
    zones: calendar.zones,
    isEdit: isFilled(original),
    hasOwnUid: DAY_PROPERTY in first,
    reachesLater: original?.[1].range?.toUpperCase() === 'THISANDFUTURE',
    original: null,
    content: null,
    reason: null,
  };
  try {
    if (entry.isEdit)
      entry.original = readOriginal(original, calendar.zones, isDay(entry.writtenStart));
    const isCancelled =
      calendar.isCancellation || textOf(first.status).toUpperCase() === 'CANCELLED';
    if (isCancelled) entry.reason = 'cancelled';
    else entry.content = readContent(component, calendar);
  } catch (error) {
    entry.reason = error.reason ?? 'broken';
  }
  entry.title = entry.content?.details.title ?? titleOf(component);
  return entry;
}

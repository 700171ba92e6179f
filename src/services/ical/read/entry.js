import { DAY_PROPERTY, LeftOut, MEETING_PROPERTY } from '../format';
import { listOf, textOf } from './components';
import { readDetails, titleOf } from './details';
import { hasParts } from './repeat';
import { isFilled, readMoment, spanOf, toLength } from './times';

const nameIn = (property) => textOf(property).replaceAll('\0', '');

function readExtraDate(property, zones) {
  const [start, end] = [property[3]].flat();
  const period = { start: readMoment(property, zones, start) };
  if (end?.includes('P')) period.length = toLength(end);
  else if (end) period.end = readMoment(property, zones, end);
  return period;
}

function readContent(component, { zones, isOurs }) {
  const { first, damage } = component;
  const dtstart = first.dtstart ?? first['recurrence-id'];
  if (damage === 'schedule' || !dtstart) throw new LeftOut('broken');
  if (first.exrule && hasParts(first.exrule[3])) throw new LeftOut('rule');
  const period = {
    start: readMoment(dtstart, zones),
    end: isFilled(first.dtend) ? readMoment(first.dtend, zones) : null,
    length: isFilled(first.duration) ? toLength(first.duration[3]) : null,
  };
  const recurs = listOf(component, 'rrule')
    .map((property) => property[3])
    .filter(hasParts);
  const staysInUtc = period.start.isUtc && recurs.length > 0;
  const zone = period.start.zone ?? zones.own ?? (staysInUtc ? 'UTC' : zones.device);
  const changes = damage ? ['lines'] : [];
  const { from, to } = spanOf(period, zone);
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
      .map((each) => readMoment(each, zones)),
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
    reachesLater: original?.[1].range?.toUpperCase() === 'THISANDFUTURE',
    original: null,
    content: null,
    reason: null,
  };
  try {
    if (entry.isEdit) entry.original = readMoment(original, calendar.zones);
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

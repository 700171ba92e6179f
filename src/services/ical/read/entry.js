import { clamp } from '../../../utils/clamp';
import { DAY_MS, MINUTE_MS, isDay } from '../../../utils/days';
import { DAY_PROPERTY, LeftOut, MEETING_PROPERTY, fromWrittenName } from '../format';
import { listOf, textOf } from './components';
import { ALL_DAY_MARKS, listUnsaid, readDetails, titleOf } from './details';
import { hasParts } from './repeat';
import { isFilled, readMoment, spanOf, toLength, toMoment, wallIn } from './times';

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

// Some calendars give whole days their midnights, local or in UTC, and mark them as all-day beside that.
function readMarkedDays(first, dtstart, length, zones, isAlone) {
  const isMarked =
    dtstart[2] === 'date' || ALL_DAY_MARKS.some((name) => /^(true|1)$/i.test(textOf(first[name])));
  if (!isMarked) return null;
  const [start, end] = [dtstart, first.dtend].map((each) => isFilled(each) && toMoment(each[3]));
  if (start.isDate || length?.time % DAY_MS) return null;
  const clocks = start.isUtc ? [...zones.all(dtstart[3].slice(0, 4)), isAlone && zones.device] : [];
  for (const zone of ['UTC', ...clocks.filter(Boolean)]) {
    const [from, to] = [start, end || start].map((moment) => wallIn(moment, zone));
    if (from % DAY_MS || (to % DAY_MS && (to + MINUTE_MS) % DAY_MS)) continue;
    const toDate = (wall) => ({ ...start, wall, isDate: true, isUtc: false });
    return { start: toDate(from), end: end && toDate(to), length };
  }
  return null;
}

function readContent(component, calendar) {
  const { first, damage } = component;
  const { zones } = calendar;
  const dtstart = first.dtstart ?? first['recurrence-id'];
  if (damage === 'schedule' || !isFilled(dtstart)) throw new LeftOut('broken');
  if (first.exrule && hasParts(first.exrule[3])) throw new LeftOut('rule');
  const recurs = listOf(component, 'rrule')
    .map((property) => property[3])
    .filter(hasParts);
  const isAlone = recurs.length === 0;
  const length = isFilled(first.duration) ? toLength(first.duration[3]) : null;
  const period = readMarkedDays(first, dtstart, length, zones, isAlone) ?? {
    start: readMoment(dtstart, zones, isAlone),
    end: isFilled(first.dtend) ? readMoment(first.dtend, zones, isAlone) : null,
    length,
  };
  const staysInUtc = period.start.isUtc && !isAlone && !calendar.repeatsInDeviceZone;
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
    details: readDetails(component, { period, zone, isOwnExport: calendar.isOwnExport }, changes),
    unsaid: first['recurrence-id'] ? listUnsaid(component, calendar) : [],
    changes,
  };
}

/** Runs `task`, and if that fails, marks the entry as left out. */
export function orLeaveOut(entry, task) {
  try {
    return task();
  } catch (error) {
    entry.reason = error.reason ?? 'broken';
    return null;
  }
}

/**
 * An entry is one VEVENT: who it is, and either its `content` or the `reason` that it is left out.
 * One that edits a date of a series has that date's moment as `original`.
 */
export function readEntry(component, calendar) {
  const { first } = component;
  const original = first['recurrence-id'] ?? first[DAY_PROPERTY];
  const nameIn = (property) => (calendar.isOwnExport ? fromWrittenName : String)(textOf(property));
  const entry = {
    uid: nameIn(first.uid),
    meetingId: nameIn(first[MEETING_PROPERTY]),
    sequence: clamp(Number(first.sequence?.[3]) || 0, 0, Number.MAX_SAFE_INTEGER),
    writtenStart: textOf(first.dtstart),
    title: '',
    calendar,
    isEdit: isFilled(original),
    hasOwnUid: DAY_PROPERTY in first,
    reachesLater: original?.[1].range?.toUpperCase() === 'THISANDFUTURE',
    original: null,
    content: null,
    reason: null,
  };
  orLeaveOut(entry, () => {
    if (entry.isEdit)
      entry.original = readOriginal(original, calendar.zones, isDay(entry.writtenStart));
    const isCancelled =
      calendar.method === 'CANCEL' || textOf(first.status).toUpperCase() === 'CANCELLED';
    if (isCancelled) entry.reason = 'cancelled';
    else entry.content = readContent(component, calendar);
  });
  entry.title = entry.content?.details.title ?? titleOf(component);
  return entry;
}

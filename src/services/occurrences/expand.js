import { DAY_MS, MINUTE_MS, fromDayNumber, toDayNumber } from '../../utils/days';
import { groupBy } from '../../utils/groupBy';
import { remember } from '../../utils/remember';
import {
  ZONE_SLACK_DAYS,
  clockOfIso,
  instantToWall,
  isoToInstant,
  offsetAt,
  wallToInstant,
} from '../../utils/zones';
import { leavesItsTime, withOverrides } from './overrides';
import { firstDayOf, isSeries, isSeriesDay, originalDayOf, seriesDays } from './series';

// An occurrence is `{ event, day, title, allDay, start, end, firstDay, lastDay, startMinute,
// endMinute }`. `event.id` and `day`, its original day in the series' zone, identify it. `start`
// and `end` are instants, or null when all-day. The rest is in the device zone: it runs from
// `startMinute` on `firstDay` to `endMinute` (up to 1440) on `lastDay`.
// A range has the day numbers `from` and `to`, and gathers the occurrences that touch them in `found`.

// Text and offsets are worked out once per day, not once per occurrence.
const nameOf = remember(fromDayNumber);
const zoneDays = remember(() => remember(() => new Map()));

/** A day in a zone. If it `isSteady`, no clock changes on it, and its times are plain sums. */
function readDay(number, zone, deviceZone) {
  const midnight = wallToInstant(number * DAY_MS, zone);
  const next = wallToInstant((number + 1) * DAY_MS, zone);
  const deviceOffset = offsetAt(midnight, deviceZone);
  const day = {
    name: nameOf(number),
    midnight,
    deviceLead: ((midnight + deviceOffset - number * DAY_MS) / MINUTE_MS) | 0,
    isSteady: next - midnight === DAY_MS && deviceOffset === offsetAt(next, deviceZone),
  };
  zoneDays(deviceZone)(zone).set(number, day);
  return day;
}

function add(range, event, day, start, end, first, last, startMinute, endMinute) {
  if (last < range.from || first > range.to) return;
  range.found.push({
    event,
    day,
    title: event.title,
    allDay: start === null,
    start,
    end,
    firstDay: nameOf(first),
    lastDay: nameOf(last),
    startMinute,
    endMinute,
  });
}

function addTimed(range, event, day, start, end) {
  const startWall = instantToWall(start, range.deviceZone);
  const endWall = instantToWall(end, range.deviceZone);
  const first = Math.floor(startWall / DAY_MS);
  // The end is exclusive, so the last day is that of the moment before it.
  const last = Math.max(first, Math.floor(instantToWall(end - 1, range.deviceZone) / DAY_MS));
  const startMinute = ((startWall - first * DAY_MS) / MINUTE_MS) | 0;
  const endMinute = ((endWall - last * DAY_MS) / MINUTE_MS) | 0;
  add(range, event, day, start, end, first, last, startMinute, endMinute);
}

/** An event that does not repeat, or an occurrence with times of its own. */
function addFixed(range, event, day, { allDay, start, end, timeZone }) {
  if (allDay) {
    add(range, event, day, null, null, toDayNumber(start), toDayNumber(end), 0, 1440);
  } else {
    const instant = isoToInstant(start, timeZone);
    addTimed(range, event, day, instant, instant + Date.parse(end) - Date.parse(start));
  }
}

function addAllDaySeries(range, event) {
  const span = toDayNumber(event.end) - toDayNumber(event.start);
  for (const number of seriesDays(event, range.from - span, range.to)) {
    add(range, event, nameOf(number), null, null, number, number + span, 0, 1440);
  }
}

function addTimedSeries(range, event) {
  const { from, to, deviceZone, found } = range;
  const { title, timeZone } = event;
  const duration = Date.parse(event.end) - Date.parse(event.start);
  const margin = timeZone === deviceZone ? 0 : ZONE_SLACK_DAYS;
  // A clock change can carry an end into one more day.
  const numbers = seriesDays(
    event,
    from - Math.ceil(duration / DAY_MS) - (margin || 1),
    to + margin,
  );
  if (numbers.length === 0) return;
  const clock = clockOfIso(event.start);
  const ownStart = (clock / MINUTE_MS) | 0;
  const ownEnd = ((clock + duration) / MINUTE_MS) | 0;
  const isWithinDay = clock + duration <= DAY_MS && ownEnd > ownStart;
  const days = range.daysIn(timeZone);

  for (let index = 0; index < numbers.length; index += 1) {
    const number = numbers[index];
    const { name, midnight, deviceLead, isSteady } =
      days.get(number) ?? readDay(number, timeZone, deviceZone);
    const start = isSteady ? midnight + clock : wallToInstant(number * DAY_MS + clock, timeZone);
    const end = start + duration;
    const startMinute = ownStart + deviceLead;
    const endMinute = ownEnd + deviceLead;
    if (!isSteady || !isWithinDay) {
      addTimed(range, event, name, start, end);
    } else if (startMinute < 0 || endMinute > 1440) {
      const first = Math.floor(startMinute / 1440);
      const last = Math.floor((endMinute - 1) / 1440);
      add(
        range,
        event,
        name,
        start,
        end,
        number + first,
        number + last,
        startMinute - first * 1440,
        endMinute - last * 1440,
      );
    } else if (number >= from && number <= to) {
      // Nearly every occurrence comes this way. It skips `add`, since calls are slow with no JIT.
      found.push({
        event,
        day: name,
        title,
        allDay: false,
        start,
        end,
        firstDay: name,
        lastDay: name,
        startMinute,
        endMinute,
      });
    }
  }
}

const addSeries = (range, event) => (event.allDay ? addAllDaySeries : addTimedSeries)(range, event);

function addEditedSeries(range, event, exceptions) {
  const byDay = new Map(exceptions.map((each) => [originalDayOf(event, each.originalStart), each]));
  const usual = { ...range, found: [] };
  addSeries(usual, event);
  const edited = {
    ...range,
    found: usual.found.filter(({ day }) => !leavesItsTime(byDay.get(day))),
  };
  for (const [day, { kind, overrides }] of byDay) {
    if (kind === 'modified' && overrides?.start && isSeriesDay(event, day)) {
      addFixed(edited, event, day, { ...event, ...overrides });
    }
  }
  for (const occurrence of edited.found) {
    const overrides = byDay.get(occurrence.day)?.overrides;
    if (overrides) {
      occurrence.event = withOverrides(event, overrides);
      occurrence.title = overrides.title ?? event.title;
    }
    range.found.push(occurrence);
  }
}

/** The occurrences that touch the device-zone days `from` to `to`, in no set order. */
export function expandEvents({ events, exceptions }, from, to, deviceZone) {
  const range = {
    from: toDayNumber(from),
    to: toDayNumber(to),
    deviceZone,
    daysIn: zoneDays(deviceZone),
    found: [],
  };
  const exceptionsOf = groupBy(exceptions, (exception) => exception.eventId);
  for (const event of events) {
    if (!isSeries(event)) addFixed(range, event, firstDayOf(event), event);
    else if (exceptionsOf.has(event.id)) addEditedSeries(range, event, exceptionsOf.get(event.id));
    else addSeries(range, event);
  }
  return range.found;
}

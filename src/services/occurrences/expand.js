import { DAY_MS, MINUTE_MS, fromDayNumber, toDayNumber } from '../../utils/days';
import { groupBy } from '../../utils/groupBy';
import { instantToWall, isoToInstant, isoToWall, offsetAt, wallToInstant } from '../../utils/zones';
import { withOverrides } from './overrides';
import { firstDayOf, isSeries, isSeriesDay, originalDayOf, seriesDays } from './series';

// Two zones can be 26 hours apart, so a series is expanded a little beyond the range.
const ZONE_MARGIN_DAYS = 2;
const CHANGING = Infinity;

/**
 * An occurrence is `{ event, day, title, allDay, start, end, firstDay, lastDay, startMinute,
 * endMinute }`. `event.id` and `day`, its original day in the series' zone, identify it. `start`
 * and `end` are instants, or null when all-day. The rest is in the device zone: it runs from
 * `startMinute` on `firstDay` to `endMinute` (up to 1440) on `lastDay`.
 */
function createCollector(from, to, deviceZone) {
  const occurrences = [];
  // Text and offsets are worked out once per day, not once per occurrence.
  const dayNames = new Map();
  const steadyOffsets = new Map();

  function nameDay(number) {
    const name = fromDayNumber(number);
    dayNames.set(number, name);
    return name;
  }

  function offsetsOf(zone) {
    if (!steadyOffsets.has(zone)) steadyOffsets.set(zone, new Map());
    return steadyOffsets.get(zone);
  }

  // The zone's offset on a day, or CHANGING when its clocks change around then.
  function findSteadyOffset(zone, number) {
    const before = offsetAt((number - 1) * DAY_MS, zone);
    const offset = before === offsetAt((number + 2) * DAY_MS, zone) ? before : CHANGING;
    offsetsOf(zone).set(number, offset);
    return offset;
  }

  function add(event, dayNumber, title, start, end, first, last, startMinute, endMinute) {
    if (last < from || first > to) return;
    const firstDay = dayNames.get(first) ?? nameDay(first);
    occurrences.push({
      event,
      day: dayNumber === first ? firstDay : (dayNames.get(dayNumber) ?? nameDay(dayNumber)),
      title,
      allDay: start === null,
      start,
      end,
      firstDay,
      lastDay: last === first ? firstDay : (dayNames.get(last) ?? nameDay(last)),
      startMinute,
      endMinute,
    });
  }

  const deviceOffsets = offsetsOf(deviceZone);

  function addTimed(event, dayNumber, title, start, end) {
    const utcDay = Math.floor(start / DAY_MS);
    const offset = deviceOffsets.get(utcDay) ?? findSteadyOffset(deviceZone, utcDay);
    const isSteady = offset !== CHANGING && end - start <= DAY_MS;
    const startWall = isSteady ? start + offset : instantToWall(start, deviceZone);
    const endWall = isSteady ? end + offset : instantToWall(end, deviceZone);
    const first = Math.floor(startWall / DAY_MS);
    // The end is exclusive, so the last day is that of the moment before it.
    const lastWall = isSteady ? endWall - 1 : instantToWall(end - 1, deviceZone);
    const last = Math.max(first, Math.floor(lastWall / DAY_MS));
    const startMinute = ((startWall - first * DAY_MS) / MINUTE_MS) | 0;
    const endMinute = ((endWall - last * DAY_MS) / MINUTE_MS) | 0;
    add(event, dayNumber, title, start, end, first, last, startMinute, endMinute);
  }

  /** An event that does not repeat, or an occurrence with times of its own. */
  function addFixed(event, dayNumber, { title, allDay, start, end, timeZone }) {
    if (allDay) {
      add(event, dayNumber, title, null, null, toDayNumber(start), toDayNumber(end), 0, 1440);
    } else {
      const instant = isoToInstant(start, timeZone);
      addTimed(event, dayNumber, title, instant, instant + Date.parse(end) - Date.parse(start));
    }
  }

  function addSeries(event, edits) {
    const { allDay, timeZone } = event;
    const duration = Date.parse(event.end) - Date.parse(event.start);
    const spanDays = Math.ceil(duration / DAY_MS);
    const margin = allDay ? 0 : ZONE_MARGIN_DAYS;
    const clock = allDay ? 0 : isoToWall(`1970-01-01${event.start.slice(10)}`);
    const offsets = offsetsOf(timeZone);
    const days = seriesDays(event, from - spanDays - margin, to + margin);

    for (let index = 0; index < days.length; index += 1) {
      const number = days[index];
      const edit = edits?.get(number);
      if (edit && (edit.kind === 'cancelled' || edit.overrides.start)) continue;
      const title = edit?.overrides.title ?? event.title;
      const shown = edit ? withOverrides(event, edit.overrides) : event;
      if (allDay) {
        add(shown, number, title, null, null, number, number + spanDays, 0, 1440);
      } else {
        const wall = number * DAY_MS + clock;
        const offset = offsets.get(number) ?? findSteadyOffset(timeZone, number);
        const start = offset === CHANGING ? wallToInstant(wall, timeZone) : wall - offset;
        addTimed(shown, number, title, start, start + duration);
      }
    }
  }

  return { occurrences, addFixed, addSeries };
}

/** The occurrences that touch the device-zone days `from` to `to`, in no set order. */
export function expandEvents({ events, exceptions }, from, to, deviceZone) {
  const collector = createCollector(toDayNumber(from), toDayNumber(to), deviceZone);
  const exceptionsByEvent = groupBy(exceptions, (exception) => exception.eventId);

  for (const event of events) {
    if (!isSeries(event)) {
      collector.addFixed(event, toDayNumber(firstDayOf(event)), event);
      continue;
    }
    const eventExceptions = exceptionsByEvent.get(event.id);
    const edits = eventExceptions && new Map();
    for (const { originalStart, kind, overrides } of eventExceptions ?? []) {
      const day = originalDayOf(event, originalStart);
      edits.set(toDayNumber(day), { kind, overrides: overrides ?? {} });
      if (kind === 'modified' && overrides?.start && isSeriesDay(event, day)) {
        collector.addFixed(withOverrides(event, overrides), toDayNumber(day), {
          ...event,
          ...overrides,
        });
      }
    }
    collector.addSeries(event, edits);
  }
  return collector.occurrences;
}

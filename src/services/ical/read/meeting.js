import { dayOfWall, instantToIso } from '../../../utils/zones';
import { trimExceptions } from '../../events/exceptionStep';
import { hasDates } from '../../events/parts';
import { firstDayOf, isSeriesDay, originalStartOf } from '../../occurrences/series';
import { LeftOut, extraDateUid } from '../format';
import { MAX_EXTRA_DATES } from './copies';
import {
  cancelledOn,
  dayIn,
  extraTimes,
  midnightDay,
  ruleParts,
  toEvent,
  toPart,
  withUnsaid,
} from './dates';
import { orLeaveOut } from './entry';
import { changeLaterDates } from './laterDates';
import { instantOf, timesOf } from './times';

export const lonePart = (uid, details, times) => toPart(toEvent({ ...details, uid }, times));

// The dates of one event while its RDATEs, EXDATEs and edits are applied. A date is
// `{ day, start }`: a date's original day, and its original start as a number.
function collectDates(entry, times, details) {
  const series = ruleParts(entry, times, details).map(({ event, exceptions }) => ({
    event,
    exceptions: new Map(exceptions.map((each) => [each.day, each])),
  }));
  const usualStart = (day) => Date.parse(originalStartOf(times, day));
  const extras = new Map(series.length === 0 ? [[Date.parse(times.start), times]] : []);
  function dateOf(moment, { zones }) {
    const day = dayIn(times, moment, zones);
    const isWholeDay = times.allDay || moment.isDate;
    return { day, start: isWholeDay ? usualStart(day) : instantOf(moment, times.timeZone) };
  }
  return {
    series,
    extras,
    dateOf,
    seriesAt: ({ day, start }) =>
      start === usualStart(day) ? series.find(({ event }) => isSeriesDay(event, day)) : undefined,
    namedDate(moment, calendar) {
      const date = dateOf(moment, calendar);
      const day = !times.allDay && !extras.has(date.start) && midnightDay(times, moment);
      return day ? { day, start: usualStart(day) } : date;
    },
  };
}

const keepsADate = (part) =>
  !part.exceptions.some(
    ({ day, kind }) => kind === 'cancelled' && day === firstDayOf(part.event),
  ) || hasDates(part);

/**
 * The parts of an entry and of the `editEntries` of its dates, which come with the highest SEQUENCE
 * first. Each rule is a part, and so is each date that no rule gives.
 */
export function partsOf(entry, uid, editEntries) {
  const { period, zone, details, recurs, extraDates, excluded } = entry.content;
  const times = timesOf(period, zone);
  if (recurs.length + extraDates.length + excluded.length + editEntries.length === 0) {
    return [lonePart(uid, details, times)];
  }
  if (extraDates.length > MAX_EXTRA_DATES) throw new LeftOut('extraDates');
  const { calendar } = entry;
  const { series, extras, seriesAt, dateOf, namedDate } = collectDates(entry, times, {
    ...details,
    uid,
  });
  const nameAt = (start) =>
    extraDateUid(uid, times.allDay ? dayOfWall(start) : instantToIso(start, zone));
  const modify = (part, day, overrides) =>
    part.exceptions.set(day, { day, kind: 'modified', overrides });

  for (const extra of extraDates) {
    const date = dateOf(extra.start, calendar);
    const [part, own] = [seriesAt(date), extraTimes(extra, times, calendar.zones)];
    if (!part) extras.set(date.start, own);
    else if (extra.end || extra.length) modify(part, date.day, own);
  }

  // For each start that is settled, why a further edit of it is left out.
  const settled = new Map();
  function remove(date, reason) {
    seriesAt(date)?.exceptions.set(date.day, cancelledOn(date.day));
    extras.delete(date.start);
    settled.set(date.start, reason);
  }
  for (const moment of excluded) remove(namedDate(moment, calendar), 'cancelled');

  const [edited, laterChanges] = [[], []];
  function applyEdit(edit) {
    const date = namedDate(edit.original, edit.calendar);
    const part = seriesAt(date);
    if (settled.has(date.start)) throw new LeftOut(settled.get(date.start));
    if (edit.reason === 'cancelled') remove(date, 'older');
    if (edit.reason) return;
    const { content } = edit;
    // Confluence keeps earlier versions of a series, marked as exceptions of dates that are gone.
    if (!part && content.recurs.length > 0 && edit.sequence < entry.sequence)
      throw new LeftOut('older');
    const own = {
      ...content.details,
      ...timesOf(content.period, content.period.start.zone ?? zone),
    };
    const values = withUnsaid(own, content.unsaid, { ...details, ...times });
    const alone = lonePart(nameAt(date.start), values, values);
    remove(date, 'older');
    if (part) modify(part, date.day, values);
    else edited.push(alone);
    if (edit.reachesLater) laterChanges.push({ day: date.day, values });
  }
  for (const edit of editEntries) if (edit.original) orLeaveOut(edit, () => applyEdit(edit));

  const usual = [
    ...series.map(({ event, exceptions }) => toPart(event, [...exceptions.values()])),
    ...[...extras].map(([start, own]) => lonePart(nameAt(start), details, own)),
  ];
  const parts = [...changeLaterDates(usual, laterChanges, times), ...edited]
    .map((part) => ({ ...part, exceptions: trimExceptions(part.event, part.exceptions) }))
    .filter(keepsADate);
  if (parts.length === 0) throw new LeftOut('noDates');
  return parts;
}

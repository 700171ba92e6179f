import { trimExceptions } from '../../events/exceptionStep';
import { hasDates } from '../../events/parts';
import { firstDayOf, isSeriesDay, originalStartOf } from '../../occurrences/series';
import { LeftOut } from '../format';
import { cancelledOn, dayIn, extraTimes, ruleParts, toEvent } from './dates';
import { changeLaterDates } from './laterDates';
import { instantOf, timesOf } from './times';

export const lonePart = (details, times) => ({
  event: toEvent(details, times),
  exceptions: [],
  links: [],
});

/** Runs `task`, and if that fails, marks the entry as left out. */
export function orLeaveOut(entry, task) {
  try {
    return task();
  } catch (error) {
    entry.reason = error.reason ?? 'broken';
    return null;
  }
}

// The dates of one event while its RDATEs, EXDATEs and edits are applied. A date is
// `{ day, start }`: a date's original day, and its original start as a number.
function collectDates(entry, times) {
  const series = ruleParts(entry, times).map(({ event, exceptions }) => ({
    event,
    exceptions: new Map(exceptions.map((each) => [each.day, each])),
  }));
  const usualStart = (day) => Date.parse(originalStartOf(times, day));
  return {
    series,
    seriesAt: ({ day, start }) =>
      start === usualStart(day) ? series.find(({ event }) => isSeriesDay(event, day)) : undefined,
    dateOf(moment, zones) {
      const day = dayIn(times, moment, zones);
      const isWholeDay = times.allDay || moment.isDate;
      return { day, start: isWholeDay ? usualStart(day) : instantOf(moment, times.timeZone) };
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
export function partsOf(entry, editEntries) {
  const { period, zone, details, recurs, extraDates, excluded } = entry.content;
  const times = timesOf(period, zone);
  if (recurs.length + extraDates.length + excluded.length + editEntries.length === 0) {
    return [lonePart(details, times)];
  }
  const { series, seriesAt, dateOf } = collectDates(entry, times);
  const modify = (part, day, overrides) =>
    part.exceptions.set(day, { day, kind: 'modified', overrides });

  const extras = new Map(series.length === 0 ? [[Date.parse(times.start), times]] : []);
  for (const extra of extraDates) {
    const date = dateOf(extra.start, entry.zones);
    const [part, own] = [seriesAt(date), extraTimes(extra, times, entry.zones)];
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
  for (const moment of excluded) remove(dateOf(moment, entry.zones), 'cancelled');

  const [edited, laterChanges] = [[], []];
  function applyEdit(edit) {
    const date = dateOf(edit.original, edit.zones);
    const part = seriesAt(date);
    if (settled.has(date.start)) throw new LeftOut(settled.get(date.start));
    if (edit.reason === 'cancelled') remove(date, 'older');
    if (edit.reason) return;
    const { content } = edit;
    // Confluence keeps earlier versions of a series, marked as exceptions of dates that are gone.
    if (!part && content.recurs.length > 0 && edit.sequence < entry.sequence)
      throw new LeftOut('older');
    const own = timesOf(content.period, content.period.start.zone ?? zone);
    const alone = lonePart(content.details, own);
    remove(date, 'older');
    if (part) modify(part, date.day, { ...content.details, ...own });
    else edited.push(alone);
    if (edit.reachesLater)
      laterChanges.push({ day: date.day, details: content.details, times: own });
  }
  for (const edit of editEntries) if (edit.original) orLeaveOut(edit, () => applyEdit(edit));

  const usual = [
    ...series.map(({ event, exceptions }) => ({
      event,
      exceptions: [...exceptions.values()],
      links: [],
    })),
    ...[...extras.values()].map((own) => lonePart(details, own)),
  ];
  const parts = [...changeLaterDates(usual, laterChanges, times), ...edited]
    .map((part) => ({ ...part, exceptions: trimExceptions(part.event, part.exceptions) }))
    .filter(keepsADate);
  if (parts.length === 0) throw new LeftOut('noDates');
  return parts;
}

import { groupBy } from '../../utils/groupBy';
import { compareText } from '../../utils/text';
import { newId } from '../device/ids';
import { findFirstOccurrence, linkStartOf } from '../occurrences/find';
import { firstDayOf, isSeries, originalDayOf, originalStartOf } from '../occurrences/series';

// Plans work on parts, which know their dates by original day and not by start time. A part is
// `{ event, exceptions, links }`. Its event has `tagIds` and `reminderOffsets`, an exception is
// `{ id, day, kind, overrides }`, and a link is `{ id, noteId, day }`, with no day for the whole series.

/** The parts in rows from `readEventRows`, the earliest first. */
export function toParts(rows) {
  const [tags, reminders, exceptions, links] = [
    rows.eventTags,
    rows.reminders,
    rows.eventExceptions,
    rows.noteEventLinks,
  ].map((children) => groupBy(children, ({ eventId }) => eventId));
  function toPart(event) {
    const own = (groups) => groups.get(event.id) ?? [];
    const linkDay = (start) =>
      isSeries(event) ? start && originalDayOf(event, start) : firstDayOf(event);
    return {
      event: {
        ...event,
        tagIds: own(tags).map(({ tagId }) => tagId),
        reminderOffsets: own(reminders).map(({ offsetMinutes }) => offsetMinutes),
      },
      exceptions: own(exceptions).map(({ id, originalStart, kind, overrides }) => ({
        id,
        day: originalDayOf(event, originalStart),
        kind,
        overrides,
      })),
      links: own(links).map(({ id, noteId, occurrenceStart }) => ({
        id,
        noteId,
        day: linkDay(occurrenceStart),
      })),
    };
  }
  return rows.events.map(toPart).sort((a, b) => compareText(a.event.start, b.event.start));
}

/** The `{ events, exceptions }` that occurrences are found in. */
export const meetingOf = (parts) => ({
  events: parts.map(({ event }) => event),
  exceptions: parts.flatMap(({ event, exceptions }) =>
    exceptions.map(({ day, ...exception }) => ({
      ...exception,
      eventId: event.id,
      originalStart: originalStartOf(event, day),
    })),
  ),
});

export const partOf = (parts, { eventId }) => parts.find(({ event }) => event.id === eventId);

export const isLone = (parts) => parts.length === 1 && !isSeries(parts[0].event);

export const linksOf = (parts) => parts.flatMap(({ links }) => links);

export const hasDates = (part) =>
  Boolean(findFirstOccurrence(meetingOf([part]), part.event.timeZone));

/** The rows of `parts`. A reminder among the rows `before` stays as it was. */
export function toRows(parts, { reminders = [] } = {}) {
  const { events, exceptions } = meetingOf(parts);
  const reminderIds = new Map(
    reminders.map((row) => [`${row.offsetMinutes}/${row.eventId}`, row.id]),
  );
  return {
    events,
    eventExceptions: exceptions,
    eventTags: events.flatMap(({ id, tagIds }) => tagIds.map((tagId) => ({ eventId: id, tagId }))),
    reminders: events.flatMap(({ id, reminderOffsets }) =>
      reminderOffsets.map((offsetMinutes) => ({
        id: reminderIds.get(`${offsetMinutes}/${id}`) ?? newId(),
        eventId: id,
        offsetMinutes,
      })),
    ),
    noteEventLinks: parts.flatMap(({ event, links }) =>
      links.map(({ day, ...link }) => ({
        ...link,
        eventId: event.id,
        occurrenceStart: day && linkStartOf(event, day),
      })),
    ),
  };
}

/** Notes for the whole series go to a part that still repeats, and outlive the part that held them. */
export function keepSeriesLinks(parts, links) {
  const home = parts.find(({ event }) => isSeries(event)) ?? parts[0];
  const staying = ({ event, links: own }) => own.filter(({ day }) => day || isSeries(event));
  const placed = new Set(parts.flatMap(staying).map(({ id }) => id));
  const undated = new Map(links.filter(({ day }) => !day).map((link) => [link.id, link]));
  const homeless = [...undated.values()].filter(({ id }) => !placed.has(id));
  return parts.map((part) => ({
    ...part,
    links: [...staying(part), ...(part === home ? homeless : [])],
  }));
}

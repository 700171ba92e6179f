import { t } from '../../locales';
import { isDay } from '../../utils/days';
import { compareText } from '../../utils/text';
import { UserError } from '../../utils/UserError';
import { dayAt } from '../../utils/zones';
import { readClock } from '../clock';
import { read, write } from '../db/connection';
import { eventTable } from '../db/events';
import { listExceptions } from '../db/exceptions';
import { deleteNoteLink, linkTable, readNoteLink } from '../db/links';
import { listLinkedNotes } from '../db/notes';
import { newId } from '../device/ids';
import { describeRepeat } from '../occurrences/rule';
import { describeWhen } from '../wording';
import { linkStartOf } from '../occurrences/find';
import { readOccurrence } from '../occurrences/load';
import { isSeries, originalDayOf } from '../occurrences/series';

// A target is `{ eventId, day }`. With no day it means the whole series.

/** Gives back false if the event is gone. */
export async function storeLink(db, noteId, { eventId, day }) {
  const event = await eventTable.get(db, eventId);
  if (!event) return false;
  const exists = day && (await readOccurrence(db, { eventId, day }, readClock()));
  const occurrenceStart = exists ? linkStartOf(event, day) : null;
  await deleteNoteLink(db, noteId);
  await linkTable.put(db, [{ id: newId(), noteId, eventId, occurrenceStart }]);
  return true;
}

/** A note links to at most one event. A null target unlinks it. */
export const linkNote = (noteId, target) =>
  write(async (db) => {
    if (!target) await deleteNoteLink(db, noteId);
    else if (!(await storeLink(db, noteId, target))) throw new UserError(t('events.gone'));
  });

/** What a note shows of its target. `day` is the occurrence that the link opens. */
export async function describeTarget(db, target, clock) {
  const exact = target.day && (await readOccurrence(db, target, clock));
  const occurrence = exact || (await readOccurrence(db, { eventId: target.eventId }, clock));
  if (!occurrence) return null;
  const { event } = occurrence;
  const isWholeSeries = isSeries(event) && !exact;
  return {
    eventId: event.id,
    day: occurrence.day,
    isSeries: isSeries(event),
    isWholeSeries,
    title: isWholeSeries ? event.title : occurrence.title,
    when: isWholeSeries ? describeRepeat(event) : describeWhen(occurrence),
  };
}

export async function describeNoteLink(db, noteId, clock) {
  const link = await readNoteLink(db, noteId);
  if (!link) return null;
  const { eventId, occurrenceStart } = link;
  const day = occurrenceStart && originalDayOf(await eventTable.get(db, eventId), occurrenceStart);
  return describeTarget(db, { eventId, day }, clock);
}

export const loadNoteLink = (noteId, clock) => read((db) => describeNoteLink(db, noteId, clock));

/** An event's notes as seen from one occurrence: its own, the series', and other dates'. */
export const loadEventNotes = ({ eventId, day }) =>
  read(async (db) => {
    const groups = { own: [], series: [], others: [] };
    const event = await eventTable.get(db, eventId);
    if (!event) return groups;
    const exceptions = await listExceptions(db, eventId);
    const movedTo = new Map(exceptions.map((edit) => [edit.originalStart, edit.overrides?.start]));
    const { zone } = readClock();
    const shownDay = (start) => (isDay(start) ? start : dayAt(Date.parse(start), zone));
    for (const { occurrenceStart, ...note } of await listLinkedNotes(db, eventId)) {
      const noteDay = occurrenceStart && originalDayOf(event, occurrenceStart);
      if (!isSeries(event) || noteDay === day) groups.own.push(note);
      else if (!noteDay) groups.series.push(note);
      else
        groups.others.push({
          ...note,
          day: shownDay(movedTo.get(occurrenceStart) ?? occurrenceStart),
        });
    }
    groups.others.sort((a, b) => compareText(b.day, a.day));
    return groups;
  });

/** The id of the occurrence's latest note, or undefined. */
export const findLatestNoteId = async (target) => (await loadEventNotes(target)).own[0]?.id;

import { t } from '../../locales';
import { isDay } from '../../utils/days';
import { UserError } from '../../utils/UserError';
import { dayAt } from '../../utils/zones';
import { readClock } from '../clock';
import { read } from '../db/connection';
import { linkTable, readNoteLink } from '../db/links';
import { listMeetingNotes } from '../db/meetingNotes';
import { newId } from '../device/ids';
import { findNearestOccurrence, findNeighbours, linkStartOf } from '../occurrences/find';
import { findInMeeting, readMeeting, readOccurrence } from '../occurrences/load';
import { describeRepeat } from '../occurrences/rule';
import { isSeries, originalDayOf } from '../occurrences/series';
import { changeRows } from '../undoable';
import { describeWhen } from '../wording';

// A target is `{ eventId, day }`. With no day it means the whole meeting, in all its parts.

const partOf = (meeting, eventId) => meeting.events.find(({ id }) => id === eventId);

/** The `{ eventId, occurrenceStart }` of a link to `target`, or null if its event is gone. */
export async function readLinkFields(db, target) {
  const meeting = await readMeeting(db, target.eventId);
  const named = partOf(meeting, target.eventId);
  if (!named) return null;
  const date = target.day && findInMeeting(meeting, target, readClock());
  if (date) return { eventId: date.event.id, occurrenceStart: linkStartOf(date.event, date.day) };
  // A link to a part that does not repeat would mean its one date.
  const part = isSeries(named) ? named : (meeting.events.findLast(isSeries) ?? named);
  return { eventId: part.id, occurrenceStart: null };
}

/**
 * A change that can be undone. A note links to at most one event, and a null target unlinks it.
 * `losesLink` says whether the note had another link before.
 */
export const linkNote = (noteId, target) =>
  changeRows({
    readRows: async (db) => ({ noteEventLinks: await linkTable.listIn(db, 'noteId', [noteId]) }),
    async plan({ noteEventLinks: [old] }, db) {
      if (!target) return { rows: {}, losesLink: Boolean(old) };
      const fields = await readLinkFields(db, target);
      if (!fields) throw new UserError(t('events.gone'));
      return {
        rows: { noteEventLinks: [{ id: old?.id ?? newId(), noteId, ...fields }] },
        losesLink: Boolean(old) && Object.keys(fields).some((key) => old[key] !== fields[key]),
      };
    },
  });

/** How the queries of a meeting's notes name one of its occurrences. */
export const dateOf = ({ event, day, allDay, firstDay, start }) => ({
  eventId: event.id,
  meetingId: event.meetingId,
  linkDay: linkStartOf(event, day)?.slice(0, 10),
  start: allDay ? firstDay : new Date(start).toISOString(),
});

export function describeIn(meeting, target, clock) {
  const named = partOf(meeting, target.eventId);
  if (!named) return null;
  const exact = (target.day || !isSeries(named)) && findInMeeting(meeting, target, clock);
  const occurrence = exact || findNearestOccurrence(meeting, clock.today, clock.zone);
  if (!occurrence) return null;
  // The part that is held now says best what the whole meeting is.
  const current = partOf(meeting, occurrence.event.id);
  const series = isSeries(current) ? current : named;
  return {
    eventId: occurrence.event.id,
    day: occurrence.day,
    isSeries: meeting.events.some(isSeries),
    isWholeSeries: !exact,
    title: (exact || series).title,
    categoryId: (exact ? exact.event : series).categoryId,
    when: exact ? describeWhen(occurrence, clock.is24Hour) : describeRepeat(series),
  };
}

/** What a note shows of its target. `eventId` and `day` name the occurrence that the link opens. */
export const describeTarget = async (db, target, clock) =>
  describeIn(await readMeeting(db, target.eventId), target, clock);

export async function describeNoteLink(db, noteId, clock) {
  const link = await readNoteLink(db, noteId);
  if (!link) return null;
  const { eventId, occurrenceStart } = link;
  const meeting = await readMeeting(db, eventId);
  const day = occurrenceStart && originalDayOf(partOf(meeting, eventId), occurrenceStart);
  return describeIn(meeting, { eventId, day }, clock);
}

export const loadNoteLink = (noteId, clock) => read((db) => describeNoteLink(db, noteId, clock));

/** Turns a row's `linkedStart` into the `day` on which the user sees that date. */
export const withLinkedDay = ({ linkedStart, ...row }, zone) => ({
  ...row,
  day: !linkedStart || isDay(linkedStart) ? linkedStart : dayAt(Date.parse(linkedStart), zone),
});

/**
 * A meeting's notes as seen from a `date` of `dateOf`: its `own`, the `series`', and the latest
 * `otherCount` of `others`.
 */
export async function loadDateNotes(date, otherCount, zone) {
  const groups = { own: [], series: [], others: [] };
  const rows = date ? await read((db) => listMeetingNotes(db, date, otherCount)) : [];
  for (const { kind, ...row } of rows) groups[kind].push(withLinkedDay(row, zone));
  return groups;
}

/** As `loadDateNotes`, for a target. */
export async function loadEventNotes(target, otherCount = 10) {
  const clock = readClock();
  const occurrence = await read((db) => readOccurrence(db, target, clock));
  return loadDateNotes(occurrence && dateOf(occurrence), otherCount, clock.zone);
}

/** The id of the occurrence's latest note, or with `orSeries` of the series', or undefined. */
export async function findLatestNoteId(target, { orSeries = false } = {}) {
  const { own, series } = await loadEventNotes(target, 0);
  return (own[0] ?? (orSeries ? series[0] : undefined))?.id;
}

/** A meeting's occurrence nearest to the instant `near`, or today, with up to `earlier` and `later` more. */
export const loadMeetingDates = ({ eventId, near, earlier, later }, { today, zone }) =>
  read(async (db) => {
    const meeting = await readMeeting(db, eventId);
    const day = near ? dayAt(Date.parse(near), zone) : today;
    const nearest = findNearestOccurrence(meeting, day, zone);
    function walk(direction, count) {
      const found = [];
      while (nearest && found.length <= count) {
        const step = findNeighbours(meeting, found.at(-1) ?? nearest, zone)[direction];
        if (!step) break;
        found.push(step);
      }
      return { dates: found.slice(0, count), hasMore: found.length > count };
    }
    const [before, after] = [walk('previous', earlier), walk('next', later)];
    return {
      dates: nearest ? [...before.dates.reverse(), nearest, ...after.dates] : [],
      hasEarlier: before.hasMore,
      hasLater: after.hasMore,
    };
  });

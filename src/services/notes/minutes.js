import { t } from '../../locales';
import { groupBy } from '../../utils/groupBy';
import { matchingLines, trimmedLines } from '../../utils/noteLines';
import { compareText, searchWords } from '../../utils/text';
import { attachmentTable } from '../db/attachments';
import { read } from '../db/connection';
import { listMinuteIds, listMinuteTexts } from '../db/meetingNotes';
import { readMeeting } from '../occurrences/load';
import { fullDate, shortDate } from '../wording';
import { describeIn, withLinkedDay } from './links';

// A meeting's minutes are its notes in all the parts of its series. A filter is
// `{ eventId, query, from, to }`, and either of the two days may be missing.

// A screenful comes first. Each later read takes more, so that a rare word needs few of them.
const FIRST_COUNT = 6;
const MAX_COUNT = 96;

export function describeRange({ from, to }) {
  if (from && to) return `${shortDate(from)} – ${shortDate(to)}`;
  if (from) return t('minutes.range.since', { date: shortDate(from) });
  return to ? t('minutes.range.until', { date: shortDate(to) }) : t('minutes.range.all');
}

function withinDays(listed, { from, to }, zone) {
  if (!from && !to) return listed;
  return listed.filter((row) => {
    const { day } = withLinkedDay(row, zone);
    return day && day >= (from ?? day) && day <= (to ?? day);
  });
}

async function readPhotos(db, notes) {
  const ids = notes.map(({ id }) => id);
  const photos = await attachmentTable.listIn(db, 'noteId', ids);
  photos.sort((a, b) => compareText(a.createdAt + a.id, b.createdAt + b.id));
  return groupBy(photos, ({ noteId }) => noteId);
}

async function readNotes(db, { title, left, count }, words, zone) {
  const rows = await listMinuteTexts(db, left.slice(0, count), words);
  // A photo matches no word.
  const photos = words.length === 0 ? await readPhotos(db, rows) : new Map();
  return rows
    .map((row) => withLinkedDay(row, zone))
    .map(({ id, day, body, title: name }) => ({
      id,
      date: day ? fullDate(day) : t('minutes.wholeSeries'),
      // Minutes are named after their meeting, which need not be said under each date.
      name: name.trim() === title ? '' : name.trim(),
      lines: words.length === 0 ? trimmedLines(body) : matchingLines(trimmedLines(body), words),
      photos: photos.get(id) ?? [],
    }))
    .filter(({ lines }) => words.length === 0 || lines.length > 0);
}

async function readFirstCursor(db, filter, clock) {
  const meeting = await readMeeting(db, filter.eventId);
  const described = describeIn(meeting, { eventId: filter.eventId }, clock);
  if (!described) return null;
  const partIds = meeting.events.map(({ id }) => id);
  const left = withinDays(await listMinuteIds(db, partIds), filter, clock.zone);
  return { title: described.title, left, count: FIRST_COUNT };
}

/**
 * `{ title, notes, next }`, or null if the meeting is gone. A note is `{ id, date, name, lines,
 * photos }`, with its date in words. `next` is the following page's `cursor`, or null.
 */
export const loadMinutesPage = (filter, cursor, clock) =>
  read(async (db) => {
    let next = cursor ?? (await readFirstCursor(db, filter, clock));
    if (!next) return null;
    const words = searchWords(filter.query ?? '');
    const notes = [];
    while (notes.length < FIRST_COUNT && next.left.length > 0) {
      const { left, count } = next;
      notes.push(...(await readNotes(db, next, words, clock.zone)));
      next = { ...next, left: left.slice(count), count: Math.min(count * 2, MAX_COUNT) };
    }
    return { title: next.title, notes, next: next.left.length > 0 ? next : null };
  });

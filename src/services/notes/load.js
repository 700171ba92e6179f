import { readLines, wordsOf } from '../../utils/noteLines';
import { listNotePhotos } from '../db/attachments';
import { categoryTable } from '../db/categories';
import { read } from '../db/connection';
import { listEarlierMinutes } from '../db/meetingNotes';
import { noteTable, readNoteMeta } from '../db/notes';
import { readOccurrence } from '../occurrences/load';
import { dateOf, describeNoteLink, describeTarget } from './links';
import { findNamesake } from './save';
import { createSession, findSession } from './session';

// A jotting with no headings does not hide the minutes before it.
const OUTLINE_REACH = 3;

/** The target of a link to one date of a series, and otherwise null. */
export const meetingDateOf = (link) =>
  link?.isSeries && !link.isWholeSeries ? { eventId: link.eventId, day: link.day } : null;

const headingsOf = ({ body }) =>
  readLines(body)
    .filter(({ kind, text }) => kind === 'heading' && text.trim())
    .map((line) => ({ typed: body.slice(line.start, line.end), words: wordsOf(line) }));

/** The headings of the minutes before those of `target`, as `{ typed, words }`. */
async function readOutline(db, target, clock) {
  const occurrence = target && (await readOccurrence(db, target, clock));
  const notes = occurrence ? await listEarlierMinutes(db, dateOf(occurrence), OUTLINE_REACH) : [];
  return notes.map(headingsOf).find((headings) => headings.length > 0) ?? null;
}

const readCategory = (db, id) => (id ? categoryTable.get(db, id) : null);

/** What a stored note has besides its text. */
export async function readAround(db, note, clock) {
  // Side by side, since each is a trip to the database's thread.
  const [link, photos, category] = await Promise.all([
    describeNoteLink(db, note.id, clock),
    listNotePhotos(db, note.id),
    readCategory(db, note.categoryId),
  ]);
  return { pinned: note.pinned, createdAt: note.createdAt, link, photos, category };
}

async function readSeeded(db, seed, clock) {
  const link = seed.eventId ? await describeTarget(db, seed, clock) : null;
  const given = await readCategory(db, seed.categoryId ?? link?.categoryId);
  return { pinned: false, link, photos: [], category: given && (await findNamesake(db, given)) };
}

/**
 * All that a note's screen shows, or null if the note is gone. The text is in its `session`, and is
 * read only once. `seed` is the `{ eventId, day, categoryId }` that a new note was started with, and
 * stands for it until it is stored.
 */
export const loadNote = (id, seed, clock) =>
  read(async (db) => {
    const open = findSession(id);
    const stored = await (open ? readNoteMeta(db, id) : noteTable.get(db, id));
    if (!stored && !seed) return null;
    const around = await (stored ? readAround(db, stored, clock) : readSeeded(db, seed, clock));
    const { link, category } = around;
    const title = link?.title ?? '';
    const note = { id, title, body: '', ...stored, isNew: Boolean(seed) };
    const session =
      findSession(id) ?? open ?? createSession(note, !stored && { ...seed, title, category });
    const isEmpty = session.draft.getState().body === '';
    const outline = isEmpty ? await readOutline(db, meetingDateOf(link), clock) : null;
    return { ...around, session, outline };
  });

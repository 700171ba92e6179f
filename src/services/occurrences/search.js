import { toDayNumber } from '../../utils/days';
import { groupBy } from '../../utils/groupBy';
import { foldText, searchWords } from '../../utils/text';
import { listCategories } from '../db/categories';
import { read } from '../db/connection';
import {
  labelTerm,
  listEventSummaries,
  listIdsWithNotes,
  listSearchEntries,
  listWordsHolding,
} from '../db/eventSearch';
import { meetingIdOf } from '../db/events';
import { exceptionTable } from '../db/exceptions';
import { listTags } from '../db/tags';
import { compareOccurrences, findNearestOccurrence, findOccurrence } from './find';
import { loadOccurrences } from './load';
import { plainDatesOf, updateSearchIndex } from './searchIndex';
import { isSeries } from './series';

const PAGE_SIZE = 40;

// Indexed days are in each event's own zone, and two zones can be 26 hours apart.
const MARGIN_DAYS = 2;
const FAR = 1_000_000;
// Each word is a branch of one SQL statement. No event is told from another by more.
const MAX_WORDS = 100;

/** Gives `listEntries(range)` for a query. Each of its words may be part of a word or of a label. */
async function prepareSearch(words, signal) {
  await updateSearchIndex(signal);
  const termLists = await read(async (db) => {
    const labels = [...(await listCategories(db, 'event')), ...(await listTags(db))];
    const lists = [];
    for (const word of words.slice(0, MAX_WORDS)) {
      const named = labels.filter(({ name }) => foldText(name).includes(word));
      lists.push([...(await listWordsHolding(db, word)), ...named.map(({ id }) => labelTerm(id))]);
    }
    return lists;
  });
  return (range) => read((db) => listSearchEntries(db, termLists, range));
}

async function readOccurrencesOf(db, entries, { today, zone }) {
  const ids = entries.map(({ eventId }) => eventId);
  const events = await listEventSummaries(db, ids);
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const exceptions = groupBy(await exceptionTable.listIn(db, 'eventId', ids), (row) => row.eventId);
  const withNotes = await listIdsWithNotes(db, ids);
  return entries.flatMap(({ eventId, day }) => {
    const [event, own] = [eventsById.get(eventId), exceptions.get(eventId) ?? []];
    if (!event) return [];
    const found =
      day || !isSeries(event)
        ? findOccurrence(event, own, day, zone)
        : findNearestOccurrence(plainDatesOf(event, own), today, zone);
    return found ? { ...found, hasNotes: withNotes.includes(eventId) } : [];
  });
}

// A page at a time, so that typing goes on between them, and a newer query ends the work.
async function loadOccurrencesOf(entries, clock, signal) {
  const found = [];
  for (let start = 0; start < entries.length && !signal?.aborted; start += PAGE_SIZE) {
    const page = entries.slice(start, start + PAGE_SIZE);
    found.push(...(await read((db) => readOccurrencesOf(db, page, clock))));
  }
  return found;
}

async function loadPage(listEntries, offset, clock, signal) {
  const recent = toDayNumber(clock.today) - MARGIN_DAYS;
  const ahead = offset === null ? await listEntries({ from: recent, to: FAR }) : [];
  const earlier = { from: -FAR, to: recent - 1, limit: PAGE_SIZE, offset: offset ?? 0 };
  // The past waits until the list is scrolled that far.
  const isFull = ahead.length >= PAGE_SIZE;
  const past = isFull ? [] : await listEntries(earlier);
  return {
    found: await loadOccurrencesOf([...ahead, ...past], clock, signal),
    next: isFull || past.length === PAGE_SIZE ? earlier.offset + past.length : null,
  };
}

/**
 * The events that match a query, each as its next date or else its last. The first page holds all
 * that lie ahead, and `next` leads further into the past. `arrangeMatches` makes a list of them.
 */
export async function searchEvents({ query, page = null, signal }, clock) {
  const words = searchWords(query);
  if (words.length > 0) return loadPage(await prepareSearch(words, signal), page, clock, signal);
  // The search has just opened: the index gets ready while the first word is typed.
  await updateSearchIndex(signal);
  return { found: [], next: null };
}

/** One occurrence for each meeting: `upcoming` with the soonest first, and `past` with the latest. */
export function arrangeMatches(found, today) {
  const inOrder = [...found].sort(compareOccurrences);
  const seen = new Set();
  const isFirstOfMeeting = ({ event }) =>
    !seen.has(meetingIdOf(event)) && seen.add(meetingIdOf(event));
  const upcoming = inOrder.filter(({ lastDay }) => lastDay >= today).filter(isFirstOfMeeting);
  return { upcoming, past: inOrder.reverse().filter(isFirstOfMeeting) };
}

/**
 * The occurrences from `from` to `to`, in order. A query keeps those that match, and adds the
 * nearest date of each match that lies outside those days.
 */
export async function searchOccurrences({ query, from, to, signal }, clock) {
  const inRange = await loadOccurrences(from, to, clock.zone);
  const words = searchWords(query);
  if (words.length === 0) return inRange.sort(compareOccurrences);

  const listEntries = await prepareSearch(words, signal);
  const entries = await listEntries({ from: toDayNumber(from) - MARGIN_DAYS, to: FAR });
  const keys = new Set(entries.map(({ eventId, day }) => `${day ?? ''}/${eventId}`));
  const matches = inRange.filter(
    ({ event, day }) => keys.has(`/${event.id}`) || keys.has(`${day}/${event.id}`),
  );
  const shown = new Set(matches.map(({ event }) => meetingIdOf(event)));
  const { found } = await loadPage(listEntries, null, clock, signal);
  const { upcoming, past } = arrangeMatches(found, clock.today);
  const outside = [...upcoming, ...past].filter(({ event }) => !shown.has(meetingIdOf(event)));
  return [...matches, ...outside].sort(compareOccurrences);
}

import { LAST_DAY } from '../../constants/limits';
import { addDays } from '../../utils/days';
import { groupBy } from '../../utils/groupBy';
import { isFinished } from '../../utils/isFinished';
import { foldText, searchWords } from '../../utils/text';
import { ZONE_SLACK_DAYS } from '../../utils/zones';
import { listCategories } from '../db/categories';
import { read } from '../db/connection';
import {
  AHEAD,
  BACK,
  listEventSummaries,
  listExceptionsAsMatched,
  listLastingMatches,
  listMatchesAmong,
  listOwnMatches,
  readMeetingsWithNotes,
  scanEvents,
} from '../db/eventSearch';
import { daysOfEvent, meetingIdOf } from '../db/events';
import { tagTable } from '../db/tags';
import { expandEvents } from './expand';
import {
  compareOccurrences,
  findEditedDate,
  findNearestOccurrence,
  findNeighbours,
  findOccurrence,
  occurrenceKey,
} from './find';
import { loadOccurrences } from './load';
import { isSeries } from './series';

export const NO_MATCHES = { found: [], hasMore: false };

const PAGE_SIZE = 30;

// Each word is a branch of one SQL statement. No event is told from another by more.
const MAX_WORDS = 100;

/** Each word may be part of a text, of a category's name, or of a tag's with its "#". */
async function readTerms(db, words) {
  const folded = (labels, mark) => labels.map(({ id, name }) => [id, mark + foldText(name)]);
  const categories = folded(await listCategories(db, 'event'), '');
  const tags = folded(await tagTable.list(db), '#');
  const named = (labels, word) =>
    labels.filter(([, name]) => name.includes(word)).map(([id]) => id);
  return words
    .slice(0, MAX_WORDS)
    .map((word) => ({ word, categoryIds: named(categories, word), tagIds: named(tags, word) }));
}

const readExceptions = (db, terms, events) =>
  listExceptionsAsMatched(
    db,
    terms,
    events.filter(isSeries).map(({ id }) => id),
  );

// A date that ends today comes with those after it, up to one that outlasts the day.
function nearestDates(series, { today, zone }) {
  const dates = [findNearestOccurrence(series, today, zone)];
  while (dates[0]?.lastDay === today && dates.at(-1)?.lastDay <= today)
    dates.push(findNeighbours(series, dates.at(-1), zone).next);
  return dates.filter(Boolean);
}

async function readDatesOf(db, terms, events, clock) {
  const exceptions = groupBy(await readExceptions(db, terms, events), ({ eventId }) => eventId);
  return events.flatMap((event) =>
    isSeries(event)
      ? nearestDates({ events: [event], exceptions: exceptions.get(event.id) ?? [] }, clock)
      : findOccurrence(event, [], null, clock.zone),
  );
}

async function readOwnDates(db, terms, zone) {
  const exceptions = groupBy(await listOwnMatches(db, terms), ({ eventId }) => eventId);
  const events = exceptions.size > 0 ? await listEventSummaries(db, [...exceptions.keys()]) : [];
  return events.flatMap((event) =>
    exceptions.get(event.id).flatMap((exception) => {
      const date = findEditedDate(event, exception, zone);
      return date ? { ...date, isOwnMatch: true } : [];
    }),
  );
}

// A meeting is one row. A date that matches by its own text or labels is a row by itself.
const rowKeyOf = (date) => (date.isOwnMatch ? occurrenceKey(date) : meetingIdOf(date.event));

/**
 * What is settled once a scan has come to the stored day `reach`: the dates for which `isPassed`
 * holds, and of the past ones those after the day `pastAfter`.
 */
function settledAt(way, reach, { today }) {
  const edge = addDays(reach, way === AHEAD ? -ZONE_SLACK_DAYS : ZONE_SLACK_DAYS);
  return way === AHEAD
    ? { pastAfter: LAST_DAY, isPassed: (date) => date.firstDay < edge && date.lastDay >= today }
    : { pastAfter: edge, isPassed: (date) => date.firstDay > edge || date.lastDay >= today };
}

/** Scans ahead from today and then back, until it has passed `count` rows of the list. */
async function scan(terms, { count, signal }, clock) {
  // Stored days are in each event's own zone.
  const recent = addDays(clock.today, -ZONE_SLACK_DAYS);
  const dates = await read(async (db) => [
    ...(await readOwnDates(db, terms, clock.zone)),
    ...(await readDatesOf(db, terms, await listLastingMatches(db, terms, recent), clock)),
  ]);
  let [scanned, passed] = [0, 0];
  for (let place of [
    { way: AHEAD, day: addDays(recent, -1) },
    { way: BACK, day: recent },
  ]) {
    const { way } = place;
    while (place && !signal?.aborted) {
      // A step's last days are not passed. Steps grow while they add no rows, as in a meeting of
      // thousands of parts.
      const limit = Math.max(Math.ceil(count * 1.5), scanned - passed);
      const { events, next } = await read((db) => scanEvents(db, terms, place, limit));
      scanned += events.length;
      place = next;
      if (events.length === 0) continue;
      for (const date of await read((db) => readDatesOf(db, terms, events, clock)))
        dates.push(date);
      const { isPassed, pastAfter } = settledAt(way, daysOfEvent(events.at(-1)).lastDay, clock);
      // Today's may be over, and then belong with the past.
      const sure = dates.filter((date) => isPassed(date) && date.lastDay !== clock.today);
      passed = new Set(sure.map(rowKeyOf)).size;
      if (passed >= count) return { dates, isPassed, pastAfter };
    }
  }
  return { dates, isPassed: () => true, pastAfter: '' };
}

/**
 * The dates `found` for the first `count` rows of a search, or a few more. `hasMore` if the list goes
 * on, and then its past is whole only after the day `pastAfter`. `arrangeMatches` makes the list.
 */
export async function searchEvents({ query, count = PAGE_SIZE, signal }, clock) {
  const words = searchWords(query);
  if (words.length === 0) return NO_MATCHES;
  const terms = await read((db) => readTerms(db, words));
  const { dates, isPassed, pastAfter } = await scan(terms, { count, signal }, clock);
  const found = dates.filter(isPassed);
  const meetingIds = found.map(({ event }) => meetingIdOf(event));
  const withNotes = await read((db) => readMeetingsWithNotes(db, meetingIds));
  for (const date of found) date.hasNotes = withNotes.has(meetingIdOf(date.event));
  return { found, hasMore: pastAfter !== '', pastAfter };
}

/** Each row at its next date, or else its last: `upcoming` with the soonest first, `past` with the latest. */
export function arrangeMatches({ found, pastAfter = '' }, clock) {
  const inOrder = [...found].sort(compareOccurrences);
  const seen = new Set();
  const isNewRow = (date) => !seen.has(rowKeyOf(date)) && seen.add(rowKeyOf(date));
  const upcoming = inOrder.filter((date) => !isFinished(date, clock)).filter(isNewRow);
  const past = inOrder.reverse().filter((date) => date.firstDay > pastAfter && isNewRow(date));
  return { upcoming, past };
}

/**
 * The occurrences from `from` to `to`, in order. A query keeps those that match, and adds the
 * nearest date of the first matches that lie outside those days.
 */
export async function searchOccurrences({ query, from, to, signal }, clock) {
  const inRange = await loadOccurrences(from, to, clock.zone);
  const words = searchWords(query);
  if (words.length === 0) return inRange.sort(compareOccurrences);

  const terms = await read((db) => readTerms(db, words));
  const matches = await read(async (db) => {
    const events = await listMatchesAmong(
      db,
      terms,
      inRange.map(({ event }) => event.id),
    );
    const exceptions = await readExceptions(db, terms, events);
    return expandEvents({ events, exceptions }, from, to, clock.zone);
  });
  const shown = new Set(matches.map(rowKeyOf));
  const { dates } = await scan(terms, { count: shown.size + PAGE_SIZE, signal }, clock);
  const { upcoming, past } = arrangeMatches({ found: dates }, clock);
  const outside = [...upcoming, ...past].filter((date) => !shown.has(rowKeyOf(date)));
  return [...matches, ...outside].sort(compareOccurrences);
}

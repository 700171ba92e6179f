import { toDayNumber } from '../../utils/days';
import { groupBy } from '../../utils/groupBy';
import { searchWords } from '../../utils/text';
import { read, write } from '../db/connection';
import { hasUnindexedEvents, listUnindexedEvents, replaceSearchEntries } from '../db/eventSearch';
import { exceptionTable } from '../db/exceptions';
import { eventTagTable } from '../db/tags';
import { findLastOccurrence, findOccurrence } from './find';
import { isSeries, originalDayOf } from './series';

// Few enough that a key press never waits long for a step.
const EVENTS_PER_STEP = 100;

const SEARCHED_FIELDS = ['title', 'location', 'description', 'categoryId', 'tagIds'];
const hasOwnEntry = ({ overrides }) => SEARCHED_FIELDS.some((field) => field in (overrides ?? {}));

/** The dates that an event's own entry stands for: all but those with an entry of their own. */
export const plainDatesOf = (event, exceptions) => ({
  events: [event],
  exceptions: exceptions.map((each) =>
    hasOwnEntry(each) ? { ...each, kind: 'cancelled', overrides: null } : each,
  ),
});

const entryOf = ({ id, title, location, description, categoryId, tagIds }, day, lastDay) => ({
  eventId: id,
  day,
  dayNumber: toDayNumber(lastDay),
  words: searchWords(`${title} ${location} ${description}`),
  labelIds: [categoryId, ...tagIds].filter(Boolean),
});

function entriesOf(event, exceptions) {
  const zone = event.timeZone;
  if (!isSeries(event)) return [entryOf(event, null, event.end.slice(0, 10))];
  const last = findLastOccurrence(plainDatesOf(event, exceptions), zone);
  const ownDates = exceptions
    .filter(hasOwnEntry)
    .map((edit) => findOccurrence(event, [edit], originalDayOf(event, edit.originalStart), zone))
    .filter(Boolean)
    .map(({ event: shown, title, day, lastDay }) => entryOf({ ...shown, title }, day, lastDay));
  return last ? [entryOf(event, null, last.lastDay), ...ownDates] : ownDates;
}

async function indexSome(db) {
  const events = await listUnindexedEvents(db, EVENTS_PER_STEP);
  const ids = events.map(({ id }) => id);
  const byEvent = async (table) =>
    groupBy(await table.listIn(db, 'eventId', ids), ({ eventId }) => eventId);
  const [exceptions, tags] = [await byEvent(exceptionTable), await byEvent(eventTagTable)];
  const entries = events.flatMap((event) => {
    const tagIds = (tags.get(event.id) ?? []).map(({ tagId }) => tagId);
    return entriesOf({ ...event, tagIds }, exceptions.get(event.id) ?? []);
  });
  await replaceSearchEntries(db, ids, entries);
}

/** Indexes the events that have changed. After an import or a restore, that is all of them. */
export async function updateSearchIndex(signal) {
  while (!signal?.aborted && (await read(hasUnindexedEvents))) await write(indexSome);
}

import { groupBy } from '../../utils/groupBy';
import { compareText } from '../../utils/text';
import { importedMeetingTable } from '../db/importedMeetings';
import { firstDayOf, isSeriesDay } from '../occurrences/series';
import { isRandomUid } from './format';
import { fingerprint, recall, sequenceOf } from './memory';

// A timetable that is numbered anew in mid-term gives a course the UID that another had. Its courses are
// then known by what they are: a title and a clock time, on a day that the course had before.

const courseOf = (shortTitle, start) => start.slice(11, 16) + shortTitle;
const hasParts = ({ parts }) => parts?.length > 0;

const isRetitled = (memory, { title, sequence }) =>
  sequence <= sequenceOf(memory) && memory.parts.every((part) => part.title !== fingerprint(title));

/** Whether a meeting is remembered under another name than the one that it came with. */
export const wasRenumbered = ({ meetingId, uid }) => !`${meetingId}/`.startsWith(`${uid}/`);

/**
 * Takes a whole file's arrivals by name, and the memories of those names. If a counted UID has another title
 * now, resolves to a map from a name to the memory of its course, for each course that came before.
 */
export async function findRenumbered(db, arrivalsByName, memories) {
  const isSuspect = ([name, own]) =>
    !isRandomUid(name) && own.every((memory) => isRetitled(memory, arrivalsByName.get(name)[0]));
  const found = new Map();
  if (![...groupBy(memories.filter(hasParts), ({ uid }) => uid)].some(isSuspect)) return found;

  const sourceIds = memories.map(({ sourceId }) => sourceId);
  const earlier = (await importedMeetingTable.listIn(db, 'sourceId', sourceIds))
    .filter(hasParts)
    .map((memory) => ({ memory, event: recall(memory.parts)[0].event, isClaimed: false }));
  const courses = groupBy(earlier, ({ event }) => courseOf(event.title, event.start));
  // Of a course that now comes in two halves, the first continues it.
  const arriving = [...arrivalsByName]
    .flatMap(([name, [{ parts }]]) => (parts[0] ? { name, said: parts[0].event } : []))
    .sort((a, b) => compareText(a.said.start, b.said.start));
  for (const { name, said } of arriving) {
    const alike = (courses.get(courseOf(fingerprint(said.title), said.start)) ?? []).filter(
      ({ event }) => isSeriesDay(event, firstDayOf(said)),
    );
    // Only their UIDs can tell twins apart.
    if (alike.length !== 1 || alike[0].isClaimed) continue;
    alike[0].isClaimed = true;
    found.set(name, alike[0].memory);
  }
  return found;
}

import { foldText, searchWords } from '../../utils/text';
import { read } from '../db/connection';
import { searchEvents } from '../db/events';
import { listExceptions } from '../db/exceptions';
import { compareOccurrences, findNearestOccurrence } from './find';
import { loadOccurrences } from './load';
import { isSeries } from './series';

const MAX_EVENTS = 50;

/**
 * The occurrences from `from` to `to`, in order. A query keeps those whose title matches, and adds
 * the nearest occurrence of each matching event that lies outside those days.
 */
export async function searchOccurrences({ query, from, to }, { today, zone }) {
  const words = searchWords(query);
  const inRange = (await loadOccurrences(from, to, zone)).filter(({ title }) =>
    words.every((word) => foldText(title).includes(word)),
  );
  if (words.length === 0) return inRange.sort(compareOccurrences);

  const shownIds = new Set(inRange.map(({ event }) => event.id));
  const outside = await read(async (db) => {
    const found = [];
    for (const event of await searchEvents(db, words, today, MAX_EVENTS)) {
      if (shownIds.has(event.id)) continue;
      const exceptions = isSeries(event) ? await listExceptions(db, event.id) : [];
      found.push(findNearestOccurrence({ events: [event], exceptions }, today, zone));
    }
    return found.filter(Boolean);
  });
  return [...inRange, ...outside].sort(compareOccurrences);
}

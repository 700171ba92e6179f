import { isSeries } from '../occurrences/series';
import { cutMeeting } from './cut';
import { cancelDate } from './exceptionStep';
import { hasDates, keepSeriesLinks } from './parts';

function withoutDate(part, day) {
  if (!isSeries(part.event)) return [];
  const cancelled = {
    ...cancelDate(part, day),
    links: part.links.filter((link) => link.day !== day),
  };
  // A series with no date left could never be seen or deleted again.
  return hasDates(cancelled) ? cancelled : [];
}

/** The parts that remain of a meeting. Links to the dates that go are removed, and the notes stay. */
export function planDelete(parts, { eventId, day, scope }) {
  if (scope === 'all') return [];
  const remaining =
    scope === 'following'
      ? cutMeeting(parts, { eventId, day }).earlier
      : parts.flatMap((part) => (part.event.id === eventId ? withoutDate(part, day) : part));
  return keepSeriesLinks(
    remaining,
    parts.flatMap(({ links }) => links),
  );
}

import { isSeries } from '../occurrences/series';
import { cutMeeting } from './cut';
import { cancelDates } from './exceptionStep';
import { hasDates, keepSeriesLinks, linksOf } from './parts';

// Each gives the parts that remain of a meeting. Links to the dates that go are removed, and the notes stay.

/** Deletes the dates that `targets` name. */
export function withoutDates(parts, targets) {
  const remaining = parts.flatMap((part) => {
    const days = targets.filter(({ eventId }) => eventId === part.event.id).map(({ day }) => day);
    if (days.length === 0) return part;
    const rest = cancelDates(part, days);
    // A series with no date left could never be seen or deleted again.
    return isSeries(part.event) && hasDates(rest) ? rest : [];
  });
  return keepSeriesLinks(remaining, linksOf(parts));
}

/** Deletes the date `target` and all that come after it. */
export const withoutFollowing = (parts, target) =>
  keepSeriesLinks(cutMeeting(parts, target).earlier, linksOf(parts));

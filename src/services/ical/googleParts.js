import { splitPart } from '../events/split';
import { firstDayOf, isSeries } from '../occurrences/series';
import { sourceUidOf } from './format';

// After "This and following", Google names the later part after the first: abc_R20270315T120000@google.com.
const LATER_PART = /_R\d{8}(T\d{6}Z?)?(?=@google\.com$)/;

/** The UID that a series had before Google split it. Any other UID stays as it is. */
export const unsplitUid = (uid) => uid.replace(LATER_PART, '');

const endsBefore = (event, day) =>
  isSeries(event) ? event.recurrenceUntil && event.recurrenceUntil < day : firstDayOf(event) < day;

/**
 * What `whole` arrivals leave of the `earlier` parts of the meeting `name`. Google sends the parts of a
 * split series one by one, so such a file speaks only for those that it names and the days that it spans.
 */
export function partsBeyond(name, whole, earlier) {
  if (earlier.length === 0 || whole.length === 0) return earlier;
  if (whole[0].calendar.isOwnExport) return [];
  const uids = new Set(whole.map(({ uid }) => uid));
  const unnamed = earlier.filter(({ event }) => !uids.has(sourceUidOf(event)));
  const isSplitByGoogle = [...uids, ...unnamed.map(({ event }) => sourceUidOf(event))].some((uid) =>
    LATER_PART.test(uid),
  );
  if (!isSplitByGoogle) return uids.has(name) ? [] : unnamed;

  const events = whole.flatMap(({ parts }) => parts.map(({ event }) => event));
  const [from] = events.map(firstDayOf).sort();
  // A part that the user split off has no UID, and is cancelled with the one that it came from.
  const sourceOf = (part) =>
    earlier.slice(0, earlier.indexOf(part) + 1).findLast(({ event }) => event.uid) ?? part;
  if (!from) return unnamed.filter((part) => !uids.has(sourceUidOf(sourceOf(part).event)));
  return unnamed.flatMap((part) => {
    const day = firstDayOf(part.event);
    if (day < from) return splitPart(part, from).head ?? [];
    return events.every((event) => endsBefore(event, day)) ? part : [];
  });
}

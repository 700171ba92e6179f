import { firstDayOf, isSeries } from '../occurrences/series';
import { uidOf } from './format';

// After "This and following", Google names the later part after the first: abc_R20270315T120000@google.com.
const LATER_PART = /_R\d{8}(T\d{6}Z?)?(?=@google\.com$)/;

/** The UID that a series had before Google split it. Any other UID stays as it is. */
export const unsplitUid = (uid) => uid.replace(LATER_PART, '');

const endsBefore = (event, day) =>
  isSeries(event) ? event.recurrenceUntil && event.recurrenceUntil < day : firstDayOf(event) < day;

/**
 * The stored parts that `arrivals` do not replace. Google sends the parts of a split series one by
 * one, so such a file speaks only for the parts that it names and the days that it spans.
 */
export function partsBeyond(arrivals, stored) {
  const uids = [...arrivals.map(({ uid }) => uid), ...stored.map(({ event }) => uidOf(event))];
  if (!uids.some((uid) => LATER_PART.test(uid))) return [];
  const parts = arrivals.flatMap((arrival) => (arrival.dayIn ? [] : arrival.parts));
  const isSpanned = (day) =>
    parts.some(({ event }) => firstDayOf(event) <= day) &&
    parts.some(({ event }) => !endsBefore(event, day));
  return stored.filter(({ event }) => {
    const namesake = arrivals.find(({ uid }) => uid === uidOf(event));
    return namesake ? namesake.dayIn : !isSpanned(firstDayOf(event));
  });
}

import { isRealDate } from '../../utils/days';
import { cancelDates, exceptionOf, overrideDate } from '../events/exceptionStep';
import { eventOn } from '../events/fields';
import { hasDates } from '../events/parts';
import { splitPart } from '../events/split';
import { firstDayOf, isSeries, isSeriesDay } from '../occurrences/series';
import { LeftOut, dayInUid, originOf, sourceUidOf } from './format';
import { partsBeyond } from './googleParts';
import { SET_FIELDS } from './memory';
import { valuesOf } from './merge/values';
import { toPart, withUnsaid } from './read/dates';
import { changeLaterDates } from './read/laterDates';

// A file may speak of a whole meeting, of one part or of one date. Laid over what was said before, that
// gives the file's whole version of the meeting.

// A meeting's parts, open to changes of single dates. Null `values` cancel a date.
function openDates(parts) {
  let series = parts.filter(({ event }) => isSeries(event));
  const lone = new Set(parts.filter(({ event }) => !isSeries(event)));
  const byOrigin = new Map([...lone].map((part) => [originOf(part.event), part]));
  // Of two dates that came alone on one day, neither stands for the other.
  const byDay = new Map(
    [...byOrigin]
      .filter(([, { event }]) => !dayInUid(event.uid))
      .map(([origin, part]) => [origin.slice(0, 10), part]),
  );
  return {
    list: () => [
      ...series.filter((part) => part.exceptions.length === 0 || hasDates(part)),
      ...lone,
    ],
    /** The `part` that has an arrival's date, if any, and its original `day`. */
    find({ uid, dayIn }) {
      const twin = byOrigin.get(originOf({ uid, start: '' }));
      const holder = !twin && series.find(({ event }) => isSeriesDay(event, dayIn(event)));
      const sample = holder || series[0] || parts[0];
      const day = sample ? dayIn(sample.event) : dayInUid(uid);
      return { part: twin || holder || byDay.get(day), day };
    },
    /** The series that a change from `day` on has moved to another day, and its first `day` now. */
    findMoved(day) {
      const part = series.find(({ event }) => (event.recurrenceUntil ?? day) >= day);
      return part ? { part, day: firstDayOf(part.event) } : { day };
    },
    set(part, day, values, { uid, reachesLater } = {}) {
      if (!part || !isSeries(part.event)) {
        lone.delete(part);
        const event = values && { ...part?.event, ...values, uid: part?.event.uid ?? uid };
        if (event) lone.add(toPart(event));
        return;
      }
      let changed = [values ? overrideDate(part, day, valuesOf(values)) : cancelDates(part, [day])];
      if (reachesLater) {
        changed = values
          ? changeLaterDates([part], [{ day, values: valuesOf(values) }], part.event)
          : (splitPart(part, day).head ?? []);
      }
      series = series.flatMap((each) => (each === part ? changed : each));
    },
  };
}

function valuesOn(parts, day) {
  const holder = parts.find(({ event }) => isSeries(event) && isSeriesDay(event, day));
  if (!holder) return parts.find(({ event }) => dayInUid(event.uid) === day)?.event ?? null;
  const exception = exceptionOf(holder, day);
  return exception?.kind === 'cancelled' ? null : eventOn(holder.event, day, exception?.overrides);
}

// A date that was updated on its own is not undone by an earlier copy of its series.
function keepNewerDates(version, earlier, arrival) {
  const edits = new Map(
    arrival.dates.map(({ dayIn, sequence }) => [dayIn(arrival.parts[0].event), sequence]),
  );
  for (const [day, sequence] of earlier.sequences) {
    const isNewer =
      isRealDate(day) && earlier.isRemembered && sequence > (edits.get(day) ?? arrival.sequence);
    if (!isNewer || !valuesOn(arrival.parts, day)) continue;
    const { part } = version.dates.find({ dayIn: () => day });
    if (part) version.dates.set(part, day, valuesOn(earlier.parts, day));
    edits.set(day, sequence);
    version.leftOut.add('older');
  }
  for (const [day, sequence] of edits) version.sequences.set(day, sequence);
}

function partsWithSets({ uid, parts, calendar }, earlier) {
  const known = earlier.parts.find(({ event }) => event.uid === uid) ?? earlier.parts.at(-1);
  if (!known || !calendar.isMessage || !earlier.isRemembered) return parts;
  return parts.map((part) => {
    const unsaid = SET_FIELDS.filter((field) => part.event[field].length === 0);
    return { ...part, event: withUnsaid(part.event, unsaid, known.event) };
  });
}

function addDate(version, earlier, arrival) {
  const found = version.dates.find(arrival);
  const { day } = found;
  const wasMoved = !found.part && arrival.reachesLater && earlier.sequences.has(day);
  const { part, day: ruleDay } = wasMoved ? version.dates.findMoved(day) : found;
  const seriesName = part ? sourceUidOf(part.event) : arrival.meetingId;
  if (arrival.sequence < (earlier.sequences.get(day) ?? earlier.sequences.get(seriesName))) {
    version.leftOut.add('older');
    return;
  }
  const own = arrival.parts[0]?.event;
  const values = own && part ? withUnsaid(own, arrival.unsaid, part.event) : own;
  try {
    version.dates.set(part, ruleDay, values, arrival);
  } catch (error) {
    if (!(error instanceof LeftOut)) throw error;
    version.dates.set(part, ruleDay, values);
    version.leftOut.add('laterDates');
  }
  if (day) version.sequences.set(day, arrival.sequence);
}

/**
 * What a file says of the meeting `name` once its `arrivals` are added to the `earlier` version,
 * `{ parts, sequences, isRemembered }`. Gives its `parts` and `sequences`, whether it `replacesAll` the
 * earlier parts, and the reasons that anything is `leftOut`. Gives null if the file is the older.
 */
export function nextVersion(name, earlier, arrivals) {
  const whole = arrivals.filter(({ dayIn }) => !dayIn);
  if (whole.some(({ uid, sequence }) => sequence < earlier.sequences.get(uid))) return null;
  const kept = partsBeyond(name, whole, earlier.parts);
  const replacesAll = kept.length === 0;
  const dates = openDates([...kept, ...whole.flatMap((each) => partsWithSets(each, earlier))]);
  const sequences = new Map(replacesAll && whole.length > 0 ? [] : earlier.sequences);
  const leftOut = new Set();
  const version = { dates, sequences, leftOut };
  for (const arrival of whole) {
    if (arrival.sequence > 0) sequences.set(arrival.uid, arrival.sequence);
    if (arrival.parts.length > 0) keepNewerDates(version, earlier, arrival);
  }
  for (const arrival of arrivals) if (arrival.dayIn) addDate(version, earlier, arrival);
  return { parts: dates.list(), sequences, replacesAll, leftOut };
}

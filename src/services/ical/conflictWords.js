import { takeStart } from '../../utils/text';
import { clockTimesOf, describeWhen, shownTimes } from '../wording';
import { isFingerprint } from './memory';

const SHOWN_LENGTH = 120;

function describeTime({ allDay, start, end }, isOfSeries, { zone, is24Hour }) {
  const times = allDay
    ? { allDay, firstDay: start, lastDay: end }
    : clockTimesOf({ start: Date.parse(start), end: Date.parse(end) }, zone);
  return (isOfSeries ? shownTimes : describeWhen)(times, is24Hour);
}

/** A merge's conflict as `{ field, days }`. One of a text or time adds what `mine` and `theirs` say. */
export function describeConflict({ field, days, both }, clock) {
  if (!both || (field !== 'time' && isFingerprint(both.theirs[field]))) return { field, days };
  const [mine, theirs] = [both.mine, both.theirs].map((values) =>
    field === 'time'
      ? describeTime(values, days[0] === null, clock)
      : takeStart(values[field], SHOWN_LENGTH).replace(/\s+/g, ' '),
  );
  return { field, days, mine, theirs };
}

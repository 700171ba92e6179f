import { takeStart } from '../../utils/text';
import { dayAt, minuteAt } from '../../utils/zones';
import { describeWhen, shownTimes } from '../wording';
import { isFingerprint } from './memory';

const SHOWN_LENGTH = 120;

function describeTime({ allDay, start, end }, isOfSeries, { zone, is24Hour }) {
  const [from, to] = [start, end].map(Date.parse);
  const times = allDay
    ? { allDay, firstDay: start, lastDay: end }
    : {
        firstDay: dayAt(from, zone),
        lastDay: dayAt(to - 1, zone),
        startMinute: minuteAt(from, zone),
        endMinute: minuteAt(to, zone) || 1440,
      };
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

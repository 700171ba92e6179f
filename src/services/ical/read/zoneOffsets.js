import ICAL from 'ical.js';
import { MINUTE_MS } from '../../../utils/days';
import { dayOfWall, minuteOfWall } from '../../../utils/zones';
import { ruleFields } from '../../occurrences/rule';
import { previousSeriesDay } from '../../occurrences/series';
import { listOf, textOf } from './components';
import { toRule } from './repeat';
import { toMoment } from './times';

const toOffset = (property) => ICAL.UtcOffset.fromString(textOf(property)).toSeconds() * 1000;

// When a STANDARD or DAYLIGHT begins: each listed time, and its rule's last two up to `year`.
// ical.js could tell, but its iterator hangs on some rules.
function onsetsOf(observance, year) {
  const { dtstart, rrule, tzoffsetfrom, tzoffsetto } = observance.first;
  const [before, after] = [tzoffsetfrom ?? tzoffsetto, tzoffsetto].map(toOffset);
  const localWall = ({ wall, isUtc }) => (isUtc ? wall + before : wall);
  const walls = [dtstart, ...listOf(observance, 'rdate')].map((each) =>
    localWall(toMoment(each[3])),
  );
  if (rrule) {
    const firstDay = dayOfWall(walls[0]);
    const until = rrule[3].until && dayOfWall(localWall(toMoment(rrule[3].until)));
    const rule = toRule(rrule[3], { firstDay, startMinute: null, until });
    const series = { start: firstDay, ...ruleFields(rule, firstDay) };
    for (const each of [year - 1, year]) {
      const day = previousSeriesDay(series, `${each}-12-31`);
      if (day) walls.push(Date.parse(day) + minuteOfWall(walls[0]) * MINUTE_MS);
    }
  }
  return walls.map((wall) => ({ instant: wall - before, before, after }));
}

const onsetsUpTo = (vtimezone, year) =>
  vtimezone.children
    .flatMap((observance) => onsetsOf(observance, year))
    .sort((a, b) => a.instant - b.instant);

// Both of these throw if the VTIMEZONE cannot be read.

/** The offset that a VTIMEZONE gives to a clock reading. */
export function offsetAtWall(vtimezone, wall) {
  const onsets = onsetsUpTo(vtimezone, new Date(wall).getUTCFullYear());
  const isPast = ({ instant, before, after }) => instant + Math.max(before, after) <= wall;
  return onsets.findLast(isPast)?.after ?? onsets[0].before;
}

/**
 * What a VTIMEZONE says of a year, as `{ instant, offset }` for each month, and for `margin`
 * milliseconds on either side of each clock change.
 */
export function sampleOffsets(vtimezone, year, margin) {
  const onsets = onsetsUpTo(vtimezone, year);
  const months = Array.from({ length: 12 }, (_, month) => Date.UTC(year, month, 17, 12));
  const changes = onsets
    .filter(({ instant }) => new Date(instant).getUTCFullYear() === year)
    .flatMap(({ instant }) => [instant - margin, instant + margin]);
  return [...months, ...changes].map((instant) => ({
    instant,
    offset: onsets.findLast((onset) => onset.instant <= instant)?.after ?? onsets[0].before,
  }));
}

import { LAST_DAY } from '../../../constants/limits';
import { groupBy } from '../../../utils/groupBy';
import { compareText } from '../../../utils/text';
import { eventOn } from '../../events/fields';
import { isSamePattern, ruleOf } from '../../occurrences/rule';
import { firstDayOf, isSeries, isSeriesDay, previousSeriesDay } from '../../occurrences/series';
import { originOf, uidOf } from '../format';
import { TEXT_FIELDS } from '../memory';
import { findMovedDay, holderIn } from './movedDays';

// A side is one version of a meeting, arranged for comparing. Its dates have keys that are the same in
// all three: the original day, and more only where a day has several dates.

export const dayOfKey = (key) => key.slice(0, 10);
export const lastDayOf = (event) => previousSeriesDay(event, LAST_DAY);

const patternOf = ({ event }) => JSON.stringify({ ...ruleOf(event), until: null, count: null });

// An event may have several rules that run side by side. In a lane, one series follows another.
function toLanes(parts) {
  const lanes = [];
  const series = parts
    .filter(({ event }) => isSeries(event))
    .sort((a, b) =>
      compareText(firstDayOf(a.event) + patternOf(a), firstDayOf(b.event) + patternOf(b)),
    );
  for (const part of series) {
    const free = lanes.filter((lane) => lastDayOf(lane.at(-1).event) < firstDayOf(part.event));
    const isKin = (lane) => isSamePattern(ruleOf(lane.at(-1).event), ruleOf(part.event));
    const lane = free.find(isKin) ?? free[0];
    if (lane) lane.push(part);
    else lanes.push([part]);
  }
  return lanes;
}

// `findHolder(day)` gives the series whose rule has that date, even if it is cancelled.
function makeSide({ events, lone, sample }, dates, findHolder) {
  const exceptions = new Map(dates.map((each) => [each.day, each]));
  const holderOf = (key) => key === dayOfKey(key) && findHolder(key);
  const seriesAt = (day) =>
    findHolder(day) || (events.findLast((event) => firstDayOf(event) <= day) ?? events[0]);
  return {
    events,
    exceptions,
    lone,
    sample,
    holderOf,
    /** The series that runs on a day, or else ran last. */
    seriesAt,
    /** The event that a date on that day would take after. */
    usualAt: (day) => seriesAt(day) ?? sample(day),
    /** A date's fields and times, if it exists. */
    dateAt(key) {
      if (lone.has(key)) return lone.get(key).event;
      const [holder, exception] = [holderOf(key), exceptions.get(key)];
      return holder && exception?.kind !== 'cancelled'
        ? eventOn(holder, key, exception?.overrides)
        : null;
    },
  };
}

// `sample(day)` stands in for the series of a side that has none.
function toSide(series, lone = new Map(), sample = undefined) {
  const events = series.map(({ event }) => event);
  const dates = series.flatMap(({ event, exceptions }) =>
    exceptions.filter(({ day }) => isSeriesDay(event, day)),
  );
  return makeSide({ events, lone, sample }, dates, (day) => holderIn(events, day));
}

/** The sides with each date under the day that it has in the `merged` series. */
export function onMergedDays({ base, mine, theirs }, merged, weekStart) {
  // One side has this date by its rule, and the other apart from it.
  const isMatched = (day) =>
    (mine.lone.has(day) && theirs.holderOf(day)) || (theirs.lone.has(day) && mine.holderOf(day));
  function follow(side) {
    const newDayOf = (day) => !isMatched(day) && findMovedDay(side.events, merged, day, weekStart);
    function holderOf(day) {
      const old = findMovedDay(merged, side.events, day, weekStart);
      return old && !isMatched(old) ? side.holderOf(old) : !newDayOf(day) && side.holderOf(day);
    }
    const exceptions = [...side.exceptions.values()];
    return makeSide(
      side,
      exceptions.map((each) => ({ ...each, day: newDayOf(each.day) || each.day })),
      holderOf,
    );
  }
  return { base: base && follow(base), mine: follow(mine), theirs: follow(theirs) };
}

// Whether the `lone` parts that a `side` has on a day are not that day's only date. A day that the user's
// series has gained is one that no file knows of, so its date counts on every side that lacks it.
function isCrowded(day, lone, side, [base, mine]) {
  const gained = base.events.length > 0 && !base.holderOf(day) && mine.dateAt(day);
  return lone.length > 1 || side.dateAt(day) || (gained && gained.start !== lone[0].event.start);
}

// For each version, its parts that do not repeat, by key.
function keyLoneParts(versions, firstLanes) {
  const lists = versions.map((parts) => parts.filter(({ event }) => !isSeries(event)));
  // An event keeps the place that the earliest version gave it, wherever it has moved.
  const origins = new Map(
    lists
      .flat()
      .reverse()
      .map(({ event }) => [uidOf(event), originOf(event)]),
  );
  const originIn = ({ event }) => origins.get(uidOf(event));
  const crowded = new Set(
    lists.flatMap((parts, index) =>
      [...groupBy(parts, (part) => dayOfKey(originIn(part)))]
        .filter(([day, lone]) => isCrowded(day, lone, firstLanes[index], firstLanes))
        .map(([day]) => day),
    ),
  );
  return lists.map((parts) => {
    const byKey = new Map();
    for (const [origin, twins] of groupBy(parts, originIn)) {
      const day = dayOfKey(origin);
      twins.forEach((part, index) =>
        byKey.set(crowded.has(day) ? `${origin}/${index}` : day, part),
      );
    }
    return byKey;
  });
}

// Where nothing repeats, one date stands for the meeting: if possible, one that the user left alone.
function chooseSample(base, mine) {
  const shared = [...mine.keys()].filter((key) => base.has(key));
  const isUntouched = (key) =>
    TEXT_FIELDS.every((field) => base.get(key).event[field] === mine.get(key).event[field]);
  return shared.findLast(isUntouched) ?? shared.at(-1);
}

/** `{ base, mine, theirs }` as sides, for each lane. The first has the parts that do not repeat. */
export function toSides({ base, mine, theirs }) {
  const versions = [base ?? [], mine, theirs];
  const lanes = versions.map(toLanes);
  const lone = keyLoneParts(
    versions,
    lanes.map(([first = []]) => toSide(first)),
  );
  const sample = chooseSample(...lone);
  return Array.from({ length: Math.max(1, ...lanes.map(({ length }) => length)) }, (_, lane) => {
    const sides = lanes.map((own, index) => {
      const loneEvent = (lone[index].get(sample) ?? lone[index].values().next().value)?.event;
      // A rule that is new to the meeting takes after its first.
      const first = lane > 0 && toSide(own[0] ?? []);
      const usualAt = (day) => (first && first.seriesAt(day)) || loneEvent;
      return toSide(own[lane] ?? [], lane === 0 ? lone[index] : undefined, usualAt);
    });
    return { base: base && sides[0], mine: sides[1], theirs: sides[2] };
  });
}

import { eventOn, trimOverrides } from '../../events/fields';
import { ruleFields } from '../../occurrences/rule';
import { isSeriesDay } from '../../occurrences/series';
import { extraDateUid, uidOf } from '../format';
import { cancelledOn, toPart } from '../read/dates';
import { usualVersions } from './series';
import { dayOfKey } from './sides';
import {
  DETAIL_KEYS,
  SHARED_KEYS,
  mergeDetails,
  timesIn,
  timesKey,
  valuesOf,
  winner,
} from './values';

// Merges each date that some side has edited, cancelled or added, on top of the merged rules.

function hasOwn(side, key, keyOf) {
  const series = side.seriesAt(dayOfKey(key));
  return !series || keyOf(side.dateAt(key)) !== keyOf(eventOn(series, dayOfKey(key)));
}

// Whether a side changed this very date, and not just its series.
const hasEdited = (side, base, key) =>
  SHARED_KEYS.some(
    (keyOf) =>
      keyOf(side.dateAt(key)) !== keyOf(base.dateAt(key)) &&
      (hasOwn(side, key, keyOf) || hasOwn(base, key, keyOf)),
  );

// For a date that only the user has. `isByRule` says whether the merged rules give it.
function stays(key, { base, mine, theirs }, isByRule, judge) {
  const [day, isLone, isPast] = [dayOfKey(key), mine.lone.has(key), judge.isPast(mine.dateAt(key))];
  if (base && !base.dateAt(key)) return isLone || isByRule;
  const isEdited = base && hasEdited(mine, base, key);
  if (isEdited && !judge.takesTheirs('date', day)) return true;
  const followsRule = !isLone && !theirs.holderOf(key) && isPast === day < judge.comingFrom;
  if (followsRule) return isByRule && (isPast || !isEdited);
  if (isPast || isEdited) return isPast;
  return !(base ? judge.removes(day) : judge.takesTheirs('date', day));
}

// For a date that only the file has.
function arrives(key, { base, mine, theirs }, isByRule, judge) {
  const [day, isLone, isDeleted] = [dayOfKey(key), theirs.lone.has(key), mine.holderOf(key)];
  if (!base) return judge.takesTheirs(isLone || isDeleted ? 'date' : 'rule', day);
  if (base.dateAt(key)) {
    if (hasEdited(theirs, base, key)) return judge.takesTheirs('date', day);
    return isByRule && !isDeleted && !base.lone.has(key);
  }
  // The user has deleted it, alone or with the dates around it.
  if (base.holderOf(key) ? !isByRule && !isLone : isDeleted) return judge.takesTheirs('date', day);
  return isLone || isByRule;
}

// A date that one side alone has keeps what is its own, and follows its series in the rest.
function mergeOneSided(key, side, sides, series, judge) {
  const [date, isMine] = [side.dateAt(key), side === sides.mine];
  const usual = usualVersions(sides, dayOfKey(key), judge);
  const shared = mergeDetails(usual, judge.takesTheirs);
  const values = isMine ? { ...date } : mergeDetails({ ...usual, theirs: date }, () => true);
  for (const [field, keyOf] of Object.entries(DETAIL_KEYS)) {
    if (keyOf(date) === keyOf(isMine ? usual.mine : usual.theirs)) values[field] = shared[field];
  }
  const keepsTimes = !series || side.lone.has(key) || hasOwn(side, key, timesKey);
  return { ...values, ...timesIn(keepsTimes ? date : eventOn(series, key)) };
}

// The date's fields and times, or null if it is no more. `series` is the merged one that gives it.
function mergeDate(key, sides, series, judge) {
  const [mine, theirs] = [sides.mine.dateAt(key), sides.theirs.dateAt(key)];
  if (!mine && !theirs) return null;
  if (!mine || !theirs) {
    const exists = (mine ? stays : arrives)(key, sides, Boolean(series), judge);
    return exists
      ? mergeOneSided(key, mine ? sides.mine : sides.theirs, sides, series, judge)
      : null;
  }
  const day = dayOfKey(key);
  const oldSeries = sides.base?.seriesAt(day);
  const versions = {
    base: sides.base?.dateAt(key) ?? (oldSeries && eventOn(oldSeries, day)),
    mine,
    theirs,
  };
  const takesTheirs = (field, _, both) => judge.takesTheirs(field, day, both);
  return {
    ...mergeDetails(versions, takesTheirs),
    ...timesIn(winner('time', timesKey, versions, takesTheirs)),
  };
}

function toException(key, series, values, { mine }) {
  const stored = mine.exceptions.get(key);
  const cancelled = { id: stored?.id, ...cancelledOn(key) };
  if (!values) return stored?.kind === 'cancelled' ? stored : cancelled;
  const overrides = trimOverrides(series, key, values);
  return Object.keys(overrides).length > 0 ? { ...cancelled, kind: 'modified', overrides } : null;
}

function toLoneEvent(key, values, { mine, theirs }) {
  const [own, said] = [mine, theirs].map(({ lone }) => lone.get(key)?.event);
  const event = { ...own, ...values, ...ruleFields(null) };
  if (own && (!said || uidOf(said) === uidOf(own))) return event;
  // Its name says which date it is, wherever it moves.
  return {
    ...event,
    uid: said?.uid ?? extraDateUid(uidOf(mine.holderOf(key) || theirs.holderOf(key)), key),
  };
}

/** The parts of one lane, from its merged `events`. One that does not repeat has its `key`. */
export function mergeDates(sides, events, judge) {
  const series = events.map((event) => toPart(event));
  const lone = [];
  const keys = Object.values(sides).flatMap((side) =>
    side ? [...side.exceptions.keys(), ...side.lone.keys()] : [],
  );
  for (const key of [...new Set(keys)].sort()) {
    const holder = key === dayOfKey(key) && series.find(({ event }) => isSeriesDay(event, key));
    const date = mergeDate(key, sides, holder?.event, judge);
    const values = date && valuesOf(date);
    const exception = holder && toException(key, holder.event, values, sides);
    if (exception) holder.exceptions.push(exception);
    else if (date && !holder) lone.push({ key, ...toPart(toLoneEvent(key, values, sides)) });
  }
  return [...series, ...lone];
}

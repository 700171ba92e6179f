import { addDays, listDays } from '../../../utils/days';
import { ZONE_SLACK_DAYS } from '../../../utils/zones';
import { exceptionOf } from '../../events/exceptionStep';
import { eventOn } from '../../events/fields';
import { hasDates, keepSeriesLinks } from '../../events/parts';
import { firstDayOf, isSeries, isSeriesDay } from '../../occurrences/series';
import { mergeDates } from './dates';
import { findMovedDay } from './movedDays';
import { mergeSeries } from './series';
import { dayOfKey, onMergedDays, toSides } from './sides';

// Gives the user's answers to one lane's merge, and notes in `report` what it asked.
function judgeOf(mine, { takesFile, removes, clock, weekStart }, report) {
  const isPast = ({ allDay, start }) =>
    allDay ? start < clock.today : Date.parse(start) < clock.now;
  const series = mine.seriesAt(clock.today);
  // Every day that can be today or tomorrow in the series' zone.
  const near = listDays(addDays(clock.today, -ZONE_SLACK_DAYS), 2 * ZONE_SLACK_DAYS + 2);
  return {
    isPast,
    weekStart,
    /** The first original day whose date has not begun. */
    comingFrom: series ? near.find((day) => !isPast(eventOn(series, day))) : clock.today,
    takesTheirs(field, day = null, both = undefined) {
      // A conflict of the whole series shows again on each edited date.
      if (!report.conflicts.has(field)) report.conflicts.set(field, { field, days: [], both });
      const { days } = report.conflicts.get(field);
      if (days[0] !== null && days.at(-1) !== day) days.push(day);
      return takesFile;
    },
    removes(day, count = 1) {
      report.removedCount += count;
      if (!(report.removedFrom <= day)) report.removedFrom = day;
      return removes;
    },
  };
}

// Of the parts that continue one of the user's, the first keeps its id and its UID.
function nameParts(parts) {
  const taken = new Set();
  return parts.map((part) => {
    const { event } = part;
    if (taken.has(event.id)) return { ...part, event: { ...event, id: null, uid: null } };
    if (event.id) taken.add(event.id);
    return part;
  });
}

// Each note stays with its date. If that is no more, it belongs to the series.
function placeLinks(stored, loneKeys, parts, weekStart) {
  const lone = new Map(parts.filter(({ key }) => key).map((part) => [part.key, part]));
  const series = parts.filter(({ event }) => isSeries(event));
  const [from, to] = [stored, parts].map((own) => own.map(({ event }) => event).filter(isSeries));
  const undated = [];
  for (const part of stored) {
    for (const link of part.links) {
      const key = loneKeys.get(part) ?? link.day;
      const moved = key && !loneKeys.has(part) && findMovedDay(from, to, key, weekStart);
      const day = moved || (key && dayOfKey(key));
      const holders = series.filter(
        (each) =>
          !day || (isSeriesDay(each.event, day) && exceptionOf(each, day)?.kind !== 'cancelled'),
      );
      const home =
        lone.get(key) ?? holders.find(({ event }) => event.id === part.event.id) ?? holders[0];
      if (home) home.links.push({ ...link, day: home.key ? firstDayOf(home.event) : day });
      else undated.push({ ...link, day: null });
    }
  }
  return keepSeriesLinks(parts, undated);
}

/**
 * Merges the parts `{ base, mine, theirs }` of a meeting, field by field and date by date. With no `base`,
 * every difference is a conflict. The `answers` are `{ takesFile, removes, clock, weekStart }`. Gives:
 * - the `parts`, of which the new ones have no id
 * - `conflicts`, a map from a field to its `days` (null for the series) and `both` versions on the first
 * - the `removedCount` of coming dates that the file removes, with the first as `removedFrom`
 */
export function mergeMeeting(versions, answers) {
  const report = { conflicts: new Map(), removedFrom: undefined, removedCount: 0 };
  const lanes = toSides(versions);
  const parts = lanes.flatMap((sides) => {
    const judge = judgeOf(sides.mine, answers, report);
    const events = mergeSeries(sides, judge);
    return mergeDates(onMergedDays(sides, events, answers.weekStart), events, judge);
  });
  const loneKeys = new Map([...lanes[0].mine.lone].map(([key, part]) => [part, key]));
  const shown = parts.filter((part) => part.exceptions.length === 0 || hasDates(part));
  return {
    ...report,
    parts: placeLinks(versions.mine, loneKeys, nameParts(shown), answers.weekStart),
  };
}

/** As `mergeMeeting`, for one that the file has no more. Its past dates stay. */
export const endMeeting = (mine, answers) =>
  mergeMeeting({ base: mine, mine, theirs: [] }, answers);

import { MINUTE_MS, formatMinute } from '../../../utils/days';
import { dayOfWall, listClockChanges, minuteOfWall, offsetAt } from '../../../utils/zones';
import { namesInMonth } from '../../occurrences/rule';
import { clockText } from '../format';

const offsetText = (offset) =>
  (offset < 0 ? '-' : '+') + formatMinute(Math.abs(offset) / MINUTE_MS);

// Changes that fall on the same weekday of the same month, year after year, share one rule.
function gatherRuns(changes) {
  const runs = [];
  const latest = new Map();
  for (const change of changes) {
    const wall = change.changeAt + change.before;
    const day = dayOfWall(wall);
    const [year, month] = day.split('-').map(Number);
    const key = [month, minuteOfWall(wall), change.before, change.after].join();
    const { byDay } = namesInMonth(day);
    const run = latest.get(key);
    const shared = run?.year === year - 1 ? run.byDay.filter((name) => byDay.includes(name)) : [];
    if (shared.length > 0) Object.assign(run, { year, byDay: shared, until: change.changeAt });
    else {
      runs.push({ ...change, wall, year, month, byDay });
      latest.set(key, runs.at(-1));
    }
  }
  return runs;
}

function toObservance({ wall, before, after, year, month, byDay, until }, lastYear) {
  const properties = [
    ['dtstart', {}, 'date-time', clockText(wall)],
    ['tzoffsetfrom', {}, 'utc-offset', offsetText(before)],
    ['tzoffsetto', {}, 'utc-offset', offsetText(after)],
  ];
  if (until) {
    const end = year < lastYear && { until: `${clockText(until)}Z` };
    properties.push([
      'rrule',
      {},
      'recur',
      { freq: 'YEARLY', bymonth: month, byday: byDay.at(-1), ...end },
    ]);
  }
  return [after > before ? 'daylight' : 'standard', properties, []];
}

// Enough further years to tell a fourth Sunday from a last one.
const YEARS_AHEAD = 7;

/** The VTIMEZONE of a zone, as jCal, for the times from `firstYear` to `lastYear`. */
export function toVtimezone(zone, firstYear, lastYear) {
  const endYear = lastYear + YEARS_AHEAD;
  const [from, to] = [Date.UTC(firstYear - 1, 0, 1), Date.UTC(endYear + 1, 0, 1)];
  const runs = gatherRuns(listClockChanges(zone, from, to));
  if (!(runs[0]?.wall < Date.UTC(firstYear, 0, 1))) {
    runs.unshift({ wall: from, before: offsetAt(from, zone), after: offsetAt(from, zone) });
  }
  return ['vtimezone', [['tzid', {}, 'text', zone]], runs.map((run) => toObservance(run, endYear))];
}

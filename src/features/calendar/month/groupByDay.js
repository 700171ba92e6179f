import { addDays } from '../../../utils/days';

/** A map from each day, `from` to `to`, to the occurrences that touch it. Empty days are left out. */
export function groupByDay({ occurrences, from, to }) {
  const byDay = new Map();
  for (const occurrence of occurrences) {
    const { firstDay, lastDay } = occurrence;
    if (lastDay < from || firstDay > to) continue;
    const last = lastDay < to ? lastDay : to;
    for (let day = firstDay > from ? firstDay : from; ; day = addDays(day, 1)) {
      if (byDay.has(day)) byDay.get(day).push(occurrence);
      else byDay.set(day, [occurrence]);
      if (day >= last) break;
    }
  }
  return byDay;
}

import { addDays } from '../../../utils/days';

/** For each day from `from` to `to` that has any: its number of events and their category ids. */
export function summarizeDays(occurrences, from, to) {
  const summaries = new Map();
  for (const { firstDay, lastDay, event } of occurrences) {
    if (lastDay < from || firstDay > to) continue;
    const last = lastDay < to ? lastDay : to;
    for (let day = firstDay > from ? firstDay : from; ; day = addDays(day, 1)) {
      const summary = summaries.get(day) ?? { count: 0, categoryIds: new Set() };
      summary.count += 1;
      summary.categoryIds.add(event.categoryId);
      summaries.set(day, summary);
      if (day >= last) break;
    }
  }
  return summaries;
}

/** One colour for each different colour of the day, always in the same order. */
export const dotColors = (summary, colorOf) =>
  summary ? [...new Set([...summary.categoryIds].map(colorOf))].sort() : [];

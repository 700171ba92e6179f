import { compareOnDay, occurrenceKey } from '../../../services/occurrences/find';
import { groupBy } from '../../../utils/groupBy';

/**
 * The rows of the list from `firstDay` on. Each has a `key` and a `day`, and a `kind`: 'heading',
 * 'event' with its `occurrence`, 'empty', or 'earlier' with the `count` of the first day's events
 * that are over by `fromMinute`. An occurrence is listed once, on the first of its days.
 */
export function agendaRows(occurrences, firstDay, fromMinute) {
  const byDay = groupBy(occurrences, (each) =>
    each.firstDay > firstDay ? each.firstDay : firstDay,
  );
  const isOver = ({ lastDay, endMinute }) => lastDay === firstDay && endMinute <= fromMinute;

  return [...new Set([firstDay, ...byDay.keys()])].sort().flatMap((day) => {
    const all = byDay.get(day) ?? [];
    const ahead = all.filter((each) => !isOver(each)).sort(compareOnDay);
    const count = all.length - ahead.length;
    const row = (kind, fields) => ({ kind, day, key: `${kind}/${day}`, ...fields });
    return [
      row('heading'),
      ...(all.length === 0 ? [row('empty')] : []),
      ...(count > 0 ? [row('earlier', { count })] : []),
      ...ahead.map((occurrence) => row('event', { occurrence, key: occurrenceKey(occurrence) })),
    ];
  });
}

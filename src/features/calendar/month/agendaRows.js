import { runsThrough } from '../../../services/agenda';
import { compareOnDay } from '../../../services/occurrences/find';
import { groupBy } from '../../../utils/groupBy';
import { groupByDay } from './groupByDay';

/**
 * The rows of `stretches` of days, as far as the day that makes them `count`. Each has a `day` and a
 * `kind`: 'heading', 'empty', 'event' with its `occurrence`, or 'action' with its `action`. An event
 * that `isFolded` has no row, and adds to its heading's `foldedCount`. A term is listed where
 * it starts and ends, and last on the first day.
 */
export function agendaRows(stretches, { actions, isFolded, count }) {
  const [{ from }] = stretches;
  const { to } = stretches.at(-1);
  const eventsOn = new Map(stretches.flatMap((stretch) => [...groupByDay(stretch)]));
  const actionsOn = groupBy(
    actions.filter(({ due }) => from <= due && due <= to),
    ({ due }) => due,
  );

  const rows = [];
  for (const day of [...new Set([from, ...eventsOn.keys(), ...actionsOn.keys()])].sort()) {
    if (rows.length >= count) break;
    const isBehind = (each) => runsThrough(each, day);
    const events = (eventsOn.get(day) ?? []).filter((each) => day === from || !isBehind(each));
    const due = actionsOn.get(day) ?? [];
    const isFree = events.length + due.length === 0;
    if (isFree && day !== from) continue;
    const ahead = events
      .filter((each) => !isFolded(each))
      .sort((a, b) => isBehind(a) - isBehind(b) || compareOnDay(a, b));
    rows.push(
      { kind: 'heading', day, foldedCount: events.length - ahead.length },
      ...ahead.map((occurrence) => ({ kind: 'event', day, occurrence })),
      ...due.map((action) => ({ kind: 'action', day, action })),
    );
    if (isFree) rows.push({ kind: 'empty', day });
  }
  return rows;
}

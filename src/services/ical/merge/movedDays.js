import { createDayMover, ruleOf } from '../../occurrences/rule';
import { firstDayOf, isSeriesDay } from '../../occurrences/series';

// When one side gives a series another weekday or day of the month, each date stays in its own week or
// month, as in an edit. What the other side made of that date goes with it.

export const holderIn = (events, day) => events.find((event) => isSeriesDay(event, day));

const scheduleOf = (event) => ({ pattern: ruleOf(event), anchor: firstDayOf(event) });

/** The other day that a `day` of the series `from` has become among the series `to`, if any. */
export function findMovedDay(from, to, day, weekStart) {
  const holder = !holderIn(to, day) && holderIn(from, day);
  if (!holder) return undefined;
  for (const event of to.filter(({ recurrence }) => recurrence === holder.recurrence)) {
    const next = scheduleOf(event);
    const moved = createDayMover(scheduleOf(holder), next, { from: next.anchor, weekStart })(day);
    if (moved && isSeriesDay(event, moved) && !holderIn(from, moved)) return moved;
  }
  return undefined;
}

import { addDays, clampDay, daysBetween } from '../../../utils/days';
import { dayOfWall, isoToWall, minuteOfWall } from '../../../utils/zones';
import { timesOn, timingOf } from '../../events/fields';
import { splitPart } from '../../events/split';
import { ruleFields, ruleOf, shiftRule } from '../../occurrences/rule';
import { firstDayOf } from '../../occurrences/series';
import { LeftOut } from '../format';
import { allDaysOf, toEvent } from './dates';

const startWallOf = ({ allDay, start }) => (allDay ? Date.parse(start) : isoToWall(start));

function movePart({ event, exceptions }, shift, values, uid) {
  const wall = startWallOf(event) + shift;
  const [from, to] = [firstDayOf(event), dayOfWall(wall)];
  const days = daysBetween(from, to);
  const rule = shiftRule(ruleOf(event), from, to);
  const moved = toEvent(
    { ...values, uid: event.uid ?? uid },
    timesOn(to, { ...timingOf(values), startMinute: minuteOfWall(wall) }),
    ruleFields(rule && { ...rule, until: rule.until && clampDay(addDays(rule.until, days)) }, to),
  );
  // No rule says "the day after each first Monday".
  const [before, after] = [event, moved].map(allDaysOf);
  if (after.some((day, index) => index < before.length && day !== before[index] + days)) {
    throw new LeftOut('rule');
  }
  return {
    event: moved,
    exceptions: exceptions.map((each) => ({ ...each, day: addDays(each.day, days) })),
    links: [],
  };
}

/**
 * Applies the edits that say RANGE=THISANDFUTURE, each `{ day, values }`, as "This and
 * following" would. `firstTimes` are those of the series' first date.
 */
export function changeLaterDates(parts, changes, firstTimes) {
  let earlier = parts;
  let later = [];
  for (const { day, values } of [...changes].sort((a, b) => daysBetween(a.day, b.day))) {
    const shift = startWallOf(values) - startWallOf(timesOn(day, timingOf(firstTimes)));
    const halves = earlier.map((part) => splitPart(part, day));
    const tails = halves.flatMap(({ tail }) => tail ?? []);
    earlier = halves.flatMap(({ head }) => head ?? []);
    later = [...tails.map((part) => movePart(part, shift, values, parts[0].event.uid)), ...later];
  }
  return [...earlier, ...later];
}

import { addDays, toDayNumber } from '../../utils/days';
import { meetingIdOf } from '../db/events';
import { newId } from '../device/ids';
import { ruleFields, ruleOf } from '../occurrences/rule';
import { firstDayOf, nextSeriesDay, previousSeriesDay, seriesDays } from '../occurrences/series';
import { timesOn, timingOf } from './fields';
import { hasDates } from './parts';

/** The rule with the dates that have `passed` taken off its count. */
export const countFrom = (rule, passed) =>
  rule?.count ? { ...rule, count: rule.count - passed } : rule;

/**
 * Cuts a part into its `head`, the dates before `day`, and its `tail`. One with no date is left out,
 * and the other is then the part itself. `passed` counts the days of the rule that the head took.
 */
export function splitPart(part, day) {
  const { event, exceptions, links } = part;
  const lastBefore = previousSeriesDay(event, addDays(day, -1));
  const firstAfter = nextSeriesDay(event, day);
  if (!lastBefore) return { tail: part, passed: 0 };
  if (!firstAfter) return { head: part };

  const rule = ruleOf(event);
  const firstDay = firstDayOf(event);
  const meetingId = meetingIdOf(event);
  const passed = rule.count
    ? seriesDays(event, toDayNumber(firstDay), toDayNumber(lastBefore)).length
    : 0;
  const isLater = (each) => each.day >= day;
  const isEarlier = (each) => !isLater(each);
  const head = {
    event: {
      ...event,
      meetingId,
      ...ruleFields({ ...rule, until: lastBefore, count: null }, firstDay),
    },
    exceptions: exceptions.filter(isEarlier),
    links: links.filter(isEarlier),
  };
  const tail = {
    event: {
      ...event,
      id: newId(),
      uid: null,
      meetingId,
      ...timesOn(firstAfter, timingOf(event)),
      ...ruleFields(countFrom(rule, passed), firstAfter),
    },
    exceptions: exceptions.filter(isLater),
    links: links.filter(isLater),
  };
  if (!hasDates(head)) return { tail: part, passed: 0 };
  return hasDates(tail) ? { head, tail, passed } : { head: part };
}

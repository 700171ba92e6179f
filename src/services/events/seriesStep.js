import { toMonthNumber } from '../../utils/days';
import {
  createDayMover,
  firstRuleDay,
  hasOneDayPerPeriod,
  isPatternDay,
  isSameEnd,
  isSamePattern,
  nextPatternDays,
  ruleFields,
  shiftRule,
} from '../occurrences/rule';
import { firstDayOf, isSeriesDay, previousSeriesDay } from '../occurrences/series';
import { isRetimed } from './draft';
import { timesOn, timingOf, timingOfDraft } from './fields';

/** The series' timing, with the value that the user chose for each part of it that they changed. */
function retime(event, before, after) {
  const [usual, shown, chosen] = [timingOf(event), timingOfDraft(before), timingOfDraft(after)];
  if (before.allDay !== after.allDay) return chosen;
  // The times of a date that alone is all-day, or alone is timed, say nothing of the rest.
  if (after.allDay !== usual.allDay) return usual;
  const take = (part) => (shown[part] === chosen[part] ? usual : chosen)[part];
  // A clock time means nothing without the zone that it was typed in.
  const timeZone = shown.startMinute === chosen.startMinute ? take('timeZone') : chosen.timeZone;
  return { ...usual, startMinute: take('startMinute'), duration: take('duration'), timeZone };
}

/** The new pattern, and the day of it that the open date goes to. */
function choosePattern(day, before, after) {
  if (!isSamePattern(before.rule, after.rule)) {
    return { pattern: after.rule, to: firstRuleDay(after.rule, after.startDay) };
  }
  const to = after.startDay;
  const pattern = to !== before.startDay && shiftRule(after.rule, day, to);
  // A rule such as "the last weekday" cannot be moved to just any date.
  return pattern && isPatternDay(pattern, to, to)
    ? { pattern, to }
    : { pattern: after.rule, to: day };
}

// Nobody moves every birthday back by years: such a date is meant as the first one.
const isBirthDate = (before, { rule }, to) =>
  before.rule.kind === 'yearly' &&
  rule.kind === 'yearly' &&
  toMonthNumber(before.startDay) - toMonthNumber(to) > 12;

/** The series' new `firstDay`, and `match(day)`: the day of the pattern that an old date becomes. */
function matchDays(event, { pattern, to }, { day, isFirst, before, after }) {
  const first = firstDayOf(event);
  const isNewPattern = !isSamePattern(before.rule, after.rule);
  if (to === day && !isNewPattern) return { firstDay: first, match: (old) => old };

  const isYearly = pattern.kind === 'yearly';
  const startsAtBirth = isBirthDate(before, after, to);
  // Moving the first date postpones the whole run. From a later one, each date goes to its nearest.
  const movesAll = isFirst && !isNewPattern && !isYearly && hasOneDayPerPeriod(pattern);
  const from = startsAtBirth ? to.slice(0, 4) + day.slice(4) : day;
  const move = createDayMover(pattern, from, to, !movesAll);
  function matchOther(old) {
    if (movesAll) return move(old)[0];
    if (isPatternDay(pattern, to, old)) return old;
    if (pattern.kind !== before.rule.kind) return undefined;
    return move(old).find((moved) => !isSeriesDay(event, moved));
  }
  const takesOpenDate = (isFirst || isNewPattern) && !startsAtBirth;
  const match = (old) => (old === day && takesOpenDate ? to : matchOther(old));

  // A yearly series keeps its first year, which may be someone's year of birth.
  const earliest =
    isYearly && before.rule.kind === 'yearly'
      ? `${first.slice(0, 4)}-01-01`
      : (matchOther(first) ?? first);
  const [next = to] = nextPatternDays(pattern, to, earliest, 1);
  return { firstDay: isFirst || startsAtBirth || to < next ? to : next, match };
}

/**
 * What a series becomes when its date `day` is edited from the draft `before` to `after`, which both
 * repeat. `follow(day)` gives where each of its dates went, or null.
 */
export function reschedule(event, edit) {
  const { day, before, after } = edit;
  const chosen = choosePattern(day, before, after);
  const { firstDay, match } = matchDays(event, chosen, edit);

  // An end that the user left alone moves only to keep the last date.
  const rule = { ...chosen.pattern };
  if (rule.until && isSameEnd(before.rule, after.rule)) {
    const last = match(previousSeriesDay(event, rule.until));
    if (last > rule.until) rule.until = last;
  }
  const keepsTimes =
    firstDay === firstDayOf(event) &&
    !isRetimed(before, after) &&
    isSamePattern(before.rule, after.rule);
  const next = {
    ...event,
    ...(!keepsTimes && timesOn(firstDay, retime(event, before, after))),
    ...ruleFields(rule, firstDay),
  };
  function follow(old) {
    const matched = match(old);
    return matched && isSeriesDay(next, matched) ? matched : null;
  }
  return { event: next, follow, to: chosen.to };
}

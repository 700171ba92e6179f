import { fromDayNumber, toDayNumber, toMonthNumber } from '../../utils/days';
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
import { firstDayOf, isSeriesDay, previousSeriesDay, seriesDays } from '../occurrences/series';
import { isRetimed } from './draft';
import { seriesTimingOf, timesOn, timingOf, timingOfDraft } from './fields';

/** The series' timing, with the value that the user chose for each part of it that they changed. */
function retime(event, before, after) {
  const [usual, chosen] = [timingOf(event), seriesTimingOf(after)];
  if (before.allDay !== after.allDay) return chosen;
  // The times of a date that alone is all-day, or alone is timed, say nothing of the rest.
  if (after.allDay !== usual.allDay) return usual;
  const isChanged = (part) => timingOfDraft(before)[part] !== timingOfDraft(after)[part];
  const take = (part) => (isChanged(part) ? chosen : usual)[part];
  // A clock time means nothing without the zone that it was typed in.
  const timeZone = isChanged('startMinute') ? chosen.timeZone : take('timeZone');
  return { ...usual, startMinute: take('startMinute'), duration: take('duration'), timeZone };
}

const isNewKind = ({ before, after }) => before.rule.kind !== after.rule.kind;
const staysYearly = (edit) => !isNewKind(edit) && edit.after.rule.kind === 'yearly';

/**
 * The new `pattern`, and the day that is its `anchor`. That is also `pickedDay` where the form put
 * the open date on a day of the pattern, and did not leave it to move with the others.
 */
function chooseSchedule(edit) {
  const { day, before, after } = edit;
  if (isNewKind(edit)) {
    const pickedDay = firstRuleDay(after.rule, after.startDay);
    return { pattern: after.rule, anchor: pickedDay, pickedDay };
  }
  if ([before.startDay, day].includes(after.startDay)) return { pattern: after.rule, anchor: day };
  const anchor = after.startDay;
  const isKept = isSamePattern(before.rule, after.rule);
  const pattern = isKept ? shiftRule(after.rule, day, anchor) : after.rule;
  if (isPatternDay(pattern, anchor, anchor)) return { pattern, anchor, pickedDay: anchor };
  // A rule such as "the last weekday" cannot be moved to just any date.
  return { pattern: after.rule, anchor: isKept ? day : anchor };
}

// Nobody moves every birthday back by years: such a date is meant as the first one.
const isBirthDate = (edit) =>
  staysYearly(edit) &&
  toMonthNumber(edit.before.startDay) - toMonthNumber(edit.after.startDay) > 12;

/** Returns `move(day)`, by which each date stays in its own week or month. */
function moveDays(event, schedule, edit) {
  const { day, isFirst, before, weekStart } = edit;
  const { pattern, anchor } = schedule;
  // Weeks say nothing of months, so under another kind of repeat a date only stays or goes.
  if (isNewKind(edit)) return (old) => (isPatternDay(pattern, anchor, old) ? old : undefined);
  // Moving the first date of a course postpones all of it.
  const isPostponed =
    isFirst && !staysYearly(edit) && [before.rule, pattern].every(hasOneDayPerPeriod);
  const old = { pattern: before.rule, anchor: firstDayOf(event) };
  const from = isBirthDate(edit) ? anchor : day;
  return createDayMover(old, schedule, { from, isPostponed, weekStart });
}

// A start that the user did not pick never puts the open date in the place of another.
function takesPickedDay(event, { pickedDay }, edit) {
  if (isNewKind(edit)) return pickedDay === edit.after.startDay || !isSeriesDay(event, pickedDay);
  return Boolean(pickedDay) && edit.isFirst && !isBirthDate(edit);
}

const LONGEST_MONTH = 31;

function findFirstDay(event, { pattern, anchor, pickedDay }, match, edit) {
  if (pickedDay && (edit.isFirst || isBirthDate(edit))) return pickedDay;
  const first = edit.isFirst ? edit.day : firstDayOf(event);
  // Another date of the first week or month may have gone ahead of the first.
  const opening = seriesDays(event, toDayNumber(first), toDayNumber(first) + LONGEST_MONTH);
  // A yearly series keeps its first year, which may be someone's year of birth.
  const [earliest] = staysYearly(edit)
    ? [`${first.slice(0, 4)}-01-01`]
    : [match(first) ?? first, ...opening.map(fromDayNumber).map(match)].sort();
  const from = edit.freeFrom > earliest ? edit.freeFrom : earliest;
  const [next = anchor] = nextPatternDays(pattern, anchor, from, 1);
  return pickedDay < next ? pickedDay : next;
}

/** The series' new `firstDay`, and `match(day)`: the day of the pattern that an old date becomes. */
function matchDays(event, schedule, edit) {
  const { day, before, after } = edit;
  if (schedule.anchor === day && isSamePattern(before.rule, after.rule)) {
    return { firstDay: firstDayOf(event), match: (old) => old };
  }
  const move = moveDays(event, schedule, edit);
  const openDay = takesPickedDay(event, schedule, edit) ? schedule.pickedDay : move(day);
  const match = (old) => (old === day ? openDay : move(old));
  return { firstDay: findFirstDay(event, schedule, match, edit), match };
}

/**
 * What a series becomes by an edit whose drafts both repeat. The edit also says whether its date
 * `isFirst`, and `freeFrom` which day no earlier part runs. `follow(day)` gives where each date went,
 * or null.
 */
export function reschedule(event, edit) {
  const { before, after } = edit;
  const schedule = chooseSchedule(edit);
  const { firstDay, match } = matchDays(event, schedule, edit);

  // An end that the user left alone moves only to keep the last date.
  const rule = { ...schedule.pattern };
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
  return { event: next, follow, pickedDay: schedule.pickedDay };
}

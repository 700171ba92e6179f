import { clampDay, dayInMonth, dayOfMonth, toMonthNumber } from '../../../utils/days';
import { nthIn } from './days';
import { countsWeeks, makeRule } from './normalForm';
import { namesInMonth } from './shift';

// What the editor offers, and the rule that each of its choices gives. `day` is the form's start.

export const ORDINALS = [1, 2, 3, 4, -1];

// How far off a new end date is proposed.
const USUAL_MONTHS = { daily: 1, weekly: 3, monthly: 12, yearly: 60 };
const USUAL_COUNT = 10;

function isBuildable({ kind, byDay, byMonthDay, byMonth, bySetPos }) {
  if (bySetPos.length > 0 || byMonth.length !== Number(kind === 'yearly')) return false;
  if (kind === 'daily') return byDay.length + byMonthDay.length === 0;
  if (kind === 'weekly') return byMonthDay.length === 0;
  if (byMonthDay.length === 0) return byDay.length === 1 && ORDINALS.includes(nthIn(byDay[0]));
  if (byDay.length > 0) return false;
  return kind === 'monthly'
    ? byMonthDay.every((date) => date >= -1)
    : byMonthDay.length === 1 && byMonthDay[0] > 0;
}

/** One of the five kinds, or 'imported' for a rule that only a calendar file can bring. */
export const choiceOf = (rule) => (!rule ? 'none' : isBuildable(rule) ? rule.kind : 'imported');

/** The rule for a choice, with the same end. Going back to the opened rule's brings its days back. */
export function withChoice(rule, choice, { startDay, openedRule }) {
  if (choice === 'none') return null;
  const known = [rule, openedRule].find((each) => choiceOf(each) === choice);
  const { until, count } = rule ?? openedRule ?? {};
  return makeRule({ kind: choice, ...known, until, count }, startDay);
}

/** Weeks are counted from the user's `weekStart`, unless the opened rule counted them already. */
export function withParts(rule, parts, { startDay, openedRule, weekStart }) {
  const counted = openedRule && countsWeeks(openedRule) ? openedRule.weekStart : weekStart;
  return makeRule({ ...rule, ...parts, weekStart: counted }, startDay);
}

/** A monthly or yearly rule goes by 'date' or by 'weekday'. */
export const basisOf = ({ byDay }) => (byDay.length > 0 ? 'weekday' : 'date');

export function withBasis(rule, basis, day) {
  if (basis === basisOf(rule)) return rule;
  const byDay = namesInMonth(day).byDay.slice(0, 1);
  const byDate = makeRule({ ...rule, byDay: [], byMonthDay: [], byMonth: [] }, day);
  return basis === 'date' ? byDate : { ...byDate, byDay, byMonthDay: [] };
}

/** 'never', 'until' or 'count'. */
export const endingOf = ({ until, count }) =>
  count !== null ? 'count' : until !== null ? 'until' : 'never';

export function withEnding(rule, ending, day) {
  if (ending === endingOf(rule)) return rule;
  const month = toMonthNumber(day) + USUAL_MONTHS[rule.kind];
  return {
    ...rule,
    until: ending === 'until' ? clampDay(dayInMonth(month, dayOfMonth(day))) : null,
    count: ending === 'count' ? USUAL_COUNT : null,
  };
}

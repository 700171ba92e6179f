import { dayOfMonth, monthLength, toMonthNumber } from '../../../utils/days';
import { weekdayCodeOf } from './days';
import { makeRule } from './normalForm';

const daysLeftIn = (day) => monthLength(toMonthNumber(day)) - dayOfMonth(day);
const monthOf = (day) => (toMonthNumber(day) % 12) + 1;

/** The ways in which `byMonthDay` and `byDay` can name a day within its month, the usual one first. */
export function namesInMonth(day) {
  const nth = Math.ceil(dayOfMonth(day) / 7);
  const ordinals = [...(nth < 5 ? [nth] : []), ...(daysLeftIn(day) < 7 ? [-1] : [])];
  return {
    byMonthDay: [dayOfMonth(day), ...(daysLeftIn(day) === 0 ? [-1] : [])],
    byDay: ordinals.map((ordinal) => ordinal + weekdayCodeOf(day)),
  };
}

const isFromEnd = (name) => String(name).startsWith('-');

// A list that names the new day already, or never named the old one, stays as it is.
function swap(list, oldNames, newNames) {
  if (list.some((name) => newNames.includes(name))) return list;
  return list.map((name) =>
    oldNames.includes(name) ? (isFromEnd(name) && newNames.find(isFromEnd)) || newNames[0] : name,
  );
}

/** The rule with its day `from` moved to `to`: a first Monday becomes a second Tuesday. */
export function shiftRule(rule, from, to) {
  if (!rule || rule.kind === 'daily' || rule.bySetPos.length > 0) return rule;
  if (rule.kind === 'weekly') {
    return makeRule(
      { ...rule, byDay: swap(rule.byDay, [weekdayCodeOf(from)], [weekdayCodeOf(to)]) },
      to,
    );
  }
  const countsInYear = rule.kind === 'yearly' && rule.byMonth.length === 0;
  if (countsInYear || (rule.byDay.length > 0 && rule.byMonthDay.length > 0)) return rule;
  const [old, next] = [from, to].map(namesInMonth);
  return makeRule(
    {
      ...rule,
      byDay: swap(rule.byDay, old.byDay, next.byDay),
      byMonthDay: swap(rule.byMonthDay, old.byMonthDay, next.byMonthDay),
      byMonth: swap(rule.byMonth, [monthOf(from)], [monthOf(to)]),
    },
    to,
  );
}

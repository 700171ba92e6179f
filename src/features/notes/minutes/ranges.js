import { dayInMonth, toMonthNumber } from '../../../utils/days';

const months = (first, count) => ({
  from: dayInMonth(first, 1),
  to: dayInMonth(first + count - 1, 31),
});

/** The ranges that one tap chooses, as `{ from, to }` by name. */
export function usualRanges(today) {
  const month = toMonthNumber(today);
  const quarter = month - (month % 3);
  return {
    all: {},
    month: months(month, 1),
    lastMonth: months(month - 1, 1),
    quarter: months(quarter, 3),
    lastQuarter: months(quarter - 3, 3),
    year: months(month - (month % 12), 12),
  };
}

/** With its `edge` on `day`. The other edge opens if that would leave no dates. */
export function withEdge(range, edge, day) {
  const { from, to } = { ...range, [edge]: day };
  return from > to ? { [edge]: day } : { from, to };
}

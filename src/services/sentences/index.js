import { nearestDateOf } from '../events/comingDates';
import { describeRule } from '../occurrences/rule';
import { describeWhen } from '../wording';
import { MONTH, WEEKDAY, plainly } from './spans';

// Every sentence has one of these, and most plain titles have none.
const TELLTALE = new RegExp(
  '[\\d@]|(?<!birth|holi)day|morrow|tmr|this (morn|even)|noon|(to|mid)night|month|clock|' +
    `\\b(every|at|around|in|from|between|past|quarter|(un)?till?|end of|of ${MONTH}|${WEEKDAY})\\b`,
);

/** False for a title that surely gives no offer, which spares loading and running the reader. */
export const mayBeSentence = (title) => TELLTALE.test(plainly(title));

/** Resolves to `readSentence`. */
export const loadSentenceReader = async () => (await import('./readers')).readSentence;

/** A valid draft's first date and its repeat, as Save will store them. This year goes without saying. */
export function describeOffer(draft, { today, is24Hour }) {
  const first = nearestDateOf(draft, { today: draft.startDay, zone: draft.timeZone });
  return [describeWhen(first, is24Hour), draft.rule && describeRule(draft.rule)]
    .filter(Boolean)
    .map((line) => line.replaceAll(` ${today.slice(0, 4)}`, ''));
}

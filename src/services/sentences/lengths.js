import { DAY_MINUTES } from '../../utils/days';
import { NUMBER_WORD, numberOf, spanOf } from './spans';

// Hours and minutes. chrono misses "1h30" and "twenty minutes", and takes "for 2 hours" for a time.

const LONGEST_MINUTES = 366 * DAY_MINUTES;
const AMOUNTS = {
  'half an': 0.5,
  'half a': 0.5,
  'a half': 0.5,
  'a quarter of an': 0.25,
  'quarter of an': 0.25,
  'a couple of': 2,
  an: 1,
  a: 1,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  'forty-five': 45,
  forty: 40,
  ninety: 90,
};
const AMOUNT = `(\\d+(?:[.,]\\d+)?|(?:${Object.keys(AMOUNTS).join('|')}|${NUMBER_WORD})\\b)`;
const HALF = '( ?½| and a half)?';
// "400m" is a distance.
const MINUTES = `${AMOUNT} ?(?:min(?:ute)?s?|(?<!\\d{3})m)`;
const HOURS = `${AMOUNT}${HALF} ?h(?:rs?|ours?)?${HALF}(?:([0-5]\\d)|,? ?(?:and )?${MINUTES})?`;
const TIME = `(?:about |around )?(?:${HOURS}|${MINUTES})(?![\\wÀ-ɏ-])`;

const LENGTH = new RegExp(`\\bfor ${TIME}`);
const DELAYS = [`\\bin ${TIME}(?:['’]s? time\\b)?`, `\\b${TIME} from now\\b`].map(
  (pattern) => new RegExp(pattern),
);

const amountOf = (words = '0') =>
  AMOUNTS[words] ?? (/\d/.test(words) ? Number(words.replace(',', '.')) : numberOf(words));

function toSpan(match) {
  if (!match) return null;
  const [, hours, half, lateHalf, ...minutes] = match;
  const sum =
    (amountOf(hours) + (half || lateHalf ? 0.5 : 0)) * 60 + amountOf(minutes.find(Boolean));
  return sum <= LONGEST_MINUTES ? { ...spanOf(match), minutes: Math.round(sum) } : null;
}

/** A `length` ("for 2 hours") and a `delay` ("in 20 minutes"), each a span with `minutes`, or null. */
export const findLengths = (text) => ({
  length: toSpan(LENGTH.exec(text)),
  delay: toSpan(DELAYS.map((pattern) => pattern.exec(text)).find(Boolean)),
});

import { toPlainDigits } from '../../utils/parseTyped';

// A span is the `{ start, end }` of some words in a text. Words that were read are blanked with
// TAKEN, which keeps every other word's place.

export const TAKEN = '\uffff';

export const WEEKDAY =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)';
export const MONTH =
  '(?:(?:jan|febr?)(?:uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|oct(?:ober)?|(?:sept?|nov|dec)(?:ember)?)';
export const NAMED_DATE = `(?:\\d\\d?(?:st|nd|rd|th)? (?:of )?${MONTH}\\b|${MONTH} \\d\\d?(?:st|nd|rd|th)?\\b(?!:))`;
export const UP_TO = '(?: ?-+ ?| (?:to|until|till?|through|thru) )';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
export const monthOf = (name) => MONTHS.indexOf(name.slice(0, 3)) + 1;

const NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
export const NUMBER_WORD = `(?:${NUMBERS.join('|')})`;
export const numberOf = (word) => NUMBERS.indexOf(word) + 1 || parseInt(word, 10);

/** The text in lower case, with plain digits and dashes, and single spaces. */
export const plainly = (text) =>
  text
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff01-\uff5e]/g, toPlainDigits)
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase())
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ');

/** Where some spans of `plainly(text)` lie in the text itself. */
export function asTyped(text, spans) {
  const places = [...text.matchAll(/\s+|\S|$/g)].map(({ index }) => index);
  return spans.map(({ start, end }) => ({ start: places[start], end: places[end] }));
}

export const spanOf = (match) => ({ start: match.index, end: match.index + match[0].length });

export const spansOverlap = (a, b) => a.start < b.end && b.start < a.end;

/** What stands between two spans, in either order. */
export const between = (text, a, b) =>
  text.slice(Math.min(a.end, b.end), Math.max(a.start, b.start));

export const areNeighbours = (text, a, b) => /^[ ,]*$/.test(between(text, a, b));

/** False where a noun follows, as in "5th floor" or "midnight mass". */
export const endsPhrase = (text, { end }) =>
  !/^[ -]?(?!(?:at|in|on|for|from|with|and|to|until|till?|through|all day|noon)\b)[a-z]/.test(
    text.slice(end),
  );

export const blank = (text, spans) =>
  spans
    .filter(Boolean)
    .reduce(
      (rest, { start, end }) => rest.slice(0, start) + TAKEN.repeat(end - start) + rest.slice(end),
      text,
    );

const GLUE = '[\\s,;:|·•–—-]*';
const RUN = new RegExp(`${TAKEN}(?:\\.?${GLUE}${TAKEN})*`, 'g');
const WITH_OWN_MARKS = new RegExp(
  `[([]\\s*${TAKEN}\\s*[)\\]]|(?<=^\\s*|[.?!]\\s+)${TAKEN}[.?!]+`,
  'g',
);
const GAP = new RegExp(`(${GLUE})${TAKEN}(${GLUE})`, 'g');

/** The text without those spans of its plain form, or the commas and brackets that only held them. */
export const cutOut = (text, spans) =>
  blank(text, asTyped(text, spans))
    .replace(RUN, TAKEN)
    .replace(WITH_OWN_MARKS, TAKEN)
    .replace(RUN, TAKEN)
    .replace(GAP, (gap, before, after, index, whole) => {
      const isInside = before && after && index > 0 && index + gap.length < whole.length;
      return !isInside ? '' : after.trim() ? after : before;
    })
    .trim();

import { find } from 'linkifyjs';

// Far more than a screen shows, and little enough that a huge text opens at once.
const SEARCHED_LENGTH = 20_000;

const OPENABLE = /^(https?|mailto):/i;
// The finder takes a while to start, and most texts hold nothing for it.
const MAY_HOLD_ADDRESS = /\.[^\s\d.]{2}|:\/\//;

// A number starts with a country code or a trunk zero, or has the North American shape. Dates,
// amounts and meeting codes do not.
const PHONE_SHAPES = [
  /\+[1-9]\d*(?: ?\(\d{1,4}\) ?\d+)?(?:[ -]\d+){0,5}/,
  /(?:\(0\d{1,4}\) ?\d+|0[1-9]\d+)(?:[ -]\d{2,}){0,3}/,
  /0[1-9](?: \d{2,4}){2,4}/,
  /(?:1-)?(?:\([2-9]\d\d\) ?|[2-9]\d\d[-.])\d{3}[-.]\d{4}/,
];
const PHONE = new RegExp(
  `(?<![\\w+.,/#$€£-]|\\d )(?:${PHONE_SHAPES.map(({ source }) => source).join('|')})(?![\\w%€]|[.,:/-]\\d)`,
  'g',
);
const MAY_HOLD_PHONE = /\d\d/;
const DIALLABLE = /^\+?\d{10,15}$/;

const findAddresses = (text) =>
  MAY_HOLD_ADDRESS.test(text) ? find(text, { defaultProtocol: 'https' }) : [];

const findPhones = (text) =>
  (MAY_HOLD_PHONE.test(text) ? [...text.matchAll(PHONE)] : []).flatMap(({ 0: written, index }) => {
    // In "+44 (0)20" the zero is dialled only at home.
    const number = written.replace(/\(0\)|[^\d+]/g, '');
    return DIALLABLE.test(number)
      ? [{ start: index, end: index + written.length, href: `tel:${number}` }]
      : [];
  });

/** Ends between two words, since half an address would lead somewhere else. */
function searchedPart(text) {
  if (text.length <= SEARCHED_LENGTH) return text;
  const start = text.slice(0, SEARCHED_LENGTH);
  return start.slice(0, Math.max(0, start.lastIndexOf('\n'), start.lastIndexOf(' ')));
}

/** The whole text as `{ text, href }` pieces. Only web, mail and phone links have an `href`. */
export function splitAtLinks(text) {
  const searched = searchedPart(text);
  const links = [
    ...findAddresses(searched).filter(({ href }) => OPENABLE.test(href)),
    ...findPhones(searched),
  ].sort((a, b) => a.start - b.start);
  const pieces = [];
  let place = 0;
  for (const { start, end, href } of links) {
    if (start < place) continue;
    pieces.push({ text: text.slice(place, start) }, { text: text.slice(start, end), href });
    place = end;
  }
  return [...pieces, { text: text.slice(place) }].filter((piece) => piece.text !== '');
}

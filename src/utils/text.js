/** Counts as SQLite does: an emoji is one character, not two UTF-16 units. */
export const isLongerThan = (text, limit) => text.length > limit && [...text].length > limit;

/** Names that differ only in letter case or Unicode composition share a key. */
export const nameKey = (name) => name.trim().normalize('NFC').toUpperCase().toLowerCase();

// Soft hyphens, joiners, direction marks, fillers, and the selectors and tags of emoji.
const INVISIBLE =
  /[\u00ad\u034f\u061c\u115f\u1160\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufe00-\ufe0f\ufeff\uffa0]|\udb40[\udc00-\uddef]/g;
// Spaces, control characters and the blank Braille cell.
const ONLY_SPACE = /^[\s\u0000-\u001f\u007f-\u009f\u2800]*$/;

/** Whether a name or title would show as nothing. */
export const isBlank = (text) => ONLY_SPACE.test(text.replace(INVISIBLE, ''));

const LETTER_FORMS = {
  ...{ ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' },
  // Arabic and Persian keyboards give different forms of alef, yeh, kaf and heh.
  ...{ '\u0671': '\u0627', '\u0649': '\u064a', '\u06cc': '\u064a', '\u06a9': '\u0643' },
  ...{ '\u0629': '\u0647', '\u06d5': '\u0647' },
};
// The zeros of the Arabic, Persian, Indian and South-East Asian digits.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];
const DIGITS = ZEROS.flatMap((zero) =>
  [...'0123456789'].map((digit, value) => [String.fromCharCode(zero + value), digit]),
);
const PLAIN_FORMS = { ...LETTER_FORMS, ...Object.fromEntries(DIGITS) };
const OTHER_FORMS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the hamza and the tatweel.
// Marks that make another letter (Japanese, Hindi, Korean) lie outside these ranges.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u0640\u064b-\u065f\u0670]/g;
// No script piles up this many marks, and normalising sorts a pile in quadratic time.
const PILED_MARKS = /[\p{M}\uff9e\uff9f]{32}/gu;
const APOSTROPHES = /['‘’‛ʼʻ`´′＇]/g;

/** The form in which search compares text, whatever its case, accents or way of typing. */
export const foldText = (text) =>
  text
    .replace(INVISIBLE, '')
    .replace(APOSTROPHES, '')
    .replace(PILED_MARKS, '')
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    // й is a letter of its own, so it is put together before the accents go.
    .replace(/и\u0306/g, 'й')
    .replace(ACCENTS, '')
    .replace(OTHER_FORMS, (form) => PLAIN_FORMS[form])
    .normalize('NFC');

export const searchWords = (query) => [...new Set(foldText(query).split(/\s+/).filter(Boolean))];

export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** In the alphabetical order of the device's language. */
export function sortByName(rows) {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return [...rows].sort((a, b) => compare(a.name, b.name));
}

export const escapeHtml = (text) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** The first `count` characters, never half of one. */
export const takeStart = (text, count) => [...text.slice(0, count * 2)].slice(0, count).join('');

export const shorten = (text, count) =>
  isLongerThan(text, count) ? `${takeStart(text, count - 1).trimEnd()}…` : text;

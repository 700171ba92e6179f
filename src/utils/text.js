/** Counts as SQLite does: an emoji is one character, not two UTF-16 units. */
export const isLongerThan = (text, limit) => text.length > limit && [...text].length > limit;

/** Names that differ only in letter case or Unicode composition share a key. */
export const nameKey = (name) => name.trim().normalize('NFC').toUpperCase().toLowerCase();

const PLAIN_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and emoji style selectors.
// Marks that make another letter (Japanese, Hindi, Korean) lie outside these ranges.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u064b-\u0652\ufe0e\ufe0f]/g;
const APOSTROPHES = /[‘’‛ʼʻ`´′]/g;

/** The form in which search compares text: no case, accents or apostrophe styles. */
export const foldText = (text) =>
  text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    // й is a letter of its own, so it is put together before the accents go.
    .replace(/и\u0306/g, 'й')
    .replace(ACCENTS, '')
    .replace(/[łøđðħßæœς]/g, (letter) => PLAIN_LETTERS[letter])
    .normalize('NFC');

export const searchWords = (query) => [...new Set(foldText(query).split(/\s+/).filter(Boolean))];

export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

export const escapeHtml = (text) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** The first `count` characters, never half of one. */
export const takeStart = (text, count) => [...text.slice(0, count * 2)].slice(0, count).join('');

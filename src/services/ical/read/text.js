const decoder = new TextDecoder();

// Where Windows-1252 differs from Latin-1: the bytes from 0x80 on. The phone's decoder knows only UTF-8.
const WINDOWS_SIGNS = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';

const fromWindows = (byte) => WINDOWS_SIGNS[byte - 0x80] ?? String.fromCharCode(byte);

const spellsLoss = (bytes) => bytes.some((byte, at) => byte === 0xbf && bytes[at + 1] === 0xbd);

/**
 * The `lines` of an item from `cutCalendars`, each opened by a line feed. One with letters that are
 * none of UTF-8 `isGuessed` to be Windows-1252. SQLite could not store a NUL.
 */
export function readLines({ calendar, from, to }) {
  const bytes = calendar.bytes.subarray(from, to);
  const text = decoder.decode(bytes);
  // UTF-8 that has only lost a letter shows other letters beyond ASCII, or spells out the loss.
  const isGuessed = text.includes('\ufffd') && !/[^\0-\x7f\ufffd]/.test(text) && !spellsLoss(bytes);
  const lines = isGuessed ? Array.from(bytes, fromWindows).join('') : text;
  return { lines: lines.replaceAll('\0', ''), isGuessed };
}

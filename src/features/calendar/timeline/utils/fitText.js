// A phone splits a word that is wider than its box, and can end only a text's last line in "…". So
// blocks break and end their own lines. Widths here are in ems of Helvetica.

const WIDTHS = [
  [0.23, "ijl'|"],
  [0.28, ' ftI.,:;!/'],
  [0.34, 'r-()'],
  [0.5, 'cksvxyzJ'],
  [0.62, 'FTZ'],
  [0.67, 'ABEKPSVXY&'],
  [0.73, 'CDHNRUw'],
  [0.78, 'GOQ'],
  [0.84, 'mM'],
  [0.95, 'W@%'],
];
const ASCII_WIDTHS = Array(128).fill(0.56);
for (const [width, letters] of WIDTHS) {
  for (const letter of letters) ASCII_WIDTHS[letter.charCodeAt(0)] = width;
}

const ELLIPSIS_WIDTH = 0.9;
// In less room, "…" would take the place of half the letters.
const MIN_ELLIPSIS_ROOM = 2.6;

// An emoji is two codes, and a little wider than a Chinese character.
const codeWidth = (code) => ASCII_WIDTHS[code] ?? (code < 0x2000 || code >> 11 === 27 ? 0.65 : 1);

// Chinese and Japanese may break after any character.
const WORDS = /[\u3000-\u9FFF] ?|[^\s\u3000-\u9FFF]+ ?/g;

export function textWidth(text) {
  let width = 0;
  for (let at = 0; at < text.length; at += 1) width += codeWidth(text.charCodeAt(at));
  return width;
}

/** `line`, or as many whole letters of it as fit in `width`. */
export function cutLine(line, width) {
  if (textWidth(line) <= width) return line;
  const ending = width < MIN_ELLIPSIS_ROOM ? '' : '…';
  let room = ending ? width - ELLIPSIS_WIDTH : width;
  let kept = '';
  for (const letter of line) {
    room -= textWidth(letter);
    if (room < 0) break;
    kept += letter;
  }
  return kept.trimEnd() + ending;
}

/** Up to `maxLines` lines of whole words. A long word is cut short, and so is the last line. */
export function fitText(text, width, maxLines) {
  const lines = [''];
  for (const word of text.match(WORDS) ?? []) {
    const line = lines.at(-1);
    const isFull = line !== '' && textWidth(line + word.trimEnd()) > width;
    if (isFull && lines.length < maxLines) lines.push(word);
    else {
      lines[lines.length - 1] += word;
      if (isFull) break;
    }
  }
  return lines.map((line) => cutLine(line.trimEnd(), width));
}

// A phone splits a word that is wider than its box, and no style stops it. So blocks break their own
// lines, by an estimate of the system font's widths. Widths here are in ems.

const ASCII_WIDTHS = Array.from({ length: 128 }, (_, code) => {
  const letter = String.fromCharCode(code);
  if (" ijlI.,:;'!|".includes(letter)) return 0.27;
  if ('frt-/()'.includes(letter)) return 0.37;
  if ('mMW@%'.includes(letter)) return 0.87;
  return /[A-Zw&]/.test(letter) ? 0.7 : 0.57;
});

const letterWidth = (code) => ASCII_WIDTHS[code] ?? (code < 0x2000 ? 0.62 : 1);

// Chinese and Japanese may break after any character.
const WORDS = /[\u3000-\u9FFF] ?|[^ \u3000-\u9FFF]+ ?/g;

export function textWidth(text) {
  let width = 0;
  for (let at = 0; at < text.length; at += 1) width += letterWidth(text.charCodeAt(at));
  return width;
}

function cut(line, width, hasEllipsis) {
  if (textWidth(line) <= width) return line;
  // With no ellipsis the line runs a little past its box, which clips it.
  let room = hasEllipsis ? width - 1 : width + 1;
  let kept = '';
  for (const letter of line) {
    room -= textWidth(letter);
    if (room < 0) break;
    kept += letter;
  }
  return hasEllipsis ? `${kept.trimEnd()}…` : kept;
}

/** Up to `maxLines` lines of whole words. A long word is cut short, and so is the last line. */
export function fitText(text, width, maxLines, hasEllipsis) {
  const lines = [''];
  for (const word of text.replace(/\s+/g, ' ').match(WORDS) ?? []) {
    const line = lines.at(-1);
    const isFull = line !== '' && textWidth(line + word.trimEnd()) > width;
    if (isFull && lines.length < maxLines) lines.push(word);
    else {
      lines[lines.length - 1] += word;
      if (isFull) break;
    }
  }
  return lines.map((line) => cut(line.trimEnd(), width, hasEllipsis));
}

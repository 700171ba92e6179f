import { cursorAt } from '../../../../services/notes/draft';

// Scripts that write no spaces between words.
const UNSPACED = /[\u0e00-\u0eff\u3000-\u30ff\u4e00-\u9fff\uff00-\uffef]/;

const needsSpace = (left = '', right = '') =>
  /\S/.test(left) && /[^\s.,;:!?)]/.test(right) && !UNSPACED.test(left + right);

/** Puts dictated words at the cursor, with the spaces that they need. Nothing is overwritten. */
export function insertWords({ text, selection }, words) {
  const before = text.slice(0, selection.end);
  const after = text.slice(selection.end);
  const head = before + (needsSpace(before.at(-1), words[0]) ? ' ' : '') + words;
  return {
    text: head + (needsSpace(words.at(-1), after[0]) ? ' ' : '') + after,
    selection: cursorAt(head.length),
  };
}

import { t } from '../locales';
import { formatDay } from './days';
import { drawLine, isEmptyLine, isNumbered, shownLines, spansOf, wordsOf } from './noteLines';
import { foldText, takeStart } from './text';

const PREVIEW_LENGTH = 120;

// In characters: what a row shows on a small phone, and of that what leads up to a match.
const SHOWN_LENGTH = 36;
const LEAD_LENGTH = 12;
const ENDS_IN_STOP = /[.:?!：。？！؟]$/;
const HALF_CHARACTER = /^[\udc00-\udfff]/;

// An excerpt is stored, so it cannot tell whether a day is in this year.
const wordDue = (day) => t('actions.due.on', { date: formatDay(day, 'ddd D MMM') });
const draw = (line) => drawLine(line, spansOf(line, wordDue));

export const oneLine = (text) =>
  takeStart(
    text
      .trimStart()
      .slice(0, PREVIEW_LENGTH * 8)
      .replace(/\s+/g, ' '),
    PREVIEW_LENGTH,
  ).trim();

/** On one line with what follows it, a heading needs a colon. */
function runIn(line) {
  const text = oneLine(draw(line));
  return line.level && !ENDS_IN_STOP.test(text) ? `${text}:` : text;
}

/** What a list shows of a note. One with no title shows its first line. */
export function notePreview({ title, body }) {
  let heading = title.trim();
  let excerpt = '';
  for (const line of shownLines(body)) {
    if (excerpt.length > PREVIEW_LENGTH * 2) break;
    if (isEmptyLine(line)) continue;
    if (heading) excerpt += ` ${runIn(line)}`;
    else heading = oneLine(isNumbered(line) ? draw(line) : wordsOf(line));
  }
  return { heading, excerpt: oneLine(excerpt) };
}

/** `passage` from just before the folded `word` on, or null if the word is not in it. */
function leadUpTo(word, passage) {
  const drawn = Array.from(shownLines(passage), draw);
  const words = drawn.join(' ').trim().split(/\s+/);
  // Folding changes lengths, but keeps the words in their places.
  const folded = foldText(words.join(' ')).split(' ');
  const place = folded.findIndex((each) => each.includes(word));
  if (place < 0 || place >= words.length) return null;
  // Some scripts write no spaces, and then a whole sentence is one word.
  const skipped = Math.max(0, folded[place].indexOf(word) - LEAD_LENGTH);
  if (skipped > 0)
    return `…${words.slice(place).join(' ').slice(skipped).replace(HALF_CHARACTER, '')}`;
  let first = place;
  while (first > 0 && words.slice(first - 1, place).join(' ').length <= LEAD_LENGTH) first -= 1;
  return `${first > 0 ? '…' : ''}${words.slice(first).join(' ')}`;
}

/** An excerpt with the matches in view, from `{ word, passage }` pairs. Empty if none is found. */
export function excerptOfMatches(matches) {
  const pieces = [];
  for (const { word, passage } of matches) {
    if (!pieces.some((piece) => isInView(word, piece))) pieces.push(leadUpTo(word, passage) ?? '');
  }
  const found = pieces.filter(Boolean);
  const cut = (piece) => takeStart(piece, SHOWN_LENGTH).replace(/ \S*$/, '');
  return oneLine([...found.slice(0, -1).map(cut), ...found.slice(-1)].join(' '));
}

/** Whether the folded `word` is in the part of `text` that a row has room for. */
export const isInView = (word, text) => foldText(text.slice(0, SHOWN_LENGTH)).includes(word);

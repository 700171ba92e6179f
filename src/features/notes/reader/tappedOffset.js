import { clamp } from '../../../utils/clamp';

// A paragraph runs from the right if its first letter is Hebrew or Arabic.
const STARTS_RIGHT_TO_LEFT = /^[^A-Za-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7ff]*[\u0590-\u08ff]/;
// As far as the middle of a long word is from its edges.
const REACH = 8;
const SECOND_HALF = /[\udc00-\udfff\u0300-\u036f\u200d\ufe0f]/;

function nearestWordEdge(text, estimate) {
  const isEdge = (at) => at === 0 || at === text.length || text[at] === ' ' || text[at - 1] === ' ';
  for (let distance = 0; distance <= REACH; distance += 1) {
    const edge = [estimate + distance, estimate - distance].find(isEdge);
    if (edge !== undefined) return edge;
  }
  // Some scripts write no spaces. The cursor then only keeps out of a character.
  let at = estimate;
  while (at < text.length && (SECOND_HALF.test(text[at]) || text[at - 1] === '\u200d')) at += 1;
  return at;
}

/**
 * How many characters of a `Text` lie before a tap on it, or Infinity if it has no place.
 * A phone tells only the text and the frame of each row, in `onTextLayout`, with no `padding`.
 * So within the row this is an estimate, which goes to the nearest edge of a word.
 */
export function tappedOffset(event, rows, padding) {
  const { locationX, locationY } = event?.nativeEvent ?? {};
  const index = rows.findLastIndex(({ y }) => y <= Math.max(0, locationY - padding.top));
  if (index < 0) return Infinity;
  const { x, width } = rows[index];
  const text = rows[index].text.trimEnd();
  const fromLeft = clamp((locationX - padding.left - x) / (width || 1), 0, 1);
  const share = STARTS_RIGHT_TO_LEFT.test(rows[0].text) ? 1 - fromLeft : fromLeft;
  const before = rows.slice(0, index).reduce((sum, row) => sum + row.text.length, 0);
  return before + nearestWordEdge(text, Math.round(share * text.length));
}

import { isBareMark } from './lines';
import { joinSpans, spansOf } from './spans';

/** What stands in front of an item's or an action's words. A number stays as typed. */
export function signOf({ kind, marker, isDone }) {
  if (kind === 'action') return isDone ? '☑' : '☐';
  if (kind === 'item') return marker.length > 1 ? marker : '•';
  return '';
}

/** A line for text that is read elsewhere. `wordDue(day)` words a due day. */
export function drawLine(line, wordDue) {
  if (isBareMark(line)) return '';
  const sign = signOf(line);
  return `${sign && `${line.indent}${sign} `}${joinSpans(spansOf(line, wordDue))}`;
}

/** Without the empty lines and bare marks at both ends. */
export function trimLines(lines) {
  const isFilled = ({ text }) => text.trim() !== '';
  return lines.slice(Math.max(0, lines.findIndex(isFilled)), lines.findLastIndex(isFilled) + 1);
}

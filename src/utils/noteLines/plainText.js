import { isNumbered } from './lines';
import { joinSpans } from './spans';

/** What stands in front of an item's or an action's words. */
export function signOf(line) {
  if (line.kind === 'action') return line.isDone ? '☑' : '☐';
  if (line.kind === 'item') return isNumbered(line) ? line.marker : '•';
  return '';
}

/** A line for text that is read elsewhere, with the `spans` of its words. */
export function drawLine(line, spans) {
  const sign = signOf(line);
  return `${sign && `${line.indent}${sign} `}${joinSpans(spans)}`;
}

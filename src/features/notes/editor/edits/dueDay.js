import { cursorAt } from '../../../../services/notes/draft';
import { actionOf, lineAround, withDue } from '../../../../utils/noteLines';

export function actionAtCursor({ text, selection }) {
  const line = lineAround(text, selection.end);
  return line.kind === 'action' ? actionOf(line) : null;
}

/** Sets or clears the day of the cursor's action. The cursor stays out of the mark, to type on. */
export function setDueDay({ text, selection: { end } }, day) {
  const line = lineAround(text, end);
  const dated = withDue(text, line, day) ?? text;
  const growth = dated.length - text.length;
  const isPastWords = end > line.textStart + line.text.trimEnd().length;
  return {
    text: dated,
    selection: cursorAt(isPastWords ? end + growth : Math.min(end, line.end + growth)),
  };
}

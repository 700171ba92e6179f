import { cursorAt } from '../../../../services/notes/draft';
import { isBareMark, lineAround, wordsOf } from '../../../../utils/noteLines';
import { shiftLines } from './lineStyles';
import { withSplices } from './splices';

const nextMark = (mark) => mark.replace(/x/i, ' ').replace(/\d+/, (number) => Number(number) + 1);

/** Return goes on with a list, ends it on an empty item, and cuts no mark in two. Null if it is plain. */
export function pressReturn({ text, selection }) {
  const line = lineAround(text, selection.end);
  const { kind, start, textStart, end } = line;
  if (selection.end === start) return null;
  const isListed = kind === 'item' || kind === 'action';
  const mark = isListed ? nextMark(text.slice(start, textStart)) : '';
  const splice = (cursor, from, to, inserted) =>
    withSplices({ text, selection: cursorAt(cursor) }, [{ from, to, inserted }]);

  if (isBareMark(line)) {
    return line.depth > 0 ? shiftLines({ text, selection }, -1) : splice(end, start, end, '');
  }
  if (selection.end <= textStart) {
    // The words keep their own mark, and its tick. Only a number has to grow.
    return kind === 'item'
      ? splice(textStart, textStart, textStart, `\n${mark}`)
      : splice(textStart, start, start, `${mark}\n`);
  }
  // The end of bold words and a due day belong to the words before the cursor.
  const rest = text.slice(selection.end, end).replace(/^\*\*/, '');
  const place = wordsOf({ ...line, text: rest }) ? selection.end : end;
  return isListed || place > selection.end ? splice(place, place, place, `\n${mark}`) : null;
}

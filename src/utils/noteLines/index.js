export { actionOf, listActions, withDue, withTick } from './actions';
export {
  isBareMark,
  isEmptyLine,
  isNumbered,
  lineAround,
  readLine,
  readLines,
  shownLines,
  trimmedLines,
} from './lines';
export { matchingLines } from './matching';
export { drawLine, signOf } from './plainText';
export { hasMarks, joinSpans, placeInBody, spansBetween, spansOf, wordsOf } from './spans';

export { actionOf, listActions, withDue, withTick } from './actions';
export * from './boxes';
export { isBareMark, lineAround, readLine, readLines } from './lines';
export { drawLine, signOf, trimLines } from './plainText';
export { hasMarks, joinSpans, placeInBody, spansOf, wordsOf } from './spans';

// The one owner of the repeat rule. `normalForm.js` says what a rule is.
export {
  WEEKDAY_CODES,
  completePattern,
  everyNth,
  nthIn,
  patternDays,
  weekdayCodeOf,
  weekdayIn,
} from './days';
export * from './choices';
export * from './moveDays';
export * from './normalForm';
export * from './shift';
export * from './words';

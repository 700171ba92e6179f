// The one owner of the repeat rule. `normalForm.js` says what a rule is.
export * from './choices';
export * from './days';
export * from './moveDays';
export * from './normalForm';
export * from './shift';
export * from './words';

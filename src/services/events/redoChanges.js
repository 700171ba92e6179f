import { isSameEnd, isSamePattern } from '../occurrences/rule';
import { TIME_FIELDS, changedFields, draftDuration, isRetimed, setDuration } from './draft';

/** The draft `current`, with the changes that turned `opened` into `draft`. */
export function redoChanges(opened, draft, current) {
  const take = (fields) => Object.fromEntries(fields.map((field) => [field, draft[field]]));
  const merged = { ...current, ...take(changedFields(opened, draft)) };
  // A repeat's days and its end are set apart, so each form keeps the one that it changed.
  if (opened.rule && draft.rule && current.rule) {
    const { until, count } = (isSameEnd(opened.rule, draft.rule) ? current : draft).rule;
    const pattern = (isSamePattern(opened.rule, draft.rule) ? current : draft).rule;
    merged.rule = { ...pattern, until, count };
  }
  if (!isRetimed(opened, draft)) return merged;
  if (!isRetimed(opened, current) || draft.allDay !== current.allDay) {
    return { ...merged, ...take(TIME_FIELDS) };
  }
  // Both have new times, and the end of one does not go with the start of the other.
  const hasNewLength = draftDuration(draft) !== draftDuration(opened);
  return setDuration(merged, draftDuration(hasNewLength ? draft : current));
}

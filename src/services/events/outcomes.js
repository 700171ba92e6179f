import { UserError } from '../../utils/UserError';
import { findFirstOccurrence, findLastOccurrence, findOccurrence } from '../occurrences/find';
import { isSeries } from '../occurrences/series';
import { cutMeeting } from './cut';
import { changedFields } from './draft';
import { meetingOf, partOf } from './parts';
import { isRescheduled, planEdit } from './planEdit';

const isEndless = ({ event }) => isSeries(event) && !event.recurrenceUntil;

/** The first and last occurrence of some parts. `last` is null if they never end. */
const spanOf = (parts, zone) => ({
  first: findFirstOccurrence(meetingOf(parts), zone),
  last: parts.some(isEndless) ? null : findLastOccurrence(meetingOf(parts), zone),
});

/** The answers that differ for a date: 'following' needs a date before it. */
export const scopesFor = (parts, target) =>
  ['one', 'following', 'all'].filter(
    (scope) => scope !== 'following' || cutMeeting(parts, target).earlier.length > 0,
  );

// The other dates that were given their own value for something that is being changed.
function countKept(parts, edit, day) {
  const changed = changedFields(edit.before, edit.after);
  const fields = isRescheduled(edit) ? [...changed, 'start'] : changed;
  return parts
    .flatMap(({ exceptions }) => exceptions)
    .filter((each) => each.kind === 'modified' && each.day !== day)
    .filter(({ overrides }) => fields.some((field) => field in (overrides ?? {}))).length;
}

const hasOthersInScope = (parts, edit) =>
  edit.scope === 'following' ? cutMeeting(parts, edit).later.length > 0 : parts.length > 1;

function outcomeOf(parts, edit, zone) {
  const { parts: planned, own, others, day, dropped, undated } = planEdit(parts, edit);
  const isOwnAlone = isRescheduled(edit) || others.length === 0;
  return {
    scope: edit.scope,
    part: own,
    changesNothing: JSON.stringify(own) === JSON.stringify(partOf(parts, edit)),
    event: isOwnAlone ? own.event : null,
    ...spanOf(isOwnAlone ? [own] : [own, ...others], zone),
    own: findOccurrence(own.event, meetingOf([own]).exceptions, day, zone),
    sparesOthers: isRescheduled(edit) && hasOthersInScope(parts, edit),
    stillRepeats: planned.some(({ event }) => isSeries(event)),
    kept: countKept([own, ...others], edit, day),
    dropped,
    undated,
  };
}

/**
 * What each answer that can be given would store: the `event` whose rule and time then hold from the
 * occurrence `first` to `last` (null where several parts keep theirs), the open date as `own`, its
 * `part`, and the counts of `planEdit`. Throws if no answer can be given.
 */
export function listOutcomes(parts, edit, zone) {
  const isNewRule = changedFields(edit.before, edit.after).includes('rule');
  const refusals = [];
  const outcomes = scopesFor(parts, edit)
    .filter((scope) => scope !== 'one' || !isNewRule)
    .flatMap((scope) => {
      try {
        return outcomeOf(parts, { ...edit, scope }, zone);
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
        refusals.push(error);
        return [];
      }
    });
  if (outcomes.length === 0) throw refusals.at(-1);
  return outcomes;
}

import { nameKey } from '../../../utils/text';
import { timingOf } from '../../events/fields';
import { DETAIL_FIELDS } from '../../occurrences/overrides';
import { SET_FIELDS, TEXT_FIELDS, isFingerprint } from '../memory';

// Each merge is of three versions: the `base` that the file last gave, if it is remembered, `mine` and
// `theirs`. Where both changed, `takesTheirs(field, day, both)` reports the conflict and gives the user's answer.

const memberKey = (member) => (typeof member === 'string' ? nameKey(member) : member);
const setKey = (members) => JSON.stringify([...new Set(members.map(memberKey))].sort());

/** One date's times. The zone that they are written in does not count. */
export const timesKey = ({ allDay, start, end }) =>
  [allDay, Date.parse(start), Date.parse(end)].join();

/** A series' times on each of its days. */
export function timingKey(event) {
  const { allDay, startMinute, timeZone, duration } = timingOf(event);
  return [duration, ...(allDay ? [] : [startMinute, timeZone])].join();
}

export const timesIn = ({ allDay, start, end, timeZone }) => ({ allDay, start, end, timeZone });

/** A date's fields and times, without its event's name or rule. A file's has no category. */
export const valuesOf = (date) => ({
  ...Object.fromEntries(
    DETAIL_FIELDS.filter((field) => field in date).map((field) => [field, date[field]]),
  ),
  ...timesIn(date),
});

const fieldKey = (field) => (values) =>
  SET_FIELDS.includes(field) ? setKey(values[field]) : values[field];

/** What a date's texts and times are compared by. */
export const SHARED_KEYS = [...TEXT_FIELDS.map(fieldKey), timesKey];

export const DETAIL_KEYS = Object.fromEntries(
  DETAIL_FIELDS.map((field) => [field, fieldKey(field)]),
);

/** The version, `mine` or `theirs`, whose `keyOf` holds. */
export function winner(field, keyOf, { base, mine, theirs }, takesTheirs) {
  const [own, said] = [keyOf(mine), keyOf(theirs)];
  if (own === said || (base && said === keyOf(base))) return mine;
  return (base && own === keyOf(base)) || takesTheirs(field, null, { mine, theirs })
    ? theirs
    : mine;
}

// Once the user has changed a set, a file only adds to it.
function mergeSet(field, { base, mine, theirs }, takesTheirs) {
  if (base && setKey(base[field]) === setKey(mine[field])) return theirs[field];
  const known = new Set([...mine[field], ...(base?.[field] ?? [])].map(memberKey));
  const added = theirs[field].filter((member) => !known.has(memberKey(member)));
  return added.length > 0 && (base || takesTheirs(field))
    ? [...mine[field], ...added]
    : mine[field];
}

/** Every field that is neither time nor rule. */
export function mergeDetails(versions, takesTheirs) {
  const { mine } = versions;
  const details = { categoryId: mine.categoryId };
  for (const field of TEXT_FIELDS) {
    const text = winner(field, fieldKey(field), versions, takesTheirs)[field];
    // A file of one date can lead back to a text that is only remembered.
    details[field] = isFingerprint(text) ? mine[field] : text;
  }
  for (const field of SET_FIELDS) details[field] = mergeSet(field, versions, takesTheirs);
  return details;
}

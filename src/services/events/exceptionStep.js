import { newId } from '../device/ids';
import { isSeriesDay } from '../occurrences/series';
import { trimOverrides } from './fields';

export const editOn = ({ edits }, day) => edits.find((edit) => edit.day === day);

const withEdit = (part, day, kind, overrides) => ({
  ...part,
  edits: [
    ...part.edits.filter((edit) => edit.day !== day),
    ...(kind ? [{ id: editOn(part, day)?.id ?? newId(), day, kind, overrides }] : []),
  ],
});

export const cancelDate = (part, day) => withEdit(part, day, 'cancelled', null);

/** Gives one date these values. Those that the series has too, and a null `start`, rejoin it. */
export function overrideDate(part, day, values) {
  const overrides = trimOverrides(part.event, day, { ...editOn(part, day)?.overrides, ...values });
  return withEdit(part, day, Object.keys(overrides).length > 0 && 'modified', overrides);
}

/** The edits with only what differs from `event`. One with nothing left goes. */
export const trimEdits = (event, edits, defaults) =>
  edits.flatMap((edit) => {
    if (edit.kind === 'cancelled') return edit;
    const overrides = trimOverrides(event, edit.day, { ...defaults, ...edit.overrides });
    return Object.keys(overrides).length > 0 ? { ...edit, overrides } : [];
  });

/**
 * The part's edits under its new `event`, where `follow(day)` says where each date went. `dropped`
 * counts the edited dates that cease to exist.
 */
export function followEdits({ event: previous, edits }, event, follow, openDay) {
  const followed = new Map();
  let dropped = 0;
  for (const edit of edits.filter(({ day }) => isSeriesDay(previous, day))) {
    const day = follow(edit.day);
    // The date that is open wins its new day, whatever else went there.
    const isTaken = followed.has(day) || (edit.day !== openDay && day === follow(openDay));
    if (day && !isTaken) followed.set(day, { ...edit, day });
    else if (edit.kind === 'modified') dropped += 1;
  }
  // A date with its own times keeps them in the zone that they were given in.
  const kept = trimEdits(event, [...followed.values()], { timeZone: previous.timeZone });
  return { edits: kept, dropped };
}

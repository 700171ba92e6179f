/** Besides its times, an exception's `overrides` can hold these. */
export const DETAIL_FIELDS = [
  'title',
  'location',
  'description',
  'categoryId',
  'tagIds',
  'reminderOffsets',
];

/**
 * The event as one edited date has it. Its times, rule and `title` stay the series'. It has
 * `tagIds`, `reminderOffsets` and `ownZone` only where that date has its own.
 */
export function withOverrides(event, { title, start, end, allDay, timeZone, ...details }) {
  if (timeZone) details.ownZone = timeZone;
  return Object.keys(details).length > 0 ? { ...event, ...details } : event;
}

/** Whether an exception takes its date away from where the rule puts it. */
export const leavesItsTime = (exception) =>
  exception?.kind === 'cancelled' || Boolean(exception?.overrides?.start);

import { exceptionOf, overrideDate } from '../events/exceptionStep';
import { trimOverrides } from '../events/fields';
import { keepSeriesLinks } from '../events/parts';
import { firstDayOf, isSeries, isSeriesDay } from '../occurrences/series';
import { dayInUid, uidOf } from './format';
import { partsBeyond } from './googleParts';

// How what a file says meets what is stored of the same meeting. The file decides dates and text.
// Notes stay, and so does what it is silent on: the category, and tags and reminders if it has none.

const holds = (part, day) =>
  isSeriesDay(part.event, day) && exceptionOf(part, day)?.kind !== 'cancelled';

function unsaidOf(stored, event) {
  const fields = ['categoryId', 'tagIds', 'reminderOffsets'].filter(
    (field) => field in stored && !event[field]?.length,
  );
  return Object.fromEntries(fields.map((field) => [field, stored[field]]));
}

function mergeEdits(part, event, storedEdits) {
  const exceptions = new Map(part.exceptions.map((edit) => [edit.day, edit]));
  for (const { day, overrides } of isSeries(event) ? storedEdits : []) {
    const edit = exceptions.get(day);
    if (!overrides || edit?.kind === 'cancelled' || !isSeriesDay(event, day)) continue;
    const merged = trimOverrides(event, day, {
      ...unsaidOf(overrides, part.event),
      ...edit?.overrides,
    });
    if (Object.keys(merged).length > 0)
      exceptions.set(day, { day, kind: 'modified', overrides: merged });
  }
  return [...exceptions.values()];
}

// A part takes the place of its `twin`. One that has none still takes after `kin`, its meeting's latest.
function succeed(part, twin, kin, storedEdits) {
  const event = { ...twin?.event, ...part.event, ...unsaidOf((twin ?? kin).event, part.event) };
  if (twin && event.uid === twin.event.id) event.uid = twin.event.uid;
  if (twin?.event.allDay && event.allDay) event.timeZone = twin.event.timeZone;
  const editIds = new Map(twin?.exceptions.map(({ day, id }) => [day, id]));
  const exceptions = mergeEdits(part, event, storedEdits).map((edit) => ({
    ...edit,
    id: editIds.get(edit.day),
  }));
  return { event: { ...event, id: twin?.event.id }, exceptions, links: [] };
}

// The stored part that each new one continues: that of its name, else of its start or day.
function pairUp(parts, stored) {
  const twins = new Map();
  let free = stored;
  for (const keyOf of [uidOf, ({ start }) => start, firstDayOf]) {
    const byKey = new Map(free.map((old) => [keyOf(old.event), old]));
    for (const part of parts.filter((each) => !twins.has(each))) {
      const twin = byKey.get(keyOf(part.event));
      if (byKey.delete(keyOf(part.event))) twins.set(part, twin);
    }
    const taken = new Set(twins.values());
    free = free.filter((old) => !taken.has(old));
  }
  return twins;
}

// The `{ part, day }` among the `next` parts for a link of a stored `event`, if it still has a place.
function placeLink({ day }, event, next, wasAlone) {
  const heir = next.find((part) => part.event.id === event.id);
  if (!day) return heir && isSeries(heir.event) ? { part: heir, day } : undefined;
  const findHolder = (wanted) => [heir, ...next].find((part) => part && holds(part, wanted));
  // A lone date goes back to its original day once its series is here.
  const ownDay = (!heir && dayInUid(event.uid)) || day;
  const heldDay = [ownDay, day].find(findHolder);
  if (heldDay) return { part: findHolder(heldDay), day: heldDay };
  // An event that does not repeat takes its notes along when it moves.
  const isAlone = wasAlone && heir && !isSeries(event) && !isSeries(heir.event);
  return isAlone ? { part: heir, day: firstDayOf(heir.event) } : undefined;
}

// The `kept` parts stay as they are, and take the notes of the dates that only they have now.
function replaceParts(stored, parts, kin, kept = []) {
  const twins = pairUp(parts, stored);
  const storedEdits = stored.flatMap(({ exceptions }) => exceptions);
  const next = [
    ...parts.map((part) => succeed(part, twins.get(part), kin, storedEdits)),
    ...kept.map((part) => ({ ...part, links: [...part.links] })),
  ];
  const undated = [];
  for (const { event, links } of stored) {
    for (const link of links) {
      const place = placeLink(link, event, next, stored.length === 1);
      if (place) place.part.links.push({ ...link, day: place.day });
      else undated.push({ ...link, day: null });
    }
  }
  return keepSeriesLinks(next, undated);
}

function mergeOne(stored, { uid, parts, dayIn }) {
  // Another lone date may have been moved to this one's day.
  const hasItsDay = ({ event }) =>
    (isSeries(event) || !dayInUid(event.uid)) && isSeriesDay(event, dayIn(event));
  const old = stored.find(({ event }) => uidOf(event) === uid) ?? (dayIn && stored.find(hasItsDay));
  const others = stored.filter((part) => part !== old);
  if (!old || !dayIn || !isSeries(old.event)) {
    return [...others, ...replaceParts(old ? [old] : [], parts, stored.at(-1))];
  }
  const { uid: _, recurrence, recurrenceUntil, recurrenceRule, ...values } = parts[0].event;
  const day = dayIn(old.event);
  const unsaid = unsaidOf({ ...old.event, ...exceptionOf(old, day)?.overrides }, values);
  return [...others, overrideDate(old, day, { ...values, ...unsaid })];
}

/**
 * The parts of a stored meeting after its `arrivals`. Parts and exceptions that are new have no id yet.
 * A file that has the meeting itself replaces every part, however it was split here, apart from
 * those of `partsBeyond`. One that has only a part or a date of it leaves the rest.
 */
export function mergeMeeting(meetingId, stored, arrivals) {
  const whole = arrivals.filter(({ dayIn }) => !dayIn);
  if (!whole.some((arrival) => arrival.meetingId === meetingId))
    return arrivals.reduce(mergeOne, stored);
  const kept = partsBeyond(arrivals, stored);
  const parts = replaceParts(
    stored.filter((part) => !kept.includes(part)),
    whole.flatMap((arrival) => arrival.parts),
    stored.at(-1),
    kept,
  );
  return arrivals.filter(({ dayIn }) => dayIn).reduce(mergeOne, parts);
}

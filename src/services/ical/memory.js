import { compareText } from '../../utils/text';
import { uidOf } from './format';

// A row of `importedMeetings` holds what a file last said of a meeting:
// - `uid`, its name in the file, and `sourceId`, which the meetings that came together share
// - `sequences`, the SEQUENCE of each UID, and of each original day that has one of its own
// - `parts`, from `remember`, or null if the file spoke of only some of a meeting that was here
// The app's own exports have a row apart, since they say what a user made of another calendar's file.

export const TEXT_FIELDS = ['title', 'location', 'description'];
/** These belong to one person's calendar, so an invitation that has none says nothing of them. */
export const SET_FIELDS = ['tagIds', 'reminderOffsets'];

const BLANK = {
  title: '',
  location: '',
  description: '',
  tagIds: [],
  reminderOffsets: [],
  allDay: false,
  recurrence: 'none',
  recurrenceUntil: null,
  recurrenceRule: null,
};
const FIELDS = [...Object.keys(BLANK), 'start', 'end', 'timeZone'];
const LONGEST_KEPT = 24;

/** FNV-1a. */
export function hashOf(text) {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1)
    hash = Math.imul(hash ^ text.charCodeAt(at), 16777619);
  return hash >>> 0;
}

/** A short text itself. A long one becomes a mark that no stored text can be, as it opens with NUL. */
export const fingerprint = (text) =>
  text.length > LONGEST_KEPT ? `\0${text.length.toString(36)}.${hashOf(text).toString(36)}` : text;

export const isFingerprint = (text) => text[0] === '\0';

function shorten(values, blank = {}) {
  const short = {};
  for (const field of FIELDS) {
    const value = values[field];
    if (value === undefined || value === blank[field]) continue;
    if (TEXT_FIELDS.includes(field)) short[field] = fingerprint(value);
    else if (!Array.isArray(value)) short[field] = value;
    else if (value.length > 0 || !blank[field]) short[field] = [...value].sort();
  }
  return short;
}

/** Parts in a short form, in which two that say the same are equal. Most have their meeting's `name`. */
export function remember(parts, name) {
  return parts
    .map(({ event, exceptions }) => {
      const part = shorten(event, BLANK);
      if (uidOf(event) !== name) part.uid = uidOf(event);
      const dates = exceptions
        .map(({ day, kind, overrides }) => [day, kind === 'cancelled' ? null : shorten(overrides)])
        .filter(([, date]) => !date || Object.keys(date).length > 0)
        .sort(([a], [b]) => compareText(a, b));
      return dates.length > 0 ? { ...part, dates: Object.fromEntries(dates) } : part;
    })
    .sort((a, b) => compareText(a.start, b.start));
}

/** The parts that were remembered. */
export const recall = (remembered, name) =>
  remembered.map((part) => ({
    event: Object.assign({ uid: name }, BLANK, part),
    exceptions: Object.entries(part.dates ?? {}).map(([day, overrides]) => ({
      day,
      kind: overrides ? 'modified' : 'cancelled',
      overrides,
    })),
    links: [],
  }));

export const sequencesOf = (memory) => new Map(Object.entries(memory?.sequences ?? {}));

/** The SEQUENCE of the meeting as a whole. */
export const sequenceOf = (memory) => sequencesOf(memory).get(memory?.meetingId) ?? 0;

/** The parts with `change(values)` applied to each event, and to each date's overrides. */
export const mapValues = (parts, change) =>
  parts.map(({ event, exceptions, links }) => ({
    event: change(event),
    exceptions: exceptions.map((each) => ({
      ...each,
      overrides: each.overrides && change(each.overrides),
    })),
    links,
  }));

/** Gives a function that turns the fingerprints in parts back into those texts that `known` parts have. */
export function spellerOf(known) {
  const values = known.flatMap(({ event, exceptions }) => [
    event,
    ...exceptions.map(({ overrides }) => overrides ?? {}),
  ]);
  const texts = new Set(values.flatMap((each) => TEXT_FIELDS.map((field) => each[field] ?? '')));
  const spelt = new Map(
    [...texts].filter((text) => !isFingerprint(text)).map((text) => [fingerprint(text), text]),
  );
  return (parts) =>
    mapValues(parts, (short) => {
      const full = { ...short };
      for (const field of TEXT_FIELDS)
        if (spelt.has(short[field])) full[field] = spelt.get(short[field]);
      return full;
    });
}

export const isSameJson = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** Whether two lists of parts have the same dates, texts, tags and reminders. */
export const saySame = (...versions) =>
  isSameJson(
    ...versions.map((parts) =>
      remember(parts)
        .map(({ uid: _, timeZone, ...part }) => JSON.stringify([part, part.allDay || timeZone]))
        .sort(),
    ),
  );

import { groupBy } from '../../utils/groupBy';
import { readEventRows } from '../db/eventRows';
import { findMeetingIds, meetingIdOf } from '../db/events';
import { importedMeetingTable } from '../db/importedMeetings';
import { tagTable } from '../db/tags';
import { toParts } from '../events/parts';
import { isRandomUid } from './format';
import { fingerprint, hashOf, mapValues, recall, sequenceOf } from './memory';
import { allDaysOf } from './read/dates';
import { findRenumbered, wasRenumbered } from './renumbering';

/** The stored parts of each of these meetings. As in a file's parts, `tagIds` holds the tags' names. */
export async function readStored(db, meetingIds) {
  const rows = await readEventRows(db, meetingIds);
  const names = new Map((await tagTable.list(db)).map(({ id, name }) => [id, name]));
  const withNames = (values) =>
    values.tagIds?.length
      ? { ...values, tagIds: values.tagIds.flatMap((id) => names.get(id) ?? []) }
      : values;
  return groupBy(mapValues(toParts(rows), withNames), ({ event }) => meetingIdOf(event));
}

const eventsOf = ({ stored, memory }) =>
  [...recall(memory?.parts ?? []), ...stored].map(({ event }) => event);

function sharesTitle(meeting) {
  const titles = new Set(eventsOf(meeting).map(({ title }) => fingerprint(title)));
  return meeting.arrivals.some(({ title }) => titles.has(fingerprint(title)));
}

function sharesDate(meeting) {
  const days = new Set(eventsOf(meeting).flatMap(allDaysOf));
  if (days.size === 0) return false;
  return meeting.arrivals.some(({ parts }) =>
    parts.some(({ event }) => allDaysOf(event).some((day) => days.has(day))),
  );
}

const wasEdited = ({ event }) => event.updatedAt > event.createdAt;

// Whether the file itself says that it has another version of this meeting, however unlike.
function isAnotherVersion(meeting) {
  const whole = meeting.arrivals.find(({ dayIn, parts }) => !dayIn && parts.length > 0);
  if (!whole || whole.calendar.isOwnExport || eventsOf(meeting).length === 0) return true;
  // A later part of a series has other dates, and may have another title.
  if (whole.uid !== meeting.id) return true;
  // With nothing remembered, the other title and dates may be the user's own.
  if (!meeting.memory && isRandomUid(meeting.name) && meeting.stored.some(wasEdited)) return true;
  const remembered = sequenceOf(meeting.memory);
  return whole.sequence > remembered || (whole.sequence < remembered && whole.calendar.isMessage);
}

// Some timetables number their events from 0 each term, so one UID can stand for several meetings.
function chooseMeeting(latestFirst) {
  const titled = latestFirst.filter(sharesTitle);
  if (titled.length > 1) return titled.find(sharesDate) ?? titled[0];
  return (
    titled[0] ?? latestFirst.find(sharesDate) ?? latestFirst.slice(0, 1).find(isAnotherVersion)
  );
}

// In the app and its exports, each of those meetings has a name of its own.
function renamed(arrivals, name, id) {
  if (id === name) return arrivals;
  const rename = (uid) => (uid.startsWith(name) ? id + uid.slice(name.length) : uid);
  return arrivals.map((arrival) => ({
    ...arrival,
    uid: rename(arrival.uid),
    meetingId: id,
    parts: arrival.parts.map((part) => ({
      ...part,
      event: { ...part.event, uid: rename(part.event.uid) },
    })),
  }));
}

// Where a file leaves the zone to the device, a meeting keeps the one that it came in.
function inKnownZone(arrivals, stored, memory) {
  if (stored.length === 0) return arrivals;
  const { timeZone } = memory?.parts?.[0] ?? stored[0].event;
  return arrivals.map((arrival) => {
    const isElsewhere = arrival.parts.length > 0 && arrival.parts[0].event.timeZone !== timeZone;
    return (isElsewhere && arrival.readIn(timeZone).get(arrival.uid)) || arrival;
  });
}

const idOf = ({ meetingId }) => meetingId;

/**
 * Sorts a batch's arrivals into meetings: `{ id, name, arrivals, sources, stored, memory, isOwnExport,
 * reusesUid }`. A new one takes the file's name for it as its id, so that it is found again whichever of
 * its parts are left.
 */
export async function findMeetings(db, { arrivals, isWholeFile }) {
  const known = await findMeetingIds(
    db,
    arrivals.flatMap(({ uid, meetingId }) => [uid, meetingId]),
  );
  const byName = groupBy(
    arrivals,
    ({ uid, meetingId }) => known.get(meetingId) ?? known.get(uid) ?? meetingId,
  );
  const rows = (await importedMeetingTable.listIn(db, 'uid', [...byName.keys()])).filter(
    ({ uid, isOwnExport }) => isOwnExport === byName.get(uid)[0].calendar.isOwnExport,
  );
  const memories = groupBy(rows, ({ uid }) => uid);
  // A later batch could claim a meeting that an earlier one has already stored over.
  const renumbered = isWholeFile ? await findRenumbered(db, byName, rows) : new Map();
  const claimed = new Set([...renumbered.values()].map(idOf));
  const moved = new Set(rows.filter(wasRenumbered).map(idOf));
  const stored = await readStored(db, [
    ...new Set([...known.values(), ...rows.map(idOf), ...claimed]),
  ]);

  return [...byName].map(([name, own]) => {
    const { isOwnExport } = own[0].calendar;
    const sources = [...new Set(own.flatMap((arrival) => arrival.sources))];
    const remembered = renumbered.has(name) ? [renumbered.get(name)] : (memories.get(name) ?? []);
    function meetingAt(id) {
      const [parts, memory] = [stored.get(id) ?? [], remembered.find((row) => idOf(row) === id)];
      const said = renamed(inKnownZone(own, parts, memory), name, id);
      return { id, name, isOwnExport, sources, arrivals: said, stored: parts, memory };
    }
    if (renumbered.has(name)) return meetingAt(idOf(remembered[0]));
    // A meeting that goes by another name now is none of this one's.
    const ids = new Set([...(moved.has(name) ? [] : [name]), ...remembered.map(idOf)]);
    const candidates = [...ids].filter((id) => !claimed.has(id)).map(meetingAt);
    const chosen = chooseMeeting(candidates.reverse());
    if (chosen) return chosen;
    const { title, parts } = own.find((arrival) => arrival.parts.length > 0) ?? own[0];
    const id = `${name}/${hashOf(title + parts[0]?.event.start)}`;
    return { ...meetingAt(id), reusesUid: parts.length > 0 };
  });
}

import { groupBy } from '../../utils/groupBy';
import { readEventRows } from '../db/eventRows';
import { findMeetingIds, meetingIdOf } from '../db/events';
import { importedMeetingTable } from '../db/importedMeetings';
import { tagTable } from '../db/tags';
import { toParts } from '../events/parts';
import { fingerprint, hashOf, mapValues, recall, sequencesOf } from './memory';
import { allDaysOf } from './read/dates';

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

function likeness(meeting, arrivals) {
  const known = eventsOf(meeting);
  const titles = new Set(known.map(({ title }) => fingerprint(title)));
  const hasTitle = () => arrivals.some(({ title }) => titles.has(fingerprint(title)));
  function hasDate() {
    const days = new Set(known.flatMap(allDaysOf));
    return arrivals.some(({ parts }) =>
      parts.some(({ event }) => allDaysOf(event).some((day) => days.has(day))),
    );
  }
  return { meeting, hasTitle, hasDate };
}

// Letters and digits mix like this in a UID that was drawn at random, and in none that was counted.
const isRandomName = (name) => name.match(/\d[a-z]/gi)?.length >= 3;

const wasEdited = ({ event }) => event.updatedAt > event.createdAt;

// Whether the file itself says that it has another version of this meeting, however unlike.
function isAnotherVersion(meeting, arrivals) {
  const whole = arrivals.find(({ dayIn, parts }) => !dayIn && parts.length > 0);
  if (!whole || whole.calendar.isOwnExport || eventsOf(meeting).length === 0) return true;
  // A later part of a series has other dates, and may have another title.
  if (whole.uid !== meeting.name) return true;
  // With nothing remembered, the other title and dates may be the user's own.
  if (!meeting.memory && isRandomName(meeting.name) && meeting.stored.some(wasEdited)) return true;
  const remembered = sequencesOf(meeting.memory).get(meeting.id) ?? 0;
  return whole.sequence > remembered || (whole.sequence < remembered && whole.calendar.isMessage);
}

// Some timetables number their events from 0 each term, so one UID can stand for several meetings.
function chooseMeeting(candidates, arrivals) {
  const likes = candidates.map((each) => likeness(each, arrivals)).reverse();
  const titled = likes.filter(({ hasTitle }) => hasTitle());
  const pool = titled.length > 0 ? titled : likes;
  const alike = (titled.length !== 1 && pool.find(({ hasDate }) => hasDate())) || titled[0];
  return alike?.meeting ?? (isAnotherVersion(candidates.at(-1), arrivals) && candidates.at(-1));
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

/**
 * Sorts arrivals into meetings: `{ id, name, arrivals, sources, stored, memory, isOwnExport, reusesUid }`. A new one
 * takes the file's name for it as its id, so that it is found again whichever of its parts are left.
 */
export async function findMeetings(db, arrivals) {
  const known = await findMeetingIds(
    db,
    arrivals.flatMap(({ uid, meetingId }) => [uid, meetingId]),
  );
  const byName = groupBy(
    arrivals,
    ({ uid, meetingId }) => known.get(meetingId) ?? known.get(uid) ?? meetingId,
  );
  const names = [...byName.keys()];
  const rows = await importedMeetingTable.listIn(db, 'uid', names);
  const [memories, ids] = [groupBy(rows, ({ uid }) => uid), rows.map(({ meetingId }) => meetingId)];
  const stored = await readStored(db, [...new Set([...known.values(), ...ids])]);

  return [...byName].map(([name, own]) => {
    const { isOwnExport } = own[0].calendar;
    const remembered = (memories.get(name) ?? []).filter((row) => row.isOwnExport === isOwnExport);
    const sources = [...new Set(own.flatMap((arrival) => arrival.sources))];
    function meetingAt(id) {
      const parts = stored.get(id) ?? [];
      const memory = remembered.find(({ meetingId }) => meetingId === id);
      const said = renamed(inKnownZone(own, parts, memory), name, id);
      return { id, name, isOwnExport, sources, arrivals: said, stored: parts, memory };
    }
    const candidates = [...new Set([name, ...remembered.map(({ meetingId }) => meetingId)])].map(
      meetingAt,
    );
    if (remembered.length === 0 && !stored.has(name)) return candidates[0];
    const chosen = chooseMeeting(candidates, own);
    const { title, parts } = own.find((arrival) => arrival.parts.length > 0) ?? own[0];
    return (
      chosen || { ...meetingAt(`${name}/${hashOf(title + parts[0].event.start)}`), reusesUid: true }
    );
  });
}

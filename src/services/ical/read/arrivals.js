import { groupBy } from '../../../utils/groupBy';
import { LeftOut } from '../format';
import { dayIn } from './dates';
import { lonePart, orLeaveOut, partsOf } from './meeting';
import { instantOf, timesOf } from './times';

// An arrival is what a file says under one name: `{ uid, meetingId, parts }`. If it is one date of
// a series that the file lacks, `dayIn(series)` gives that date's original day.

function toArrival(uid, meetingId, parts) {
  parts[0].event.uid = uid;
  return { uid, meetingId, parts };
}

function loneDates(edits) {
  const seen = new Set();
  function arrive({ uid: seriesUid, meetingId, original, zones, content, reason }) {
    const uid = `${seriesUid}/${new Date(instantOf(original, 'UTC')).toISOString().slice(0, 16)}`;
    if (seen.has(uid)) throw new LeftOut('older');
    seen.add(uid);
    if (reason) return null;
    const parts = [lonePart(content.details, timesOf(content.period, content.zone))];
    return {
      ...toArrival(uid, meetingId || seriesUid, parts),
      dayIn: (series) => dayIn(series, original, zones),
    };
  }
  return edits.map((edit) => edit.original && orLeaveOut(edit, () => arrive(edit))).filter(Boolean);
}

const wholeEvent = (entry, uid, edits) =>
  entry.reason
    ? null
    : orLeaveOut(entry, () => toArrival(uid, entry.meetingId || uid, partsOf(entry, edits)));

const nameByContent = ({ uid, writtenStart, title }) => `${uid}/${writtenStart}/${title}`;

// With no UID, an event is known again by its start and title.
const unnamedEvents = (entries) =>
  entries.flatMap(
    (entry, index) => wholeEvent(entry, `${nameByContent(entry)}/${index}`, []) ?? [],
  );

/** The entries that have to be read together. */
export const groupEntries = (entries) => [
  ...groupBy(entries, (entry) => entry.uid || nameByContent(entry)).values(),
];

/** The arrivals of one group. Each entry that is left out gets its `reason`. */
export function arrivalsOf(entries) {
  const { uid, isEdit } = entries[0];
  if (!uid) return unnamedEvents(entries);
  if (entries.length === 1 && !isEdit) return [wholeEvent(entries[0], uid, [])].filter(Boolean);

  entries.sort((a, b) => b.sequence - a.sequence);
  const edits = entries.filter((entry) => entry.isEdit);
  const [latest, ...others] = entries.filter((entry) => !entry.isEdit);
  const series = latest && wholeEvent(latest, uid, edits);
  const arrivals = series ? [series] : loneDates(edits);
  // Some sites give one UID to all their events. Those are no versions of each other.
  const seen = new Set(latest && [nameByContent(latest)]);
  for (const entry of others) {
    const name = nameByContent(entry);
    if (entry.sequence < latest.sequence || seen.has(name)) entry.reason = 'older';
    seen.add(name);
    arrivals.push(wholeEvent(entry, name, []));
  }
  return arrivals.filter(Boolean);
}

import { groupBy } from '../../../utils/groupBy';
import { LeftOut, clockText, loneDateUid } from '../format';
import { unsplitUid } from '../googleParts';
import { dayIn } from './dates';
import { lonePart, orLeaveOut, partsOf } from './meeting';
import { instantOf, timesOf, wallIn } from './times';

// An arrival is what a file says under one name: `{ uid, meetingId, parts }`. If it is one date of
// a series that the file lacks, `dayIn(series)` gives that date's original day.

function toArrival(uid, meetingId, parts) {
  parts[0].event.uid = uid;
  return { uid, meetingId, parts };
}

function loneDates(edits) {
  const seen = new Set();
  function arrive({ uid: seriesUid, hasOwnUid, meetingId, original, zones, content, reason }) {
    const instant = instantOf(original, 'UTC');
    const wall = wallIn(original, original.zone ?? zones.own ?? 'UTC');
    const uid = hasOwnUid ? seriesUid : loneDateUid(seriesUid, clockText(wall));
    if (seen.has(instant) || seen.has(uid)) throw new LeftOut('older');
    seen.add(instant).add(uid);
    if (reason) return null;
    const parts = [lonePart(content.details, timesOf(content.period, content.zone))];
    return {
      ...toArrival(uid, meetingId || unsplitUid(seriesUid), parts),
      dayIn: (series) => dayIn(series, original, zones),
    };
  }
  return edits.map((edit) => edit.original && orLeaveOut(edit, () => arrive(edit))).filter(Boolean);
}

const wholeEvent = (entry, uid, edits) =>
  entry.reason
    ? null
    : orLeaveOut(entry, () =>
        toArrival(uid, entry.meetingId || unsplitUid(uid), partsOf(entry, edits)),
      );

const nameByContent = ({ uid, writtenStart, title }) => `${uid}/${writtenStart}/${title}`;

// With no UID, an event is known again by its start and title.
const unnamedEvents = (entries) =>
  entries.flatMap(
    (entry, index) => wholeEvent(entry, `${nameByContent(entry)}/${index}`, []) ?? [],
  );

// Of entries in the order of their SEQUENCE, those with the highest, and one for each start.
function latestOf(entries) {
  const starts = new Set();
  for (const entry of entries) {
    if (entry.sequence < entries[0].sequence || starts.has(entry.writtenStart))
      entry.reason = 'older';
    starts.add(entry.writtenStart);
  }
  return entries.filter(({ reason }) => reason !== 'older');
}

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
  const current = latestOf(entries.filter((entry) => !entry.isEdit));
  // Some sites give one UID to all their events. Those are no versions of each other.
  const [series, ...others] = current.map((entry, index) => {
    const ownsUid = index === 0 && (current.length === 1 || edits.length > 0);
    return ownsUid ? wholeEvent(entry, uid, edits) : wholeEvent(entry, nameByContent(entry), []);
  });
  return [...(series ? [series] : loneDates(edits)), ...others.filter(Boolean)];
}

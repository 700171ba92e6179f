import { groupBy } from '../../../utils/groupBy';
import { LeftOut, clockText, loneDateUid } from '../format';
import { unsplitUid } from '../googleParts';
import { namedDay } from './dates';
import { orLeaveOut } from './entry';
import { lonePart, partsOf } from './meeting';
import { instantOf, timesOf, wallIn } from './times';

// An arrival is what a file says under one name: `{ uid, meetingId, title, sequence, calendar, parts }`,
// with no parts if it is cancelled. `sources` are the zip's calendars that hold it.
// A date is `{ sequence, dayIn(series) }`, which gives its original day. A whole event lists its edited
// `dates`. An arrival for one date of a series that the file lacks is such a date itself.

const CANCELLATIONS = ['cancelled', 'noDates'];

const dateOf = ({ sequence, original, calendar }) => ({
  sequence,
  dayIn: (series) => namedDay(series, original, calendar.zones),
});

const toArrival = ({ meetingId, title, sequence, calendar }, uid, parts, meetingName = uid) => ({
  uid,
  meetingId: meetingId || unsplitUid(meetingName),
  title,
  sequence,
  calendar,
  sources: [calendar.source],
  parts,
});

function loneDates(edits) {
  const seen = new Set();
  function arrive(edit) {
    const { original, calendar, content, reason, reachesLater } = edit;
    const instant = instantOf(original, 'UTC');
    const wall = wallIn(original, original.zone ?? calendar.zones.own ?? 'UTC');
    const uid = edit.hasOwnUid ? edit.uid : loneDateUid(edit.uid, clockText(wall));
    if (seen.has(instant) || seen.has(uid)) throw new LeftOut('older');
    seen.add(instant).add(uid);
    if (reason && reason !== 'cancelled') return null;
    const parts = reason
      ? []
      : [lonePart(uid, content.details, timesOf(content.period, content.zone))];
    const unsaid = content?.unsaid ?? [];
    return { ...toArrival(edit, uid, parts, edit.uid), ...dateOf(edit), unsaid, reachesLater };
  }
  return edits.map((edit) => edit.original && orLeaveOut(edit, () => arrive(edit))).filter(Boolean);
}

// If the event itself cannot come, its edited dates come alone.
function wholeEvent(entry, uid, edits, countCopies) {
  const parts = !entry.reason && orLeaveOut(entry, () => countCopies(partsOf(entry, uid, edits)));
  if (!parts) {
    const isCancelled = CANCELLATIONS.includes(entry.reason);
    return [...(isCancelled ? [toArrival(entry, uid, [])] : []), ...loneDates(edits)];
  }
  const dates = edits.filter(({ original, sequence }) => original && sequence > entry.sequence);
  return [Object.assign(toArrival(entry, uid, parts), { dates: dates.map(dateOf) })];
}

const nameByContent = ({ uid, writtenStart, title }) => `${uid}/${writtenStart}/${title}`;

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
export function arrivalsOf(entries, countCopies = (parts) => parts) {
  const arrive = (entry, uid, edits = []) => wholeEvent(entry, uid, edits, countCopies);
  const { uid, isEdit } = entries[0];
  // With no UID, an event is known again by its start and title.
  if (!uid)
    return entries.flatMap((entry, index) => arrive(entry, `${nameByContent(entry)}/${index}`));
  if (entries.length === 1 && !isEdit) return arrive(entries[0], uid);

  entries.sort((a, b) => b.sequence - a.sequence);
  const edits = entries.filter((entry) => entry.isEdit);
  const current = latestOf(entries.filter((entry) => !entry.isEdit));
  if (current.length === 0) return loneDates(edits);
  // Some sites give one UID to all their events. Those are no versions of each other.
  const arrivals = current.flatMap((entry, index) => {
    const ownsUid = index === 0 && (current.length === 1 || edits.length > 0);
    return ownsUid ? arrive(entry, uid, edits) : arrive(entry, nameByContent(entry));
  });
  const sources = [...new Set(entries.map(({ calendar }) => calendar.source))];
  return current.length === 1 ? arrivals.map((arrival) => ({ ...arrival, sources })) : arrivals;
}

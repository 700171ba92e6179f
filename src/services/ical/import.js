import { groupBy } from '../../utils/groupBy';
import { nameKey } from '../../utils/text';
import { readClock, timestampNow } from '../clock';
import { read } from '../db/connection';
import { readEventRows } from '../db/eventRows';
import { eventTable, findMeetingIds, meetingIdOf } from '../db/events';
import { tagTable } from '../db/tags';
import { newId } from '../device/ids';
import { applyPlan } from '../events/applyPlan';
import { toParts, toRows } from '../events/parts';
import { holdsReminders } from '../reminders';
import { mergeMeeting } from './merge';
import { readCalendarFile } from './read';
import { spanOfParts } from './span';
import { inSteps, shareOf } from './steps';

const partsIn = (arrivals) => arrivals.flatMap(({ parts }) => parts);
const storedMeetings = (rows) => groupBy(toParts(rows), ({ event }) => meetingIdOf(event));

// Each arrival joins the stored meeting that knows it by any name. A new meeting keeps the file's
// name for it as its id, so that it is found again whichever of its parts are left.
async function sortIntoMeetings(db, arrivals) {
  const known = await findMeetingIds(
    db,
    arrivals.flatMap(({ uid, meetingId }) => [uid, meetingId]),
  );
  return groupBy(
    arrivals,
    ({ uid, meetingId }) => known.get(meetingId) ?? known.get(uid) ?? meetingId,
  );
}

function wantsReminder(part, { today, zone }) {
  if (part.event.reminderOffsets.length > 0) return false;
  const { lastDay } = spanOfParts([part], zone);
  return lastDay === null || lastDay >= today;
}

const countDated = (parts) => parts.flatMap(({ links }) => links).filter(({ day }) => day).length;

// An import deletes no event, so the user must hear of a cancelled one that is here already.
async function markCancelledHere(db, leftOut) {
  const isCancelledWhole = ({ reason, isEdit }) => reason === 'cancelled' && !isEdit;
  const known = await findMeetingIds(
    db,
    leftOut.filter(isCancelledWhole).map(({ uid }) => uid),
  );
  return leftOut.map((entry) =>
    isCancelledWhole(entry) && known.has(entry.uid)
      ? { ...entry, reason: 'cancelledButHere' }
      : entry,
  );
}

const byReason = (notices) =>
  [...groupBy(notices, ({ reason }) => reason)].map(([reason, group]) => ({
    reason,
    titles: group.map(({ title }) => title),
  }));

/**
 * Reads a picked file and changes nothing. Resolves to its `arrivals`, the `count` of events and
 * their `span`, how many are `updates`, how many new upcoming ones are `unreminded`, how many notes
 * would be `undated`, and what is `leftOut` or `changed`, each a list of `{ reason, titles }`.
 */
export async function previewImport(file, onProgress) {
  const clock = readClock();
  const calendar = await readCalendarFile(file, clock, shareOf(onProgress, 0, 0.9));
  const meetings = await read((db) => sortIntoMeetings(db, calendar.arrivals));
  const stored = storedMeetings(await read((db) => readEventRows(db, [...meetings.keys()])));
  const counts = { count: meetings.size, updates: stored.size, unreminded: 0, undated: 0 };
  await inSteps([...meetings], shareOf(onProgress, 0.9, 1), ([meetingId, arrivals]) => {
    const old = stored.get(meetingId);
    if (!old)
      counts.unreminded += Number(partsIn(arrivals).some((part) => wantsReminder(part, clock)));
    else if (countDated(old) > 0) {
      counts.undated += countDated(old) - countDated(mergeMeeting(meetingId, old, arrivals));
    }
  });
  return {
    ...counts,
    arrivals: calendar.arrivals,
    span: spanOfParts(partsIn(calendar.arrivals), clock.zone),
    leftOut: byReason(await read((db) => markCancelledHere(db, calendar.leftOut))),
    changed: byReason(calendar.changed),
  };
}

// Gives a part's tags their ids in place of their names, and adds the new ones to `tags`.
function tagger(tags) {
  const ids = new Map(tags.map(({ id, name }) => [nameKey(name), id]));
  function idOf(written) {
    const name = written.replaceAll('\0', '');
    if (!ids.has(nameKey(name))) {
      tags.push({ id: newId(), name });
      ids.set(nameKey(name), tags.at(-1).id);
    }
    return ids.get(nameKey(name));
  }
  const withIds = (fields) =>
    fields?.tagIds?.length ? { ...fields, tagIds: [...new Set(fields.tagIds.map(idOf))] } : fields;
  return ({ event, exceptions, links }) => ({
    event: withIds(event),
    exceptions: exceptions.map((each) => ({ ...each, overrides: withIds(each.overrides) })),
    links,
  });
}

const isSameRow = (a, b) =>
  eventTable.fields.every((field) => JSON.stringify(a[field]) === JSON.stringify(b[field]));

async function planImport(rows, meetings, { categoryId, reminder = null }, onProgress) {
  const [clock, now] = [readClock(), timestampNow()];
  const stored = storedMeetings(rows);
  const storedEvents = new Map(rows.events.map((event) => [event.id, event]));
  const tags = [...rows.tags];
  const withTags = tagger(tags);
  const planned = [];

  await inSteps([...meetings], onProgress, ([meetingId, named]) => {
    const arrivals = named.map((arrival) => ({ ...arrival, parts: arrival.parts.map(withTags) }));
    const old = stored.get(meetingId);
    const parts = old ? mergeMeeting(meetingId, old, arrivals) : partsIn(arrivals);
    for (const part of parts) {
      const event = { createdAt: now, ...part.event, id: part.event.id ?? newId() };
      if (parts.length > 1 || event.id !== meetingId) event.meetingId = meetingId;
      if (categoryId) event.categoryId = categoryId;
      if (!old && reminder !== null && wantsReminder(part, clock))
        event.reminderOffsets = [reminder];
      const before = storedEvents.get(event.id);
      if (!before || !isSameRow(before, event)) event.updatedAt = now;
      const exceptions = part.exceptions.map((each) => ({ ...each, id: each.id ?? newId() }));
      planned.push({ event, exceptions, links: part.links });
    }
  });
  const next = { ...toRows(planned, rows), tags };
  return { rows: next, hasReminders: holdsReminders(next) };
}

/**
 * Stores a preview's events, and resolves as `applyPlan` does. Of the `choices`, `categoryId` goes to
 * all of them, and the offset `reminder` to the new upcoming ones that bring none.
 */
export function importCalendar({ arrivals }, choices, onProgress) {
  let meetings;
  return applyPlan({
    async readRows(db) {
      meetings ??= await sortIntoMeetings(db, arrivals);
      return { ...(await readEventRows(db, [...meetings.keys()])), tags: await tagTable.list(db) };
    },
    plan: (rows) => planImport(rows, meetings, choices, shareOf(onProgress, 0, 0.2)),
    onProgress: shareOf(onProgress, 0.2, 1),
  });
}

import { timestampNow } from '../clock';
import { write } from '../db/connection';
import { meetingIdOf } from '../db/events';
import { listDifferingRows, replaceRows } from '../db/rowChanges';
import { startReminding, updateReminders } from '../reminders';
import { changeRows } from '../undoable';
import { toParts, toRows } from './parts';

// Besides its own row, these say what an event is. A link is the note's.
const EVENT_CHILDREN = ['eventExceptions', 'eventTags', 'reminders'];

// A calendar file's SEQUENCE counts the seconds of `updatedAt`, and must rise with every change.
const LEAST_STEP_MS = 1000;

/** The planned rows, with timestamps on each event that is new or changed. */
export function stampEvents(before, planned) {
  const changedIds = new Set([
    ...listDifferingRows('events', before, planned).map(({ id }) => id),
    ...EVENT_CHILDREN.flatMap((name) => listDifferingRows(name, before, planned)).map(
      ({ eventId }) => eventId,
    ),
  ]);
  // A part that has gone leaves no row to stamp, so another of its meeting takes that on.
  const plannedIds = new Set(planned.events.map(({ id }) => id));
  const shrunk = new Set(before.events.filter(({ id }) => !plannedIds.has(id)).map(meetingIdOf));
  for (const event of planned.events)
    if (shrunk.delete(meetingIdOf(event))) changedIds.add(event.id);
  const now = timestampNow();
  const stored = new Map(before.events.map(({ id, updatedAt }) => [id, Date.parse(updatedAt)]));
  function stamp(event) {
    const updated = Math.max(Date.parse(now), (stored.get(event.id) ?? 0) + LEAST_STEP_MS);
    return { createdAt: now, ...event, updatedAt: new Date(updated).toISOString() };
  }
  return {
    ...planned,
    events: planned.events.map((event) => (changedIds.has(event.id) ? stamp(event) : event)),
  };
}

const setAlarms = ({ hasReminders, eventId }) =>
  hasReminders ? startReminding(eventId) : updateReminders();

/**
 * Rebuilds the alarms after a `change`, and after its undo. One that brings reminders says `hasReminders`,
 * and names the `eventId` whose reminder of a minute ago should fire at once. No screen waits for the
 * alarms, so `alarmsSet` tells when they are set.
 */
export const withAlarms = (change) => ({
  ...change,
  alarmsSet: setAlarms(change),
  async undo() {
    await change.undo();
    return { alarmsSet: updateReminders() };
  },
});

/**
 * Stores a plan for events as `changeRows` does, and resolves as `withAlarms`. `plan(parts, db)` gives
 * the `parts` that they become, or none if nothing changes, and the rest of the result.
 */
export const applyPlan = (readRows, plan) =>
  changeRows({
    readRows,
    async plan(before, db) {
      const { parts, ...result } = await plan(toParts(before), db);
      return { ...result, rows: parts ? stampEvents(before, toRows(parts, before)) : before };
    },
  }).then(withAlarms);

/** As `applyPlan`, for the plan of a new event. It has no undo, and so need not read anything. */
export async function addPlan({ parts, ...result }) {
  const none = toRows([]);
  await write((db) => replaceRows(db, none, stampEvents(none, toRows(parts))));
  return { ...result, alarmsSet: setAlarms(result) };
}

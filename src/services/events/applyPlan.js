import { refreshReminders, startReminding } from '../reminders';
import { changeRows } from '../undoable';

/**
 * The one way in which events change: it stores a plan as `changeRows` does, and rebuilds the alarms
 * after that and after an undo. A plan that brings reminders says `hasReminders`, and names the
 * `eventId` whose reminder of a minute ago should fire at once. No screen waits for the alarms, so
 * `alarmsSet` tells when they are set.
 */
export async function applyPlan(options) {
  const change = await changeRows(options);
  return {
    ...change,
    alarmsSet: change.hasReminders ? startReminding(change.eventId) : refreshReminders(),
    async undo() {
      await change.undo();
      return { alarmsSet: refreshReminders() };
    },
  };
}

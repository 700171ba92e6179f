import { refreshReminders, startReminding } from '../reminders';
import { changeRows } from '../undoable';

// Alarms follow once the screens have asked for their data, and no screen waits for them.
const afterScreens = (task) => new Promise((resolve) => setTimeout(resolve)).then(task);

/**
 * The one way in which events change: it stores a plan as `changeRows` does, and rebuilds the alarms
 * after that and after an undo. A plan that brings reminders says `hasReminders`, and names the
 * `eventId` whose reminder of a minute ago should fire at once. `alarmsSet` resolves when they are.
 */
export async function applyPlan(options) {
  const change = await changeRows(options);
  return {
    ...change,
    alarmsSet: afterScreens(() =>
      change.hasReminders ? startReminding(change.eventId) : refreshReminders(),
    ),
    async undo() {
      await change.undo();
      return { alarmsSet: afterScreens(() => refreshReminders()) };
    },
  };
}

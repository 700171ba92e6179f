import { reminderScheduler } from '../device/reminderScheduler';

// Android's tray takes only so many notifications of an app. It drops the next one, and still
// reports it as delivered.

// Kept free for a delivery that runs no rebuild.
const SPARE_PLACES = 4;

/** How many notices the tray can be given at one time. */
export const trayRoom = () => reminderScheduler.trayCapacity - SPARE_PLACES;

/** The time from which the tray may have refused alerts. A press may just have freed one place. */
export const fullSince = (shown) =>
  shown.length + 1 >= reminderScheduler.trayCapacity
    ? Math.max(...shown.map(({ fireAt }) => fireAt))
    : Infinity;

/** Clears the oldest of `shown`, as far as `dueNow` and the next of `coming` need their places. */
export function makeRoomInTray(shown, dueNow, coming) {
  const nextAt = Math.min(...coming.map(({ fireAt }) => fireAt));
  const needed = dueNow.length + coming.filter(({ fireAt }) => fireAt === nextAt).length;
  const oldest = [...shown]
    .sort((a, b) => b.fireAt - a.fireAt)
    .slice(Math.max(0, trayRoom() - needed));
  return Promise.all(oldest.map(({ id }) => reminderScheduler.dismiss(id)));
}

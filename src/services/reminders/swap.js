import { reminderScheduler } from '../device/reminderScheduler';
import { keysOf } from './notices';

/**
 * Returns a function that gives a notice the id of the pending one for the same alarm. Setting it
 * then replaces that one in a single step, so the alarm is never absent and never there twice.
 */
export function inheritIdsFrom(pending) {
  const byKey = new Map(pending.flatMap((old) => keysOf(old).map((key) => [key, old])));
  const free = new Set(pending.filter((old) => !old.isLeaving));
  return (notice) => {
    const old = keysOf(notice)
      .map((key) => byKey.get(key))
      .find((each) => free.has(each));
    free.delete(old);
    return old ? { ...notice, id: old.id } : notice;
  };
}

const contentOf = ({ id, title, subtitle, body, fireAt, covers }) =>
  JSON.stringify([id, title, subtitle, body, fireAt, covers]);

/** The ids of the notices that the system holds just as they are. */
export function findUnchangedIds(notices, pending) {
  const held = new Set(pending.map(contentOf));
  return new Set(notices.filter((notice) => held.has(contentOf(notice))).map(({ id }) => id));
}

/**
 * Changes what the system holds, without ever passing its capacity. `unwanted` is what may go to
 * make room, in that order. `onCancelled` is told of each cancel.
 */
export function startSwap(pending, unwanted, onCancelled) {
  const heldIds = new Set(pending.map(({ id }) => id));
  const failedIds = new Set();
  const isHeld = ({ id }) => heldIds.has(id);

  async function cancel(notices) {
    const leaving = notices.filter(isHeld);
    if (leaving.length === 0) return;
    await reminderScheduler.cancel(leaving.map(({ id }) => id));
    leaving.forEach(({ id }) => heldIds.delete(id));
    onCancelled(leaving);
  }

  async function set(notices) {
    for (const left = [...notices]; left.length > 0;) {
      const hasRoom = isHeld(left[0]) || heldIds.size < reminderScheduler.capacity;
      if (!hasRoom) await cancel(unwanted.filter(isHeld).slice(0, 1));
      let room = Math.max(hasRoom ? 0 : 1, reminderScheduler.capacity - heldIds.size);
      const misfit = left.findIndex((notice) => !isHeld(notice) && (room -= 1) < 0);
      const batch = left.splice(0, misfit < 0 ? left.length : misfit);
      const result = await reminderScheduler.scheduleAll(batch);
      for (const { id } of batch) (result.failedIds.includes(id) ? failedIds : heldIds).add(id);
    }
  }

  return { set, cancel, isHeld, isSet: ({ id }) => heldIds.has(id) && !failedIds.has(id) };
}

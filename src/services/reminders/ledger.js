import { DAY_MS, MINUTE_MS } from '../../utils/days';
import { readDeviceState, writeDeviceState } from '../db/deviceState';
import { isSnooze, keysOf } from './notices';

// The ledger keeps an alert from coming twice. iOS reports no delivery to a closed app, so an alarm
// counts as given once it was set and the system holds it no more.

const SET = 'alarmLedger';
const HISTORY = 'alarmHistory';

// Longer than any difference between zones, so travel cannot repeat an all-day reminder. It counts
// in both directions: a clock that ran further ahead by mistake must not silence what it set off.
const MEMORY_MS = 3 * DAY_MS;

// Longer than an offer to undo.
const UNDO_MS = MINUTE_MS;

/**
 * `set` maps a key to its fire time, and `given` to the time when its alert was noticed.
 * `withdrawn` holds the notices just cancelled that an undo could not work out again from the events:
 * snoozes, and alarms whose time will have passed by then.
 */
export async function readLedger(db, { pending, delivered }, now) {
  const lastSet = Object.entries((await readDeviceState(db, SET)) ?? {});
  const history = (await readDeviceState(db, HISTORY)) ?? { given: {}, withdrawn: [] };
  const heldKeys = new Set(pending.flatMap(keysOf));
  const deliveredKeys = new Set(delivered.flatMap(keysOf));
  // A system that holds nothing may just have forgotten its list, as a browser does on a reload.
  const hasClockGoneBack = now < history.writtenAt && pending.length > 0;
  const gone = lastSet.filter(
    ([key, at]) => !heldKeys.has(key) && (at <= now || hasClockGoneBack || deliveredKeys.has(key)),
  );
  const noticedAt = Math.max(now, ...gone.map(([, at]) => at));
  const given = [
    ...gone.map(([key]) => [key, noticedAt]),
    ...delivered
      .flatMap((each) => (each.fireAt <= now ? keysOf(each) : []))
      .map((key) => [key, now]),
    ...Object.entries(history.given),
  ];
  return {
    set: new Map(lastSet.filter(([key]) => heldKeys.has(key))),
    given: new Map(given.filter(([, at]) => Math.abs(at - now) < MEMORY_MS)),
    withdrawn: history.withdrawn.filter(({ cancelledAt }) => Math.abs(cancelledAt - now) < UNDO_MS),
  };
}

export function noteSet(ledger, notices) {
  for (const notice of notices) keysOf(notice).forEach((key) => ledger.set.set(key, notice.fireAt));
}

export function noteGiven(ledger, notices, now) {
  for (const key of notices.flatMap(keysOf)) ledger.given.set(key, now);
}

export function noteCancelled(ledger, notices, now) {
  for (const key of notices.flatMap(keysOf)) ledger.set.delete(key);
  for (const { fireAt, covers } of notices) {
    if (fireAt < now + UNDO_MS || covers.some(isSnooze)) {
      ledger.withdrawn.push({ fireAt, covers, cancelledAt: now });
    }
  }
}

export async function writeLedger(db, { set, given, withdrawn }, now) {
  await writeDeviceState(db, SET, Object.fromEntries(set));
  await writeDeviceState(db, HISTORY, {
    given: Object.fromEntries(given),
    withdrawn,
    writtenAt: now,
  });
}

import { DAY_MS, MINUTE_MS } from '../../utils/days';
import { EARLIER_SET, LEDGER } from '../db/alarmRows';
import { writeDeviceState } from '../db/deviceState';
import { isSnooze, keysOf } from './notices';
import { fullSince } from './tray';

// The ledger keeps an alert from coming twice. iOS reports no delivery to a closed app, so an alarm
// counts as given once it was set and the system holds it no more.

// Longer than any difference between zones, so travel cannot repeat an all-day reminder. It counts
// in both directions: a clock that ran further ahead by mistake must not silence what it set off.
const MEMORY_MS = 3 * DAY_MS;

// Longer than an offer to undo.
const UNDO_MS = MINUTE_MS;

function parseStored(states) {
  const values = Object.fromEntries(states.map(({ id, value }) => [id, JSON.parse(value)]));
  return { given: {}, withdrawn: [], set: values[EARLIER_SET] ?? {}, ...values[LEDGER] };
}

const contentOf = ({ set, given, withdrawn }) =>
  JSON.stringify([[...set].sort(), [...given].sort(), withdrawn]);

/**
 * `set` maps a key to its fire time, and `given` to the time when its alert was noticed. `dropped`
 * maps the keys that the system let go without an alert to their fire times.
 * `withdrawn` holds the notices just cancelled that an undo could not work out again from the events:
 * snoozes, and alarms whose time will have passed by then.
 */
export function openLedger(states, { pending, shown, reported }, now) {
  const stored = parseStored(states);
  const [lastSet, lastGiven] = [stored.set, stored.given].map(Object.entries);
  const delivered = [...reported, ...shown];
  const [heldKeys, shownKeys, deliveredKeys] = [pending, shown, delivered].map(
    (notices) => new Set(notices.flatMap(keysOf)),
  );
  // A system that holds nothing may just have forgotten its list, as a browser does on a reload.
  const hasClockGoneBack = now < stored.writtenAt && pending.length > 0;
  const gone = lastSet.filter(
    ([key, at]) => !heldKeys.has(key) && (at <= now || hasClockGoneBack || deliveredKeys.has(key)),
  );
  const silentSince = pending.some(({ isUnreadable }) => isUnreadable) ? 0 : fullSince(shown);
  const dropped = new Map(gone.filter(([key, at]) => at >= silentSince && !shownKeys.has(key)));
  const noticedAt = Math.max(now, ...gone.map(([, at]) => at));
  const noticed = [
    ...gone.map(([key]) => [key, noticedAt]),
    ...delivered
      .flatMap((each) => (each.fireAt <= now ? keysOf(each) : []))
      .map((key) => [key, now]),
  ];
  const given = [...noticed.filter(([key]) => !dropped.has(key)), ...lastGiven];
  return {
    set: new Map(lastSet.filter(([key]) => heldKeys.has(key))),
    given: new Map(given.filter(([, at]) => Math.abs(at - now) < MEMORY_MS)),
    dropped,
    withdrawn: stored.withdrawn.filter(({ cancelledAt }) => Math.abs(cancelledAt - now) < UNDO_MS),
    asStored: contentOf({ ...stored, set: lastSet, given: lastGiven }),
  };
}

export const hasChanged = (ledger) => contentOf(ledger) !== ledger.asStored;

export function noteSet(ledger, notices) {
  for (const notice of notices) keysOf(notice).forEach((key) => ledger.set.set(key, notice.fireAt));
}

export function noteGiven(ledger, notices, now) {
  for (const key of notices.flatMap(keysOf)) ledger.given.set(key, now);
}

export function noteCancelled(ledger, notices, now) {
  for (const key of notices.flatMap(keysOf)) ledger.set.delete(key);
  for (const { fireAt, covers } of notices) {
    const isOwed = covers.some(({ key }) => !ledger.given.has(key));
    if (isOwed && (fireAt < now + UNDO_MS || covers.some(isSnooze))) {
      ledger.withdrawn.push({ fireAt, covers, cancelledAt: now });
    }
  }
}

export const writeLedger = (db, { set, given, withdrawn }, now) =>
  writeDeviceState(db, LEDGER, {
    set: Object.fromEntries(set),
    given: Object.fromEntries(given),
    withdrawn,
    writtenAt: now,
  });

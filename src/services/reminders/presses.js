import { MINUTE_MS } from '../../utils/days';
import { readClock } from '../clock';
import { read, write } from '../db/connection';
import { readDeviceState, writeDeviceState } from '../db/deviceState';
import { snoozeTable } from '../db/snoozes';
import { reminderScheduler } from '../device/reminderScheduler';
import { targetOf } from '../occurrences/find';
import { keysOf, snoozeFailedNotice } from './notices';
import { refreshReminders } from './refresh';
import { readNamedOccurrence, snoozeKey } from './source';
import { reminderState } from './state';

const SNOOZE_MS = 10 * MINUTE_MS;
const HANDLED_PRESSES = 'handledPresses';
const REMEMBERED_PRESSES = 50;

// A press must work on a full disk too, so a read or write that fails is only logged.
const logFailure = (error) => console.error('A notification press could not be recorded', error);

// The system can report one press twice: as an event, and again as the notification that launched
// the app, then sometimes with no action.
async function claimPress(db, id, action) {
  const handled = (await readDeviceState(db, HANDLED_PRESSES)) ?? [];
  if (handled.some((press) => press.id === id && (!action || press.action === action)))
    return false;
  const presses = [{ id, action: action ?? 'open' }, ...handled].slice(0, REMEMBERED_PRESSES);
  await writeDeviceState(db, HANDLED_PRESSES, presses);
  return true;
}

async function snooze(id, covered, target) {
  const fireAt = Date.now() + SNOOZE_MS;
  const key = snoozeKey(id);
  if (target)
    await write((db) => snoozeTable.put(db, [{ id, ...target, fireAt }])).catch(logFailure);
  await refreshReminders({ snooze: { fireAt, covers: [{ ...covered, key, offset: null }] } });
  const pending = await reminderScheduler.listPending().catch(() => []);
  if (pending.flatMap(keysOf).includes(key)) reminderState.setState({ snoozedUntil: fireAt });
  else await reminderScheduler.showAll([snoozeFailedNotice(covered, Date.now())]);
}

async function handlePress({ id, covers: [covered] }, action) {
  if ((await write((db) => claimPress(db, id, action)).catch(logFailure)) === false) return;
  const occurrence = await read((db) => readNamedOccurrence(db, covered, readClock())).catch(
    logFailure,
  );
  const target = occurrence && targetOf(occurrence);
  if (action === 'snooze') await snooze(id, covered, target);
  else {
    const { eventId, day } = target ?? covered;
    reminderState.setState({ pressed: { action: action ?? 'open', eventId, day } });
  }
  await reminderScheduler.dismiss(id);
}

/** Called once as the bundle loads, because Android runs it with no screen after a delivery. */
export const listenToReminders = () =>
  reminderScheduler.listen({
    onDelivered: (notice) => refreshReminders({ delivered: notice }),
    onPress: (notice, action) => handlePress(notice, action).catch(console.error),
  });

export async function followLaunchPress() {
  const press = await reminderScheduler.getLaunchPress();
  if (press) await handlePress(press.notice, press.action);
}

import { MINUTE_MS } from '../../utils/days';
import { readClock } from '../clock';
import { read, write } from '../db/connection';
import { readDeviceState, writeDeviceState } from '../db/deviceState';
import { dueActionChanges } from '../db/openActions';
import { snoozeTable } from '../db/snoozes';
import { reminderScheduler } from '../device/reminderScheduler';
import { targetOf } from '../occurrences/find';
import { readNamedDate, readSnoozedDate } from './namedDate';
import { isForActions, keysOf, snoozeFailedNotice } from './notices';
import { startReminding, updateReminders } from './refresh';
import { snoozeKey } from './source';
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

// Null if the date is gone. One that cannot be read is taken to be as the notification names it.
const findTarget = (readDate, covered) =>
  read((db) => readDate(db, covered, readClock())).then(
    (occurrence) => occurrence && targetOf(occurrence),
    (error) => logFailure(error) ?? covered,
  );

async function snooze(id, covered) {
  const target = await findTarget(readSnoozedDate, covered);
  if (!target) return;
  const fireAt = Date.now() + SNOOZE_MS;
  const key = snoozeKey(id);
  // The row outlives a stop. Once the system has answered, its list is the record.
  await write((db) => snoozeTable.put(db, [{ ...target, id, fireAt }])).catch(logFailure);
  await updateReminders({ snooze: { fireAt, covers: [{ ...covered, key, offset: null }] } });
  const pending = await reminderScheduler.listPending().catch(() => []);
  if (pending.flatMap(keysOf).includes(key)) reminderState.setState({ snoozedUntil: fireAt });
  else await reminderScheduler.showAll([snoozeFailedNotice(covered, Date.now())]);
  await write((db) => snoozeTable.remove(db, id)).catch(logFailure);
}

async function handlePress({ id, covers: [covered] }, action) {
  if ((await write((db) => claimPress(db, id, action)).catch(logFailure)) === false) return;
  if (action === 'snooze') await snooze(id, covered);
  else if (isForActions(covered)) reminderState.setState({ pressed: { action: 'actions' } });
  else {
    const { eventId, day } = (await findTarget(readNamedDate, covered)) ?? covered;
    reminderState.setState({ pressed: { action: action ?? 'open', eventId, day } });
  }
  await reminderScheduler.dismiss(id);
}

/** Called once as the bundle loads, because Android runs it with no screen after a delivery. */
export function listenToReminders() {
  dueActionChanges.subscribe(({ hasDue }) => (hasDue ? startReminding() : updateReminders()));
  reminderScheduler.listen({
    onDelivered: (notice) => updateReminders({ delivered: notice }),
    onPress: (notice, action) => handlePress(notice, action).catch(console.error),
  });
}

export async function followLaunchPress() {
  const press = await reminderScheduler.getLaunchPress();
  if (press) await handlePress(press.notice, press.action);
}

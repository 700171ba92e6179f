import { createQueue } from '../../utils/createQueue';
import { MINUTE_MS } from '../../utils/days';
import { write } from '../db/connection';
import { readDeviceState, writeDeviceState } from '../db/deviceState';
import { eventTable } from '../db/events';
import { snoozeTable } from '../db/snoozes';
import { reminderScheduler } from '../device/reminderScheduler';
import { askForPermission, readPermission } from './permission';
import { rebuildAlarms } from './rebuild';
import { reminderState } from './state';

const SNOOZE_MS = 10 * MINUTE_MS;
const HANDLED_PRESSES = 'handledPresses';
const REMEMBERED_PRESSES = 50;

const enqueue = createQueue();
let waiting = null;

/**
 * Rebuilds the alarm list. One rebuild runs at a time, and calls that arrive meanwhile share the
 * next. It never rejects: a failure is logged, shown in Settings, and retried on the next open.
 */
export function refreshReminders({ save, deliveredId, isUnattended } = {}) {
  if (!waiting) {
    const request = { saves: [], deliveredIds: new Set() };
    request.done = enqueue(async () => {
      waiting = null;
      try {
        const outcome = await rebuildAlarms(request);
        reminderState.setState({ ...outcome, permission: await readPermission() });
      } catch (error) {
        console.error('Reminders could not be rebuilt', error);
        reminderState.setState({ hasFailed: true });
      }
    });
    waiting = request;
  }
  if (save) waiting.saves.push(save);
  if (deliveredId) waiting.deliveredIds.add(deliveredId);
  waiting.isUnattended ||= isUnattended;
  return waiting.done;
}

/** After a save or a restore that brought reminders: asks for permission the first time. */
export async function startReminding(eventId) {
  const save = eventId && { eventId, savedAt: Date.now() };
  try {
    if ((await readPermission()) === 'unasked') {
      // The question may stay open for long, and the list must not wait for it.
      refreshReminders();
      await askForPermission();
    }
  } catch (error) {
    console.error('Notification permission could not be requested', error);
  }
  await refreshReminders({ save });
}

/** Asks if it never has, and otherwise opens the system page where reminders are turned on. */
export async function enableReminders() {
  if ((await readPermission()) === 'unasked') await askForPermission();
  else await reminderScheduler.openSettings();
  await refreshReminders();
}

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

async function handlePress({ id, targets: [{ eventId, day }] }, action) {
  const isNew = await write(async (db) => {
    if (!(await claimPress(db, id, action))) return false;
    if (action === 'snooze' && (await eventTable.get(db, eventId))) {
      await snoozeTable.put(db, [{ id, eventId, day, fireAt: Date.now() + SNOOZE_MS }]);
    }
    return true;
  }).catch((error) => {
    // A full disk must not keep a tap from opening its event.
    console.error('A notification press could not be recorded', error);
    return action !== 'snooze';
  });
  if (!isNew) return;
  if (action === 'snooze') await refreshReminders({ isUnattended: true });
  else reminderState.setState({ pressed: { action: action ?? 'open', eventId, day } });
  await reminderScheduler.dismiss(id);
}

/** Called once as the bundle loads, because Android runs it with no screen after a delivery. */
export const listenToReminders = () =>
  reminderScheduler.listen({
    onDelivered: (id) => refreshReminders({ deliveredId: id, isUnattended: true }),
    onPress: handlePress,
  });

export async function followLaunchPress() {
  const press = await reminderScheduler.getLaunchPress();
  if (press) await handlePress(press.notice, press.action);
}

/** After a restore, whose old alarms are all wrong. It never rejects. */
export async function restartReminders({ hasReminders }) {
  await enqueue(() => reminderScheduler.cancelAll()).catch((error) =>
    console.error('The old reminders could not be cancelled', error),
  );
  await (hasReminders ? startReminding() : refreshReminders());
}

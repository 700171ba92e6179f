import { createQueue } from '../../utils/createQueue';
import { reminderScheduler } from '../device/reminderScheduler';
import { askForPermission, isAllowed, readPermission } from './permission';
import { rebuildAlarms } from './rebuild';
import { reminderState } from './state';

const enqueue = createQueue();
let waiting = null;

async function tryRebuild(request) {
  try {
    // A failure may have left any alarm unarmed.
    const isThorough = request.isThorough || reminderState.getState().hasFailed;
    const outcome = await rebuildAlarms({ ...request, isThorough });
    const permission = await readPermission();
    // iOS refuses every alarm while notifications are off, and no second try would help.
    const hasFailed = outcome.hasFailed && isAllowed(permission);
    reminderState.setState({ ...outcome, permission, hasFailed });
  } catch (error) {
    console.error('Reminders could not be rebuilt', error);
    reminderState.setState({ hasFailed: true });
  }
}

/**
 * Rebuilds the alarm list after a change or a delivery. One rebuild runs at a time, and calls that
 * arrive meanwhile share the next. It never rejects: a failure is logged, shown in Settings, and
 * retried on the next open.
 */
export function updateReminders({ save, delivered, snooze, isThorough } = {}) {
  if (!waiting) {
    const request = { saves: [], reported: [], snoozed: [] };
    request.done = enqueue(async () => {
      waiting = null;
      await tryRebuild(request);
      // The next open may be days away, so a passing fault gets a second try now.
      if (reminderState.getState().hasFailed) await tryRebuild(request);
    });
    waiting = request;
  }
  if (save) waiting.saves.push(save);
  if (delivered) waiting.reported.push(delivered);
  if (snooze) waiting.snoozed.push(snooze);
  if (isThorough) waiting.isThorough = true;
  return waiting.done;
}

/** As `updateReminders`, for an opening of the app: it trusts nothing that the system holds. */
export const refreshReminders = () => updateReminders({ isThorough: true });

/** After a change that brought reminders: asks for permission the first time. */
export async function startReminding(eventId) {
  const save = eventId && { eventId, savedAt: Date.now() };
  try {
    if ((await readPermission()) === 'unasked') {
      // The question may stay open for long, and the list must not wait for it.
      updateReminders();
      await askForPermission();
    }
  } catch (error) {
    console.error('Notification permission could not be requested', error);
  }
  await updateReminders({ save });
}

/** After a restore, whose old alarms are all wrong. It never rejects. */
export async function restartReminders({ hasReminders }) {
  await enqueue(() => reminderScheduler.cancelAll()).catch((error) =>
    console.error('The old reminders could not be cancelled', error),
  );
  await (hasReminders ? startReminding() : updateReminders());
}

/** Asks if it never has, and otherwise opens the system page where reminders are turned on. */
export async function enableReminders() {
  if ((await readPermission()) === 'unasked') await askForPermission();
  else await reminderScheduler.openSettings();
  await refreshReminders();
}

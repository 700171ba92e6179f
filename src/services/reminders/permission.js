import { read, write } from '../db/connection';
import { readDeviceState, writeDeviceState } from '../db/deviceState';
import { reminderScheduler } from '../device/reminderScheduler';

const ASKED = 'askedForNotifications';

export const isAllowed = (permission) => ['granted', 'exact-alarms-off'].includes(permission);

/** Android says "denied" before it has asked, so the app remembers whether it did. */
export async function readPermission() {
  const status = await reminderScheduler.getPermissionStatus();
  return status === 'denied' && !(await read((db) => readDeviceState(db, ASKED)))
    ? 'unasked'
    : status;
}

export async function askForPermission() {
  await reminderScheduler.requestPermission();
  await write((db) => writeDeviceState(db, ASKED, true));
}

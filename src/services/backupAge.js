import { DAY_MS } from '../utils/days';
import { read, write } from './db/connection';
import { addDeviceState, readDeviceState, writeDeviceState } from './db/deviceState';

// `{ exportedAt, changedAt, putOffAt }`, each an instant or absent. `changedAt` is that of the first
// change that no backup holds.
const ID = 'backupAge';
const PATIENCE_MS = 30 * DAY_MS;

export const loadBackupAge = async () => (await read((db) => readDeviceState(db, ID))) ?? {};

/** All the data is in a backup that was made at this instant. */
export const recordBackup = (exportedAt) => write((db) => writeDeviceState(db, ID, { exportedAt }));

// One statement needs no transaction. If it fails, the next change records itself.
export const recordChange = () =>
  read((db) => addDeviceState(db, ID, { changedAt: Date.now() })).catch(() => {});

export const putOffBackup = () =>
  write(async (db) =>
    writeDeviceState(db, ID, { ...(await readDeviceState(db, ID)), putOffAt: Date.now() }),
  );

export const isBackupDue = ({ changedAt = Infinity, putOffAt = -Infinity }, now) =>
  now - Math.max(changedAt, putOffAt) >= PATIENCE_MS;

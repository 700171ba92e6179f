import { defineTable } from './table';

const stateTable = defineTable('device_state', { fields: ['id', 'value'] });

/** A fact about this install that stays out of backups, or null if it was never written. */
export const readDeviceState = async (db, id) =>
  JSON.parse((await stateTable.get(db, id))?.value ?? null);

export const writeDeviceState = (db, id, value) =>
  stateTable.put(db, [{ id, value: JSON.stringify(value) }]);

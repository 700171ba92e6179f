import { defineTable } from './table';

export const stateTable = defineTable('device_state', { fields: ['id', 'value'] });

/** A fact about this install that stays out of backups, or null if it was never written. */
export const readDeviceState = async (db, id) =>
  JSON.parse((await stateTable.get(db, id))?.value ?? null);

export const writeDeviceState = (db, id, value) =>
  stateTable.put(db, [{ id, value: JSON.stringify(value) }]);

/** Gives a fact that is an object those of the `fields` that it lacks. */
export const addDeviceState = (db, id, fields) =>
  db.run(
    `INSERT INTO device_state VALUES (?1, ?2)
     ON CONFLICT (id) DO UPDATE SET value = json_patch(?2, value) WHERE value <> json_patch(?2, value)`,
    [id, JSON.stringify(fields)],
  );

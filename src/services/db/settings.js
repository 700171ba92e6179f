import { defineTable } from './table';

export const settingsTable = defineTable('settings', {
  fields: ['weekStart', 'defaultReminder', 'schemaVersion'],
  derived: ['id'],
  derive: () => ({ id: 1 }),
});

export const readSettings = (db) => settingsTable.get(db, 1);

export const changeSettings = async (db, changes) =>
  settingsTable.put(db, [{ ...(await readSettings(db)), ...changes }]);

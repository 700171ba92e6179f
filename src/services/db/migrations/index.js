import { regionalWeekStart } from '../../device/region';
import { eventTable } from '../events';
import { exceptionTable } from '../exceptions';
import { noteTable } from '../notes';
import { CALENDAR_TABLES } from './001/calendar';
import { NOTE_TABLES } from './001/notes';
import { REMINDER_TABLES } from './001/reminders';
import { SETTINGS_TABLES } from './001/settings';
import { CALENDAR_CHANGES } from './002/calendar';
import { NOTE_CHANGES } from './002/notes';
import { SEARCH_TABLES } from './002/search';
import { ACTION_TABLES } from './003/actions';
import { IMPORT_MEMORY } from './003/imports';
import { SEARCH_COLUMNS } from './003/search';
import { VERSION_CHANGES } from './003/versions';

async function createTables(db) {
  await db.exec(SETTINGS_TABLES + CALENDAR_TABLES + REMINDER_TABLES + NOTE_TABLES);
  await db.run('INSERT INTO settings VALUES (1, ?, 15, 1)', [regionalWeekStart()]);
}

/** Migration N takes a database from version N - 1 to N. A released one never changes. */
const MIGRATIONS = [
  createTables,
  (db) => db.exec(CALENDAR_CHANGES + NOTE_CHANGES + SEARCH_TABLES),
  (db) => db.exec(SEARCH_COLUMNS + IMPORT_MEMORY + VERSION_CHANGES + ACTION_TABLES),
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Call it inside one transaction, with foreign keys off. */
export async function migrateFrom(db, version) {
  for (const migration of MIGRATIONS.slice(version)) await migration(db);
  // Derived columns come from today's code, so no migration has to know how to fill them.
  for (const table of [eventTable, exceptionTable, noteTable]) {
    await table.inBatches(db, (rows) => table.put(db, rows));
  }
  if (await db.first('PRAGMA foreign_key_check')) throw new Error('A reference leads nowhere');
  await db.exec(
    `UPDATE settings SET schema_version = ${SCHEMA_VERSION}; PRAGMA user_version = ${SCHEMA_VERSION}`,
  );
}

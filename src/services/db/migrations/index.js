import { regionalWeekStart } from '../../device/region';
import { CALENDAR_TABLES } from './001/calendar';
import { NOTE_TABLES } from './001/notes';
import { REMINDER_TABLES } from './001/reminders';
import { SETTINGS_TABLES } from './001/settings';

async function createTables(db) {
  await db.exec(SETTINGS_TABLES + CALENDAR_TABLES + REMINDER_TABLES + NOTE_TABLES);
  await db.run('INSERT INTO settings VALUES (1, ?, 15, 1)', [regionalWeekStart()]);
}

/** Migration N takes a database from version N - 1 to N. A released one never changes. */
export const MIGRATIONS = [createTables];

export const SCHEMA_VERSION = MIGRATIONS.length;

import { openDatabaseAsync } from 'expo-sqlite';
import { t } from '../../locales';
import { createQueue } from '../../utils/createQueue';
import { UserError } from '../../utils/UserError';
import { claimDatabase } from '../device/databaseLock';
import { SCHEMA_VERSION, migrateFrom } from './migrations';

const DATABASE_NAME = 'calendar-notes.db';

// Overlapping transactions on one connection corrupt each other, so all access takes turns.
const enqueue = createQueue();
let opened = null;

// SQLite's bindings cut text at NUL, which would lose every word after it.
const withoutNul = (params) =>
  params.map((value) => (typeof value === 'string' ? value.replaceAll('\0', '') : value));

const wrap = (connection) => ({
  all: (sql, params = []) => connection.getAllAsync(sql, withoutNul(params)),
  first: (sql, params = []) => connection.getFirstAsync(sql, withoutNul(params)),
  run: (sql, params = []) => connection.runAsync(sql, withoutNul(params)),
  exec: (sql) => connection.execAsync(sql),
  close: () => connection.closeAsync(),
});

async function transact(db, task, ending = 'COMMIT') {
  await db.exec('BEGIN IMMEDIATE');
  try {
    const result = await task(db);
    await db.exec(ending);
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one that matters.
    await db.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrate(db) {
  const { user_version: version } = await db.first('PRAGMA user_version');
  if (version > SCHEMA_VERSION) throw new UserError(t('common.storage.newer'));
  await db.exec('PRAGMA journal_mode = WAL; PRAGMA cache_size = -65536');
  if (version < SCHEMA_VERSION) {
    // With the keys on, rebuilding a table would empty its children. No transaction can switch them.
    await db.exec('PRAGMA foreign_keys = OFF');
    await transact(db, () => migrateFrom(db, version));
  }
  await db.exec('PRAGMA foreign_keys = ON');
}

async function connect() {
  if (opened) return opened;
  if (!(await claimDatabase())) throw new UserError(t('common.storage.otherTab'));
  const db = wrap(await openDatabaseAsync(DATABASE_NAME));
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  opened = db;
  return db;
}

/** Runs `task(db)` in its turn. A task must not call `read` or `write`: it would wait for itself. */
export const read = (task) => enqueue(async () => task(await connect()));

/** As `read`, inside one transaction. */
export const write = (task) => read((db) => transact(db, task));

/** As `write`, but keeps nothing: it tells whether the write would succeed. */
export const rehearse = (task) => read((db) => transact(db, task, 'ROLLBACK'));

/** The next `read` or `write` opens the database again. */
export const disconnect = () =>
  enqueue(async () => {
    const db = opened;
    opened = null;
    await db?.close();
  });

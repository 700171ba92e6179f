import { openDatabaseAsync } from 'expo-sqlite';
import { t } from '../../locales';
import { createQueue } from '../../utils/createQueue';
import { UserError } from '../../utils/UserError';
import { claimDatabase } from '../device/databaseLock';
import { deleteFolder } from '../device/files';
import { storageState } from '../storageState';
import { findGeneration, generation, markAsUsed } from './generation';
import { SCHEMA_VERSION, migrateFrom } from './migrations';
import { isSound } from './soundness';
import { wrapConnection } from './statements';

// Overlapping transactions on one connection corrupt each other, so all access takes turns.
const enqueue = createQueue();
let opened = null;
let current = generation(0);

/** The names of the open database's file and photo folders. */
export const currentGeneration = () => current;

async function transact(db, task) {
  await db.exec('BEGIN IMMEDIATE');
  try {
    const result = await task(db);
    await db.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one that matters.
    await db.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}

class DamageError extends UserError {}

function reportDamage(cause) {
  storageState.setState({ isDamaged: true });
  const detail = t('common.storage.damagedDetail');
  return new DamageError(t('common.storage.damaged'), { detail, cause });
}

// Damage can show as any kind of failure, so the file itself is asked.
async function explain(db, error) {
  if (error instanceof UserError) return error;
  return (await isSound(db).catch(() => true)) ? error : reportDamage(error);
}

async function migrate(db, wasUsed) {
  const { user_version: version } = await db.first('PRAGMA user_version');
  if (version > SCHEMA_VERSION) throw new UserError(t('common.storage.newer'));
  // SQLite takes an emptied or missing file for a new database.
  if (version === 0 && wasUsed) throw reportDamage();
  await db.exec('PRAGMA journal_mode = WAL; PRAGMA cache_size = -65536; PRAGMA foreign_keys = ON');
  if (version === SCHEMA_VERSION) return;
  storageState.setState({ isUpgrading: version > 0 });
  try {
    // With the keys on, rebuilding a table would empty its children. No transaction can switch them.
    await db.exec('PRAGMA foreign_keys = OFF');
    await transact(db, () => migrateFrom(db, version));
    await db.exec('PRAGMA foreign_keys = ON');
  } finally {
    storageState.setState({ isUpgrading: false });
  }
}

async function open(wasUsed) {
  const db = wrapConnection(await openDatabaseAsync(current.database));
  try {
    await migrate(db, wasUsed);
  } catch (error) {
    const explained = await explain(db, error);
    await db.close();
    throw explained;
  }
  opened = db;
  return db;
}

async function connect() {
  if (opened) return opened;
  const [isOurs, used] = await Promise.all([claimDatabase(), findGeneration()]);
  if (!isOurs) throw new UserError(t('common.storage.otherTab'));
  current = used ?? generation(0);
  const db = await open(used !== null);
  if (!used) await markAsUsed(current);
  return db;
}

async function close() {
  const db = opened;
  opened = null;
  await db?.close();
}

/** Runs `task(db)` in its turn. A task must not call `read` or `write`: it would wait for itself. */
export const read = (task) =>
  enqueue(async () => {
    const db = await connect();
    try {
      return await task(db);
    } catch (error) {
      throw await explain(db, error);
    }
  });

/** As `read`, inside one transaction. */
export const write = (task) => read((db) => transact(db, task));

/** The next `read` or `write` opens the database again. */
export const disconnect = () => enqueue(close);

export const isDatabaseSound = () =>
  read(isSound).catch((error) => {
    if (error instanceof DamageError) return false;
    throw error;
  });

/**
 * Leaves the database and its photos as they are, and opens a new one for `fill`. Until that has
 * succeeded, a failure or a kill brings the old one back, since some of it may still be readable.
 */
export async function setDatabaseAside(fill) {
  const next = generation(current.number + 1);
  try {
    await enqueue(async () => {
      await close();
      current = next;
      await open(false);
    });
    await fill?.();
    await markAsUsed(next);
  } catch (error) {
    await disconnect();
    current = generation(next.number - 1);
    await deleteFolder([next.photos]);
    throw error;
  }
}

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import { faults } from './faults';

// expo-sqlite's async API over real SQLite, on a real file.

let folder = null;
let connection = null;
let hold = null;
const prepared = new Set();

export const preparedCount = () => prepared.size;

function finalize(statement) {
  try {
    if (prepared.delete(statement)) statement.finalize();
  } catch {
    // It repeats the statement's last error.
  }
}

/** Statements that match wait, as slow ones would, until the returned function is called. */
export function holdStatements(pattern) {
  let release;
  hold = { pattern, released: new Promise((resolve) => (release = resolve)) };
  return () => {
    hold = null;
    release();
  };
}

export function keepDatabaseIn(chosen) {
  folder = chosen;
}

export function databasePath(name = 'calendar-notes.db') {
  folder ??= mkdtempSync(path.join(tmpdir(), 'calendar-notes-'));
  return path.join(folder, name);
}

/** As when the process dies: whatever was not committed is gone. */
export function dropConnection() {
  for (const statement of prepared) finalize(statement);
  if (connection?.isOpen) connection.close();
}

export function eraseDatabase() {
  dropConnection();
  if (folder) rmSync(folder, { recursive: true });
  folder = null;
}

export async function openDatabaseAsync(name) {
  dropConnection();
  const db = new Database(databasePath(name));
  connection = db;
  // This build has no shared memory, so WAL needs the exclusive lock. As on phones, foreign keys
  // start off.
  db.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA foreign_keys = OFF');
  let isRead = false;
  // Executing steps once, so a statement that gives rows runs until they are read.
  const unread = new Set();
  async function step(sql) {
    if (hold?.pattern.test(sql)) await hold.released;
    faults.step(`sql ${sql.trim().slice(0, 40)}`);
    if (sql === 'COMMIT' && [...unread].some((statement) => prepared.has(statement))) {
      throw new Error('SQL statements in progress');
    }
    // This reads the file, which opening does not.
    if (!isRead) db.exec('PRAGMA synchronous = OFF');
    isRead = true;
  }

  return {
    async prepareAsync(sql) {
      const statement = db.prepare(sql);
      prepared.add(statement);
      return {
        async executeAsync(params) {
          await step(sql);
          const rows = statement.all(params.map((value) => value ?? null));
          if (rows.length > 0) unread.add(statement);
          return {
            async getAllAsync() {
              unread.delete(statement);
              return rows;
            },
          };
        },
        finalizeAsync: async () => finalize(statement),
      };
    },
    execAsync: (sql) => step(sql).then(() => db.exec(sql)),
    closeAsync: async () => db.isOpen && dropConnection(),
  };
}

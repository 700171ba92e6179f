import { TABLES } from './tables';

const READ_BATCH = 2000;

/** Every row of the user's tables, under the names that a backup uses. */
export async function readSnapshot(db) {
  const data = {};
  for (const [name, table] of Object.entries(TABLES)) {
    data[name] = [];
    // In batches, so that the bridge to SQLite never holds a second copy of a whole table.
    for (let isDone = false; !isDone;) {
      const clause = `ORDER BY rowid LIMIT ${READ_BATCH} OFFSET ${data[name].length}`;
      const rows = await table.list(db, clause);
      data[name].push(...rows);
      isDone = rows.length < READ_BATCH;
    }
  }
  return data;
}

/** Replaces every row. Call it inside one transaction. */
export async function replaceSnapshot(db, data, onProgress) {
  const tables = Object.entries(TABLES);
  for (const [, table] of [...tables].reverse()) await table.clear(db);
  for (const [index, [name, table]] of tables.entries()) {
    await table.put(db, data[name]);
    await onProgress?.((index + 1) / tables.length);
  }
}

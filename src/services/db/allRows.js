import { TABLES } from './tables';

/** Every row of the user's tables, under the names that a backup uses. */
export async function readAllRows(db) {
  const data = {};
  for (const [name, table] of Object.entries(TABLES)) {
    data[name] = [];
    await table.inBatches(db, (rows) => data[name].push(...rows));
  }
  return data;
}

/** Replaces every row. Call it inside one transaction. */
export async function replaceAllRows(db, data, onProgress) {
  const tables = Object.entries(TABLES);
  for (const [, table] of [...tables].reverse()) await table.clear(db);
  for (const [index, [name, table]] of tables.entries()) {
    await table.put(db, data[name]);
    await onProgress?.((index + 1) / tables.length);
  }
}

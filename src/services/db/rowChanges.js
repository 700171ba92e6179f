import { noteVersionTable } from './noteVersions';
import { TABLES } from './tables';

// `rows` here is an array of rows for each of some of these names, parents first.
const CHANGEABLE = Object.entries({ ...TABLES, noteVersions: noteVersionTable });

// Deleting one of these would take its children along, so a changed one is updated in place.
const PARENTS = ['categories', 'tags', 'events', 'notes'];

const valuesOf = (row, fields) => JSON.stringify(fields.map((field) => row[field] ?? null));

function lacking(rows, others, fields) {
  if (rows.length === 0 || others.length === 0) return rows;
  const present = new Set(others.map((row) => valuesOf(row, fields)));
  return rows.filter((row) => !present.has(valuesOf(row, fields)));
}

const differences = (before, after) =>
  CHANGEABLE.map(([name, table]) => {
    const [old, next] = [before[name] ?? [], after[name] ?? []];
    return {
      table,
      // Other changed rows leave first, so that two of them can swap a unique value.
      leaving: lacking(old, next, PARENTS.includes(name) ? table.key : table.fields),
      coming: lacking(next, old, table.fields),
    };
  }).filter(({ leaving, coming }) => leaving.length + coming.length > 0);

export const areSameRows = (a, b) => differences(a, b).length === 0;

const ROWS_PER_STEP = 500;

/** Writes what turns the rows `before` into those `after`. Call it inside one transaction. */
export async function replaceRows(db, before, after, onProgress) {
  const changes = differences(before, after);
  for (const { table, leaving } of [...changes].reverse()) {
    if (leaving.length > 0) await table.removeRows(db, leaving);
  }
  const total = changes.reduce((sum, { coming }) => sum + coming.length, 0);
  let written = 0;
  for (const { table, coming } of changes) {
    for (let start = 0; start < coming.length; start += ROWS_PER_STEP) {
      const rows = coming.slice(start, start + ROWS_PER_STEP);
      await table.put(db, rows);
      written += rows.length;
      await onProgress?.(written / total);
    }
  }
}

import { noteVersionTable } from './noteVersions';
import { TABLES } from './tables';

// `rows` here is an array of rows for each of some of these names, parents first.
const CHANGEABLE = Object.entries({ ...TABLES, noteVersions: noteVersionTable });

// The tables that other rows refer to, each with the ids that a row may hold of it.
const PARENTS = {
  categories: ({ categoryId, overrides }) => [categoryId, overrides?.categoryId],
  tags: ({ tagId, overrides }) => overrides?.tagIds ?? [tagId],
  events: ({ eventId }) => [eventId],
  notes: ({ noteId }) => [noteId],
};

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
      // A changed parent is updated in place, since deleting it would take its children along. Other
      // changed rows leave first, so that two of them can swap a unique value.
      leaving: lacking(old, next, name in PARENTS ? table.key : table.fields),
      coming: lacking(next, old, table.fields),
    };
  }).filter(({ leaving, coming }) => leaving.length + coming.length > 0);

export const areSameRows = (a, b) => differences(a, b).length === 0;

/** The rows of the table `name` that only one of `a` and `b` has. */
export function listDifferingRows(name, a, b) {
  const { fields } = TABLES[name];
  return [...lacking(a[name], b[name], fields), ...lacking(b[name], a[name], fields)];
}

/** Rises with each write to a table of `rows`, and with each removal of what a row can refer to. */
export const countWritesNear = (rows) =>
  CHANGEABLE.reduce((sum, [name, { writes }]) => {
    if (name in rows) return sum + writes.puts + writes.removals;
    return name in PARENTS ? sum + writes.removals : sum;
  }, 0);

/**
 * Whether `rows` can be stored again: all that they refer to is among them or stored, and none of their
 * notes has another link by now. No foreign key looks into `overrides`.
 */
export async function canPutBack(db, rows) {
  const linkIds = new Map(rows.noteEventLinks?.map(({ id, noteId }) => [noteId, id]));
  const links = await TABLES.noteEventLinks.listIn(db, 'noteId', [...linkIds.keys()]);
  if (links.some(({ id, noteId }) => id !== linkIds.get(noteId))) return false;
  const children = Object.values(rows).flat();
  for (const [name, idsIn] of Object.entries(PARENTS)) {
    const own = new Set(rows[name]?.map(({ id }) => id));
    const ids = [...new Set(children.flatMap(idsIn))].filter((id) => id && !own.has(id));
    if ((await TABLES[name].listIn(db, 'id', ids)).length < ids.length) return false;
  }
  return true;
}

/** Writes what turns the rows `before` into those `after`. Call it inside one transaction. */
export async function replaceRows(db, before, after) {
  const changes = differences(before, after);
  for (const { table, leaving } of [...changes].reverse()) {
    if (leaving.length > 0) await table.removeRows(db, leaving);
  }
  for (const { table, coming } of changes) if (coming.length > 0) await table.put(db, coming);
}

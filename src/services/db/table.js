// Well under SQLite's limit of 32,766, and large enough that a restore takes few round trips.
const PARAMS_PER_STATEMENT = 4000;

const ROWS_PER_READ = 500;

const toColumn = (field) => `"${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`;

/**
 * Describes a table by its camelCase `fields`. `derive(row)` gives the `derived` columns, which
 * serve indexes and stay out of backups. `booleans` and `json` name the fields to convert.
 */
export function defineTable(name, options) {
  const { fields, derived = [], derive, booleans = [], json = [], key = ['id'] } = options;
  const stored = [...fields, ...derived];
  const columns = stored.map(toColumn);
  const updates = stored.filter((field) => !key.includes(field)).map(toColumn);
  // A true upsert: INSERT OR REPLACE would delete the row first and fire its cascades.
  const onConflict = updates.length
    ? `UPDATE SET ${updates.map((column) => `${column} = excluded.${column}`)}`
    : 'NOTHING';
  const placeholders = `(${columns.map(() => '?')})`;
  const rowsPerStatement = Math.floor(PARAMS_PER_STATEMENT / columns.length);

  const select = (names = fields) =>
    names.map((field) => `${name}.${toColumn(field)} AS "${field}"`).join(', ');

  function parse(row) {
    for (const field of booleans) if (field in row) row[field] = row[field] === 1;
    for (const field of json) if (field in row) row[field] = JSON.parse(row[field]);
    return row;
  }

  function toParams(row) {
    const full = { ...row, ...derive?.(row) };
    for (const field of json) full[field] = row[field] && JSON.stringify(row[field]);
    return stored.map((field) => full[field] ?? null);
  }

  async function list(db, clause = '', params = [], names = fields) {
    return (await db.all(`SELECT ${select(names)} FROM ${name} ${clause}`, params)).map(parse);
  }

  // Tells an offer to undo whether it must look at its rows again.
  const writes = { puts: 0, removals: 0 };

  function removeWhere(db, clause, params) {
    writes.removals += 1;
    return db.run(`DELETE FROM ${name} ${clause}`, params);
  }

  return {
    fields,
    key,
    writes,
    select,
    parse,
    list,
    /** As `list`, for `listTogether`. */
    query: (clause, names = fields) => ({
      sql: `SELECT json_group_array(json_object(${names.map((field) => `'${field}', "${field}"`)}))
            FROM (SELECT ${select(names)} FROM ${name} ${clause})`,
      parse,
    }),
    get: async (db, id) => (await list(db, 'WHERE id = ?', [id]))[0] ?? null,
    remove: (db, id) => removeWhere(db, 'WHERE id = ?', [id]),
    /** The rows whose `field` holds one of `values`. */
    listIn: async (db, field, values) =>
      values.length === 0
        ? []
        : list(db, `WHERE ${toColumn(field)} IN (SELECT value FROM json_each(?))`, [
            JSON.stringify(values),
          ]),
    removeRows: (db, rows) =>
      removeWhere(
        db,
        `WHERE (${key.map(toColumn)}) IN
           (SELECT ${key.map((_, index) => `value ->> ${index}`)} FROM json_each(?))`,
        [JSON.stringify(rows.map((row) => key.map((field) => row[field])))],
      ),
    /** Hands over every row, a few at a time, so that no second copy of a whole table is held. */
    async inBatches(db, onRows) {
      for (let offset = 0; ; offset += ROWS_PER_READ) {
        const rows = await list(db, `ORDER BY rowid LIMIT ${ROWS_PER_READ} OFFSET ${offset}`);
        await onRows(rows);
        if (rows.length < ROWS_PER_READ) return;
      }
    },
    clear: (db) => removeWhere(db, ''),
    async put(db, rows) {
      writes.puts += 1;
      for (let start = 0; start < rows.length; start += rowsPerStatement) {
        const batch = rows.slice(start, start + rowsPerStatement);
        await db.run(
          `INSERT INTO ${name} (${columns}) VALUES ${batch.map(() => placeholders)}
           ON CONFLICT (${key.map(toColumn)}) DO ${onConflict}`,
          batch.flatMap(toParams),
        );
      }
    },
  };
}

/**
 * The rows of each of the named `queries`, which share `params`. A statement takes three trips to
 * the database's thread, so one for all is cheaper than one for each.
 */
export async function listTogether(db, queries, params) {
  const named = Object.entries(queries);
  const texts = await db.first(
    `SELECT ${named.map(([name, { sql }]) => `(${sql}) AS "${name}"`)}`,
    params,
  );
  return Object.fromEntries(
    named.map(([name, { parse }]) => [name, JSON.parse(texts[name]).map(parse)]),
  );
}

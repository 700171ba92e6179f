// Each step of a statement is a trip to the database's thread. Keeping a statement prepared saves
// two of a read's five trips, and two of a write's three.
const MAX_KEPT = 100;
// Longer ones write many rows at once, and would hold on to all that text.
const MAX_KEPT_LENGTH = 5000;

// SQLite's bindings cut text at NUL, which would lose every word after it.
const withoutNul = (params) =>
  params.map((value) => (typeof value === 'string' ? value.replaceAll('\0', '') : value));

// Finalizing a statement that failed only repeats its error.
const discard = (statement) => statement.finalizeAsync().catch(() => {});

/** The `db` that tasks are given, on an expo-sqlite connection. */
export function wrapConnection(connection) {
  // From the least recently used. One in use is taken out, since a statement has a single cursor.
  const kept = new Map();

  function take(sql) {
    const statement = kept.get(sql);
    kept.delete(sql);
    return statement;
  }

  async function execute(sql, params = [], readResult) {
    const statement = take(sql) ?? (await connection.prepareAsync(sql));
    let isReusable = false;
    try {
      const result = await readResult(await statement.executeAsync(withoutNul(params)));
      isReusable = sql.length <= MAX_KEPT_LENGTH && !kept.has(sql);
      return result;
    } finally {
      if (isReusable) kept.set(sql, statement);
      else await discard(statement);
      if (kept.size > MAX_KEPT) await discard(take(kept.keys().next().value));
    }
  }

  // Always read to the end: a statement left halfway would keep its tables locked.
  const all = (sql, params) => execute(sql, params, (result) => result.getAllAsync());

  return {
    all,
    first: async (sql, params) => (await all(sql, params))[0] ?? null,
    run: (sql, params) => execute(sql, params, () => {}),
    exec: (sql) => connection.execAsync(sql),
    async close() {
      for (const sql of [...kept.keys()]) await discard(take(sql));
      await connection.closeAsync();
    },
  };
}

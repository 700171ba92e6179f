// SQLite's own words for its two errors of a damaged file, which every binding passes on.
const DAMAGE = /malformed|not a database/;

/** Reads the whole file, so ask only after a failure or before deleting something. */
export async function isSound(db) {
  try {
    const { quick_check: verdict } = await db.first('PRAGMA quick_check(1)');
    return verdict === 'ok' && !(await db.first('PRAGMA foreign_key_check'));
  } catch (error) {
    if (DAMAGE.test(error.message)) return false;
    throw error;
  }
}

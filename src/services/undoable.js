import { t } from '../locales';
import { UserError } from '../utils/UserError';
import { read, write } from './db/connection';
import { areSameRows, countWritesNear, canPutBack, replaceRows } from './db/rowChanges';

/**
 * The `undo()` and `canUndo()` of a change that was just made to the tables of `rows`. `isUntouched(db)`
 * says whether it can be taken back, and `putBack(db)` does so, or resolves to false.
 */
export function undoOf(rows, isUntouched, putBack) {
  let checked = { writes: countWritesNear(rows), canUndo: true };
  return {
    undo: () =>
      write(async (db) => {
        if (!(await putBack(db))) throw new UserError(t('common.undoTooLate'));
      }),
    // Asked after every write, so it reads only after one that can have reached these rows.
    async canUndo() {
      const writes = countWritesNear(rows);
      if (writes !== checked.writes) {
        checked = { writes, canUndo: read(isUntouched).catch(() => false) };
      }
      return checked.canUndo;
    },
  };
}

/**
 * One transaction that can be taken back. `readRows(db)` gives every row that the change may touch,
 * as an array for each table's name, and `plan(rows, db)` gives `{ rows, ...result }` with what they
 * become. Resolves to the result, with `undo()` and `canUndo()`.
 */
export const changeRows = ({ readRows, plan }) =>
  write(async (db) => {
    const before = await readRows(db);
    const { rows, ...result } = await plan(before, db);
    await replaceRows(db, before, rows);
    const after = await readRows(db);
    const isUntouched = async (later) =>
      areSameRows(await readRows(later), after) && canPutBack(later, before);
    async function putBack(later) {
      if (!(await isUntouched(later))) return false;
      await replaceRows(later, after, before);
      return true;
    }
    return { ...result, ...undoOf(after, isUntouched, putBack) };
  });

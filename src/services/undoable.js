import { t } from '../locales';
import { UserError } from '../utils/UserError';
import { read, write } from './db/connection';
import { areSameRows, countWritesNear, canPutBack, replaceRows } from './db/rowChanges';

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
    let checked = { writes: countWritesNear(after), canUndo: true };

    const isUntouched = async (later) =>
      areSameRows(await readRows(later), after) && canPutBack(later, before);

    return {
      ...result,
      undo: () =>
        write(async (later) => {
          if (!(await isUntouched(later))) throw new UserError(t('common.undoTooLate'));
          await replaceRows(later, after, before);
        }),
      // Asked after every write, so it reads only after one that can have reached these rows.
      async canUndo() {
        const writes = countWritesNear(after);
        if (writes !== checked.writes) {
          checked = { writes, canUndo: read(isUntouched).catch(() => false) };
        }
        return checked.canUndo;
      },
    };
  });

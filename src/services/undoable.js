import { t } from '../locales';
import { UserError } from '../utils/UserError';
import { rehearse, write } from './db/connection';
import { areSameRows, replaceRows } from './db/rowChanges';

/**
 * One transaction that can be taken back. `readRows(db)` gives every row that the change may touch,
 * as an array for each table's name, and `plan(rows, db)` gives `{ rows, ...result }` with what they
 * become. Resolves to the result, with `undo()` and `canUndo()`.
 */
export const changeRows = ({ readRows, plan, onProgress }) =>
  write(async (db) => {
    const before = await readRows(db);
    const { rows, ...result } = await plan(before, db);
    await replaceRows(db, before, rows, onProgress);
    const after = await readRows(db);

    async function takeBack(later) {
      if (!areSameRows(await readRows(later), after)) throw new UserError(t('common.undoTooLate'));
      await replaceRows(later, after, before);
    }
    return {
      ...result,
      undo: () => write(takeBack),
      // Tried for real, since a row that it refers to may have gone too.
      canUndo: () =>
        rehearse(takeBack).then(
          () => true,
          () => false,
        ),
    };
  });

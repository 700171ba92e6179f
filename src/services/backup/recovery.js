import { isDatabaseSound, setDatabaseAside } from '../db/connection';
import { inPhotoTurn } from '../photos/store';
import { countRestore } from '../restoreCount';
import { storageState } from '../storageState';

function markReplaced() {
  storageState.setState({ isDamaged: false });
  countRestore();
}

/** Sets a damaged database aside, and goes on with an empty one. */
export const replaceWithEmpty = () => inPhotoTurn(setDatabaseAside).then(markReplaced);

/**
 * Runs `fill`, which replaces every row, on a sound database. If that had to be a new one and `fill`
 * fails, the damaged one returns, since some of it may still be readable.
 */
export const replaceThrough = (fill) =>
  inPhotoTurn(async () => {
    const takeBack = (await isDatabaseSound()) ? null : await setDatabaseAside();
    try {
      await fill();
    } catch (error) {
      await takeBack?.();
      throw error;
    }
    markReplaced();
  });

import { isDatabaseSound, setDatabaseAside } from '../db/connection';
import { inPhotoTurn } from '../photos/store';
import { countRestore } from '../restoreCount';
import { storageState } from '../storageState';

function markReplaced() {
  storageState.setState({ isDamaged: false });
  countRestore();
}

/** Sets a damaged database aside, and goes on with an empty one. */
export const replaceWithEmpty = () => inPhotoTurn(() => setDatabaseAside()).then(markReplaced);

/** Runs `fill`, which replaces every row, on a sound database: this one, or else a new one. */
export const replaceThrough = (fill) =>
  inPhotoTurn(async () => {
    await ((await isDatabaseSound()) ? fill() : setDatabaseAside(fill));
    markReplaced();
  });

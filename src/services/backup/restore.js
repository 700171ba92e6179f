import { t } from '../../locales';
import { UserError } from '../../utils/UserError';
import { write } from '../db/connection';
import { SCHEMA_VERSION } from '../db/migrations';
import { replaceAllRows } from '../db/allRows';
import { writeHiddenCategories } from '../db/hiddenCategories';
import { writeFile } from '../device/files';
import { newId } from '../device/ids';
import { photoPath, sweepPhotos, switchPhotoSet } from '../photos/store';
import { replaceThrough } from './recovery';

/**
 * Replaces all data. The new photos are staged in a set of their own and one transaction switches
 * to them, so a failure or a kill at any moment leaves all the old data or all the new.
 */
export async function restoreBackup({ data, photos }, onProgress) {
  const photoShare = photos.length > 0 ? 0.5 : 0;
  const rows = {
    ...data,
    scheduledAlarms: [],
    settings: [{ ...data.settings[0], schemaVersion: SCHEMA_VERSION }],
  };
  try {
    await replaceThrough(async () => {
      const set = newId();
      for (const [index, { fileName, entry }] of photos.entries()) {
        await onProgress((photoShare * index) / photos.length);
        await writeFile(photoPath(set, fileName), await entry.read());
      }
      await write(async (db) => {
        await replaceAllRows(db, rows, (done) => onProgress(photoShare + (1 - photoShare) * done));
        await writeHiddenCategories(db, []);
        await switchPhotoSet(db, set);
      });
    });
  } catch (error) {
    throw new UserError(t('backup.restoreFailed'), { cause: error });
  } finally {
    // Whichever set the database does not name goes: the old one, or the staged one.
    await sweepPhotos();
  }
}

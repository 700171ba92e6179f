import { inspectBackup, restoreBackup } from '../src/services/backup';
import { pickIncomingFile } from '../src/services/device/inbox';
import { backupZip } from './data/backupZip';
import { BUSY_MONTH } from './data/busyMonth';
import { noteRow, photoRow } from './data/rows';
import { filesUnder, putFile } from './fakes/fileSystem';
import { media } from './fakes/media';
import { storeRows, storedPhotos, storedRows } from './store';

export const quietly = () => {};

export async function inspect(bytes) {
  media.document = bytes;
  return inspectBackup(await pickIncomingFile(), quietly);
}

export const restore = async (bytes) => restoreBackup(await inspect(bytes), quietly);

export const everything = async () => ({
  rows: await storedRows(),
  photos: storedPhotos(),
  files: filesUnder('/documents').length,
});

export const PHOTO = Buffer.from('the bytes of a photo, long enough to damage');
export const WITH_PHOTO = { ...BUSY_MONTH, attachments: [photoRow('today', 'a.jpg')] };
export const good = (tables, options) =>
  backupZip({ ...WITH_PHOTO, ...tables }, { photos: { 'a.jpg': PHOTO }, ...options });

export async function storeOldData() {
  await storeRows({ notes: [noteRow('old')], attachments: [photoRow('old', 'a.jpg')] });
  putFile('/documents/photos/first/a.jpg', 'the old photo, under the same name');
  return everything();
}

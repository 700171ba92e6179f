import { timestampNow } from '../clock';
import { read } from '../db/connection';
import { SCHEMA_VERSION } from '../db/migrations';
import { readAllRows } from '../db/allRows';
import { fileSize, readFile } from '../device/files';
import { writeOutgoingFile } from '../device/outbox';
import { exportName } from '../exportName';
import { photoPath, withPhotoSet } from '../photos/store';
import { writeArchive } from './archive';
import { assertWithinLimits, countsOf } from './format';
import { validateData } from './validate';

function jsonEntry(name, value) {
  const bytes = new TextEncoder().encode(JSON.stringify(value));
  return { name, size: bytes.length, read: () => bytes, compress: true };
}

async function readRows(set) {
  const data = await read(readAllRows);
  // A photo whose file is lost must not keep everything else from being backed up.
  const present = [];
  let photoBytes = 0;
  for (const photo of data.attachments) {
    const size = await fileSize(photoPath(set, photo.fileName));
    if (size) present.push(photo);
    photoBytes += size ?? 0;
  }
  const missingPhotos = data.attachments.length - present.length;
  data.attachments = present;

  const counts = countsOf(data);
  validateData(data, counts);
  const manifest = {
    format: 'backup',
    schemaVersion: SCHEMA_VERSION,
    exportedAt: timestampNow(),
    counts,
  };
  const entries = [jsonEntry('manifest.json', manifest), jsonEntry('data.json', data)];
  const dataBytes = entries[1].size;
  assertWithinLimits({ dataBytes, totalBytes: entries[0].size + dataBytes + photoBytes });
  return { entries, fileNames: present.map((photo) => photo.fileName), missingPhotos };
}

/** Writes the backup to a temporary file, and resolves to `{ file, missingPhotos }`. */
export const buildBackup = (onProgress) =>
  withPhotoSet(async (set) => {
    await onProgress(0);
    const { entries, fileNames, missingPhotos } = await readRows(set);
    for (const fileName of fileNames) {
      entries.push({ name: `photos/${fileName}`, read: () => readFile(photoPath(set, fileName)) });
    }
    const fill = (write) => writeArchive(entries, write, onProgress);
    return { file: await writeOutgoingFile(exportName('zip'), fill), missingPhotos };
  });

import { t } from '../../locales';
import { UserError } from '../../utils/UserError';
import { openArchive } from './archive';
import { MAX_FILE_BYTES, assertWithinLimits, invalidBackup } from './format';
import { upgradeData } from './upgrade';
import { validateData, validateManifest } from './validate';

const MAX_MANIFEST_BYTES = 1 << 20;
const LISTING_SHARE = 0.2;

// A backup that was unzipped and zipped again lies in one top folder, beside the system's litter.
function findRoot(archive) {
  if (archive.has('manifest.json')) return '';
  const manifests = [...archive.keys()].filter(
    (name) => name.endsWith('/manifest.json') && !name.startsWith('__MACOSX/'),
  );
  if (manifests.length !== 1) throw invalidBackup('no single manifest');
  return manifests[0].slice(0, -'manifest.json'.length);
}

async function readJson(entry) {
  return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await entry.read()));
}

async function inspectArchive(file, onProgress) {
  const archive = await openArchive(file, (done) => onProgress(LISTING_SHARE * done));
  const root = findRoot(archive);
  function entryAt(name) {
    const entry = archive.get((root + name).normalize('NFC'));
    if (!entry?.size) throw invalidBackup(`${name} is missing`);
    return entry;
  }

  if (entryAt('manifest.json').size > MAX_MANIFEST_BYTES) throw invalidBackup('manifest');
  const manifest = await readJson(entryAt('manifest.json'));
  validateManifest(manifest);

  assertWithinLimits({
    totalBytes: [...archive.values()].reduce((total, entry) => total + entry.size, 0),
    dataBytes: entryAt('data.json').size,
  });
  const data = upgradeData(await readJson(entryAt('data.json')), manifest.schemaVersion);
  validateData(data, manifest.counts);

  const photos = data.attachments.map(({ fileName }) => ({
    fileName,
    entry: entryAt(`photos/${fileName}`),
  }));
  for (const [index, { entry }] of photos.entries()) {
    await onProgress(LISTING_SHARE + ((1 - LISTING_SHARE) * index) / photos.length);
    await entry.read();
  }
  return { manifest, data, photos };
}

/**
 * Checks all of a picked file and touches no data. Resolves to what `restoreBackup` takes,
 * which reads the file again.
 */
export async function inspectBackup(file, onProgress) {
  if (file.size > MAX_FILE_BYTES) throw new UserError(t('backup.tooLarge'));
  await onProgress(0);
  const read = (start, length) =>
    file.read(start, length).catch((cause) => {
      throw new UserError(t('backup.readFailed'), { cause });
    });
  try {
    return await inspectArchive({ size: file.size, read }, onProgress);
  } catch (error) {
    throw error instanceof UserError ? error : invalidBackup(error.message);
  }
}

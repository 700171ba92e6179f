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
  if (manifests.length === 1) return manifests[0].slice(0, -'manifest.json'.length);
  const holdsCalendars = [...archive.keys()].some((name) => /\.ics$/i.test(name));
  throw invalidBackup(holdsCalendars ? 'calendarFile' : 'foreign');
}

const parseJson = (bytes) => JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));

/** For `catch`: gives a failure that has no message for the user yet this cause. */
const refuseAs = (cause, name) => (error) => {
  throw error instanceof UserError ? error : invalidBackup(cause, name);
};

async function isCalendarFile({ size, read }) {
  const start = String.fromCharCode(...(await read(0, Math.min(size, 64))));
  return /BEGIN:VCALENDAR/i.test(start);
}

async function inspectArchive(file, onProgress) {
  if (await isCalendarFile(file)) throw invalidBackup('calendarFile');
  const archive = await openArchive(file, (done) => onProgress(LISTING_SHARE * done)).catch(
    refuseAs('notZip'),
  );
  const root = findRoot(archive);
  function entryAt(name) {
    const entry = archive.get((root + name).normalize('NFC'));
    if (!entry?.size) throw invalidBackup('missing', name);
    return entry;
  }
  const unpack = (name, parse) => entryAt(name).read().then(parse).catch(refuseAs('damaged', name));

  if (entryAt('manifest.json').size > MAX_MANIFEST_BYTES) throw invalidBackup('foreign');
  const manifest = await unpack('manifest.json', parseJson);
  validateManifest(manifest);

  assertWithinLimits({
    totalBytes: [...archive.values()].reduce((total, entry) => total + entry.size, 0),
    dataBytes: entryAt('data.json').size,
  });
  const data = upgradeData(await unpack('data.json', parseJson), manifest.schemaVersion);
  validateData(data, manifest.counts);

  const photos = data.attachments.map(({ fileName }) => ({
    fileName,
    entry: entryAt(`photos/${fileName}`),
  }));
  for (const [index, { fileName }] of photos.entries()) {
    await onProgress(LISTING_SHARE + ((1 - LISTING_SHARE) * index) / photos.length);
    await unpack(`photos/${fileName}`);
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
  return inspectArchive({ size: file.size, read }, onProgress).catch(
    refuseAs('damaged', 'data.json'),
  );
}

import { t } from '../../../locales';
import { UserError } from '../../../utils/UserError';
import { openArchive } from '../../backup/archive';
import { MAX_CALENDAR_BYTES, invalidCalendar } from '../format';

function assertWithinLimit(size) {
  if (size > MAX_CALENDAR_BYTES) throw new UserError(t('calendarFiles.tooLarge'));
}

function refuseZip() {
  throw invalidCalendar('damagedZip');
}

async function listZipped(file) {
  const archive = await openArchive(file, () => {}).catch(refuseZip);
  // macOS adds a "._" twin of each file.
  const paths = [...archive.keys()].filter((path) => !/(^|\/)\._/.test(path));
  const files = paths
    .filter((path) => /\.ics$/i.test(path))
    .map((path) => ({
      name: path.slice(path.lastIndexOf('/') + 1, -'.ics'.length),
      size: archive.get(path).size,
      read: () => archive.get(path).read().catch(refuseZip),
    }));
  if (files.length === 0) {
    const isBackup = paths.some((path) => /(^|\/)manifest\.json$/.test(path));
    throw invalidCalendar(isBackup ? 'backup' : 'otherZip');
  }
  return files;
}

const ZIP_OPENINGS = ['PK\x03\x04', 'PK\x05\x06', 'PK\x07\x08'];

/** The picked file, or the calendars in it if it `isZip`, as `files` of `{ name, read() }`, and their `size`. */
export async function listFiles(file) {
  assertWithinLimit(file.size);
  const opening = await file.read(0, Math.min(file.size, 4));
  const isZip = ZIP_OPENINGS.includes(String.fromCharCode(...opening));
  const files = isZip
    ? await listZipped(file)
    : [{ name: '', size: file.size, read: () => file.read(0, file.size) }];
  const size = files.reduce((total, each) => total + each.size, 0);
  assertWithinLimit(size);
  return { isZip, size, files };
}

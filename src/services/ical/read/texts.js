import { t } from '../../../locales';
import { UserError } from '../../../utils/UserError';
import { openArchive } from '../../backup/archive';
import { MAX_CALENDAR_BYTES, invalidCalendar } from '../format';
import { shareOf } from '../steps';

const [TAB, LF, CR, SPACE] = [9, 10, 13, 32];
const BYTES_PER_STEP = 1 << 18;

// Joins folded lines in place, and ends each line with a bare line feed. It works on bytes, since
// a fold may fall inside a character.
function* unfoldedPieces(bytes) {
  const lineEnd = bytes.includes(LF) ? LF : CR;
  let [given, kept] = [0, 0];
  for (let start = 0; start < bytes.length;) {
    const found = bytes.indexOf(lineEnd, start);
    const end = found < 0 ? bytes.length : found;
    const isFolded = bytes[end + 1] === SPACE || bytes[end + 1] === TAB;
    bytes.copyWithin(kept, start, end);
    kept += end - start;
    while (kept > given && (isFolded ? bytes[kept - 1] === CR : bytes[kept - 1] <= SPACE))
      kept -= 1;
    start = end + (isFolded ? 2 : 1);
    if (isFolded) continue;
    bytes[kept++] = LF;
    if (kept - given < BYTES_PER_STEP) continue;
    yield bytes.subarray(given, kept);
    given = kept;
  }
  yield bytes.subarray(given, kept);
}

async function toText(bytes, onProgress) {
  const decoder = new TextDecoder();
  const pieces = ['\n'];
  for (const piece of unfoldedPieces(bytes)) {
    await onProgress((piece.byteOffset - bytes.byteOffset) / (bytes.length || 1));
    pieces.push(decoder.decode(piece));
  }
  return pieces.join('');
}

function assertWithinLimit(size) {
  if (size > MAX_CALENDAR_BYTES) throw new UserError(t('calendarFiles.tooLarge'));
}

function refuseZip() {
  throw invalidCalendar('damagedZip');
}

async function listZipped(file) {
  const archive = await openArchive(file, () => {}).catch(refuseZip);
  // macOS adds a "._" twin of each file.
  const names = [...archive.keys()].filter((name) => !/(^|\/)\._/.test(name));
  const entries = names.filter((name) => /\.ics$/i.test(name)).map((name) => archive.get(name));
  if (entries.length === 0) {
    const isBackup = names.some((name) => /(^|\/)manifest\.json$/.test(name));
    throw invalidCalendar(isBackup ? 'backup' : 'otherZip');
  }
  assertWithinLimit(entries.reduce((total, { size }) => total + size, 0));
  return entries.map((entry) => () => entry.read().catch(refuseZip));
}

/** The unfolded text of a picked file, or of each calendar in a zip. A line feed opens every line. */
export async function readTexts(file, onProgress) {
  assertWithinLimit(file.size);
  const isZip = String.fromCharCode(...(await file.read(0, Math.min(file.size, 2)))) === 'PK';
  const readers = isZip ? await listZipped(file) : [() => file.read(0, file.size)];
  const texts = [];
  for (const [index, readBytes] of readers.entries()) {
    const onShare = shareOf(onProgress, index / readers.length, (index + 1) / readers.length);
    texts.push(await toText(await readBytes(), onShare));
  }
  return texts;
}

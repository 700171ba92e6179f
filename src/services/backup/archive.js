import { joinZips, splitZip } from './zipParts';

// Backups and calendar files both use this module, so the web build loads it at start-up.
const loadLibrary = () => import('./zipLibrary');

// jszip tells sizes and checksums only through `_data`, so package.json pins its version.
// An empty file has no such record.
const sizeOf = (entry) => (entry._data.uncompressedSize ?? 0) >>> 0;

/**
 * Feeds an entry's bytes to `onChunk(bytes, offset)`. Its own `checkCRC32` would unpack an entry
 * with no regard for the size that it declares.
 */
const streamEntry = (entry, onChunk) =>
  new Promise((resolve, reject) => {
    let offset = 0;
    const stream = entry.internalStream('uint8array');
    stream
      .on('data', (chunk) => {
        if (offset + chunk.length > sizeOf(entry)) {
          stream.pause();
          reject(new Error(`${entry.name} is larger than it declares`));
          return;
        }
        onChunk(chunk, offset);
        offset += chunk.length;
      })
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });

/** Unpacks an entry, and throws unless its checksum holds. */
async function readEntry(entry) {
  const { crc32 } = await loadLibrary();
  const bytes = new Uint8Array(sizeOf(entry));
  if (bytes.length === 0) return bytes;
  await streamEntry(entry, (chunk, offset) => bytes.set(chunk, offset));
  if (crc32(bytes) !== entry._data.crc32) throw new Error(`${entry.name} is damaged`);
  return bytes;
}

/** A map from the name of each file in a zip to its `{ size, read() }`. Nothing is unpacked yet. */
export async function openArchive(file, onProgress) {
  const { JSZip } = await loadLibrary();
  let latest = null;
  async function filesOf(part) {
    if (latest?.part !== part) latest = { part, zip: await JSZip.loadAsync(await part()) };
    return latest.zip.files;
  }
  const describe = (part, key, size) => ({
    size,
    read: async () => readEntry((await filesOf(part))[key]),
  });

  const archive = new Map();
  const parts = await splitZip(file);
  for (const [index, part] of parts.entries()) {
    await onProgress(index / parts.length);
    for (const [key, entry] of Object.entries(await filesOf(part))) {
      // Windows tools write backslashes, and macOS decomposes accents.
      const name = key.replaceAll('\\', '/').normalize('NFC');
      if (!entry.dir) archive.set(name, describe(part, key, sizeOf(entry)));
    }
  }
  return archive;
}

/** Writes `{ name, read(), compress }` entries as a zip, one at a time, through `write(bytes)`. */
export async function writeArchive(entries, write, onProgress) {
  const { JSZip } = await loadLibrary();
  const archive = joinZips(write);
  for (const [index, { name, read, compress }] of entries.entries()) {
    await onProgress(index / entries.length);
    const options = { compression: compress ? 'DEFLATE' : 'STORE', createFolders: false };
    const zip = new JSZip().file(name, await read(), options);
    archive.add(await zip.generateAsync({ type: 'uint8array' }));
  }
  archive.finish();
}

import JSZip from 'jszip';
import crc32 from 'jszip/lib/crc32';

// jszip tells sizes and checksums only through `_data`, so package.json pins its version.
// An empty file has no such record.
const sizeOf = (entry) => (entry._data.uncompressedSize ?? 0) >>> 0;

/**
 * Feeds an entry's bytes to `onChunk(bytes, offset)`. Its own `checkCRC32` would unpack the whole
 * archive at once, with no progress and no regard for the sizes that it declares.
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

function describeEntry(entry) {
  const size = sizeOf(entry);
  return {
    size,
    async verify() {
      let sum = 0;
      await streamEntry(entry, (chunk) => {
        sum = crc32(chunk, sum);
      });
      if (sum !== (entry._data.crc32 ?? 0)) throw new Error(`${entry.name} is damaged`);
    },
    /** A `buffer` that is used again keeps memory flat over many photos. */
    async read(buffer = new Uint8Array(size)) {
      await streamEntry(entry, (chunk, offset) => buffer.set(chunk, offset));
      return buffer.subarray(0, size);
    },
  };
}

/** A map from each file's name to its `{ size, verify(), read() }`. Nothing is unpacked yet. */
export async function openArchive(bytes) {
  const { files } = await JSZip.loadAsync(bytes);
  return new Map(
    Object.values(files)
      .filter((entry) => !entry.dir)
      // Windows tools write backslashes, and macOS decomposes accents.
      .map((entry) => [entry.name.replaceAll('\\', '/').normalize('NFC'), describeEntry(entry)]),
  );
}

/** Writes `{ name, bytes, compress }` entries as a zip, piece by piece, through `write(bytes)`. */
export function writeArchive(entries, write, onProgress) {
  const zip = new JSZip();
  for (const { name, bytes, compress } of entries) {
    zip.file(name, bytes, { compression: compress ? 'DEFLATE' : 'STORE', createFolders: false });
  }
  return new Promise((resolve, reject) => {
    let currentName;
    const stream = zip.generateInternalStream({ type: 'uint8array' });
    stream
      .on('data', (chunk, { currentFile, percent }) => {
        try {
          write(chunk);
        } catch (error) {
          stream.pause();
          reject(error);
          return;
        }
        if (currentFile === currentName) return;
        currentName = currentFile;
        stream.pause();
        Promise.resolve(onProgress(percent / 100)).then(() => stream.resume());
      })
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
}

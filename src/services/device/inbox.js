import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { discardTemporary } from './files';

const CHUNK_BYTES = 4 << 20;

/** Resolves to `{ size, read(start, length), discard() }`, or to null if the user cancelled. */
export async function pickIncomingFile() {
  // Providers label zips in many ways, so any file may be picked and its content decides.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return {
    size: file.size,
    // In pieces: one long read would hold a second copy in Android's much smaller Java heap.
    async read(start, length) {
      const bytes = new Uint8Array(length);
      const handle = file.open('r');
      try {
        handle.offset = start;
        for (let done = 0; done < bytes.length; done += CHUNK_BYTES) {
          bytes.set(handle.readBytes(Math.min(CHUNK_BYTES, bytes.length - done)), done);
        }
      } finally {
        handle.close();
      }
      return bytes;
    },
    // If this fails, the next launch sweeps the copy.
    discard: () => discardTemporary(file.uri).catch(console.error),
  };
}

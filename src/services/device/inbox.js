import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

const CHUNK_BYTES = 4 << 20;

/** Resolves to `{ size, read(), discard() }`, or to null if the user cancelled. */
export async function pickIncomingFile() {
  // Providers label zips in many ways, so any file may be picked and its content decides.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return {
    size: file.size,
    // In pieces: `bytes()` would hold a second copy in Android's much smaller Java heap.
    async read() {
      const bytes = new Uint8Array(file.size);
      const handle = file.open('r');
      try {
        for (let done = 0; done < bytes.length; done += CHUNK_BYTES) {
          bytes.set(handle.readBytes(Math.min(CHUNK_BYTES, bytes.length - done)), done);
        }
      } finally {
        handle.close();
      }
      return bytes;
    },
    discard: () => file.delete(),
  };
}

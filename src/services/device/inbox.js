import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Linking, Platform } from 'react-native';
import { discardTemporary } from './files';
import { newId } from './ids';

const CHUNK_BYTES = 4 << 20;

// Not among the folders of `sweepOutbox`, which may run while a file that started the app is read.
const copiesFolder = () => new Directory(Paths.cache, 'incoming');

/** `{ size, read(start, length), discard() }` for a copy that belongs to the app. */
function openCopy(uri) {
  const file = new File(uri);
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
    discard: () => discardTemporary(uri).catch(console.error),
  };
}

// `File.open` refuses a mail app's address, and `File.copy` trusts a size that a piped source lacks.
async function copyIn(from) {
  const folder = copiesFolder();
  folder.create({ intermediates: true, idempotent: true });
  const to = new File(folder, newId()).uri;
  await copyAsync({ from, to }).catch(async (error) => {
    await discardTemporary(to);
    throw error;
  });
  return openCopy(to);
}

/**
 * Resolves to a copy of the file that the user picks, or to null. Where copying takes time, it runs
 * as the task of `whileCopying(task)`.
 */
export async function pickIncomingFile(whileCopying = (task) => task()) {
  // Providers label zips in many ways, so any file may be picked and its content decides.
  // The picker's own copy would run on Android's main thread, and on iOS repeat the system's.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  if (!assets) return null;
  const [{ uri }] = assets;
  return Platform.OS === 'ios' ? openCopy(uri) : whileCopying(() => copyIn(uri));
}

/** Resolves to a copy of a file that another app handed over. iOS has made one in the app's Inbox. */
export async function openOfferedFile(uri) {
  const isCopy = uri
    .replace('file:///private/', 'file:///')
    .startsWith(`${Paths.document.uri}Inbox/`);
  return isCopy ? openCopy(uri) : copyIn(uri);
}

/** Calls `onFile(uri)` for the file that started the app, and for each later one. Call it at launch. */
export function listenForFiles(onFile) {
  const follow = (uri) => /^(content|file):/.test(uri) && onFile(uri);
  async function start() {
    // A process that was killed may have left its copy.
    if (copiesFolder().exists) copiesFolder().delete();
    follow(await Linking.getInitialURL());
  }
  start().catch(console.error);
  const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
  return () => subscription.remove();
}

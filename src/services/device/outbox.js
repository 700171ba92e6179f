import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { discardTemporary } from './files';
import { uriIn } from './uriIn';

// Android crashes on an intent of about half a million characters, so long text goes as a file.
const MAX_INLINE_TEXT = 100_000;

// Besides the app's own folder, those that the picker, print and image libraries write to.
const TEMPORARY_FOLDERS = ['outbox', 'Print', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** A place for a file that is about to leave the app. It lasts until the next launch. */
export function outboxFile(name) {
  const folder = new Directory(Paths.cache, 'outbox');
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(uriIn(folder, [name]));
  if (file.exists) file.delete();
  return file;
}

/** The receiving app may read a shared file at any time, so it is deleted only on a launch. */
export async function sweepOutbox() {
  for (const name of TEMPORARY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Resolves to what `fill(write)` has written, as a file for `shareFile` or `saveFileToFolder`. */
export async function writeOutgoingFile(name, fill) {
  const file = outboxFile(name);
  // A shared export has to outlast its share sheet, but not the next export of its kind.
  for (const earlier of file.parentDirectory.list()) {
    if (earlier.extension === file.extension) earlier.delete();
  }
  file.create();
  const handle = file.open();
  try {
    await fill((bytes) => handle.writeBytes(bytes));
  } catch (error) {
    handle.close();
    file.delete();
    throw error;
  }
  handle.close();
  return file;
}

export const shareFile = (file, mimeType) =>
  shareAsync(file.uri, { mimeType, dialogTitle: file.name });

/** Resolves to 'shared', or in a browser that cannot share, to 'copied'. */
export async function shareText(text, fileName) {
  if (text.length <= MAX_INLINE_TEXT) {
    await Share.share({ message: text });
  } else {
    const file = outboxFile(fileName);
    file.create();
    file.write(text);
    await shareFile(file, 'text/plain');
  }
  return 'shared';
}

/** Resolves to the folder, or to null if the user cancelled. */
export const pickFolder = () =>
  Directory.pickDirectoryAsync().catch((error) => {
    if (/CANCELLED/.test(error.code)) return null;
    throw error;
  });

// Enough to tell an export of ours from any other file.
const HEAD_BYTES = 64;

function headOf(file, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return String(handle.readBytes(length));
  } finally {
    handle.close();
  }
}

// A provider's address need not hold the file's name, so the copy is known by how it begins.
function deleteCopyOf(file, newEntries) {
  for (const entry of newEntries.filter((each) => each instanceof File)) {
    const length = Math.min(entry.size, HEAD_BYTES);
    if (headOf(entry, length) === headOf(file, length)) entry.delete();
  }
}

/** Resolves to 'saved', or in a browser, which does the writing itself, to 'downloading'. */
export async function saveFileToFolder(file, folder) {
  const known = new Set(folder.list().map(({ uri }) => uri));
  try {
    // Not through a handle: on Android the garbage collector closes a picked folder's descriptor.
    await file.copy(folder);
  } catch (error) {
    // Half a backup must not lie there looking whole.
    const added = folder.list().filter(({ uri }) => !known.has(uri));
    deleteCopyOf(file, added);
    throw error;
  } finally {
    // If this fails, the next launch sweeps the copy.
    await discardTemporary(file.uri).catch(console.error);
  }
  return 'saved';
}

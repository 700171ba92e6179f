import { Directory, File, Paths } from 'expo-file-system';
import { uriIn } from './uriIn';

// A path is a list of names under the app's documents folder.
const fileAt = (path) => new File(uriIn(Paths.document, path));
const folderAt = (path) => new Directory(uriIn(Paths.document, path));

const createFolder = (path) => folderAt(path).create({ intermediates: true, idempotent: true });

export const makeFolder = async (path) => createFolder(path);

function placeFile(path) {
  createFolder(path.slice(0, -1));
  return fileAt(path);
}

export async function writeFile(path, bytes) {
  const file = placeFile(path);
  file.create({ overwrite: true });
  file.write(bytes);
}

/** Moves a temporary file, such as a rendered image, into the app's storage. */
export const adoptFile = async (uri, path) => new File(uri).move(placeFile(path));

export async function discardTemporary(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const readFile = (path) => fileAt(path).bytes();
export const readUriAsBase64 = (uri) => new File(uri).base64();

/** The size in bytes, or null if there is no such file. */
export async function fileSize(path) {
  const file = fileAt(path);
  return file.exists ? file.size : null;
}

/** An address that an `Image` can show. Pass it to `releaseUri` when done. */
export const fileUri = async (path) => fileAt(path).uri;
export function releaseUri() {}

export async function listFolder(path) {
  const folder = folderAt(path);
  return folder.exists ? folder.list().map((entry) => entry.name) : [];
}

export const deleteFile = (path) => discardTemporary(fileAt(path).uri);

export async function deleteFolder(path) {
  const folder = folderAt(path);
  if (folder.exists) folder.delete();
}

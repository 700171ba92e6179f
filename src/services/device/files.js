import { Directory, File, Paths } from 'expo-file-system';

// A path is a list of names under the app's documents folder.

function placeFile(path) {
  new Directory(Paths.document, ...path.slice(0, -1)).create({
    intermediates: true,
    idempotent: true,
  });
  return new File(Paths.document, ...path);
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

export const readFile = (path) => new File(Paths.document, ...path).bytes();
export const readFileAsBase64 = (path) => new File(Paths.document, ...path).base64();

/** The size in bytes, or null if there is no such file. */
export async function fileSize(path) {
  const file = new File(Paths.document, ...path);
  return file.exists ? file.size : null;
}

/** An address that an `Image` can show. Pass it to `releaseUri` when done. */
export const fileUri = async (path) => new File(Paths.document, ...path).uri;
export function releaseUri() {}

export async function listFolder(path) {
  const folder = new Directory(Paths.document, ...path);
  return folder.exists ? folder.list().map((entry) => entry.name) : [];
}

export const deleteFile = (path) => discardTemporary(new File(Paths.document, ...path).uri);

export async function deleteFolder(path) {
  const folder = new Directory(Paths.document, ...path);
  if (folder.exists) folder.delete();
}

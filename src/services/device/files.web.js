// The same calls on the browser's private file system.

async function openFolder(path, create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of path) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

export const makeFolder = (path) => openFolder(path, true);

const openFile = async (path, create = false) =>
  (await openFolder(path.slice(0, -1), create)).getFileHandle(path.at(-1), { create });

const readBlob = async (path) => (await openFile(path)).getFile();

const readUri = async (uri) => (await fetch(uri)).blob();

const ifMissing = (fallback) => (error) => {
  if (error.name === 'NotFoundError') return fallback;
  throw error;
};

export async function writeFile(path, bytes) {
  const stream = await (await openFile(path, true)).createWritable();
  await stream.write(bytes);
  await stream.close();
}

export const releaseUri = (uri) => URL.revokeObjectURL(uri);
export const discardTemporary = async (uri) => releaseUri(uri);

export async function adoptFile(uri, path) {
  await writeFile(path, await readUri(uri));
  releaseUri(uri);
}

export const readFile = async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer());

export async function readUriAsBase64(uri) {
  const reader = new FileReader();
  reader.readAsDataURL(await readUri(uri));
  await new Promise((resolve, reject) => {
    reader.onload = resolve;
    reader.onerror = () => reject(reader.error);
  });
  return reader.result.slice(reader.result.indexOf(',') + 1);
}

export const fileSize = (path) => readBlob(path).then((blob) => blob.size, ifMissing(null));

export const fileUri = async (path) => URL.createObjectURL(await readBlob(path));

export const listFolder = (path) =>
  openFolder(path).then((folder) => Array.fromAsync(folder.keys()), ifMissing([]));

export const deleteFolder = (path) =>
  openFolder(path.slice(0, -1))
    .then((parent) => parent.removeEntry(path.at(-1), { recursive: true }))
    .catch(ifMissing());

export const deleteFile = deleteFolder;

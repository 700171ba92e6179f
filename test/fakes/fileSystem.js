import { faults } from './faults';

// The native side of expo-file-system, in memory. Its own File, Directory and Paths run on top.

/** Path to bytes, or to null for a folder. */
export const disk = new Map();
/** A provider that `hidesNames` gives its files addresses that say nothing of their names. */
export const folderPicker = { answer: null, hidesNames: false };

export function eraseDisk() {
  disk.clear();
  for (const folder of ['/documents', '/cache', '/picked']) disk.set(folder, null);
  Object.assign(folderPicker, { answer: 'file:///picked/', hidesNames: false });
}

export function pathOf(uri) {
  // java.net.URI refuses these unless they are escaped.
  if (/[[\]^| ]/.test(uri)) throw new Error(`Illegal character in ${uri}`);
  return decodeURIComponent(uri.slice('file://'.length)).replace(/\/$/, '');
}

const uriOf = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;
const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));

export const filesUnder = (folder) =>
  [...disk.keys()].filter((path) => path.startsWith(`${folder}/`) && disk.get(path)).sort();

/** Puts a file where a native picker or renderer would, and gives its address. */
export function putFile(path, bytes) {
  disk.set(parentOf(path), null);
  disk.set(path, Buffer.from(bytes));
  return uriOf(path);
}

function store(path, bytes) {
  faults.step(`write ${path}`);
  if (!disk.has(parentOf(path))) throw new Error(`No folder for ${path}`);
  if (Buffer.byteLength(path.split('/').pop()) > 255) throw new Error('File name too long');
  disk.set(path, Buffer.from(bytes));
}

class Entry {
  constructor(uri) {
    this.uri = uri;
  }

  validatePath() {}

  get path() {
    return pathOf(this.uri);
  }

  get exists() {
    return disk.has(this.path);
  }

  delete() {
    faults.step(`delete ${this.path}`);
    if (!disk.delete(this.path)) throw new Error(`${this.path} does not exist`);
    for (const path of [...disk.keys()]) if (path.startsWith(`${this.path}/`)) disk.delete(path);
  }
}

class FileSystemFile extends Entry {
  get size() {
    return disk.get(this.path)?.length ?? 0;
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.path} already exists`);
    store(this.path, []);
  }

  write(content) {
    store(this.path, content);
  }

  async bytes() {
    faults.step(`read ${this.path}`);
    if (!this.exists) throw new Error(`${this.path} does not exist`);
    return new Uint8Array(disk.get(this.path));
  }

  async base64() {
    return Buffer.from(await this.bytes()).toString('base64');
  }

  async move(destination) {
    if (destination.exists) throw new Error(`${destination.path} already exists`);
    store(destination.path, disk.get(this.path));
    disk.delete(this.path);
    this.uri = destination.uri;
  }

  // As on a real disk, a failure leaves the part that was written.
  async copy(folder) {
    const name = folderPicker.hidesNames ? `doc${disk.size}` : this.path.split('/').pop();
    const path = `${folder.path}/${name}`;
    if (disk.has(path)) throw new Error(`${path} already exists`);
    store(path, disk.get(this.path).subarray(0, 1));
    store(path, disk.get(this.path));
  }

  open() {
    const { path } = this;
    if (!this.exists) throw new Error(`${path} does not exist`);
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(disk.get(path).subarray(this.offset, (this.offset += length)));
      },
      writeBytes: (bytes) => store(path, Buffer.concat([disk.get(path), bytes])),
      close() {},
    };
  }
}

class FileSystemDirectory extends Entry {
  create() {
    faults.step(`mkdir ${this.path}`);
    for (let path = this.path; path; path = parentOf(path)) disk.set(path, null);
  }

  listAsRecords() {
    return [...disk.keys()]
      .filter((path) => parentOf(path) === this.path)
      .map((path) => ({ uri: uriOf(path), isDirectory: disk.get(path) === null }));
  }
}

/** Puts a file where another Android app keeps it, and gives the address that only `copyAsync` reads. */
export const provideFile = (name, bytes) =>
  putFile(`/provider/${name}`, bytes).replace('file:///', 'content://');

export const legacyFileSystem = {
  async copyAsync({ from, to }) {
    const bytes = disk.get(pathOf(from.replace('content://', 'file:///')));
    if (!bytes) throw new Error(`Location '${from}' isn't readable.`);
    store(pathOf(to), bytes.subarray(0, 1));
    store(pathOf(to), bytes);
  },
};

export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},
  documentDirectory: 'file:///documents/',
  cacheDirectory: 'file:///cache/',
  async pickDirectoryAsync() {
    if (folderPicker.answer) return { uri: folderPicker.answer };
    throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  },
};

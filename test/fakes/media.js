import { Platform } from 'react-native';
import { disk, pathOf, provideFile, putFile } from './fileSystem';

// The pickers, the image renderer, the printer and the share sheet. An image here is JSON,
// `{ width, height, label, gps }`. The browser tests use real ones.

export const media = {
  reset() {
    Object.assign(this, {
      picked: [],
      // A promise that keeps the picker open.
      pickerDelay: null,
      unclaimed: null,
      isCameraAllowed: true,
      document: null,
      printed: [],
      shared: [],
      heldImages: 0,
    });
  },

  /** The images in the page that was printed last. */
  printedImages() {
    const found = this.printed.at(-1).html.matchAll(/base64,([^"]+)/g);
    return [...found].map(([, base64]) => JSON.parse(Buffer.from(base64, 'base64')));
  },
};

let counter = 0;
const temporary = (folder, extension, content) =>
  putFile(`/cache/${folder}/${counter++}.${extension}`, content);

async function pick() {
  await media.pickerDelay;
  const assets = media.picked.map((image) => ({
    uri: temporary('ImagePicker', 'jpg', JSON.stringify(image)),
  }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: media.isCameraAllowed }),
  launchCameraAsync: pick,
  launchImageLibraryAsync: pick,
  getPendingResultAsync: async () => media.unclaimed,
};

function hold(object) {
  media.heldImages += 1;
  return Object.assign(object, { release: () => (media.heldImages -= 1) });
}

function manipulate(uri) {
  let size = null;
  const context = hold({
    resize(wanted) {
      size = wanted;
      return context;
    },
    async renderAsync() {
      const { width, height, label } = { ...JSON.parse(disk.get(pathOf(uri))), ...size };
      if (!width) throw new Error('Could not load the image');
      // Encoding from pixels is what leaves the metadata behind.
      const saveAsync = async (options) => ({
        uri: temporary(
          'ImageManipulator',
          'jpg',
          JSON.stringify({ width, height, label, ...options }),
        ),
        width,
        height,
      });
      return hold({ width, height, saveAsync });
    },
  });
  return context;
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };

export const printer = {
  async printToFileAsync(options) {
    media.printed.push(options);
    return { uri: temporary('Print', 'pdf', options.html) };
  },
};

export const sharing = {
  async shareAsync(uri, { mimeType }) {
    const path = pathOf(uri);
    media.shared.push({ name: path.split('/').pop(), mimeType, bytes: disk.get(path) });
  },
};

export const documentPicker = {
  // Unless it is asked for a copy, Android gives the original's address. iOS always makes one.
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (!media.document) return { canceled: true, assets: null };
    const uri =
      copyToCacheDirectory || Platform.OS === 'ios'
        ? temporary('DocumentPicker', 'bin', media.document)
        : provideFile('picked', media.document);
    return { canceled: false, assets: [{ uri }] };
  },
};

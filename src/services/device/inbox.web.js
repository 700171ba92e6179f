import { getDocumentAsync } from 'expo-document-picker';

export async function pickIncomingFile() {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (!assets) return null;
  const [{ file, uri }] = assets;
  return {
    size: file.size,
    read: async (start, length) =>
      new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}

// No other app hands a file to a page.
export function listenForFiles() {}

// Chunks are handed to the browser in batches, which frees them from the page's memory.
const BATCH_BYTES = 4 << 20;
const DOWNLOAD_GRACE_MS = 60_000;

const ignoreCancel = (error) => {
  if (error.name !== 'AbortError') throw error;
};

export async function sweepOutbox() {}

export async function writeOutgoingFile(name, fill) {
  const blobs = [];
  let batch = [];
  let batchBytes = 0;
  await fill((bytes) => {
    batch.push(bytes);
    batchBytes += bytes.length;
    if (batchBytes < BATCH_BYTES) return;
    blobs.push(new Blob(batch));
    batch = [];
    batchBytes = 0;
  });
  return new File([...blobs, ...batch], name);
}

// A browser chooses the folder itself.
export const pickFolder = async () => 'downloads';

export async function saveFileToFolder(file) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  return 'downloading';
}

// Browsers refuse to share a zip, so it downloads.
export const shareFile = saveFileToFolder;

export async function shareText(text) {
  if (navigator.share) {
    await navigator.share({ text }).catch(ignoreCancel);
    return 'shared';
  }
  await navigator.clipboard.writeText(text);
  return 'copied';
}

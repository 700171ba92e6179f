import { t } from '../../locales';
import { UserError } from '../../utils/UserError';
import { loadPhotoAsBase64 } from '../photos';
import { fileNameFor } from './fileName';
import { paperHtml } from './paperHtml';

// Android's printer drops a page of more than about 15 MB, which holds 11 MB of photos as base64.
const MAX_PAGE_BYTES = 15_000_000;
// A photo goes whole if it fits into its share of these bytes. If not, it is scaled to its share of
// a square this wide: twenty then still fill a page each, and sixty half of one.
const SHARED_BYTES = 11_000_000;
const SHARED_EDGE = 4096;

export const MAX_PDF_PHOTOS = 60;
// In characters: about a thousand pages of minutes.
export const MAX_PDF_LENGTH = 2_000_000;

async function loadOneOf(count, photo) {
  const whole = await loadPhotoAsBase64(photo, Infinity);
  if (whole.length <= SHARED_BYTES / count) return whole;
  return loadPhotoAsBase64(photo, Math.floor(SHARED_EDGE / Math.sqrt(count)));
}

export async function preparePaperPdf(paper, onProgress) {
  const photos = paper.sections.flatMap((section) => section.photos);
  const loaded = new Map();
  for (const photo of photos) {
    loaded.set(photo, await loadOneOf(photos.length, photo).catch(() => null));
    // The last share of the bar is the printing itself.
    await onProgress(loaded.size / (photos.length + 1));
  }
  const sections = paper.sections.map((section) => ({
    ...section,
    photos: section.photos.flatMap((photo) => loaded.get(photo) ?? []),
  }));
  const missingCount = photos.filter((photo) => !loaded.get(photo)).length;
  const html = paperHtml({ ...paper, sections }, missingCount);
  if (new TextEncoder().encode(html).length > MAX_PAGE_BYTES) {
    throw new UserError(t('sharing.tooLong'));
  }
  const { preparePdf } = await import('../device/print');
  return { openSheet: await preparePdf(html, fileNameFor(paper.title, 'pdf')), missingCount };
}

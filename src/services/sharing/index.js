import { t } from '../../locales';
import { withDrawnBoxes, withoutLastEmptyBox } from '../../utils/noteLines';
import { UserError } from '../../utils/UserError';
import { readClock } from '../clock';
import { listNotePhotos } from '../db/attachments';
import { categoryTable } from '../db/categories';
import { read } from '../db/connection';
import { noteTable } from '../db/notes';
import { shareText } from '../device/outbox';
import { describeNoteLink } from '../notes/links';
import { loadPhotoAsBase64 } from '../photos';
import { fileNameFor } from './fileName';
import { noteHtml } from './noteHtml';

// Android's printer drops a page with more than about 11 MB of photos, so all of a PDF's photos
// share the pixels of one square this wide. Twenty still print at about 140 dpi.
const SHARED_EDGE = 4096;

async function loadWholeNote(id) {
  const note = await read(async (db) => {
    const row = await noteTable.get(db, id);
    return (
      row && {
        ...row,
        body: withoutLastEmptyBox(row.body),
        category: await categoryTable.get(db, row.categoryId),
        link: await describeNoteLink(db, id, readClock()),
        photos: await listNotePhotos(db, id),
      }
    );
  });
  if (!note || !((note.title + note.body).trim() || note.photos.length > 0)) {
    throw new UserError(t('sharing.empty'));
  }
  return note;
}

const joinFilled = (joint, texts) => texts.filter(Boolean).join(joint);

function noteAsText({ title, link, body }) {
  // Minutes are named after their meeting, which need not be said twice.
  const event = link && joinFilled(', ', [link.title !== title.trim() && link.title, link.when]);
  return joinFilled('\n\n', [joinFilled('\n', [title.trim(), event]), withDrawnBoxes(body)]);
}

async function buildPdf(note, onProgress) {
  const loaded = [];
  const maxEdge = Math.floor(SHARED_EDGE / Math.sqrt(note.photos.length));
  for (const photo of note.photos) {
    // The last share of the bar is the printing itself.
    await onProgress(loaded.length / (note.photos.length + 1));
    loaded.push(await loadPhotoAsBase64(photo, maxEdge).catch(() => null));
  }
  await onProgress(loaded.length / (loaded.length + 1));
  const photos = loaded.filter(Boolean);
  const missingCount = loaded.length - photos.length;
  const { preparePdf } = await import('../device/print');
  const html = noteHtml(note, photos, missingCount);
  return { openSheet: await preparePdf(html, fileNameFor(note.title, 'pdf')), missingCount };
}

// Both resolve to `openSheet`, a function, so that progress can close before the share sheet opens,
// and to the `missingCount` of photos that had to be left out.

export const prepareNotePdf = async (id, onProgress) =>
  buildPdf(await loadWholeNote(id), onProgress);

export async function prepareNoteShare(id, onProgress) {
  const note = await loadWholeNote(id);
  if (note.photos.length > 0) return buildPdf(note, onProgress);
  const openSheet = () => shareText(noteAsText(note), fileNameFor(note.title, 'txt'));
  return { openSheet, missingCount: 0 };
}

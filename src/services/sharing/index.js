import { t } from '../../locales';
import { trimmedLines } from '../../utils/noteLines';
import { UserError } from '../../utils/UserError';
import { loadOpenActions } from '../actions';
import { readClock } from '../clock';
import { listNotePhotos } from '../db/attachments';
import { categoryTable } from '../db/categories';
import { read } from '../db/connection';
import { noteTable } from '../db/notes';
import { shareText } from '../device/outbox';
import { describeNoteLink } from '../notes/links';
import { loadMinutesPage } from '../notes/minutes';
import { loadPhotoAsBase64 } from '../photos';
import { fileNameFor } from './fileName';
import { paperHtml } from './paperHtml';
import { minutesPaper, notePaper } from './papers';
import { paperText } from './paperText';

// Android's printer drops a page with more than about 11 MB of photos, so all of a PDF's photos
// share the pixels of one square this wide. Twenty still fill a page each, and sixty half of one.
const SHARED_EDGE = 4096;
const MAX_PDF_PHOTOS = 60;
// In characters: about a thousand pages of minutes.
const MAX_PDF_LENGTH = 2_000_000;

/** A note with all around it, and the `openActions` of its meeting's earlier dates. */
export async function loadNoteToShare(id) {
  const clock = readClock();
  const note = await read(async (db) => {
    const row = await noteTable.get(db, id);
    return (
      row && {
        ...row,
        category: row.categoryId && (await categoryTable.get(db, row.categoryId)),
        link: await describeNoteLink(db, id, clock),
        photos: await listNotePhotos(db, id),
      }
    );
  });
  if (!note || !(note.title.trim() || note.photos.length || trimmedLines(note.body).length)) {
    throw new UserError(t('sharing.empty'));
  }
  const { link } = note;
  const hasEarlierDates = link?.isSeries && !link.isWholeSeries;
  return {
    ...note,
    openActions: hasEarlierDates ? (await loadOpenActions(link, Infinity, clock)).actions : [],
  };
}

// Each `prepare` resolves to `openSheet`, a function, so that progress can close before the share
// sheet opens, and to the `missingCount` of photos that had to be left out.

const prepareText = (paper) => ({
  openSheet: () => shareText(paperText(paper), fileNameFor(paper.title, 'txt')),
  missingCount: 0,
});

async function preparePaperPdf(paper, onProgress) {
  const photos = paper.sections.flatMap((section) => section.photos);
  const maxEdge = Math.floor(SHARED_EDGE / Math.sqrt(photos.length));
  const loaded = new Map();
  for (const photo of photos) {
    // The last share of the bar is the printing itself.
    await onProgress(loaded.size / (photos.length + 1));
    loaded.set(photo, await loadPhotoAsBase64(photo, maxEdge).catch(() => null));
  }
  await onProgress(photos.length / (photos.length + 1));
  const sections = paper.sections.map((section) => ({
    ...section,
    photos: section.photos.flatMap((photo) => loaded.get(photo) ?? []),
  }));
  const missingCount = photos.filter((photo) => !loaded.get(photo)).length;
  const { preparePdf } = await import('../device/print');
  const html = paperHtml({ ...paper, sections }, missingCount);
  return { openSheet: await preparePdf(html, fileNameFor(paper.title, 'pdf')), missingCount };
}

/** `note` is from `loadNoteToShare`. Its open actions go along only `withOpenActions`. */
export async function prepareNote(note, { asPdf, withOpenActions }, onProgress) {
  const paper = notePaper(note, withOpenActions ? note.openActions : [], readClock().today);
  return asPdf ? preparePaperPdf(paper, onProgress) : prepareText(paper);
}

/** Every page of the minutes. For a PDF it refuses as soon as they are too much for the printer. */
async function loadAllMinutes(filter, asPdf, clock) {
  let page = await loadMinutesPage(filter, null, clock);
  if (!page?.notes.length) throw new UserError(t('sharing.noMinutes'));
  const minutes = { title: page.title, notes: [] };
  let photoCount = 0;
  let length = 0;
  while (page) {
    for (const note of page.notes) {
      minutes.notes.push(note);
      photoCount += note.photos.length;
      length += note.lines.reduce((sum, { start, next }) => sum + next - start, 0);
    }
    if (asPdf && photoCount > MAX_PDF_PHOTOS) {
      throw new UserError(t('sharing.tooManyPhotos', { limit: MAX_PDF_PHOTOS }));
    }
    if (asPdf && length > MAX_PDF_LENGTH) throw new UserError(t('sharing.tooLong'));
    page = page.next && (await loadMinutesPage(filter, page.next, clock));
  }
  return minutes;
}

/** All that the page of a meeting's minutes shows under `filter`. */
export async function prepareMinutes(filter, { asPdf }, onProgress) {
  const clock = readClock();
  const paper = minutesPaper(await loadAllMinutes(filter, asPdf, clock), filter, clock.today);
  return asPdf ? preparePaperPdf(paper, onProgress) : prepareText(paper);
}

import { t } from '../../locales';
import { trimmedLines } from '../../utils/noteLines';
import { UserError } from '../../utils/UserError';
import { loadOpenActions } from '../actions';
import { readClock } from '../clock';
import { read } from '../db/connection';
import { noteTable } from '../db/notes';
import { shareText } from '../device/outbox';
import { meetingDateOf, readAround } from '../notes/load';
import { loadMinutesPage } from '../notes/minutes';
import { fileNameFor } from './fileName';
import { MAX_PDF_LENGTH, MAX_PDF_PHOTOS, preparePaperPdf } from './paperPdf';
import { minutesPaper, notePaper } from './papers';
import { paperText } from './paperText';

/** A note with all around it, and the `openActions` of its meeting's earlier dates. */
export async function loadNoteToShare(id) {
  const clock = readClock();
  const note = await read(async (db) => {
    const row = await noteTable.get(db, id);
    return row && { ...row, ...(await readAround(db, row, clock)) };
  });
  if (!note || !(note.title.trim() || note.photos.length || trimmedLines(note.body).length)) {
    throw new UserError(t('sharing.empty'));
  }
  const date = meetingDateOf(note.link);
  const { actions } = date ? await loadOpenActions(date, Infinity, clock) : { actions: [] };
  return { ...note, openActions: actions };
}

// Each `prepare` resolves to `openSheet`, a function, so that progress can close before the share
// sheet opens, and to the `missingCount` of photos that had to be left out.

function preparePaper(paper, asPdf, onProgress) {
  if (asPdf) return preparePaperPdf(paper, onProgress);
  const openSheet = () => shareText(paperText(paper), fileNameFor(paper.title, 'txt'));
  return { openSheet, missingCount: 0 };
}

/** `note` is from `loadNoteToShare`. Its open actions go along only `withOpenActions`. */
export async function prepareNote(note, { asPdf, withOpenActions }, onProgress) {
  const paper = notePaper(note, withOpenActions ? note.openActions : [], readClock().today);
  return preparePaper(paper, asPdf, onProgress);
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
  return preparePaper(paper, asPdf, onProgress);
}

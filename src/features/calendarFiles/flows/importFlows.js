import { TOPICS, attempt, refresh } from '../../../hooks/queries/client';
import { t } from '../../../locales';
import { openOfferedFile, pickIncomingFile } from '../../../services/device/inbox';
import { withProgress } from '../../../store/progressStore';
import { offerUndo } from '../../../store/undoStore';
import { showPreview } from '../previewStore';
import { withService } from './withService';

const whileCopying = (task) => withProgress(t('calendarFiles.reading'), task);

async function preview(file) {
  if (!file) return;
  await withService('reading', (ical, onProgress) => ical.previewImport(file, onProgress))
    .then(showPreview)
    .finally(file.discard);
}

const previewOnceOpen = (opening) => attempt(opening.then(preview), t('backup.readFailed'));

let isPicking = false;

/** Lets the user pick a file, and opens its preview. It reports its own failures. */
export async function pickCalendarFile() {
  if (isPicking) return;
  isPicking = true;
  await previewOnceOpen(pickIncomingFile(whileCopying));
  isPicking = false;
}

export const previewOfferedFile = (uri) =>
  previewOnceOpen(whileCopying(() => openOfferedFile(uri)));

export async function importPreviewed(previewed, choices, count) {
  const change = await withService('importing', async (ical, onProgress) => {
    const stored = await ical.importCalendar(previewed, choices, onProgress);
    await refresh([TOPICS.events, TOPICS.notes, TOPICS.labels]);
    return stored;
  });
  const undo = () => withProgress(t('calendarFiles.undoing'), change.undo);
  offerUndo(t('calendarFiles.imported', { count }), { ...change, undo });
}

import { ask } from '../../../components/ui/dialog';
import { attempt } from '../../../hooks/queries/client';
import { t } from '../../../locales';
import { loadNoteToShare, prepareMinutes, prepareNote } from '../../../services/sharing';
import { withProgress } from '../../../store/progressStore';
import { sayIfCopied, showToast } from '../../../store/toast';

async function prepareAndSend(asPdf, prepare) {
  const label = t(asPdf ? 'sharing.makingPdf' : 'sharing.preparing');
  const { openSheet, missingCount } = await withProgress(label, prepare);
  if (missingCount > 0) showToast('info', t('sharing.missing', { count: missingCount }));
  sayIfCopied(await openSheet(), t('sharing.copied'));
}

const deliver = (asPdf, prepare) =>
  attempt(prepareAndSend(asPdf, prepare), t(asPdf ? 'sharing.pdfFailed' : 'sharing.failed'));

/** Whether the actions of other notes go along, or null if the user would rather send nothing. */
const askAboutOpenActions = (count) =>
  ask({
    title: t('sharing.stillOpen.title'),
    choices: [
      { label: t('sharing.stillOpen.alone'), value: false },
      { label: t('sharing.stillOpen.with'), detail: t('sharing.stillOpen.detail', { count }) },
    ],
  });

async function sendNote(id, wantsPdf) {
  const note = await attempt(loadNoteToShare(id), t('sharing.failed'));
  if (!note) return;
  const { length } = note.openActions;
  const withOpenActions = length > 0 && (await askAboutOpenActions(length));
  if (withOpenActions === null) return;
  const asPdf = wantsPdf || note.photos.length > 0;
  await deliver(asPdf, (onProgress) => prepareNote(note, { asPdf, withOpenActions }, onProgress));
}

/** As plain text, or as the PDF when the note has photos. */
export const shareNote = (id) => sendNote(id, false);

export const exportNotePdf = (id) => sendNote(id, true);

export const shareMinutes = (filter, { asPdf }) =>
  deliver(asPdf, (onProgress) => prepareMinutes(filter, { asPdf }, onProgress));

import { attempt } from '../../../hooks/queries/client';
import { t } from '../../../locales';
import { prepareNotePdf, prepareNoteShare } from '../../../services/sharing';
import { withProgress } from '../../../store/progressStore';
import { showToast } from '../../../store/toast';

async function deliver(label, prepare, id) {
  const { openSheet, missingCount } = await withProgress(label, (onProgress) =>
    prepare(id, onProgress),
  );
  if (missingCount > 0) showToast('info', t('sharing.missing', { count: missingCount }));
  if ((await openSheet()) === 'copied')
    showToast('success', t('sharing.copied'), t('sharing.copiedHint'));
}

/** As plain text, or as the PDF when the note has photos. */
export const shareNote = (id) =>
  attempt(deliver(t('sharing.preparing'), prepareNoteShare, id), t('sharing.failed'));

export const exportNotePdf = (id) =>
  attempt(deliver(t('sharing.makingPdf'), prepareNotePdf, id), t('sharing.pdfFailed'));

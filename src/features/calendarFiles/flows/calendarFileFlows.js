import { ask } from '../../../components/ui/dialog';
import { TOPICS, refresh } from '../../../hooks/queries/client';
import { t } from '../../../locales';
import { pickIncomingFile } from '../../../services/device/inbox';
import { pickFolder, saveFileToFolder, shareFile } from '../../../services/device/outbox';
import { shortDate } from '../../../services/wording';
import { withProgress } from '../../../store/progressStore';
import { showToast } from '../../../store/toast';
import { offerUndo } from '../../../store/undoStore';

const ICS = 'text/calendar';

const withService = (label, task) =>
  withProgress(t(`calendarFiles.${label}`), async (onProgress) =>
    task(await import('../../../services/ical'), onProgress),
  );

/** Resolves to the preview of the file that the user picks, or to null if they cancel. */
export async function pickCalendar() {
  const file = await pickIncomingFile();
  if (!file) return null;
  return withService('reading', (ical, onProgress) => ical.previewImport(file, onProgress)).finally(
    file.discard,
  );
}

// Not a `mutation`, which would rehearse the undo of a large import as soon as it is offered.
export async function importPreviewed(preview, choices) {
  const change = await withService('importing', async (ical, onProgress) => {
    const stored = await ical.importCalendar(preview, choices, onProgress);
    await refresh([TOPICS.events, TOPICS.notes, TOPICS.labels]);
    return stored;
  });
  const undo = () => withProgress(t('calendarFiles.undoing'), change.undo);
  offerUndo(t('calendarFiles.imported', { count: preview.count }), { ...change, undo });
}

const build = () => withService('exporting', (ical, onProgress) => ical.exportCalendar(onProgress));

export async function saveCalendarToFolder() {
  const file = await build();
  const folder = await pickFolder();
  if (!folder) return;
  showToast('success', t(`calendarFiles.${await saveFileToFolder(file, folder)}`), file.name);
}

export const shareCalendar = async () => shareFile(await build(), ICS);

const askForScope = ({ firstDay }) =>
  ask({
    title: t('calendarFiles.share.title'),
    message: t('calendarFiles.share.message'),
    choices: [
      { value: 'one', label: t('changes.scope.one'), detail: shortDate(firstDay) },
      { value: 'all', label: t('changes.scope.all'), detail: t('calendarFiles.share.all') },
    ],
  });

/** Takes an event's detail, and asks whether the date or its series is meant. */
export async function shareEvent({ occurrence, previous, next }) {
  const scope = previous || next ? await askForScope(occurrence) : 'all';
  if (!scope) return;
  const file = await withService('exporting', (ical, onProgress) =>
    ical.exportEvent(occurrence, scope, onProgress),
  );
  await shareFile(file, ICS);
}

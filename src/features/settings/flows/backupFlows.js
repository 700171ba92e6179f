import { ask } from '../../../components/ui/dialog';
import { TOPICS, refresh } from '../../../hooks/queries/client';
import { t } from '../../../locales';
import { readClock } from '../../../services/clock';
import { pickIncomingFile } from '../../../services/device/inbox';
import { pickFolder, saveFileToFolder, shareFile } from '../../../services/device/outbox';
import { describeInstant } from '../../../services/wording';
import { refreshReminders, startReminding } from '../../../services/reminders';
import { filterNotesBy } from '../../../store/noteFilterStore';
import { withProgress } from '../../../store/progressStore';
import { showToast } from '../../../store/toast';

const ZIP = 'application/zip';
const loadBackupService = () => import('../../../services/backup');

const build = () =>
  withProgress(t('backup.exporting'), async (onProgress) =>
    (await loadBackupService()).buildBackup(onProgress),
  );

const describeMissing = (count) => (count > 0 ? t('backup.missingPhotos', { count }) : undefined);

export async function saveBackupToFolder() {
  const folder = await pickFolder();
  if (!folder) return;
  const { file, missingPhotos } = await build();
  const outcome = await withProgress(t('backup.saving'), () => saveFileToFolder(file, folder));
  showToast('success', t(`backup.${outcome}`), describeMissing(missingPhotos) ?? file.name);
}

// The share sheet resolves the same when cancelled, so nothing is claimed here.
export async function shareBackup() {
  const { file, missingPhotos } = await build();
  await shareFile(file, ZIP);
  if (missingPhotos > 0) showToast('info', describeMissing(missingPhotos));
}

function confirmRestore({ exportedAt, counts }) {
  return ask({
    title: t('backup.confirm.title'),
    message: t('backup.confirm.message', {
      when: describeInstant(Date.parse(exportedAt), readClock().zone),
      events: t('calendar.eventCount', { count: counts.events }),
      notes: t('backup.noteCount', { count: counts.notes }),
      photos: t('backup.photoCount', { count: counts.attachments }),
    }),
    choices: [{ label: t('backup.confirm.replace'), isDestructive: true }],
  });
}

async function restoreFrom(file) {
  const { inspectBackup, restoreBackup } = await loadBackupService();
  const backup = await withProgress(t('backup.checking'), (onProgress) =>
    inspectBackup(file, onProgress),
  );
  if (!(await confirmRestore(backup.manifest))) return;
  await withProgress(t('backup.restoring'), async (onProgress) => {
    await restoreBackup(backup, onProgress);
    filterNotesBy(null);
    await refresh(Object.values(TOPICS));
  });
  showToast('success', t('backup.restored'));
  if (backup.data.reminders.length > 0) startReminding();
  else refreshReminders();
}

export async function importBackup() {
  const file = await pickIncomingFile();
  if (file) await restoreFrom(file).finally(file.discard);
}

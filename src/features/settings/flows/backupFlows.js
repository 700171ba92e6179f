import { ask } from '../../../components/ui/dialog';
import { recordBackup } from '../../../hooks/queries/backupAge';
import { TOPICS, attempt, refresh } from '../../../hooks/queries/client';
import { t } from '../../../locales';
import { readClock } from '../../../services/clock';
import { pickIncomingFile } from '../../../services/device/inbox';
import { pickFolder, saveFileToFolder, shareFile } from '../../../services/device/outbox';
import { describeInstant } from '../../../services/wording';
import { holdsReminders, restartReminders } from '../../../services/reminders';
import { filterNotesBy } from '../../../store/noteFilterStore';
import { withProgress } from '../../../store/progressStore';
import { showToast } from '../../../store/toast';
import { withdrawUndo } from '../../../store/undoStore';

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
  await recordBackup(Date.now());
  showToast('success', t(`backup.${outcome}`), describeMissing(missingPhotos) ?? file.name);
}

// The share sheet resolves the same when cancelled, so nothing is claimed here.
export async function shareBackup() {
  const { file, missingPhotos } = await build();
  await shareFile(file, ZIP);
  await recordBackup(Date.now());
  if (missingPhotos > 0) showToast('info', describeMissing(missingPhotos));
}

function confirmRestore({ exportedAt, counts }) {
  return ask({
    title: t('backup.confirm.title'),
    message: t('backup.confirm.message', {
      when: describeInstant(Date.parse(exportedAt), readClock()),
      events: t('calendar.eventCount', { count: counts.events }),
      notes: t('backup.noteCount', { count: counts.notes }),
      photos: t('backup.photoCount', { count: counts.attachments }),
    }),
    choices: [{ label: t('backup.confirm.replace'), isDestructive: true }],
  });
}

/** Runs `replace`, and ends what the old data left behind. The navigator starts afresh by itself. */
async function replaceData(replace, { hasReminders }) {
  // First, since an offer that ends deletes photo files by name, and the new data may use those names.
  withdrawUndo();
  await replace();
  filterNotesBy(null);
  restartReminders({ hasReminders });
  await refresh(Object.values(TOPICS));
}

export async function startEmpty() {
  const { replaceWithEmpty } = await loadBackupService();
  await replaceData(replaceWithEmpty, { hasReminders: false });
}

async function restoreFrom(file) {
  const { inspectBackup, restoreBackup } = await loadBackupService();
  const backup = await withProgress(t('backup.checking'), (onProgress) =>
    inspectBackup(file, onProgress),
  );
  if (!(await confirmRestore(backup.manifest))) return;
  const hasReminders = holdsReminders(backup.data);
  await withProgress(t('backup.restoring'), (onProgress) =>
    replaceData(() => restoreBackup(backup, onProgress), { hasReminders }),
  );
  await recordBackup(Date.parse(backup.manifest.exportedAt)).catch(console.error);
  showToast('success', t('backup.restored'));
}

export const importBackup = () =>
  attempt(
    pickIncomingFile((copy) => withProgress(t('backup.checking'), copy)).then(
      (file) => file && restoreFrom(file).finally(file.discard),
    ),
    t('backup.readFailed'),
  );

import { ask } from '../../../components/ui/dialog';
import { attempt } from '../../../hooks/queries/client';
import { t } from '../../../locales';
import { importBackup, startEmpty } from './backupFlows';

export async function confirmStartEmpty() {
  const isConfirmed = await ask({
    title: t('backup.damage.startEmptyTitle'),
    message: t('backup.damage.startEmptyMessage'),
    choices: [{ label: t('backup.damage.startEmpty'), isDestructive: true }],
  });
  if (isConfirmed) await attempt(startEmpty());
}

/** For damage that leaves the app usable, where the user may want to copy things out first. */
export async function offerRecovery() {
  const recover = await ask({
    title: t('common.storage.damaged'),
    message: t('backup.damage.partly'),
    choices: [
      { label: t('backup.import'), value: importBackup },
      { label: t('backup.damage.startEmpty'), value: confirmStartEmpty, isDestructive: true },
    ],
    cancelLabel: t('backup.damage.notNow'),
  });
  await recover?.();
}

import { useMenu } from '../../../components/ui/useMenu';
import { attempt } from '../../../hooks/queries/client';
import { t } from '../../../locales';
import { saveBackupToFolder, shareBackup } from '../flows/backupFlows';

const itemFor = (label, flow) => ({
  label: t(label),
  onPress: () => attempt(flow(), t('backup.exportFailed')),
});

/** Returns a function that asks where a backup is to go, and makes it. */
export function useExportBackup() {
  const showMenu = useMenu();
  return () =>
    showMenu(t('backup.export'), [
      itemFor('backup.saveToFolder', saveBackupToFolder),
      itemFor('sharing.share', shareBackup),
    ]);
}

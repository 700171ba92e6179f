import { useTranslation } from 'react-i18next';
import Row from '../../../components/ui/Row';
import { useMenu } from '../../../components/ui/useMenu';
import { attempt } from '../../../hooks/queries/client';
import { importBackup, saveBackupToFolder, shareBackup } from '../flows/backupFlows';

export default function BackupRows() {
  const { t } = useTranslation();
  const showMenu = useMenu();
  const handleExport = () =>
    showMenu(t('backup.export'), [
      {
        label: t('backup.saveToFolder'),
        onPress: () => attempt(saveBackupToFolder(), t('backup.exportFailed')),
      },
      {
        label: t('sharing.share'),
        onPress: () => attempt(shareBackup(), t('backup.exportFailed')),
      },
    ]);
  return (
    <>
      <Row label={t('backup.export')} onPress={handleExport} />
      <Row label={t('backup.import')} onPress={importBackup} />
    </>
  );
}

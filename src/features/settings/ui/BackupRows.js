import Row from '../../../components/ui/Row';
import { useBackupAge } from '../../../hooks/queries/backupAge';
import { useClock } from '../../../hooks/useClock';
import { t } from '../../../locales';
import { shortDate } from '../../../services/wording';
import { dayAt } from '../../../utils/zones';
import { importBackup } from '../flows/backupFlows';
import { useExportBackup } from '../hooks/useExportBackup';

const describeLast = ({ exportedAt }, zone) =>
  exportedAt ? t('backup.last', { date: shortDate(dayAt(exportedAt, zone)) }) : t('backup.noLast');

export default function BackupRows() {
  const age = useBackupAge();
  const { zone } = useClock();
  return (
    <>
      <Row
        label={t('backup.export')}
        hint={`${t('backup.onlyCopy')}\n${age ? describeLast(age, zone) : ' '}`}
        onPress={useExportBackup()}
      />
      <Row label={t('backup.import')} onPress={importBackup} />
    </>
  );
}

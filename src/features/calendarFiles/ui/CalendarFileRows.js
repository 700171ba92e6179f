import { useTranslation } from 'react-i18next';
import Row from '../../../components/ui/Row';
import { useMenu } from '../../../components/ui/useMenu';
import { attempt } from '../../../hooks/queries/client';
import { saveCalendarToFolder, shareCalendar } from '../flows/exportFlows';
import { pickCalendarFile } from '../flows/importFlows';

export default function CalendarFileRows() {
  const { t } = useTranslation();
  const showMenu = useMenu();
  const exportBy = (flow) => () => attempt(flow(), t('calendarFiles.exportFailed'));
  const handleExport = () =>
    showMenu(t('calendarFiles.export'), [
      { label: t('backup.saveToFolder'), onPress: exportBy(saveCalendarToFolder) },
      { label: t('sharing.share'), onPress: exportBy(shareCalendar) },
    ]);

  return (
    <>
      <Row label={t('calendarFiles.export')} onPress={handleExport} />
      <Row label={t('calendarFiles.import')} onPress={pickCalendarFile} />
    </>
  );
}

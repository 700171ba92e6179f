import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/ui/Row';
import { useMenu } from '../../../components/ui/useMenu';
import { attempt } from '../../../hooks/queries/client';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import {
  importPreviewed,
  pickCalendar,
  saveCalendarToFolder,
  shareCalendar,
} from '../flows/calendarFileFlows';
import ImportPreview from './ImportPreview';

export default function CalendarFileRows() {
  const { t } = useTranslation();
  const showMenu = useMenu();
  const [preview, setPreview] = useState(null);

  const handlePick = useSingleFlight(async () =>
    setPreview(await attempt(pickCalendar(), t('backup.readFailed'))),
  );
  const handleImport = useSingleFlight((choices) => {
    setPreview(null);
    return attempt(importPreviewed(preview, choices), t('calendarFiles.importFailed'));
  });
  const exportBy = (flow) => () => attempt(flow(), t('calendarFiles.exportFailed'));
  const handleExport = () =>
    showMenu(t('calendarFiles.export'), [
      { label: t('backup.saveToFolder'), onPress: exportBy(saveCalendarToFolder) },
      { label: t('sharing.share'), onPress: exportBy(shareCalendar) },
    ]);

  return (
    <>
      <Row label={t('calendarFiles.export')} onPress={handleExport} />
      <Row label={t('calendarFiles.import')} onPress={handlePick} />
      {preview && (
        <ImportPreview preview={preview} onImport={handleImport} onClose={() => setPreview(null)} />
      )}
    </>
  );
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/ui/EmptyState';
import Header from '../components/ui/Header';
import Page from '../components/ui/Page';
import { importPreviewed, pickCalendarFile } from '../features/calendarFiles/flows/importFlows';
import { dropPreview, usePreviewStore } from '../features/calendarFiles/previewStore';
import ImportPreview from '../features/calendarFiles/ui/ImportPreview';
import { attempt } from '../hooks/queries/client';
import { useSingleFlight } from '../hooks/useSingleFlight';

export default function ImportCalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const { preview, id } = usePreviewStore();
  useEffect(() => dropPreview, []);

  const handleImport = useSingleFlight((choices, count) => {
    navigation.goBack();
    return attempt(importPreviewed(preview, choices, count), t('calendarFiles.importFailed'));
  });

  return (
    <Page className="bg-card">
      <Header title={t('calendarFiles.import')} onClose={navigation.goBack} />
      {preview ? (
        <ImportPreview key={id} preview={preview} onImport={handleImport} />
      ) : (
        <EmptyState
          icon="document-outline"
          message={t('calendarFiles.noFile')}
          action={t('calendarFiles.chooseFile')}
          onAction={pickCalendarFile}
        />
      )}
    </Page>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../components/ui/Page';
import Unavailable from '../components/ui/Unavailable';
import EventForm from '../features/events/editor/EventForm';
import { startingDraft } from '../features/events/editor/startingDraft';
import { TOPICS } from '../hooks/queries/client';
import { useEventDetail } from '../hooks/queries/events';
import { usePreferences } from '../hooks/queries/settings';
import { copyOf, draftOf } from '../services/events/draft';

function NewEvent({ params }) {
  const { defaultReminder } = usePreferences();
  const [initial] = useState(() => startingDraft(params, defaultReminder));
  return <EventForm initial={initial} />;
}

function StoredEvent({ params }) {
  const { t } = useTranslation();
  const detail = useEventDetail(params, TOPICS.readOnce);
  if (!detail.data)
    return <Unavailable title={t('events.edit')} query={detail} goneMessage={t('events.gone')} />;
  const draft = draftOf(detail.data);
  if (params.copy) return <EventForm initial={copyOf(draft)} />;
  return <EventForm initial={draft} occurrence={detail.data.occurrence} />;
}

export default function EventEditorScreen({ route: { params = {} } }) {
  return (
    <Page className="bg-card">
      {params.id ? <StoredEvent params={params} /> : <NewEvent params={params} />}
    </Page>
  );
}

import { useTranslation } from 'react-i18next';
import Button from '../components/ui/Button';
import Header from '../components/ui/Header';
import Page from '../components/ui/Page';
import ScrollBody from '../components/ui/ScrollBody';
import Unavailable from '../components/ui/Unavailable';
import { ShareEventButton } from '../features/calendarFiles';
import EventFacts from '../features/events/ui/EventFacts';
import { confirmDelete } from '../features/events/flows/confirmDelete';
import EventNotes from '../features/notes/ui/EventNotes';
import RemindersOffBanner from '../features/reminders/ui/RemindersOffBanner';
import { useEventDetail } from '../hooks/queries/events';
import { useOpen } from '../hooks/useOpen';

export default function EventScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const open = useOpen();
  const detail = useEventDetail(params);
  if (!detail.data || detail.isError) {
    return (
      <Page>
        <Unavailable title={t('events.event')} query={detail} goneMessage={t('events.gone')} />
      </Page>
    );
  }
  const { occurrence } = detail.data;

  async function handleDelete() {
    if (await confirmDelete(occurrence)) navigation.goBack();
  }

  return (
    <Page>
      <Header title={t('events.event')} onBack={navigation.goBack}>
        <ShareEventButton detail={detail.data} />
        <Button
          look="plain"
          label={t('common.edit')}
          onPress={() => open.eventEditor({ id: params.id, day: occurrence.day })}
        />
      </Header>
      {detail.data.reminderOffsets.length > 0 && <RemindersOffBanner />}
      <ScrollBody>
        <EventFacts detail={detail.data} />
        <EventNotes occurrence={occurrence} />
        <Button
          look="danger"
          icon="trash-outline"
          label={t('common.delete')}
          className="mx-4 mt-4"
          onPress={handleDelete}
        />
      </ScrollBody>
    </Page>
  );
}

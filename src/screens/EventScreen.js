import { useTranslation } from 'react-i18next';
import Button from '../components/ui/Button';
import Header from '../components/ui/Header';
import Page from '../components/ui/Page';
import ScrollBody from '../components/ui/ScrollBody';
import Unavailable from '../components/ui/Unavailable';
import { ShareEventButton } from '../features/calendarFiles';
import { confirmDelete } from '../features/events/flows/confirmDelete';
import { useShownEvent } from '../features/events/detail/useShownEvent';
import EventFacts from '../features/events/detail/EventFacts';
import EventToolbar from '../features/events/detail/EventToolbar';
import SeriesSteps from '../features/events/detail/SeriesSteps';
import SkipButton from '../features/events/skips/SkipButton';
import SkippedDates from '../features/events/skips/SkippedDates';
import EventNotes from '../features/notes/meeting/EventNotes';
import RemindersOffBanner from '../features/reminders/ui/RemindersOffBanner';
import { useOpen } from '../hooks/useOpen';
import { canBeHoliday } from '../services/events/holidays';

export default function EventScreen({ navigation, route }) {
  const { t } = useTranslation();
  const open = useOpen();
  const { query, detail, close } = useShownEvent(navigation, route);
  if (!detail || query.isError) {
    return (
      <Page>
        <Unavailable title={t('events.event')} query={query} goneMessage={t('events.gone')} />
      </Page>
    );
  }
  const { occurrence, previous, next, skipped } = detail;
  const address = { id: occurrence.event.id, day: occurrence.day };

  async function handleDelete() {
    if (await confirmDelete(occurrence)) close();
  }

  return (
    <Page>
      <Header title={t('events.event')} onBack={navigation.goBack}>
        <ShareEventButton detail={detail} />
        <Button look="plain" label={t('common.edit')} onPress={() => open.eventEditor(address)} />
      </Header>
      {detail.reminderOffsets.length > 0 && <RemindersOffBanner />}
      <ScrollBody>
        <SeriesSteps
          previous={previous}
          next={next}
          onStep={({ eventId, day }) => navigation.setParams({ id: eventId, day })}
        />
        <EventFacts detail={detail} />
        {canBeHoliday(occurrence) && <SkipButton holiday={occurrence} />}
        <EventNotes occurrence={occurrence} />
        {skipped.length > 0 && <SkippedDates dates={skipped} />}
      </ScrollBody>
      <EventToolbar
        onDuplicate={() => open.eventEditor({ ...address, copy: '1' })}
        onDelete={handleDelete}
      />
    </Page>
  );
}

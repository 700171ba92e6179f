import { useFocusEffect } from '@react-navigation/native';
import Page from '../components/ui/Page';
import { goToView } from '../features/calendar/moves';
import CalendarBody from '../features/calendar/ui/CalendarBody';
import CalendarToolbar from '../features/calendar/ui/CalendarToolbar';
import ViewBar from '../features/calendar/ui/ViewBar';
import RemindersOffBanner from '../features/reminders/ui/RemindersOffBanner';
import BackupDueLine from '../features/settings/ui/BackupDueLine';
import { usePreferences } from '../hooks/queries/settings';
import { showAddress } from '../services/device/addressBar';
import { captureBackButton } from '../services/device/backButton';
import { addressOfPlace, useCalendarStore } from '../store/calendarStore';

const followInAddressBar = () =>
  useCalendarStore.subscribe((place) => showAddress(addressOfPlace(place)));

export default function CalendarTabScreen() {
  const { weekStart } = usePreferences();
  const isMonth = useCalendarStore(({ view }) => view === 'month');

  useFocusEffect(followInAddressBar);
  useFocusEffect(() => (isMonth ? undefined : captureBackButton(() => goToView('month'))));

  return (
    <Page className="bg-card">
      <RemindersOffBanner />
      <BackupDueLine />
      <CalendarToolbar weekStart={weekStart} />
      <ViewBar />
      <CalendarBody weekStart={weekStart} />
    </Page>
  );
}

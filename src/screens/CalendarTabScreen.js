import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../components/ui/IconButton';
import Page from '../components/ui/Page';
import { goToView } from '../features/calendar/moves';
import CalendarBody from '../features/calendar/ui/CalendarBody';
import CalendarToolbar from '../features/calendar/ui/CalendarToolbar';
import ViewSwitcher from '../features/calendar/ui/ViewSwitcher';
import RemindersOffBanner from '../features/reminders/ui/RemindersOffBanner';
import BackupDueLine from '../features/settings/ui/BackupDueLine';
import { usePreferences } from '../hooks/queries/settings';
import { useOpen } from '../hooks/useOpen';
import { showAddress } from '../services/device/addressBar';
import { captureBackButton } from '../services/device/backButton';
import { addressOfPlace, useCalendarStore } from '../store/calendarStore';

const followInAddressBar = () =>
  useCalendarStore.subscribe((place) => showAddress(addressOfPlace(place)));

export default function CalendarTabScreen() {
  const { t } = useTranslation();
  const open = useOpen();
  const { weekStart } = usePreferences();
  const isMonth = useCalendarStore(({ view }) => view === 'month');

  useFocusEffect(followInAddressBar);
  useFocusEffect(() => (isMonth ? undefined : captureBackButton(() => goToView('month'))));

  return (
    <Page className="bg-card">
      <RemindersOffBanner />
      <BackupDueLine />
      <CalendarToolbar weekStart={weekStart} />
      <View className="flex-row gap-1 pl-4 pr-1">
        <ViewSwitcher />
        <IconButton
          icon="search"
          size={20}
          label={t('calendar.search')}
          onPress={() => open.eventSearch()}
        />
      </View>
      <CalendarBody weekStart={weekStart} />
    </Page>
  );
}

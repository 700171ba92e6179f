import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../components/ui/IconButton';
import Page from '../components/ui/Page';
import { useCalendarPlace } from '../features/calendar/hooks/useCalendarPlace';
import CalendarBody from '../features/calendar/ui/CalendarBody';
import CalendarToolbar from '../features/calendar/ui/CalendarToolbar';
import ViewSwitcher from '../features/calendar/ui/ViewSwitcher';
import RemindersOffBanner from '../features/reminders/ui/RemindersOffBanner';
import { usePreferences } from '../hooks/queries/settings';
import { useOpen } from '../hooks/useOpen';
import { captureBackButton } from '../services/device/backButton';

export default function CalendarTabScreen({ navigation, route }) {
  const { t } = useTranslation();
  const open = useOpen();
  const { weekStart } = usePreferences();
  const [place, go] = useCalendarPlace(navigation, route.params, weekStart);
  const { view, day } = place;

  const goesBackToMonth = useIsFocused() && view !== 'month';
  useEffect(() => {
    if (!goesBackToMonth) return undefined;
    return captureBackButton(() => go.toView('month'));
  }, [goesBackToMonth, go]);

  return (
    <Page className="bg-card">
      <RemindersOffBanner />
      <CalendarToolbar view={view} day={day} weekStart={weekStart} go={go} />
      <View className="flex-row gap-1 pl-4 pr-1">
        <ViewSwitcher view={view} onChange={go.toView} />
        <IconButton
          icon="search"
          size={20}
          label={t('calendar.search')}
          onPress={() => open.eventSearch()}
        />
      </View>
      <CalendarBody place={place} weekStart={weekStart} go={go} />
    </Page>
  );
}

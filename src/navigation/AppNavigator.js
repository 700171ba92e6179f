import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelQuestion } from '../components/ui/dialog';
import { useCalendarImports } from '../features/calendarFiles/hooks/useCalendarImports';
import { useNotificationPresses } from '../features/reminders/hooks/useNotificationPresses';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useColors, useScheme } from '../hooks/useColors';
import { restores } from '../services/restoreCount';
import { detachHiddenScreens } from './detachHiddenScreens';
import FloatingTabs from './FloatingTabs';
import { LINKING } from './linking';
import { SCREENS } from './screens';
import { useLastRunCleanup } from './useLastRunCleanup';

detachHiddenScreens();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };
// Not a native modal, which would cover the toasts on iOS.
const SLIDE_UP = { animation: 'slide_from_bottom', animationDuration: 260 };

// A question belongs to its screen, and a notification can open another under it.
// Not on `blur`, which a screen that is closed never reports.
const LISTENERS = { focus: cancelQuestion };

// A restore is started from the empty calendar or from Settings, and ends there.
function stateAfterRestore(route) {
  const name = route?.name === 'Calendar' ? 'Calendar' : 'Settings';
  return { routes: [{ name: 'Tabs', state: { routes: [{ name }] } }] };
}

const renderTabBar = (props) => <FloatingTabs {...props} />;
const idOf = ({ params }) => params?.id;

function TabScreens() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={NO_HEADER} screenListeners={LISTENERS}>
      <Tab.Screen name="Calendar" getComponent={SCREENS.CalendarTab} />
      <Tab.Screen name="Notes" getComponent={SCREENS.NotesTab} />
      <Tab.Screen name="Settings" getComponent={SCREENS.SettingsTab} />
    </Tab.Navigator>
  );
}

export default function AppNavigator() {
  const { t } = useTranslation();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const [restored, setRestored] = useState(null);
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page, card, ink, border, accent } = useColors();
  const colors = { ...base.colors, background: page, card, text: ink, border, primary: accent };

  useEffect(
    () =>
      restores.subscribe(({ count }) =>
        setRestored({ count, state: stateAfterRestore(navigation.current?.getCurrentRoute()) }),
      ),
    [navigation],
  );
  useAppLifecycle();
  useNotificationPresses(isReady ? navigation : null);
  useCalendarImports(isReady ? navigation : null);
  useLastRunCleanup(isReady ? navigation : null);

  return (
    <NavigationContainer
      // A restore ends every screen of the old data, with whatever it held.
      key={restored?.count}
      initialState={restored?.state}
      ref={navigation}
      linking={LINKING}
      theme={{ ...base, colors }}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={NO_HEADER} screenListeners={LISTENERS}>
        <Stack.Screen name="Tabs" component={TabScreens} />
        <Stack.Screen name="Event" getComponent={SCREENS.Event} getId={idOf} />
        <Stack.Screen name="EventEditor" getComponent={SCREENS.EventEditor} options={SLIDE_UP} />
        <Stack.Screen name="EventSearch" getComponent={SCREENS.EventSearch} />
        <Stack.Screen name="Minutes" getComponent={SCREENS.Minutes} getId={idOf} />
        <Stack.Screen name="Note" getComponent={SCREENS.Note} getId={idOf} />
        <Stack.Screen name="Actions" getComponent={SCREENS.Actions} />
        <Stack.Screen
          name="ImportCalendar"
          getComponent={SCREENS.ImportCalendar}
          options={SLIDE_UP}
        />
        <Stack.Screen name="Labels" getComponent={SCREENS.Labels} />
        <Stack.Screen name="DefaultReminder" getComponent={SCREENS.DefaultReminder} />
        <Stack.Screen name="WeekStart" getComponent={SCREENS.WeekStart} />
        <Stack.Screen name="About" getComponent={SCREENS.About} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

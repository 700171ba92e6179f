import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRecoveredPhotos } from '../features/notes/hooks/useRecoveredPhotos';
import { useNotificationPresses } from '../features/reminders/hooks/useNotificationPresses';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useColors, useScheme } from '../hooks/useColors';
import AboutScreen from '../screens/AboutScreen';
import CalendarTabScreen from '../screens/CalendarTabScreen';
import DefaultReminderScreen from '../screens/DefaultReminderScreen';
import EventEditorScreen from '../screens/EventEditorScreen';
import EventScreen from '../screens/EventScreen';
import EventSearchScreen from '../screens/EventSearchScreen';
import LabelsScreen from '../screens/LabelsScreen';
import NoteScreen from '../screens/NoteScreen';
import NotesTabScreen from '../screens/NotesTabScreen';
import SettingsTabScreen from '../screens/SettingsTabScreen';
import WeekStartScreen from '../screens/WeekStartScreen';
import { restores } from '../services/restoreCount';
import { detachHiddenScreens } from './detachHiddenScreens';
import FloatingTabs from './FloatingTabs';
import { LINKING } from './linking';

detachHiddenScreens();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };
// Not a native modal, which would cover the toasts on iOS.
const SLIDE_UP = { animation: 'slide_from_bottom', animationDuration: 260 };

const ON_SETTINGS = { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Settings' }] } }] };

const renderTabBar = (props) => <FloatingTabs {...props} />;
const idOf = ({ params }) => params?.id;

// With Metro's inline requires, `getComponent` puts off loading a screen until it is opened.
function TabScreens() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={NO_HEADER}>
      <Tab.Screen
        name="Calendar"
        getComponent={() => CalendarTabScreen}
        initialParams={{ view: 'month' }}
      />
      <Tab.Screen name="Notes" getComponent={() => NotesTabScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsTabScreen} />
    </Tab.Navigator>
  );
}

export default function AppNavigator() {
  const { t } = useTranslation();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const { count } = useStore(restores);
  const [countAtLaunch] = useState(count);
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page, card, ink, border, accent } = useColors();
  const colors = { ...base.colors, background: page, card, text: ink, border, primary: accent };

  useAppLifecycle();
  useNotificationPresses(isReady ? navigation : null);
  useRecoveredPhotos(isReady ? navigation : null);

  return (
    <NavigationContainer
      // A restore ends every screen of the old data, with whatever it held.
      key={count}
      initialState={count === countAtLaunch ? undefined : ON_SETTINGS}
      ref={navigation}
      linking={LINKING}
      theme={{ ...base, colors }}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Tabs" component={TabScreens} />
        <Stack.Screen name="Event" getComponent={() => EventScreen} getId={idOf} />
        <Stack.Screen
          name="EventEditor"
          getComponent={() => EventEditorScreen}
          options={SLIDE_UP}
        />
        <Stack.Screen name="EventSearch" getComponent={() => EventSearchScreen} />
        <Stack.Screen name="Note" getComponent={() => NoteScreen} getId={idOf} />
        <Stack.Screen name="Labels" getComponent={() => LabelsScreen} />
        <Stack.Screen name="DefaultReminder" getComponent={() => DefaultReminderScreen} />
        <Stack.Screen name="WeekStart" getComponent={() => WeekStartScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import '../global.css';
import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import DialogHost from './components/ui/DialogHost';
import ErrorBoundary from './components/ui/ErrorBoundary';
import { loadIconFont } from './components/ui/Icon';
import ProgressHost from './components/ui/ProgressHost';
import TapShield from './components/ui/TapShield';
import ToastHost from './components/ui/ToastHost';
import UndoHost from './components/ui/UndoHost';
import { MAX_APP_WIDTH } from './constants/layout';
import WhenDatabaseIsOpen from './features/settings/ui/WhenDatabaseIsOpen';
import { queryClient } from './hooks/queries/client';
import { useScheme } from './hooks/useColors';
import { i18n } from './locales';
import AppNavigator from './navigation/AppNavigator';
import { applyColorScheme } from './services/device/colorScheme';

export default function App() {
  const scheme = useScheme();
  useLayoutEffect(() => applyColorScheme(scheme), [scheme]);
  useEffect(loadIconFont, []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <View className="flex-1 items-center bg-input">
                <View
                  className="w-full flex-1 overflow-hidden bg-page"
                  style={{ maxWidth: MAX_APP_WIDTH }}
                >
                  <ActionSheetProvider>
                    <ErrorBoundary>
                      <WhenDatabaseIsOpen>
                        <AppNavigator />
                      </WhenDatabaseIsOpen>
                      <UndoHost />
                    </ErrorBoundary>
                  </ActionSheetProvider>
                  <TapShield />
                  <ProgressHost />
                  <ToastHost />
                  <DialogHost />
                </View>
              </View>
              <StatusBar style="auto" />
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useIsOffline } from '@api/useIsOffline';
import { OfflineContext, ToastProvider } from '@components/ui';
import { PlatformProvider } from '@platform/PlatformContext';
import type { PlatformServices } from '@platform/types';

import { connectServices } from '../connectServices';
import { usePreferencesStore } from '../store/preferencesStore';
import { ThemeProvider, useTheme } from '../theme';
import { useSystemPreferences } from '../useSystemPreferences';

interface AppProvidersProps {
  services: PlatformServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  // An effect would run too late: the first render needs the stored session, theme and language.
  useState(() => connectServices(services));
  const themePreference = usePreferencesStore(state => state.theme);
  const isOffline = useIsOffline();
  useSystemPreferences(services.appearance);

  return (
    <PlatformProvider services={services}>
      <GestureHandlerRootView style={styles.fill}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider preference={themePreference}>
              <ThemedStatusBar />
              <OfflineContext value={isOffline}>
                <ToastProvider>{children}</ToastProvider>
              </OfflineContext>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformProvider>
  );
}

function ThemedStatusBar() {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

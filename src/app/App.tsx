import { useFonts } from 'expo-font';

import { createSocket } from '@api/createSocket';
import type { PlatformServices } from '@platform/types';

import { AppTasks } from './BackgroundTasks';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './providers/AppProviders';
import { SessionProviders } from './providers/SessionProviders';
import { SplashScreen } from './SplashScreen';
import { fontAssets } from './theme';

export function App({ services }: { services: PlatformServices }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <AppProviders services={services}>
      <ErrorBoundary services={services}>
        <AppTasks />
        <SessionProviders createSocket={createSocket}>
          {areFontsLoaded || fontError ? <RootNavigator /> : <SplashScreen />}
        </SessionProviders>
      </ErrorBoundary>
    </AppProviders>
  );
}

import { NavigationContainer, type InitialState } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { useState } from 'react';

import { useCurrentUser } from '@api/useCurrentUser';
import { ProfileSetupScreen } from '@features/auth/screens/ProfileSetupScreen';
import { SignInScreen } from '@features/auth/screens/SignInScreen';
import { AreaPickerScreen } from '@features/location/screens/AreaPickerScreen';
import { LocationGateScreen } from '@features/location/screens/LocationGateScreen';
import { useReopenDraftForm } from '@features/media/hooks/useReopenDraftForm';

import { SessionTasks } from '../BackgroundTasks';
import { SplashScreen } from '../SplashScreen';
import { useLocationStore } from '../store/locationStore';
import { useSessionStore } from '../store/sessionStore';
import { useNavigationTheme } from '../theme';
import { mainScreens } from './mainScreens';
import { navigationRef } from './navigationRef';
import { useOpenPendingRoute } from './pendingRoute';
import { Stack } from './stack';

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'slide_from_right',
  // From iOS 26 a swipe anywhere goes back by default, which competes with maps and sliders.
  fullScreenGestureEnabled: false,
};

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const theme = useNavigationTheme();
  const hasSession = useSessionStore(state => state.session !== null);
  const isRestoringCache = useIsRestoring();
  const [isReady, setIsReady] = useState(false);

  if (isRestoringCache) {
    return <SplashScreen />;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
    >
      {hasSession ? (
        <>
          <SignedInStack isReady={isReady} />
          <SessionTasks />
        </>
      ) : (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}

function SignedInStack({ isReady }: { isReady: boolean }) {
  const user = useCurrentUser();
  const hasProfile = Boolean(user.displayName && user.phoneE164);
  const hasArea = useLocationStore(state => state.area !== null);
  const canNavigate = isReady && hasProfile && hasArea;
  // First, so that a tapped push or link opens above the form.
  useReopenDraftForm(canNavigate);
  useOpenPendingRoute(canNavigate);

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {!hasProfile && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
      {hasProfile && !hasArea && (
        <Stack.Group navigationKey="locationGate">
          <Stack.Screen name="LocationGate" component={LocationGateScreen} />
          <Stack.Screen name="AreaPicker" component={AreaPickerScreen} />
        </Stack.Group>
      )}
      {hasProfile && hasArea && mainScreens}
    </Stack.Navigator>
  );
}

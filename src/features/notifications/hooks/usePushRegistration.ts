import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updatePushToken } from '@api/endpoints/notifications';
import { useIsOffline } from '@api/useIsOffline';
import { useSessionCleanup, useSessionStore } from '@app/store/sessionStore';
import { usePlatform } from '@platform/PlatformContext';

import { usePushPermissionStatus } from './usePushPermission';

const MAX_RETRY_COUNT = 5;

/** Sends the device token at start-up, on reconnection and on rotation. It never prompts. */
export function usePushRegistration(): void {
  const { push } = usePlatform();
  const isGranted = usePushPermissionStatus() === 'granted';
  const isOffline = useIsOffline();
  const { mutate: registerToken } = useMutation({
    mutationFn: async () => {
      const token = await push.register();
      // A retry can outlive the session.
      if (token && useSessionStore.getState().session) {
        await updatePushToken({ token, platform: push.platform });
      }
    },
    retry: MAX_RETRY_COUNT,
  });

  // The next account on this phone must not read the previous account's notifications.
  useSessionCleanup(() => void push.dismissAll());

  useEffect(() => {
    if (!isGranted || isOffline) {
      return;
    }
    registerToken();
    return push.onTokenChange(() => registerToken());
  }, [push, isGranted, isOffline, registerToken]);
}

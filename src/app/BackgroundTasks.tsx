import { useEffect } from 'react';

import { useCurrentUser } from '@api/useCurrentUser';
import { useLiveInvalidation } from '@api/useLiveInvalidation';
import { useProviderSignOut } from '@features/auth/hooks/useProviderSignOut';
import { useSessionRevocation } from '@features/auth/signOut';
import { useChatSync } from '@features/chat/hooks/useChatSync';
import { useGrantedPins } from '@features/cravings/hooks/useGrantedPins';
import { useAreaSync } from '@features/location/hooks/useAreaSync';
import { useIncomingNotifications } from '@features/notifications/hooks/useIncomingNotifications';
import { usePushRegistration } from '@features/notifications/hooks/usePushRegistration';

import { useDeepLinks } from './navigation/deepLinks';
import { storeSessionUser } from './store/sessionStore';

/** Runs with or without a session. */
export function AppTasks() {
  useDeepLinks();
  useSessionRevocation();
  useProviderSignOut();
  return null;
}

/** Runs for the duration of one session, inside the navigation container. */
export function SessionTasks() {
  const user = useCurrentUser();
  useEffect(() => storeSessionUser(user), [user]);
  useLiveInvalidation();
  useAreaSync();
  useChatSync();
  useGrantedPins();
  useIncomingNotifications();
  usePushRegistration();
  return null;
}

import { useEffect } from 'react';

import { useCurrentUser } from '@api/useCurrentUser';
import { useLiveInvalidation } from '@api/useLiveInvalidation';
import { useProviderSignOut } from '@features/auth/hooks/useProviderSignOut';
import { useSessionRevocation } from '@features/auth/signOut';
import { useAreaSync } from '@features/location/hooks/useAreaSync';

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
  return null;
}

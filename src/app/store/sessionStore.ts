import { useEffect, useEffectEvent } from 'react';

import type { Schemas } from '@api/types';

import { createPersistedStore, resetAccountStores } from './createPersistedStore';

export type Session = {
  token: string;
  /** The last known profile, so that the app can start with an empty query cache. */
  user: Schemas['UserProfile'];
};

export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

type SessionState = { session: Session | null; endReason: SessionEndReason | null };

export const useSessionStore = createPersistedStore<SessionState>('session', 'device', {
  session: null,
  endReason: null,
});

export function startSession(session: Session): void {
  useSessionStore.setState({ session, endReason: null });
}

export function storeSessionUser(user: Schemas['UserProfile']): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) {
    useSessionStore.setState({ session: { ...session, user } });
  }
}

export function endSession(endReason: SessionEndReason): void {
  useSessionStore.setState({ session: null, endReason });
  resetAccountStores();
}

/** Runs `cleanUp` when the session ends for any reason, before the caller unmounts. */
export function useSessionCleanup(cleanUp: () => void): void {
  const handleSessionEnd = useEffectEvent(cleanUp);
  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (previousState.session && !state.session) {
          handleSessionEnd();
        }
      }),
    [],
  );
}

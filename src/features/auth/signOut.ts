import { useEffect } from 'react';

import { ApiError } from '@api/ApiError';
import { revokeSession } from '@api/endpoints/auth';
import { useIsOffline } from '@api/useIsOffline';
import { createPersistedStore } from '@app/store/createPersistedStore';
import { endSession, useSessionStore } from '@app/store/sessionStore';

const REVOCATION_RETRY_INTERVAL_MS = 30_000;

/** Tokens of ended sessions that the server has not revoked yet. */
const useRevocationStore = createPersistedStore<{ tokens: string[] }>('revocations', 'device', {
  tokens: [],
});

/** Ends the session on the device at once, also offline. `useSessionRevocation` tells the server. */
export function signOut(): void {
  const { session } = useSessionStore.getState();
  if (session) {
    useRevocationStore.setState(({ tokens }) => ({ tokens: [...tokens, session.token] }));
    endSession('signedOut');
  }
}

async function revokePendingToken(token: string): Promise<void> {
  try {
    await revokeSession(token);
  } catch (error) {
    if (error instanceof ApiError && error.isRetryable) {
      return;
    }
  }
  useRevocationStore.setState(({ tokens }) => ({
    tokens: tokens.filter(other => other !== token),
  }));
}

export function useSessionRevocation(): void {
  const token = useRevocationStore(state => state.tokens[0]);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (token === undefined || isOffline) {
      return undefined;
    }
    void revokePendingToken(token);
    const timer = setInterval(() => void revokePendingToken(token), REVOCATION_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [token, isOffline]);
}

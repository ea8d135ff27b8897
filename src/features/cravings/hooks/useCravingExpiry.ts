import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Craving } from '@api/endpoints/cravings';
import { getServerTime, useClockStore } from '@app/store/clockStore';

import { updateCachedCravings } from '../cravingCache';
import { applyExpiry } from '../cravingRules';

/** Expires each of `cravings` in the cache at its `expiresAt`, with or without a connection. */
export function useCravingExpiry(cravings: Craving[]): void {
  const queryClient = useQueryClient();
  const nextExpiryMs = Math.min(
    ...cravings
      .filter(craving => craving.status === 'open')
      .map(craving => Date.parse(craving.expiresAt)),
  );

  useEffect(() => {
    if (nextExpiryMs === Infinity) {
      return undefined;
    }
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function checkExpiry(): void {
      clearTimeout(timeout);
      const remainingMs = nextExpiryMs - getServerTime();
      if (remainingMs > 0) {
        timeout = setTimeout(checkExpiry, remainingMs);
      } else {
        void updateCachedCravings(queryClient, applyExpiry);
      }
    }

    checkExpiry();
    // Timers do not advance while the app is suspended.
    const subscription = AppState.addEventListener('change', checkExpiry);
    const unsubscribeFromClock = useClockStore.subscribe(checkExpiry);
    return () => {
      clearTimeout(timeout);
      unsubscribeFromClock();
      subscription.remove();
    };
  }, [nextExpiryMs, queryClient]);
}

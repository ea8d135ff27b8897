import { useEffect, useState } from 'react';

import { getServerTime, useClockStore } from '@app/store/clockStore';

/** The server's epoch time in milliseconds, refreshed every intervalMs. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(getServerTime);

  useEffect(() => {
    const updateNow = () => setNow(getServerTime());
    const interval = setInterval(updateNow, intervalMs);
    const unsubscribe = useClockStore.subscribe(updateNow);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}

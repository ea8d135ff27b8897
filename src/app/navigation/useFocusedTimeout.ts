import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onTimeout` once the screen has been focused for `delayMs`. Navigating from a covered
 * screen would remove the one above it, which a notification may have just opened.
 */
export function useFocusedTimeout(delayMs: number, onTimeout: () => void): void {
  const isFocused = useIsFocused();
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, isFocused]);
}

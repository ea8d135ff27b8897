import { useEffect } from 'react';
import {
  cancelAnimation,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Repeats from 0 to 1 while mounted; with reverse, every other pass runs back to 0. */
export function useLoopingProgress(
  durationMs: number,
  { reverse = false } = {},
): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: durationMs }), -1, reverse));
    return () => cancelAnimation(progress);
  }, [durationMs, progress, reverse]);

  return progress;
}

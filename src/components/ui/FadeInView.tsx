import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@app/theme';

interface FadeInViewProps extends ViewProps {
  /** Position among siblings that enter one after another. */
  index?: number;
  /** Vertical distance travelled; a negative offset enters from above. */
  offset?: number;
}

export function FadeInView({
  index = 0,
  offset = motion.fadeInOffset,
  style,
  ...viewProps
}: FadeInViewProps) {
  const progress = useSharedValue(0);
  const delayMs = Math.min(index, motion.maxStaggerIndex) * motion.staggerMs;

  useEffect(() => {
    const timing = { duration: motion.durationMs.fadeIn, easing: Easing.out(Easing.cubic) };
    progress.set(withDelay(delayMs, withTiming(1, timing)));
  }, [delayMs, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}

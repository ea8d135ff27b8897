import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@app/theme';

const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

/** Slides a sheet in on mount, and lets a downward drag of its header call `onClose`. */
export function useSheetMotion(onClose: () => void) {
  const hiddenPercent = useSharedValue(100);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: motion.durationMs.sheet, easing: Easing.out(Easing.cubic) };
    hiddenPercent.set(withTiming(0, timing));
  }, [hiddenPercent]);

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      const shouldClose =
        !canceled && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY);
      // The sheet returns after a close request too, since its owner may refuse it while saving.
      const delayMs = shouldClose ? motion.durationMs.sheet : 0;
      dragOffset.set(withDelay(delayMs, withSpring(0, motion.releaseSpring)));
      if (shouldClose) {
        scheduleOnRN(onClose);
      }
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${hiddenPercent.get()}%` }, { translateY: dragOffset.get() }],
  }));

  return { dragGesture, animatedStyle };
}

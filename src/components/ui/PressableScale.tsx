import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '@app/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function PressableScale({
  pressedScale = motion.pressedScale.card,
  onPressIn,
  onPressOut,
  style,
  ...pressableProps
}: PressableScaleProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const handlePressIn: PressableProps['onPressIn'] = event => {
    scale.set(withSpring(pressedScale, motion.pressSpring));
    onPressIn?.(event);
  };

  const handlePressOut: PressableProps['onPressOut'] = event => {
    scale.set(withSpring(1, motion.releaseSpring));
    onPressOut?.(event);
  };

  return (
    <AnimatedPressable
      accessibilityRole="button"
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}

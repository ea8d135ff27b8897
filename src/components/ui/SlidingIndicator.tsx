import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@app/theme';

interface SlidingIndicatorProps {
  index: number;
  count: number;
  style: StyleProp<ViewStyle>;
}

/** The pill behind the selected one of count equally wide siblings. */
export function SlidingIndicator({ index, count, style }: SlidingIndicatorProps) {
  const position = useDerivedValue(() => withTiming(index, { duration: motion.durationMs.slide }));
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={[{ width: `${100 / count}%`, height: '100%' }, style, animatedStyle]} />
    </View>
  );
}

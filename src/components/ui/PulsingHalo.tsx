import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles, motion } from '@app/theme';

import { useLoopingProgress } from './useLoopingProgress';

const HALO_GROWTH = 0.9;

export function PulsingHalo({ size = 72, children }: { size?: number; children?: ReactNode }) {
  const styles = useStyles();
  const progress = useLoopingProgress(motion.durationMs.halo);
  const haloStyle = useAnimatedStyle(() => ({
    opacity: 0.35 * (1 - progress.get()),
    transform: [{ scale: 1 + HALO_GROWTH * progress.get() }],
  }));

  return (
    <View style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.halo, haloStyle]} />
      <View style={styles.core}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  halo: { borderRadius: radii.pill, backgroundColor: colors.textAccent },
  core: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryMuted,
  },
}));

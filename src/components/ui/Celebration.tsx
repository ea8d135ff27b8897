import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { artworkColors, createStyles, motion } from '@app/theme';
import { SuccessIllustration } from '@components/illustrations';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { triggerHaptic } from './haptics';

const PARTICLE_COUNT = 18;
const PARTICLE_COLORS = [artworkColors.marigold, artworkColors.tomato, artworkColors.greenLight];

function ConfettiParticle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const styles = useStyles();
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const distance = index % 2 === 0 ? 125 : 95;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.85, 1], [1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${angle + progress.get() * 6}rad` },
    ],
  }));
  const backgroundColor = PARTICLE_COLORS[index % PARTICLE_COLORS.length];

  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

export function Celebration(props: Omit<EmptyStateProps, 'illustration' | 'icon'>) {
  const styles = useStyles();
  const progress = useSharedValue(0);

  useEffect(() => {
    triggerHaptic('success');
    progress.set(
      withTiming(1, { duration: motion.durationMs.celebration, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);

  const checkStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.7, 1], [0.5, 1.08, 1]) }],
  }));

  const illustration = (
    <View style={styles.stage}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <ConfettiParticle key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={checkStyle}>
        <SuccessIllustration size={150} />
      </Animated.View>
    </View>
  );

  return <EmptyState illustration={illustration} {...props} />;
}

const useStyles = createStyles(({ radii }) => ({
  stage: { alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute', width: 7, height: 12, borderRadius: radii.xs },
}));

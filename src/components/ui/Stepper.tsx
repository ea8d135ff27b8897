import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, motion } from '@app/theme';

import { triggerHaptic } from './haptics';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DIGIT_START_SCALE = 0.6;

interface StepperProps {
  /** Names the counted thing for screen readers; it is not displayed. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  disabled?: boolean;
}

/** Zooms in whenever `value` changes, but not on the first render. */
function useDigitStyle(value: number) {
  const scale = useSharedValue(1);
  const displayedValue = useRef(value);

  useEffect(() => {
    if (value !== displayedValue.current) {
      displayedValue.current = value;
      scale.set(
        withSequence(
          withTiming(DIGIT_START_SCALE, { duration: 0 }),
          withTiming(1, { duration: motion.durationMs.digit }),
        ),
      );
    }
  }, [scale, value]);

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  disabled = false,
}: StepperProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const digitStyle = useDigitStyle(value);

  function changeValue(delta: number): void {
    triggerHaptic('selection');
    onChange(value + delta);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        variant="tinted"
        label={t('stepper.decrease', { label })}
        disabled={disabled || value <= min}
        onPress={() => changeValue(-1)}
        style={styles.button}
      />
      <Animated.View style={digitStyle}>
        <Text
          variant="price"
          align="center"
          accessibilityLabel={`${label}: ${value}`}
          aria-live="polite"
          style={styles.value}
        >
          {value}
        </Text>
      </Animated.View>
      <IconButton
        icon={Plus}
        variant="primary"
        label={t('stepper.increase', { label })}
        disabled={disabled || value >= max}
        onPress={() => changeValue(1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { borderRadius: radii.thumbnail },
  value: { minWidth: 32, paddingHorizontal: spacing.xxs, fontVariant: ['tabular-nums'] },
}));

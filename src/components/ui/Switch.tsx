import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createStyles, MIN_TOUCH_SIZE, motion } from '@app/theme';

import { triggerHaptic } from './haptics';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const TRACK_PADDING = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

interface SwitchRowProps extends SwitchProps {
  description?: string;
  icon?: IconComponent;
}

function getPressableProps({ label, value, onValueChange, disabled }: SwitchProps) {
  return {
    accessibilityRole: 'switch',
    accessibilityLabel: label,
    'aria-checked': value,
    disabled,
    onPress: () => {
      triggerHaptic('selection');
      onValueChange(!value);
    },
  } as const;
}

function SwitchTrack({ value, disabled }: Pick<SwitchProps, 'value' | 'disabled'>) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, motion.pressSpring) }],
  }));

  return (
    <View style={[styles.track, value && styles.checked, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

export function Switch(props: SwitchProps) {
  const styles = useStyles();

  return (
    <Pressable {...getPressableProps(props)} style={styles.target}>
      <SwitchTrack value={props.value} disabled={props.disabled} />
    </Pressable>
  );
}

/** The whole row toggles. It has no side padding: place it in a ListGroup or a Card. */
export function SwitchRow({ description, icon, ...props }: SwitchRowProps) {
  return (
    <Pressable {...getPressableProps(props)} accessibilityHint={description}>
      <ListRow
        title={props.label}
        subtitle={description}
        icon={icon}
        trailing={<SwitchTrack value={props.value} disabled={props.disabled} />}
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  checked: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
    ...shadows.elevation1,
  },
}));

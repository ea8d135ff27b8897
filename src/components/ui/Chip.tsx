import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, motion } from '@app/theme';

import { triggerHaptic } from './haptics';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  selected = false,
  disabled = false,
  icon,
  style,
}: ChipProps) {
  const styles = useStyles();

  return (
    <PressableScale
      accessibilityLabel={label}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => {
        triggerHaptic('selection');
        onPress();
      }}
      pressedScale={motion.pressedScale.chip}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled, style]}
    >
      {icon && <Icon icon={icon} size={16} color={selected ? 'onPrimary' : 'textAccent'} />}
      <Text variant="label" color={selected ? 'onPrimary' : 'textPrimary'} style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

interface ChipGroupProps {
  label?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ChipGroup({ label, children, style }: ChipGroupProps) {
  const styles = useStyles();

  return (
    <View style={[styles.group, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

/** One row of chips that scrolls from edge to edge of a container with gutters. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolledChips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  group: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { marginHorizontal: -spacing.gutter },
  scrolledChips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));

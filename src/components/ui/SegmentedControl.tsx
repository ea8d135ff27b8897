import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE } from '@app/theme';

import { CountBadge } from './Badge';
import { triggerHaptic } from './haptics';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';

interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconComponent;
  count?: number;
}

interface SegmentedControlProps<Value extends string> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const selectedIndex = options.findIndex(option => option.value === value);

  return (
    <View style={[styles.track, style]}>
      <View accessibilityRole="tablist" accessibilityLabel={accessibilityLabel} style={styles.row}>
        <SlidingIndicator index={selectedIndex} count={options.length} style={styles.indicator} />
        {options.map(({ value: optionValue, label, icon, count = 0 }) => {
          const isSelected = optionValue === value;
          const color = isSelected ? 'textAccent' : 'textSecondary';
          return (
            <PressableScale
              key={optionValue}
              accessibilityRole="tab"
              accessibilityLabel={count > 0 ? t('labelWithCount', { label, count }) : label}
              aria-selected={isSelected}
              onPress={() => {
                triggerHaptic('selection');
                onChange(optionValue);
              }}
              style={styles.segment}
            >
              {icon && <Icon icon={icon} size={16} color={color} />}
              <Text variant="buttonSmall" color={color} align="center" style={styles.label}>
                {label}
              </Text>
              <CountBadge count={count} />
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  track: { padding: spacing.xs, borderRadius: radii.sheet, backgroundColor: colors.surfaceMuted },
  row: { flexDirection: 'row' },
  indicator: {
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceSelected,
    ...shadows.elevation1,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
}));

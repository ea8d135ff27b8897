import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, toneColors, useTheme } from '@app/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const BADGE_COLORS = {
  ...toneColors,
  accent: { foreground: 'onAccent', background: 'accent' },
  onBrand: { foreground: 'onPrimary', background: 'onPrimaryOverlay' },
  overlay: { foreground: 'onPrimary', background: 'photoOverlay' },
} as const;

const MAX_DISPLAYED_COUNT = 99;

export type BadgeTone = keyof typeof BADGE_COLORS;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = BADGE_COLORS[tone];

  // The frame follows the parent's alignment, in a row or a column, while the pill fits its label.
  return (
    <View style={[styles.frame, style]}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={13} color={foreground} />}
        <Text variant="overline" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function formatCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

export function CountBadge({ count, style }: CountBadgeProps) {
  const styles = useStyles();
  if (!count) return null;

  return (
    <View style={[styles.count, style]}>
      <Text variant="overline" color="onAccent" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: { flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));

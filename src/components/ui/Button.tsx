import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, motion, useTheme, type ColorToken } from '@app/theme';

import { Gradient } from './Gradient';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'textAccent',
  outline: 'textPrimary',
  text: 'textAccent',
  danger: 'onPrimary',
  dangerOutline: 'error',
  dangerText: 'error',
  onBrand: 'onAccent',
} satisfies Record<string, ColorToken>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export interface ButtonProps extends ButtonAction {
  variant?: keyof typeof LABEL_COLORS;
  size?: 'small' | 'medium' | 'large';
  icon?: IconComponent;
  loading?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  ...pressableProps
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      pressedScale={motion.pressedScale.button}
      style={[styles.button, styles[size], styles[variant], disabled && styles.disabled, style]}
      {...pressableProps}
    >
      {variant === 'primary' && (
        <Gradient name="action" style={[StyleSheet.absoluteFill, styles.fill]} />
      )}
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && <Icon icon={icon} size={size === 'small' ? 17 : 20} color={color} />}
        <Text
          variant={size === 'small' ? 'buttonSmall' : 'button'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {loading && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  button: { justifyContent: 'center', borderRadius: radii.pill, paddingVertical: spacing.sm },
  fill: { borderRadius: radii.pill },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.45, boxShadow: 'none' },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  medium: { minHeight: 50, paddingHorizontal: spacing.xl },
  large: { minHeight: 56, paddingHorizontal: spacing.xl },
  primary: { backgroundColor: colors.primary, ...shadows.glow },
  secondary: { backgroundColor: colors.primaryMuted },
  outline: { borderWidth: 1.5, borderColor: colors.border, backgroundColor: colors.surfaceRaised },
  text: { paddingHorizontal: spacing.md },
  danger: { backgroundColor: colors.errorSolid },
  dangerOutline: { borderWidth: 1.5, borderColor: colors.error },
  dangerText: { paddingHorizontal: spacing.md },
  onBrand: { backgroundColor: colors.onPrimary },
}));

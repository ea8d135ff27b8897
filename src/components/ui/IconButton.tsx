import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, motion, type ColorToken } from '@app/theme';

import { CountBadge } from './Badge';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';

const ICON_COLORS = {
  plain: 'textPrimary',
  tinted: 'textAccent',
  surface: 'textPrimary',
  primary: 'onPrimary',
  onBrand: 'onPrimary',
  overlay: 'onPrimary',
  danger: 'error',
} satisfies Record<string, ColorToken>;

export interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  iconSize?: number;
  count?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  iconSize = 20,
  count = 0,
  disabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <PressableScale
      accessibilityLabel={count > 0 ? t('labelWithCount', { label, count }) : label}
      disabled={disabled}
      onPress={() => onPress()}
      pressedScale={motion.pressedScale.icon}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      <Icon icon={icon} size={iconSize} color={ICON_COLORS[variant]} />
      <CountBadge count={count} style={styles.count} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  count: { position: 'absolute', top: -2, right: -2 },
  disabled: { opacity: 0.45 },
  plain: {},
  tinted: { backgroundColor: colors.primaryMuted },
  surface: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    ...shadows.elevation2,
  },
  primary: { backgroundColor: colors.primary },
  onBrand: { backgroundColor: colors.onPrimaryOverlay },
  overlay: { backgroundColor: colors.photoOverlay },
  danger: { backgroundColor: colors.errorMuted },
}));

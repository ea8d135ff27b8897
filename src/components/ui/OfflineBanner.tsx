import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@app/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** True while the device has no connection; Screen then shows the banner under its header. */
export const OfflineContext = createContext(false);

interface OfflineBannerProps {
  /** Rounds and insets the banner, for use over a map or a photo. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ isFloating = false, style }: OfflineBannerProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View
      accessible
      accessibilityRole="alert"
      aria-live="polite"
      style={[styles.banner, isFloating && styles.floating, style]}
    >
      <Icon icon={WifiOff} size={15} color="onAccent" />
      <Text variant="caption" color="onAccent" style={styles.message}>
        {t('offline')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.accent,
  },
  floating: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  message: { flexShrink: 1 },
}));

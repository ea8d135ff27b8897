import { useIsFocused } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StatusBar, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useArea } from '@app/store/locationStore';
import { createStyles, MIN_TOUCH_SIZE } from '@app/theme';
import { Logo, Wordmark } from '@components/illustrations';
import { Gradient, Icon, OfflineBanner, PressableScale, Text } from '@components/ui';
import { NotificationBell } from '@features/notifications/components/NotificationBell';

const FADE_HEIGHT = 24;
// On a narrower screen, the wordmark would truncate the area's name.
const MIN_WIDTH_FOR_WORDMARK = 375;

export function MapHeader({ onLayout }: Pick<ViewProps, 'onLayout'>) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const hasWordmark = useWindowDimensions().width >= MIN_WIDTH_FOR_WORDMARK;
  const { name, source } = useArea();
  // `name` is "neighbourhood, city". The city is kept only to confirm a typed postal code.
  const areaName = (source === 'postalCode' ? name : name?.split(',')[0]) ?? t('unnamedArea');

  return (
    <View onLayout={onLayout} style={[styles.header, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Gradient name="header" style={styles.gradient} />
      <View style={styles.row}>
        {hasWordmark ? <Wordmark size={24} color="onPrimary" withLogo /> : <Logo size={36} />}
        <View style={styles.areaSlot}>
          <PressableScale
            accessibilityLabel={t('changeArea', { area: areaName })}
            onPress={() => navigation.navigate('AreaPicker')}
            style={styles.area}
          >
            <Icon icon={MapPin} size={16} color="accent" />
            <Text
              variant="label"
              color="onPrimary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.areaName}
            >
              {areaName}
            </Text>
            <Icon icon={ChevronDown} size={16} color="onPrimary" />
          </PressableScale>
        </View>
        <NotificationBell isOnGradient />
      </View>
      {isOffline && <OfflineBanner isFloating />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'box-none' },
  gradient: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -FADE_HEIGHT,
    left: 0,
    pointerEvents: 'none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  areaSlot: { flex: 1, alignItems: 'flex-end' },
  area: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimaryOverlay,
  },
  areaName: { flexShrink: 1 },
}));

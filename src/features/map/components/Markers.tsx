import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { KitchenPin } from '@api/endpoints/kitchens';
import { createStyles, MIN_TOUCH_SIZE } from '@app/theme';
import { MapPin } from '@components/MapPin';
import { Text } from '@components/ui';
import { MapMarker } from '@platform/MapView';
import type { Coordinates } from '@platform/types';
import { formatMoney } from '@utils/money';

import type { PinCluster } from '../clustering';

const Z_INDEX = { area: 0, kitchen: 1, cluster: 2, selectedKitchen: 3 };

interface KitchenMarkerProps {
  pin: KitchenPin;
  isSelected: boolean;
  /** Draws the label alone, centred on the kitchen. */
  isCompact: boolean;
  onSelect: (pin: KitchenPin) => void;
}

export const KitchenMarker = memo(function KitchenMarker({
  pin,
  isSelected,
  isCompact,
  onSelect,
}: KitchenMarkerProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const price = formatMoney(pin.priceFromMxn);
  const label = isSelected ? pin.name : price;

  return (
    <MapMarker
      coordinates={pin}
      anchor={isCompact ? 'center' : 'bottom'}
      accessibilityLabel={t('pin', { name: pin.name, price })}
      redrawKey={label}
      zIndex={isSelected ? Z_INDEX.selectedKitchen : Z_INDEX.kitchen}
      onPress={() => onSelect(pin)}
    >
      <View style={styles.kitchen}>
        <View
          style={[styles.pill, isCompact && styles.compactPill, isSelected && styles.selectedPill]}
        >
          <Text
            variant="overline"
            color={isCompact && !isSelected ? 'onPrimary' : 'onAccent'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </View>
        {!isCompact && <MapPin size={isSelected ? 44 : 30} icon={CookingPot} />}
      </View>
    </MapMarker>
  );
});

interface ClusterMarkerProps {
  cluster: PinCluster;
  onPress: (cluster: PinCluster) => void;
}

export const ClusterMarker = memo(function ClusterMarker({ cluster, onPress }: ClusterMarkerProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();

  return (
    <MapMarker
      coordinates={cluster}
      anchor="center"
      accessibilityLabel={t('cluster', { count: cluster.kitchenCount })}
      redrawKey={String(cluster.kitchenCount)}
      zIndex={Z_INDEX.cluster}
      onPress={() => onPress(cluster)}
    >
      <View style={styles.touchTarget}>
        <View style={styles.halo} />
        <View style={styles.cluster}>
          <Text variant="label" color="onPrimary" allowFontScaling={false}>
            {cluster.kitchenCount}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
});

export const AreaMarker = memo(function AreaMarker({ center }: { center: Coordinates }) {
  const { t } = useTranslation('map');
  const styles = useStyles();

  return (
    <MapMarker
      coordinates={center}
      anchor="center"
      accessibilityLabel={t('areaCenter')}
      zIndex={Z_INDEX.area}
    >
      <View style={styles.touchTarget}>
        <View style={[styles.halo, styles.areaHalo]} />
        <View style={styles.areaDot} />
      </View>
    </MapMarker>
  );
});

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  kitchen: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 200,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.onPrimary,
    borderRadius: radii.pill,
    // White in both themes: the dark surface colour disappears on the dark map.
    backgroundColor: colors.onPrimary,
    ...shadows.elevation2,
  },
  compactPill: { borderWidth: 2, borderColor: colors.onPrimary, backgroundColor: colors.primary },
  selectedPill: {
    paddingVertical: spacing.xs,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  touchTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    opacity: 0.22,
  },
  cluster: {
    minWidth: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onPrimary,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  areaHalo: { backgroundColor: colors.info, opacity: 0.16 },
  areaDot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: radii.pill,
    backgroundColor: colors.info,
    ...shadows.elevation1,
  },
}));

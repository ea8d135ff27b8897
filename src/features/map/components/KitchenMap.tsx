import { useCallback, useEffect, useEffectEvent, useMemo, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { KitchenPin } from '@api/endpoints/kitchens';
import { useTheme } from '@app/theme';
import { MapFallback } from '@components/MapFallback';
import { MapView } from '@platform/MapView';
import type { Coordinates, MapHandle, MapPadding } from '@platform/types';

import {
  calculateLngDelta,
  calculateZoom,
  createPinIndex,
  groupPins,
  type PinCluster,
} from '../clustering';
import { fitNearestRegion } from '../nearestRegion';
import { AreaMarker, ClusterMarker, KitchenMarker } from './Markers';

const FITTED_PIN_COUNT = 6;
const COMPACT_FITTED_PIN_COUNT = 2;

interface KitchenMapProps {
  mapRef: RefObject<MapHandle | null>;
  center: Coordinates;
  /** Nearest first. Undefined while they load. */
  pins: KitchenPin[] | undefined;
  selectedKitchenId: string | undefined;
  padding: MapPadding;
  /** The part of the padded map's height that the floating buttons cover. */
  coveredFraction: number;
  isCompact: boolean;
  onSelectPin: (pin: KitchenPin) => void;
  onPress: () => void;
}

export function KitchenMap({
  mapRef,
  center,
  pins,
  selectedKitchenId,
  padding,
  coveredFraction,
  isCompact,
  onSelectPin,
  onPress,
}: KitchenMapProps) {
  const { t } = useTranslation('map');
  const { isDark } = useTheme();
  const { width } = useWindowDimensions();
  const fittedPins = pins?.slice(0, isCompact ? COMPACT_FITTED_PIN_COUNT : FITTED_PIN_COUNT);
  const region = fitNearestRegion(center, fittedPins ?? [], coveredFraction);
  const [zoom, setZoom] = useState(() => calculateZoom(region.lngDelta, width));
  const pinIndex = useMemo(() => createPinIndex(pins ?? []), [pins]);
  const markers = useMemo(() => groupPins(pinIndex, zoom), [pinIndex, zoom]);

  // A background refetch changes none of these dependencies, so it leaves the user's view alone.
  const hasPins = Boolean(pins?.length);
  const fitRegion = useEffectEvent(() => mapRef.current?.moveToRegion(region));
  useEffect(() => fitRegion(), [center.lat, center.lng]);
  useEffect(() => {
    if (hasPins) fitRegion();
  }, [hasPins]);

  const expandCluster = useCallback(
    ({ lat, lng, expansionZoom }: PinCluster) => {
      const lngDelta = calculateLngDelta(expansionZoom, width);
      // `latDelta` is small so that the map's width, not its visible height, sets the zoom.
      mapRef.current?.moveToRegion({ lat, lng, lngDelta, latDelta: lngDelta / 10 });
    },
    [mapRef, width],
  );

  return (
    <MapView
      ref={mapRef}
      initialRegion={region}
      colorScheme={isDark ? 'dark' : 'light'}
      accessibilityLabel={t('mapLabel')}
      padding={padding}
      onRegionChange={({ lngDelta }) => setZoom(calculateZoom(lngDelta, width))}
      onPress={onPress}
      fallback={
        <View style={[styles.fallback, { paddingBottom: padding.bottom }]}>
          <MapFallback />
        </View>
      }
      style={StyleSheet.absoluteFill}
    >
      <AreaMarker center={center} />
      {markers.clusters.map(cluster => (
        <ClusterMarker key={cluster.id} cluster={cluster} onPress={expandCluster} />
      ))}
      {markers.pins.map(pin => (
        <KitchenMarker
          key={pin.id}
          pin={pin}
          isSelected={pin.id === selectedKitchenId}
          isCompact={isCompact}
          onSelect={onSelectPin}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ fallback: { flex: 1 } });

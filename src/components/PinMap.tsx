import { createMapRegion } from '@platform/mapRegion';
import { MapMarker } from '@platform/MapView';
import type { Coordinates } from '@platform/types';

import { MapFrame } from './MapFrame';
import { MapPin } from './MapPin';

const VISIBLE_RADIUS_METERS = 180;

interface PinMapProps {
  coordinates: Coordinates;
  accessibilityLabel: string;
  height?: number;
}

export function PinMap({ coordinates, accessibilityLabel, height = 160 }: PinMapProps) {
  return (
    <MapFrame
      // The map reads `initialRegion` only once.
      key={`${coordinates.lat},${coordinates.lng}`}
      height={height}
      initialRegion={createMapRegion(coordinates, VISIBLE_RADIUS_METERS)}
      accessibilityLabel={accessibilityLabel}
      isInteractive={false}
    >
      <MapMarker coordinates={coordinates} accessibilityLabel={accessibilityLabel}>
        <MapPin />
      </MapMarker>
    </MapFrame>
  );
}

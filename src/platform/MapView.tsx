import { usePlatform } from './PlatformContext';
import type { MapCircleProps, MapMarkerProps, MapViewProps } from './types';

export function MapView(props: MapViewProps) {
  const { map } = usePlatform();
  return <map.View {...props} />;
}

export function MapMarker(props: MapMarkerProps) {
  const { map } = usePlatform();
  return <map.Marker {...props} />;
}

export function MapCircle(props: MapCircleProps) {
  const { map } = usePlatform();
  return <map.Circle {...props} />;
}

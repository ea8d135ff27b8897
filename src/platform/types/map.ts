import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './common';

/** A centre with the north-south and east-west extent around it, in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapHandle {
  /** Centres the map on `coordinates` and keeps the zoom level. */
  moveTo(coordinates: Coordinates): void;
  /** Fits `region` inside the padding. */
  moveToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  /** The edges that a header or sheet covers. The map centres on the remaining area. */
  padding?: MapPadding;
  /** Defaults to true. False disables panning and zooming. */
  isInteractive?: boolean;
  /** Called after a gesture or a move has ended. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called for a tap on the map, but not for a tap on a marker. */
  onPress?: (coordinates: Coordinates) => void;
  /** Rendered in place of the map in an Android build that has no Maps API key. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** The point of `children` that lies on `coordinates`. Defaults to `bottom`. */
  anchor?: 'bottom' | 'center';
  /** Android draws `children` into a bitmap. Change this value whenever their appearance changes. */
  redrawKey?: string;
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
  testID?: string;
  /** Static content: a marker's children receive no touches and do not animate. */
  children: ReactNode;
}

export interface MapCircleProps {
  center: Coordinates;
  radiusMeters: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapService {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Circle: ComponentType<MapCircleProps>;
}

import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import RNMapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';

import type {
  Coordinates,
  MapCircleProps,
  MapMarkerProps,
  MapRegion,
  MapService,
  MapViewProps,
} from '../types';
import { isMapAvailable } from './config';

const MOVE_DURATION_MS = 350;
export const MARKER_TRACKING_MS = 500;
/** Restaurants and shops would compete with the kitchens' pins. */
const GOOGLE_MAP_STYLE = [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }];

type MapMove = (map: RNMapView) => void;

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function convertToRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

function convertFromRegion(region: Region): MapRegion {
  return {
    ...convertFromLatLng(region),
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}

function NativeMapView({
  ref,
  initialRegion,
  colorScheme,
  accessibilityLabel,
  padding,
  isInteractive = true,
  onRegionChange,
  onPress,
  fallback,
  style,
  testID,
  children,
}: MapViewProps) {
  const mapRef = useRef<RNMapView>(null);
  const isReadyRef = useRef(false);
  const pendingMoveRef = useRef<MapMove>(null);
  const [region, setRegion] = useState(() => convertToRegion(initialRegion));

  // A map that is not ready ignores moves, so the last one is applied in `onMapReady`.
  const applyMove = (move: MapMove | null) => {
    pendingMoveRef.current = isReadyRef.current ? null : move;
    if (isReadyRef.current && mapRef.current) {
      move?.(mapRef.current);
    }
  };

  useImperativeHandle(ref, () => ({
    moveTo: coordinates =>
      applyMove(map =>
        map.animateCamera({ center: convertToLatLng(coordinates) }, { duration: MOVE_DURATION_MS }),
      ),
    moveToRegion: target =>
      applyMove(map => map.animateToRegion(convertToRegion(target), MOVE_DURATION_MS)),
  }));

  if (!isMapAvailable()) {
    return <View style={style}>{fallback}</View>;
  }
  return (
    <RNMapView
      // Android reads `userInterfaceStyle` only on mount. `region` keeps the position meanwhile.
      key={colorScheme}
      ref={mapRef}
      initialRegion={region}
      userInterfaceStyle={colorScheme}
      accessibilityLabel={accessibilityLabel}
      mapPadding={padding}
      onMapReady={() => {
        isReadyRef.current = true;
        applyMove(pendingMoveRef.current);
      }}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsPointsOfInterests={false}
      customMapStyle={GOOGLE_MAP_STYLE}
      onRegionChangeComplete={newRegion => {
        setRegion(newRegion);
        onRegionChange?.(convertFromRegion(newRegion));
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(convertFromLatLng(nativeEvent.coordinate));
        }
      }}
      style={style}
      testID={testID}
    >
      {children}
    </RNMapView>
  );
}

/** Tracking redraws the marker's bitmap on every frame, so it runs only briefly after a change. */
function useViewTracking(appearanceKey: string): boolean {
  const [drawnKey, setDrawnKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnKey(appearanceKey), MARKER_TRACKING_MS);
    return () => {
      clearTimeout(timer);
      setDrawnKey(null);
    };
  }, [appearanceKey]);
  return drawnKey !== appearanceKey;
}

function NativeMapMarker({
  coordinates,
  accessibilityLabel,
  anchor = 'bottom',
  redrawKey,
  zIndex,
  onPress,
  onDragEnd,
  testID,
  children,
}: MapMarkerProps) {
  const [height, setHeight] = useState(0);
  const isTracking = useViewTracking(`${redrawKey}:${height}`);
  const isBottomAnchored = anchor === 'bottom';

  return (
    <Marker
      coordinate={convertToLatLng(coordinates)}
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={onPress ? 'button' : 'image'}
      // Google Maps reads `anchor`; Apple Maps reads `centerOffset`, in points.
      anchor={{ x: 0.5, y: isBottomAnchored ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: isBottomAnchored ? -height / 2 : 0 }}
      tracksViewChanges={Platform.OS === 'android' && isTracking}
      zIndex={zIndex}
      stopPropagation
      onPress={() => onPress?.()}
      draggable={onDragEnd !== undefined}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(convertFromLatLng(nativeEvent.coordinate))}
      testID={testID}
    >
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </Marker>
  );
}

function NativeMapCircle({ center, radiusMeters, strokeColor, fillColor }: MapCircleProps) {
  return (
    <Circle
      center={convertToLatLng(center)}
      radius={radiusMeters}
      strokeWidth={2}
      strokeColor={strokeColor}
      fillColor={fillColor}
    />
  );
}

export const mapService: MapService = {
  View: NativeMapView,
  Marker: NativeMapMarker,
  Circle: NativeMapCircle,
};

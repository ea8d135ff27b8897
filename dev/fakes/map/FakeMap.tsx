import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { MapPadding, MapViewProps } from '@platform/types';

import { CityLayer } from './CityLayer';
import {
  centerViewport,
  fitRegion,
  getRegion,
  panViewport,
  unprojectPoint,
  ViewportContext,
  zoomViewport,
} from './projection';
import { useDragHandlers } from './useDragHandlers';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
/** Jest reports no layout, so its maps keep this size. */
const DEFAULT_SIZE = { width: 390, height: 844 };
const REGION_CHANGE_DELAY_MS = 120;
const ZOOM_PER_WHEEL_PIXEL = 0.002;
/** A map up to this height sits in a form, which the wheel must still scroll. */
const MAX_EMBEDDED_HEIGHT = 360;

/** Draws an imaginary city under correctly projected markers. Drag to pan; scroll to zoom. */
export function FakeMap({
  ref,
  initialRegion,
  colorScheme,
  accessibilityLabel,
  padding = NO_PADDING,
  isInteractive = true,
  onRegionChange,
  onPress,
  style,
  testID,
  children,
}: MapViewProps) {
  const [viewport, setViewport] = useState(() => fitRegion(initialRegion, DEFAULT_SIZE, padding));
  const [hasLayout, setHasLayout] = useState(false);

  useImperativeHandle(ref, () => ({
    moveTo: coordinates => setViewport(current => centerViewport(current, coordinates, padding)),
    moveToRegion: region => setViewport(current => fitRegion(region, current, padding)),
  }));

  const notifyRegionChange = useEffectEvent(() => onRegionChange?.(getRegion(viewport, padding)));
  useEffect(() => {
    if (hasLayout) {
      const timer = setTimeout(() => notifyRegionChange(), REGION_CHANGE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [viewport, hasLayout]);

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another one reports an empty layout.
    if (width > 0 && height > 0) {
      setViewport(current =>
        hasLayout
          ? { ...current, width, height }
          : fitRegion(initialRegion, { width, height }, padding),
      );
      setHasLayout(true);
    }
  };

  const gestureHandlers = {
    ...useDragHandlers({
      onDrag: delta => setViewport(current => panViewport(current, delta)),
      onTap: location => onPress?.(unprojectPoint(location, viewport)),
    }),
    onWheel: ({ deltaY, altKey }: { deltaY: number; altKey: boolean }) => {
      if (altKey || viewport.height > MAX_EMBEDDED_HEIGHT) {
        setViewport(current =>
          zoomViewport(current, Math.exp(-deltaY * ZOOM_PER_WHEEL_PIXEL), padding),
        );
      }
    },
  };

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      testID={testID}
      onLayout={handleLayout}
      style={[styles.map, style]}
      {...(isInteractive && gestureHandlers)}
    >
      {hasLayout && <CityLayer viewport={viewport} colorScheme={colorScheme} />}
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
});

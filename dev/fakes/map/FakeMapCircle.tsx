import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapCircleProps } from '@platform/types';

import { getPixelsPerMeter, projectCoordinates, ViewportContext } from './projection';

export function FakeMapCircle({ center, radiusMeters, strokeColor, fillColor }: MapCircleProps) {
  const viewport = use(ViewportContext);
  const { x, y } = projectCoordinates(center, viewport);
  const radius = radiusMeters * getPixelsPerMeter(center.lat, viewport);

  return (
    <View
      style={[
        styles.circle,
        { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius },
        { borderRadius: radius, borderColor: strokeColor, backgroundColor: fillColor },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderWidth: 2, pointerEvents: 'none' },
});

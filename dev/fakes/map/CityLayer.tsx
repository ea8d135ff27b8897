import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { buildCityGeometry } from './cityGeometry';
import type { Viewport } from './projection';

const PALETTES = {
  light: {
    land: '#EBEFEA',
    plaza: '#F5ECDC',
    building: '#DFE5DF',
    street: '#FFFFFF',
    park: '#C2E6C6',
    water: '#ADD8F0',
    avenue: '#FFFFFF',
    avenueCasing: '#D5DDD8',
    highway: '#FFF0C2',
    highwayCasing: '#EDD9A0',
    label: '#74877F',
  },
  dark: {
    land: '#13231E',
    plaza: '#1E2820',
    building: '#192C26',
    street: '#21372F',
    park: '#15412E',
    water: '#17405A',
    avenue: '#2D473E',
    avenueCasing: '#101E19',
    highway: '#485338',
    highwayCasing: '#101E19',
    label: '#A3BAB1',
  },
};

interface CityLayerProps {
  viewport: Viewport;
  colorScheme: 'light' | 'dark';
}

export const CityLayer = memo(function CityLayer({ viewport, colorScheme }: CityLayerProps) {
  const palette = PALETTES[colorScheme];
  const city = buildCityGeometry(viewport);
  const { width, height, scale } = viewport;
  const streetWidth = 0.5 + 13 * scale;
  const avenueWidth = 1.6 + 28 * scale;
  const highwayWidth = 2.2 + 36 * scale;

  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={palette.land} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={city.plazas} fill={palette.plaza} />
          <Path d={city.buildings} fill={palette.building} />
          <Path d={city.streets} stroke={palette.street} strokeWidth={streetWidth} />
          <Path
            d={city.parks}
            fill={palette.park}
            stroke={palette.street}
            strokeWidth={streetWidth}
          />
          <Path d={city.ponds} fill={palette.water} />
          <Path d={city.avenues} stroke={palette.avenueCasing} strokeWidth={avenueWidth + 1.5} />
          <Path d={city.avenues} stroke={palette.avenue} strokeWidth={avenueWidth} />
          <Path d={city.highways} stroke={palette.highwayCasing} strokeWidth={highwayWidth + 1.5} />
          <Path d={city.highways} stroke={palette.highway} strokeWidth={highwayWidth} />
          <Path
            d={city.roundabouts}
            fill={palette.park}
            stroke={palette.avenue}
            strokeWidth={avenueWidth * 0.7}
          />
        </G>
        {city.labels.map(({ key, text, x, y, angleDegrees }) => (
          <Text
            key={key}
            transform={`translate(${x} ${y}) rotate(${angleDegrees})`}
            dy={3}
            textAnchor="middle"
            fontFamily="sans-serif"
            fontSize={scale < 0.3 ? 8 : 10}
            fill={palette.label}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

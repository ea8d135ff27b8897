import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, useTheme } from '@app/theme';
import { MapView } from '@platform/MapView';
import type { MapViewProps } from '@platform/types';

import { MapFallback } from './MapFallback';

interface MapFrameProps extends Omit<MapViewProps, 'colorScheme' | 'fallback' | 'style'> {
  height: number;
  /** Controls drawn over the map. */
  overlay?: ReactNode;
}

/** A rounded, themed map for use inside a form or a card. */
export function MapFrame({ height, overlay, ...mapProps }: MapFrameProps) {
  const { isDark } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        colorScheme={isDark ? 'dark' : 'light'}
        fallback={<MapFallback />}
        style={StyleSheet.absoluteFill}
        {...mapProps}
      />
      {overlay}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));

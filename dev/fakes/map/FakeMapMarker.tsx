import { use, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MapMarkerProps } from '@platform/types';

import { projectCoordinates, unprojectPoint, ViewportContext } from './projection';
import { useDragHandlers } from './useDragHandlers';

/** An invisible box that aligns children of unknown size on the anchor point. */
const BOX_SIZE = 240;
const NO_OFFSET = { x: 0, y: 0 };

export function FakeMapMarker({
  coordinates,
  accessibilityLabel,
  anchor = 'bottom',
  zIndex,
  onPress,
  onDragEnd,
  testID,
  children,
}: MapMarkerProps) {
  const viewport = use(ViewportContext);
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const origin = projectCoordinates(coordinates, viewport);
  const point = { x: origin.x + dragOffset.x, y: origin.y + dragOffset.y };

  const dragHandlers = useDragHandlers({
    onDrag: delta => setDragOffset(({ x, y }) => ({ x: x + delta.x, y: y + delta.y })),
    onDragEnd: () => {
      setDragOffset(NO_OFFSET);
      onDragEnd?.(unprojectPoint(point, viewport));
    },
    onTap: () => onPress?.(),
  });

  const boxStyle = {
    left: point.x - BOX_SIZE / 2,
    top: point.y - (anchor === 'bottom' ? BOX_SIZE : BOX_SIZE / 2),
    justifyContent: anchor === 'bottom' ? 'flex-end' : 'center',
    zIndex,
  } as const;
  const labelProps = { accessible: true, 'aria-label': accessibilityLabel, testID };

  return (
    <View style={[styles.box, boxStyle]}>
      {onPress && !onDragEnd ? (
        <Pressable role="button" onPress={onPress} {...labelProps}>
          {children}
        </Pressable>
      ) : (
        <View role="img" {...labelProps} {...(onDragEnd && dragHandlers)}>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});

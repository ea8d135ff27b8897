import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { Point } from './projection';

const TAP_TOLERANCE_PIXELS = 4;

interface DragCallbacks {
  /** `delta` is the movement since the previous call. */
  onDrag: (delta: Point) => void;
  onDragEnd?: () => void;
  /** `location` is relative to the view that holds the handlers. */
  onTap: (location: Point) => void;
}

export function useDragHandlers({ onDrag, onDragEnd, onTap }: DragCallbacks): ViewProps {
  const gesture = useRef({ x: 0, y: 0, isDragging: false });

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent }: GestureResponderEvent) => {
      gesture.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, isDragging: false };
    },
    onResponderMove: ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
      const delta = { x: pageX - gesture.current.x, y: pageY - gesture.current.y };
      if (gesture.current.isDragging || Math.hypot(delta.x, delta.y) > TAP_TOLERANCE_PIXELS) {
        gesture.current = { x: pageX, y: pageY, isDragging: true };
        onDrag(delta);
      }
    },
    onResponderRelease: ({ nativeEvent }: GestureResponderEvent) => {
      if (gesture.current.isDragging) {
        onDragEnd?.();
      } else {
        onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY });
      }
    },
  };
}

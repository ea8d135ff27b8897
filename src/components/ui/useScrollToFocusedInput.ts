import { useEffect, useRef, type ComponentRef } from 'react';
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';

import { spacing } from '@app/theme';

/** For a scroll view that the keyboard shrinks: iOS leaves the focused input below its edge. */
export function useScrollToFocusedInput() {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_x, y, _width, height) => {
            const bottomAlignedOffset = y + height + spacing.xl - viewportHeight.current;
            scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(y, bottomAlignedOffset)) });
          },
        );
      }
    });
    return () => subscription.remove();
  }, []);

  function measureViewport(event: LayoutChangeEvent): void {
    viewportHeight.current = event.nativeEvent.layout.height;
  }

  return { scrollRef, contentRef, measureViewport };
}

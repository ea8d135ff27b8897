import { useRef, useState } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** The height of the location section that must be on screen for its pin to be visible. */
const MIN_VISIBLE_HEIGHT = 360;

/** Tracks whether the user has seen the pin, which starts below the form's first screenful. */
export function usePinReview() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const sectionTop = useRef(0);
  const [isReviewed, setIsReviewed] = useState(false);

  function handleSectionLayout({ nativeEvent }: LayoutChangeEvent): void {
    sectionTop.current = nativeEvent.layout.y;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const visibleBottom = nativeEvent.contentOffset.y + nativeEvent.layoutMeasurement.height;
    if (visibleBottom >= sectionTop.current + MIN_VISIBLE_HEIGHT) {
      setIsReviewed(true);
    }
  }

  function scrollToPin(): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: sectionTop.current });
    setIsReviewed(true);
  }

  return { isReviewed, scrollRef, handleSectionLayout, handleScroll, scrollToPin };
}

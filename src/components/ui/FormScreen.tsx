import { useState, type Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@app/theme';

import { Notice } from './Notice';
import { Screen, scrollContentStyle, type ScreenProps } from './Screen';
import { StickyBar } from './StickyBar';
import { SetCaretClearanceContext } from './useCaretClearance';

interface FormScreenProps extends Omit<ScreenProps, 'scroll' | 'refreshControl'> {
  /** Shown above the footer, where it is visible at any scroll position. */
  error?: string | null;
  onScroll?: ScrollViewProps['onScroll'];
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function FormScreen({
  children,
  footer,
  error,
  contentStyle,
  onScroll,
  scrollRef,
  ...screenProps
}: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [caretClearance, setCaretClearance] = useState(0);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xl + caretClearance}
        contentContainerStyle={[scrollContentStyle, contentStyle]}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        scrollEventThrottle={16}
      >
        <SetCaretClearanceContext value={setCaretClearance}>{children}</SetCaretClearanceContext>
      </KeyboardAwareScrollView>
      {footer ? (
        // The open keyboard covers the home indicator, so the bar gives that inset back.
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <StickyBar onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
            {error ? <Notice tone="error" message={error} /> : null}
            {footer}
          </StickyBar>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@app/theme';

/** Distance from the screen's bottom edge to the top of the floating tab bar; 0 outside tabs. */
export function useTabBarHeight(): number {
  return useContext(BottomTabBarHeightContext) ?? 0;
}

/** Padding that lets scrolled content end above the tab bar or the home indicator. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return Math.max(useTabBarHeight(), bottom) + spacing.xl;
}

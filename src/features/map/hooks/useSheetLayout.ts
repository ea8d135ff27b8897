import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarHeight } from '@components/ui';

import { useActiveOrder } from './useActiveOrder';

export const SNAP_INDEX = { collapsed: 0, half: 1, expanded: 2 } as const;

const HEADER_HEIGHT = 64;
const TITLE_HEIGHT = 84;
const FILTER_CHIPS_HEIGHT = 56;
/** A dish card with a two-line title. */
const DISH_CARD_HEIGHT = 144;
const MIN_EMPTY_STATE_HEIGHT = 350;
const ORDER_STRIP_HEIGHT = 54;
/** A shorter screen gets smaller markers, and filter chips only in the expanded sheet. */
const MIN_FULL_SIZE_HEIGHT = 700;

/** Three snap points: the title above the tab bar, half of the screen, and under the header. */
export function useSheetLayout(isEmpty: boolean) {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const tabBarHeight = useTabBarHeight();
  const activeOrder = useActiveOrder();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const [measuredHeaderHeight, setHeaderHeight] = useState(0);
  const topInset = useSafeAreaInsets().top;
  const screenHeight = measuredHeight || windowHeight;
  const headerHeight = measuredHeaderHeight || topInset + HEADER_HEIGHT;

  const isCompact = screenHeight < MIN_FULL_SIZE_HEIGHT;

  const expanded = screenHeight - headerHeight;
  const emptyStateHeight = MIN_EMPTY_STATE_HEIGHT + (activeOrder ? ORDER_STRIP_HEIGHT : 0);
  const listHeight = TITLE_HEIGHT + DISH_CARD_HEIGHT + (isCompact ? 0 : FILTER_CHIPS_HEIGHT);
  const minHalf = tabBarHeight + (isEmpty ? emptyStateHeight : listHeight);
  const half = Math.min(Math.max(screenHeight * 0.5, minHalf), expanded - 1);
  const collapsed = tabBarHeight + TITLE_HEIGHT * Math.max(fontScale, 1);
  const snapPoints = useMemo(() => [collapsed, half, expanded], [collapsed, half, expanded]);

  return {
    screenHeight,
    headerHeight,
    isCompact,
    heights: { collapsed, half, expanded },
    snapPoints,
    measureScreen: (event: LayoutChangeEvent) => setMeasuredHeight(event.nativeEvent.layout.height),
    measureHeader: (event: LayoutChangeEvent) => setHeaderHeight(event.nativeEvent.layout.height),
  };
}

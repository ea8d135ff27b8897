import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import type { NearbyDish } from '@api/endpoints/dishes';

import type { Nearby } from './useNearby';

/** A new object for each press, so that pressing the selected pin scrolls again. */
export type KitchenSelection = { kitchenId: string };

async function scrollRowToTop(list: FlashListRef<NearbyDish>, index: number): Promise<void> {
  await list.scrollToIndex({ index, animated: true });
  // `scrollToIndex` ignores the bottom padding, so it leaves the last rows below the screen.
  const layout = list.getLayout(index);
  if (layout) {
    list.scrollToOffset({ offset: layout.y + list.getFirstItemOffset(), animated: true });
  }
}

/** Scrolls the list to the first dish of `selection`, loading pages until that dish is there. */
export function useScrollToKitchen(
  selection: KitchenSelection | null,
  { dishes, dishesQuery }: Nearby,
) {
  const listRef = useRef<FlashListRef<NearbyDish>>(null);
  const scrolledSelectionRef = useRef<KitchenSelection>(null);
  const { fetchNextPage } = dishesQuery;
  const canFetchNextPage =
    dishesQuery.hasNextPage &&
    dishesQuery.fetchStatus === 'idle' &&
    !dishesQuery.isFetchNextPageError;

  useEffect(() => {
    if (!selection || selection === scrolledSelectionRef.current) {
      return;
    }
    const index = dishes.findIndex(dish => dish.kitchen.id === selection.kitchenId);
    if (index >= 0) {
      scrolledSelectionRef.current = selection;
      if (listRef.current) void scrollRowToTop(listRef.current, index);
    } else if (canFetchNextPage) {
      void fetchNextPage();
    }
  }, [selection, dishes, canFetchNextPage, fetchNextPage]);

  return listRef;
}

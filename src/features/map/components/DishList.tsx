import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { spacing } from '@app/theme';
import { PagedList } from '@components/PagedList';
import { Notice, useBottomPadding } from '@components/ui';
import { DishCard } from '@features/dishes/components/DishCard';

import { hasActiveFilter } from '../filters';
import type { DishFiltersState } from '../hooks/useDishFilters';
import type { Nearby } from '../hooks/useNearby';
import { useScrollToKitchen, type KitchenSelection } from '../hooks/useScrollToKitchen';
import { ActiveOrderStrip } from './ActiveOrderStrip';
import { FilterChips } from './FilterChips';
import { NoDishes } from './NoDishes';

interface DishListProps extends Pick<ScrollViewProps, 'onScrollEndDrag'> {
  nearby: Nearby;
  filtersState: DishFiltersState;
  selection: KitchenSelection | null;
  isCompact: boolean;
  isExpanded: boolean;
  /** How much of the list lies below the screen at the current snap point. */
  hiddenHeight: number;
}

export function DishList({
  nearby,
  filtersState,
  selection,
  isCompact,
  isExpanded,
  hiddenHeight,
  onScrollEndDrag,
}: DishListProps) {
  const { t } = useTranslation(['map', 'common']);
  const { dishes, dishesQuery, pinsQuery } = nearby;
  const { filters, searchText, updateFilters, clearFilters } = filtersState;
  const listRef = useScrollToKitchen(selection, nearby);
  const paddingTop = dishes.length > 0 || dishesQuery.isLoading ? spacing.xs : spacing.md;
  const paddingBottom = useBottomPadding() + hiddenHeight;
  const hasPinsError = pinsQuery.isLoadingError && dishesQuery.isSuccess;
  const isSearching = searchText !== null;
  const hasRoomForFilters = isExpanded || !isCompact;
  const hasFilterChips = hasActiveFilter(filters) || (hasRoomForFilters && dishes.length > 0);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, filters, isSearching]);

  return (
    <PagedList
      ref={listRef}
      query={dishesQuery}
      rows={dishes}
      renderItem={({ item }) => (
        <DishCard dish={item} isHighlighted={item.kitchen.id === selection?.kitchenId} />
      )}
      header={
        <>
          {hasFilterChips && (
            <View style={styles.headerRow}>
              <FilterChips filters={filters} onChange={updateFilters} />
            </View>
          )}
          {!isSearching && <ActiveOrderStrip style={styles.headerRow} />}
          {hasPinsError && (
            <Notice
              tone="warning"
              message={t('pinsError')}
              action={{ label: t('common:actions.retry'), onPress: () => void pinsQuery.refetch() }}
              style={styles.headerRow}
            />
          )}
        </>
      }
      empty={<NoDishes filters={filters} isCompact={isCompact} onClearFilters={clearFilters} />}
      isCompact
      refetch={() => Promise.all([dishesQuery.refetch(), pinsQuery.refetch()])}
      keyboardDismissMode="on-drag"
      onScrollEndDrag={onScrollEndDrag}
      contentContainerStyle={{ paddingTop, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ headerRow: { marginBottom: spacing.md } });

import type BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { KitchenPin } from '@api/endpoints/kitchens';
import { useBackButton } from '@app/navigation/useBackButton';
import { useArea } from '@app/store/locationStore';
import { triggerHaptic } from '@components/ui';
import type { MapHandle } from '@platform/types';

import { DishList } from '../components/DishList';
import { KitchenMap } from '../components/KitchenMap';
import { MapActions } from '../components/MapActions';
import { MapHeader } from '../components/MapHeader';
import { SheetFrame } from '../components/SheetFrame';
import { SheetHeader } from '../components/SheetHeader';
import { hasActiveFilter } from '../filters';
import { useDishFilters } from '../hooks/useDishFilters';
import { useNearby } from '../hooks/useNearby';
import type { KitchenSelection } from '../hooks/useScrollToKitchen';
import { SNAP_INDEX, useSheetLayout } from '../hooks/useSheetLayout';

/** A marker is drawn above its coordinates and must stay below the header's gradient. */
const MARKER_CLEARANCE = 76;
const COMPACT_MARKER_CLEARANCE = 30;
const MIN_MAP_HEIGHT = 100;
const ACTIONS_HEIGHT = 56;
/** Keeps the fitted markers from touching the buttons. */
const ACTIONS_CLEARANCE = 20;
const LIST_FADE_DISTANCE = 60;

export function MapScreen() {
  const area = useArea();
  const filtersState = useDishFilters();
  const { filters, searchText, setSearchText } = filtersState;
  const nearby = useNearby(area, filters);
  const pins = nearby.pinsQuery.data;
  const hasNoResults = nearby.dishesQuery.data !== undefined && nearby.dishes.length === 0;
  const hasNoRows = nearby.dishes.length === 0 && !nearby.dishesQuery.isLoading;
  // The empty, error and offline states need the header's room to stay clear of the tab bar.
  const hasSheetHeader = !hasNoRows || hasActiveFilter(filters) || searchText !== null;

  const mapRef = useRef<MapHandle>(null);
  const sheetRef = useRef<BottomSheet>(null);
  const [selection, setSelection] = useState<KitchenSelection | null>(null);
  const [snapIndex, setSnapIndex] = useState<number>(SNAP_INDEX.half);
  const layout = useSheetLayout(hasNoRows);
  const { heights, isCompact } = layout;
  const halfPosition = layout.screenHeight - heights.half;
  const sheetPosition = useSharedValue(halfPosition);
  const isExpanded = snapIndex === SNAP_INDEX.expanded;
  const isCollapsed = snapIndex === SNAP_INDEX.collapsed;
  const minActionsPosition = layout.headerHeight + ACTIONS_HEIGHT;
  const hasRoomForActions = isCollapsed || (!isExpanded && halfPosition >= minActionsPosition);
  const mapBottomInset = isCollapsed ? heights.collapsed : heights.half;
  const mapTopInset = Math.min(
    layout.headerHeight + (isCompact ? COMPACT_MARKER_CLEARANCE : MARKER_CLEARANCE),
    Math.max(halfPosition - MIN_MAP_HEIGHT, 0),
  );
  const mapHeight = layout.screenHeight - mapTopInset - mapBottomInset;

  // Collapsed, only fragments of the list would show around the tab bar.
  const collapsedPosition = layout.screenHeight - heights.collapsed;
  const listStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      sheetPosition.get(),
      [collapsedPosition - LIST_FADE_DISTANCE, collapsedPosition],
      [1, 0],
      'clamp',
    ),
  }));

  const selectPin = useCallback((pin: KitchenPin) => {
    triggerHaptic('selection');
    Keyboard.dismiss();
    setSelection({ kitchenId: pin.id });
    mapRef.current?.moveTo(pin);
    sheetRef.current?.snapToIndex(SNAP_INDEX.half);
  }, []);

  useBackButton(isExpanded || searchText !== null, () => changeSearchText(null));

  function changeSearchText(text: string | null): void {
    setSelection(null);
    setSearchText(text);
    setExpanded(text !== null);
  }

  function setExpanded(shouldExpand: boolean): void {
    sheetRef.current?.snapToIndex(shouldExpand ? SNAP_INDEX.expanded : SNAP_INDEX.half);
  }

  return (
    <View onLayout={layout.measureScreen} style={styles.screen}>
      <KitchenMap
        mapRef={mapRef}
        center={area}
        pins={pins}
        selectedKitchenId={selection?.kitchenId}
        padding={{ top: mapTopInset, right: 0, bottom: mapBottomInset, left: 0 }}
        coveredFraction={hasNoRows ? 0 : (ACTIONS_HEIGHT + ACTIONS_CLEARANCE) / mapHeight}
        isCompact={isCompact}
        onSelectPin={selectPin}
        onPress={() => setSelection(null)}
      />
      <MapHeader onLayout={layout.measureHeader} />
      {hasRoomForActions && (
        <MapActions
          sheetPosition={sheetPosition}
          minPosition={Math.max(halfPosition, minActionsPosition)}
          hasCravingButton={!hasNoResults || isCollapsed}
          isCompact={isCompact}
          onRecenter={() => mapRef.current?.moveTo(area)}
        />
      )}
      <SheetFrame
        ref={sheetRef}
        index={SNAP_INDEX.half}
        snapPoints={layout.snapPoints}
        animatedPosition={sheetPosition}
        onChange={setSnapIndex}
        header={
          (hasSheetHeader || isCollapsed) && (
            <SheetHeader
              pins={pins}
              searchText={searchText}
              isExpanded={isExpanded}
              onSearchTextChange={changeSearchText}
              onExpandedChange={setExpanded}
            />
          )
        }
      >
        <Animated.View style={[styles.list, isCollapsed && styles.hiddenList, listStyle]}>
          <DishList
            nearby={nearby}
            filtersState={filtersState}
            selection={selection}
            isCompact={isCompact}
            isExpanded={isExpanded}
            hiddenHeight={isExpanded ? 0 : heights.expanded - mapBottomInset}
            onScrollEndDrag={({ nativeEvent }) => {
              // Browsing needs the room, unless the user is looking at one kitchen on the map.
              if (nativeEvent.contentOffset.y > 0 && !selection) setExpanded(true);
            }}
          />
        </Animated.View>
      </SheetFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  hiddenList: { pointerEvents: 'none' },
  screen: { flex: 1, overflow: 'hidden' },
});

import { useCallback, useState } from 'react';

import { MAX_ADVANCE_COUNT, type Order, type OrderAdvance } from '@api/endpoints/orders';
import { useBackButton } from '@app/navigation/useBackButton';

import { getAdvanceStatus } from '../orderStatus';

export interface OrderSelection {
  updates: OrderAdvance[];
  isSelected: (order: Order) => boolean;
  setSelected: (orders: Order[], isSelected: boolean) => void;
  clearSelection: () => void;
}

function buildUpdates(orders: Order[]): OrderAdvance[] {
  return orders.flatMap(order => {
    const status = getAdvanceStatus(order);
    return status ? [{ orderId: order.id, status }] : [];
  });
}

function isSameUpdate(first: OrderAdvance, second: OrderAdvance): boolean {
  return first.orderId === second.orderId && first.status === second.status;
}

/** Stores each next status, so an order that changes meanwhile is deselected, not advanced twice. */
export function useOrderSelection(activeOrders: Order[]): OrderSelection {
  const [storedUpdates, setStoredUpdates] = useState<OrderAdvance[]>([]);
  const updates = buildUpdates(activeOrders)
    .filter(update => storedUpdates.some(stored => isSameUpdate(stored, update)))
    .slice(0, MAX_ADVANCE_COUNT);
  const selectedIds = new Set(updates.map(update => update.orderId));

  const setSelected = useCallback((orders: Order[], isSelected: boolean) => {
    setStoredUpdates(previous => [
      ...previous.filter(update => !orders.some(order => order.id === update.orderId)),
      ...(isSelected ? buildUpdates(orders) : []),
    ]);
  }, []);

  const clearSelection = () => setStoredUpdates([]);
  useBackButton(updates.length > 0, clearSelection);

  return {
    updates,
    isSelected: order => selectedIds.has(order.id),
    setSelected,
    clearSelection,
  };
}

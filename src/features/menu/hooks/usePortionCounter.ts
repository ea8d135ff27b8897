import { useQueryClient } from '@tanstack/react-query';

import type { MenuDish } from '@api/endpoints/menu';
import { useToast } from '@components/ui';

import {
  clearPortionQueue,
  enqueuePortionDelta,
  getPendingDelta,
  retryPortionQueue,
  usePortionQueue,
  type QueueContext,
} from '../portionQueue';

export function usePortionCounter(dish: MenuDish) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const queue = usePortionQueue(dish);
  const pendingDelta = getPendingDelta(queue);
  const context: QueueContext = {
    dish,
    queryClient,
    onRejected: message => showToast({ message, tone: 'error' }),
  };

  return {
    count: queue && !queue.isFailed ? queue.baseCount + pendingDelta : dish.portionsLeft,
    /** The change that got no response, or null. */
    unconfirmedDelta: queue?.isFailed ? pendingDelta : null,
    adjustCount: (delta: number) => enqueuePortionDelta(context, delta),
    retryChange: () => retryPortionQueue(context),
    discardChange: () => void clearPortionQueue(dish),
  };
}

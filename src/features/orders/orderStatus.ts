import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import X from 'lucide-react-native/icons/x';

import type { Order, OrderAdvance, OrderStatus } from '@api/endpoints/orders';
import type { Tone } from '@app/theme';
import type { IconComponent } from '@components/ui';

export type AdvanceStatus = OrderAdvance['status'];
export type CancellationStatus = 'declined' | 'cancelled';

export const STATUS_APPEARANCES: Record<OrderStatus, { tone: Tone; icon: IconComponent }> = {
  requested: { tone: 'warning', icon: Clock },
  accepted: { tone: 'info', icon: Check },
  preparing: { tone: 'primary', icon: CookingPot },
  on_the_way: { tone: 'primary', icon: Bike },
  ready_for_pickup: { tone: 'primary', icon: ShoppingBag },
  completed: { tone: 'primary', icon: CheckCheck },
  cancelled: { tone: 'error', icon: X },
  declined: { tone: 'error', icon: X },
};

const ADVANCE_STATUSES: AdvanceStatus[] = [
  'accepted',
  'preparing',
  'on_the_way',
  'ready_for_pickup',
];

// A cook may set either on a `requested` order, where `declined` is the natural one.
const CANCELLATION_STATUSES: CancellationStatus[] = ['declined', 'cancelled'];

export function isCancellationStatus(status: OrderStatus): status is CancellationStatus {
  return status === 'declined' || status === 'cancelled';
}

/** The forward status that the cook may set next. */
export function getAdvanceStatus(order: Order): AdvanceStatus | undefined {
  return ADVANCE_STATUSES.find(status => order.allowedStatuses.includes(status));
}

export function getCancellationStatus(order: Order): CancellationStatus | undefined {
  return CANCELLATION_STATUSES.find(status => order.allowedStatuses.includes(status));
}

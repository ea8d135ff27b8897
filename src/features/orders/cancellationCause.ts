import type { Order } from '@api/endpoints/orders';

/** `order` must be declined or cancelled. The result is a key of `orders:cancellation`. */
export function getCancellationCause(order: Order) {
  if (order.serverCancellationCause) return order.serverCancellationCause;
  if (order.status === 'declined') {
    return order.role === 'cook' ? 'declinedByViewer' : 'declinedByCounterpart';
  }
  if (order.cancelledBy === order.role) return 'cancelledByViewer';
  return order.cancelledBy === 'cook' ? 'cancelledByCook' : 'cancelledByCustomer';
}

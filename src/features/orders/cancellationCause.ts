import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Order } from '@api/endpoints/orders';

const RESPONSE_TIMEOUT_MINUTES = 30;
const INACTIVITY_TIMEOUT_HOURS = 24;

// The server stores no reason of its own. Before a timeout, it cancels only for a block,
// a suspension or a deletion.
function getServerCancellationCause({ statusEvents, finishedAt }: Order) {
  const previousEvent = statusEvents.at(-2);
  if (!previousEvent || !finishedAt) return 'accountUnavailable';
  if (previousEvent.status === 'requested') {
    const elapsedMinutes = differenceInMinutes(finishedAt, previousEvent.createdAt);
    return elapsedMinutes >= RESPONSE_TIMEOUT_MINUTES ? 'responseTimeout' : 'accountUnavailable';
  }
  const elapsedHours = differenceInHours(finishedAt, previousEvent.createdAt);
  return elapsedHours >= INACTIVITY_TIMEOUT_HOURS ? 'inactivityTimeout' : 'accountUnavailable';
}

/** `order` must be declined or cancelled. The result is a key of `orders:cancellation`. */
export function getCancellationCause(order: Order) {
  if (order.status === 'declined') {
    return order.role === 'cook' ? 'declinedByViewer' : 'declinedByCounterpart';
  }
  if (order.cancelledBy === null) return getServerCancellationCause(order);
  if (order.cancelledBy === order.role) return 'cancelledByViewer';
  return order.cancelledBy === 'cook' ? 'cancelledByCook' : 'cancelledByCustomer';
}

import { buildOrder } from '../../../dev/api/builders/orders';
import { getCancellationCause } from './cancellationCause';

test.each([
  ['customer', 'declined', 'cook', 'declinedByCounterpart'],
  ['cook', 'declined', 'cook', 'declinedByViewer'],
  ['customer', 'cancelled', 'customer', 'cancelledByViewer'],
  ['customer', 'cancelled', 'cook', 'cancelledByCook'],
  ['cook', 'cancelled', 'customer', 'cancelledByCustomer'],
] as const)('the %s reads an order %s by the %s as %s', (role, status, cancelledBy, expected) => {
  expect(getCancellationCause(buildOrder({ role, status, cancelledBy }))).toBe(expected);
});

test("uses the server's cause when no participant cancelled", () => {
  const order = buildOrder({ status: 'cancelled', serverCancellationCause: 'response_timeout' });

  expect(getCancellationCause(order)).toBe('response_timeout');
});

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

test.each([
  ['requested', 30, 'responseTimeout'],
  ['requested', 29, 'accountUnavailable'],
  ['preparing', 24 * 60, 'inactivityTimeout'],
  ['accepted', 60, 'accountUnavailable'],
] as const)('a server cancellation from %s after %d minutes is %s', (status, minutes, expected) => {
  const createdAt = '2027-01-10T18:00:00Z';
  const finishedAt = new Date(Date.parse(createdAt) + minutes * 60_000).toISOString();
  const statusEvents = [
    { status, createdAt },
    { status: 'cancelled' as const, createdAt: finishedAt },
  ];

  expect(getCancellationCause(buildOrder({ status: 'cancelled', statusEvents, finishedAt }))).toBe(
    expected,
  );
});

import { buildOrder, buildOrderWithHistory } from '../../../dev/api/builders/orders';
import { buildOrderSteps } from './orderTimeline';

function describeSteps(order) {
  return buildOrderSteps(order).map(step => `${step.status}:${step.state}`);
}

test('lists the remaining steps of a delivery', () => {
  expect(describeSteps(buildOrderWithHistory(['accepted'], { fulfilment: 'delivery' }))).toEqual([
    'requested:done',
    'accepted:current',
    'preparing:upcoming',
    'on_the_way:upcoming',
    'completed:upcoming',
  ]);
});

test('starts a craving order at accepted', () => {
  const statusEvents = [{ status: 'accepted' as const, createdAt: '2027-01-10T18:00:00Z' }];

  expect(describeSteps(buildOrder({ status: 'accepted', statusEvents }))).toEqual([
    'accepted:current',
    'preparing:upcoming',
    'ready_for_pickup:upcoming',
    'completed:upcoming',
  ]);
});

test('ends a declined order at the failed step', () => {
  expect(describeSteps(buildOrderWithHistory(['declined']))).toEqual([
    'requested:done',
    'declined:failed',
  ]);
});

import { useClockStore } from '@app/store/clockStore';

import { enqueueMessage, getNextPendingMessage } from './chatQueueStore';

test("dates a queued message by the server's clock", () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T02:00:00Z') });
  useClockStore.setState({ offsetMs: -5 * 60 * 60 * 1000 });

  enqueueMessage('order-1', 'Hola');

  expect(getNextPendingMessage().queuedAt).toBe('2027-01-10T21:00:00.000Z');
});

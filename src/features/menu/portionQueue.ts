import type { QueryClient } from '@tanstack/react-query';
import { uuid } from 'expo';
import { create } from 'zustand';

import { ApiError, getErrorMessage, hasErrorStatus } from '@api/ApiError';
import { adjustDishPortions, type MenuDish } from '@api/endpoints/menu';
import { i18n } from '@app/i18n';

import { cacheDishes, invalidateMenu } from './menuCache';

export interface PortionQueue {
  /** A retry repeats it unchanged, so that the server applies it once. */
  request: { delta: number; idempotencyKey: string };
  /** The sum of the taps made after `request` was sent. */
  queuedDelta: number;
  /** The count that `request` applies to. A refetch may or may not include `request`. */
  baseCount: number;
  isFailed: boolean;
}

export interface QueueContext {
  dish: MenuDish;
  queryClient: QueryClient;
  onRejected: (message: string) => void;
}

// Not component state: FlashList reuses a row for another dish while its request is in flight.
const useQueueStore = create<Record<string, PortionQueue | undefined>>(() => ({}));
const activeSenders = new Map<string, Promise<void>>();

/** Includes the date, so that an unconfirmed change never applies to another day's portions. */
function getQueueKey(dish: MenuDish): string {
  return `${dish.id}:${dish.availableDate}`;
}

function getQueue(dish: MenuDish): PortionQueue | undefined {
  return useQueueStore.getState()[getQueueKey(dish)];
}

function setQueue(dish: MenuDish, queue: PortionQueue | undefined): void {
  useQueueStore.setState({ [getQueueKey(dish)]: queue });
}

function updateQueue(dish: MenuDish, changes: Partial<PortionQueue>): void {
  const queue = getQueue(dish);
  setQueue(dish, queue && { ...queue, ...changes });
}

/** Limits `delta` to the portions that exist. Returns undefined when nothing remains to send. */
function createQueue(baseCount: number, delta: number): PortionQueue | undefined {
  const request = { delta: Math.max(delta, -baseCount), idempotencyKey: uuid.v4() };
  return request.delta === 0 ? undefined : { request, queuedDelta: 0, baseCount, isFailed: false };
}

export function getPendingDelta(queue: PortionQueue | undefined): number {
  return queue ? queue.request.delta + queue.queuedDelta : 0;
}

export function usePortionQueue(dish: MenuDish): PortionQueue | undefined {
  return useQueueStore(state => state[getQueueKey(dish)]);
}

function advanceQueue({ dish, onRejected }: QueueContext, count: number, delta: number): void {
  if (count + delta < 0) {
    onRejected(i18n.t('menu:portions.oversold', { title: dish.title }));
  }
  setQueue(dish, createQueue(count, delta));
}

function handleFailure(context: QueueContext, error: unknown): void {
  const { dish, queryClient, onRejected } = context;
  if (error instanceof ApiError && error.isRetryable) {
    updateQueue(dish, { isFailed: true });
  } else if (hasErrorStatus(error, 409) && typeof error.body.portionsLeft === 'number') {
    advanceQueue(context, error.body.portionsLeft, getPendingDelta(getQueue(dish)));
  } else {
    setQueue(dish, undefined);
    onRejected(getErrorMessage(error));
  }
  void invalidateMenu(queryClient);
}

async function sendQueue(context: QueueContext): Promise<void> {
  const { dish, queryClient } = context;
  for (let queue = getQueue(dish); queue && !queue.isFailed; queue = getQueue(dish)) {
    try {
      const { delta, idempotencyKey } = queue.request;
      const savedDish = await adjustDishPortions(dish.id, delta, idempotencyKey);
      await cacheDishes(queryClient, [savedDish]);
      // The cache notifies its observers in a timeout; until then the row has the previous count.
      await new Promise<void>(resolve => setTimeout(resolve));
      advanceQueue(context, savedDish.portionsLeft, getQueue(dish)?.queuedDelta ?? 0);
    } catch (error) {
      handleFailure(context, error);
    }
  }
  activeSenders.delete(dish.id);
}

function startSender(context: QueueContext): void {
  if (getQueue(context.dish) && !activeSenders.has(context.dish.id)) {
    activeSenders.set(context.dish.id, sendQueue(context));
  }
}

/** Sends one request per dish at a time, and merges the taps made meanwhile into the next one. */
export function enqueuePortionDelta(context: QueueContext, delta: number): void {
  const { dish } = context;
  const queue = getQueue(dish);
  if (queue) {
    updateQueue(dish, { queuedDelta: queue.queuedDelta + delta });
  } else {
    setQueue(dish, createQueue(dish.portionsLeft, delta));
    startSender(context);
  }
}

export function retryPortionQueue(context: QueueContext): void {
  updateQueue(context.dish, { isFailed: false });
  startSender(context);
}

/** Waits for the requests in flight, so that none arrives after the caller's next write. */
export async function clearPortionQueue(dish: MenuDish): Promise<void> {
  await activeSenders.get(dish.id);
  setQueue(dish, undefined);
}

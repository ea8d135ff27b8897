import type { Schemas } from '@api/types';

import { createId } from './ids';

export function buildMessage(
  overrides: Partial<Schemas['ChatMessage']> = {},
): Schemas['ChatMessage'] {
  return {
    id: createId(),
    orderId: createId(),
    senderId: createId(),
    clientId: createId(),
    sequence: 1,
    body: 'Hola',
    sentAt: new Date().toISOString(),
    ...overrides,
  };
}

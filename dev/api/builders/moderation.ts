import type { Schemas } from '@api/types';

import { createId } from './ids';

export function buildBlockedUser(
  overrides: Partial<Schemas['BlockedUser']> = {},
): Schemas['BlockedUser'] {
  return {
    userId: createId(),
    name: 'Mateo Ruiz',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

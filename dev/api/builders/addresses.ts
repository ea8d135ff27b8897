import type { Schemas } from '@api/types';

import { createId } from './ids';

export function buildAddress(
  overrides: Partial<Schemas['SavedAddressDetail']> = {},
): Schemas['SavedAddressDetail'] {
  return {
    id: createId(),
    label: 'Casa',
    lat: 19.396,
    lng: -99.1555,
    addressDetails: 'Uxmal 214',
    lastUsedAt: new Date().toISOString(),
    ...overrides,
  };
}

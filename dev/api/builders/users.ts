import type { Schemas } from '@api/types';

import { createId } from './ids';

export const CURRENT_USER_ID = createId();

export function buildUser(overrides: Partial<Schemas['UserProfile']> = {}): Schemas['UserProfile'] {
  return {
    id: CURRENT_USER_ID,
    displayName: 'Ana García',
    phoneE164: '+525512345678',
    avatarUrl: null,
    avatarThumbnailUrl: null,
    isCook: false,
    kitchenId: null,
    lastLat: null,
    lastLng: null,
    ratingAvg: null,
    ratingCount: 0,
    notificationSettings: {},
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

export function buildPostalCode(
  overrides: Partial<Schemas['PostalCodeArea']> = {},
): Schemas['PostalCodeArea'] {
  return { postalCode: '03020', lat: 19.3953, lng: -99.155, areaName: 'Narvarte', ...overrides };
}

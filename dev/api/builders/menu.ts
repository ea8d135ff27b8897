import type { MenuDish, OwnKitchen } from '@api/endpoints/menu';

import { createId } from './ids';
import { CURRENT_USER_ID } from './users';

const OWN_KITCHEN_ID = createId();

export function buildOwnKitchen(overrides: Partial<OwnKitchen> = {}): OwnKitchen {
  return {
    id: OWN_KITCHEN_ID,
    ownerId: CURRENT_USER_ID,
    name: 'Cocina de Ana',
    bio: 'Guisados de casa.',
    lat: 19.3961,
    lng: -99.1562,
    timeZone: 'America/Mexico_City',
    addressDetails: null,
    offersDelivery: true,
    defaultDeliveryMxn: 25,
    deliveryRadiusKm: 2,
    opensAt: null,
    closesAt: null,
    servingWindow: null,
    ratingAvg: null,
    ratingCount: 0,
    active: true,
    menuUrl: `https://itacate.example/menus/${OWN_KITCHEN_ID}`,
    remainingPinChangeCount: 3,
    ...overrides,
  };
}

/** `status` decides the defaults of `isAvailable` and `portionsLeft`. */
export function buildMenuDish(overrides: Partial<MenuDish> = {}): MenuDish {
  const { status = 'available' } = overrides;
  return {
    id: createId(),
    kitchenId: OWN_KITCHEN_ID,
    title: 'Mole poblano',
    description: 'Con arroz y tortillas.',
    priceMxn: 80,
    photoUrls: [],
    thumbnailUrl: null,
    choiceGroups: [],
    allergens: [],
    isVegetarian: false,
    spiceLevel: 0,
    status,
    isAvailable: status === 'available',
    availableDate: null,
    portionsLeft: status === 'available' ? 5 : 0,
    initialPortionCount: 12,
    isHidden: false,
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

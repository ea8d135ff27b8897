import type { Schemas } from '@api/types';

import { createId } from './ids';

/** The default kitchen is 800 m north of the test area. */
export function buildPublicKitchen(
  overrides: Partial<Schemas['PublicKitchen']> = {},
): Schemas['PublicKitchen'] {
  const id = overrides.id ?? createId();
  return {
    id,
    ownerId: createId(),
    name: 'Cocina de Carmen',
    bio: 'Guisados de casa.',
    avatarUrl: null,
    lat: 19.4025,
    lng: -99.155,
    timeZone: 'America/Mexico_City',
    active: true,
    offersDelivery: true,
    defaultDeliveryMxn: 25,
    deliveryRadiusKm: 2,
    deliversToMe: null,
    distanceMeters: null,
    opensAt: null,
    closesAt: null,
    servingWindow: null,
    hasServingEnded: false,
    ratingAvg: null,
    ratingCount: 0,
    isFollowed: false,
    isOwn: false,
    menuUrl: `https://itacate.test/menus/${id}`,
    ...overrides,
  };
}

export function buildDishDetail(
  overrides: Partial<Schemas['DishDetail']> = {},
): Schemas['DishDetail'] {
  const kitchen = overrides.kitchen ?? buildPublicKitchen();
  const createdAt = new Date().toISOString();
  return {
    id: createId(),
    kitchenId: kitchen.id,
    kitchen,
    title: 'Mole poblano',
    description: 'Con arroz y tortillas.',
    priceMxn: 80,
    photoUrls: [],
    thumbnailUrl: null,
    allergens: [],
    choiceGroups: [],
    isVegetarian: false,
    spiceLevel: 0,
    status: 'available',
    availableDate: createdAt.slice(0, 10),
    isAvailable: true,
    isHidden: false,
    portionsLeft: 5,
    initialPortionCount: 5,
    canOrder: true,
    unavailableReason: null,
    distanceMeters: null,
    createdAt,
    ...overrides,
  };
}

import type { Schemas } from '@api/types';

import { buildOwnKitchen } from './builders/menu';
import { buildPostalCode, buildUser } from './builders/users';

export function createDatabase() {
  return {
    user: buildUser(),
    postalCodes: [buildPostalCode()],
    ownKitchen: buildOwnKitchen(),
    menuDishes: [] as Schemas['MenuDish'][],
    dishes: [] as Schemas['DishDetail'][],
    addresses: [] as Schemas['SavedAddressDetail'][],
    orders: [] as Schemas['OrderDetail'][],
    cravings: [] as Schemas['CravingDetail'][],
    messages: [] as Schemas['ChatMessage'][],
    notifications: [] as Schemas['NotificationItem'][],
    reviews: [] as Schemas['ReviewDetail'][],
    blockedUsers: [] as Schemas['BlockedUser'][],
  };
}

export type FakeDatabase = ReturnType<typeof createDatabase>;

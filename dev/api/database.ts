import type { Schemas } from '@api/types';

import { buildPostalCode, buildUser } from './builders/users';

export function createDatabase() {
  return {
    user: buildUser(),
    postalCodes: [buildPostalCode()],
    orders: [] as Schemas['OrderDetail'][],
    messages: [] as Schemas['ChatMessage'][],
    notifications: [] as Schemas['NotificationItem'][],
    reviews: [] as Schemas['ReviewDetail'][],
    blockedUsers: [] as Schemas['BlockedUser'][],
  };
}

export type FakeDatabase = ReturnType<typeof createDatabase>;

/** The first element of every query key. Invalidating a root refetches all queries under it. */
export const queryRoots = {
  me: ['me'],
  dishes: ['dishes'],
  kitchens: ['kitchens'],
  menu: ['menu'],
  orders: ['orders'],
  cravings: ['cravings'],
  chat: ['chat'],
  notifications: ['notifications'],
  reviews: ['reviews'],
  addresses: ['addresses'],
  blocks: ['blocks'],
} as const;

export type QueryRoot = keyof typeof queryRoots;

import type { FakeRoute } from '../routes';
import { accountRoutes } from './accounts';
import { chatRoutes } from './chat';
import { mediaRoutes } from './media';
import { notificationRoutes } from './notifications';
import { orderRoutes } from './orders';

export const allRoutes: FakeRoute[] = [
  ...accountRoutes,
  ...chatRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...orderRoutes,
];

import type { FakeRoute } from '../routes';
import { accountRoutes } from './accounts';
import { addressRoutes } from './addresses';
import { chatRoutes } from './chat';
import { cravingRoutes } from './cravings';
import { discoveryRoutes } from './discovery';
import { mediaRoutes } from './media';
import { menuRoutes } from './menu';
import { moderationRoutes } from './moderation';
import { notificationRoutes } from './notifications';
import { orderRoutes } from './orders';
import { reviewRoutes } from './reviews';

export const allRoutes: FakeRoute[] = [
  ...accountRoutes,
  ...addressRoutes,
  ...discoveryRoutes,
  ...chatRoutes,
  ...cravingRoutes,
  ...mediaRoutes,
  ...menuRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...reviewRoutes,
  ...moderationRoutes,
];

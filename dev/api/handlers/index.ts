import type { FakeRoute } from '../routes';
import { accountRoutes } from './accounts';
import { mediaRoutes } from './media';
import { orderRoutes } from './orders';

export const allRoutes: FakeRoute[] = [...accountRoutes, ...mediaRoutes, ...orderRoutes];

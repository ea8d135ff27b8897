import type { FakeRoute } from '../routes';
import { accountRoutes } from './accounts';
import { orderRoutes } from './orders';

export const allRoutes: FakeRoute[] = [...accountRoutes, ...orderRoutes];

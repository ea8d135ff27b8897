import type { Translation } from '../../translation';
import type { orders as spanish } from '../es/orders';

export const orders: Translation<typeof spanish> = {};

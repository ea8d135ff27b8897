import type { Translation } from '../../translation';
import type { dishes as spanish } from '../es/dishes';

export const dishes: Translation<typeof spanish> = {};

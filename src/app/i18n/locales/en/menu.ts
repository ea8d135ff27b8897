import type { Translation } from '../../translation';
import type { menu as spanish } from '../es/menu';

export const menu: Translation<typeof spanish> = {};

import type { Translation } from '../../translation';
import type { map as spanish } from '../es/map';

export const map: Translation<typeof spanish> = {};

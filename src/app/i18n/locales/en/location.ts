import type { Translation } from '../../translation';
import type { location as spanish } from '../es/location';

export const location: Translation<typeof spanish> = {};

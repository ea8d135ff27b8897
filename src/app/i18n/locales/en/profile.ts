import type { Translation } from '../../translation';
import type { profile as spanish } from '../es/profile';

export const profile: Translation<typeof spanish> = {};

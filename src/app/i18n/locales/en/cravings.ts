import type { Translation } from '../../translation';
import type { cravings as spanish } from '../es/cravings';

export const cravings: Translation<typeof spanish> = {};

import type { Translation } from '../../translation';
import type { auth as spanish } from '../es/auth';

export const auth: Translation<typeof spanish> = {};

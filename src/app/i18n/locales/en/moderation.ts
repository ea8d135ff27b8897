import type { Translation } from '../../translation';
import type { moderation as spanish } from '../es/moderation';

export const moderation: Translation<typeof spanish> = {};

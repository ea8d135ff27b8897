import type { Translation } from '../../translation';
import type { media as spanish } from '../es/media';

export const media: Translation<typeof spanish> = {};

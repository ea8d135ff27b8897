import type { Translation } from '../../translation';
import type { reviews as spanish } from '../es/reviews';

export const reviews: Translation<typeof spanish> = {};

import type { Translation } from '../../translation';
import type { kitchens as spanish } from '../es/kitchens';

export const kitchens: Translation<typeof spanish> = {};

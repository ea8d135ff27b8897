import type { Translation } from '../../translation';
import type { addresses as spanish } from '../es/addresses';

export const addresses: Translation<typeof spanish> = {};

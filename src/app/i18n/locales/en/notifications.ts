import type { Translation } from '../../translation';
import type { notifications as spanish } from '../es/notifications';

export const notifications: Translation<typeof spanish> = {};

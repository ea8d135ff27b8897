import type { Translation } from '../../translation';
import type { chat as spanish } from '../es/chat';

export const chat: Translation<typeof spanish> = {};

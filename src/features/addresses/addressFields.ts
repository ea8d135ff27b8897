import { z } from 'zod';

import { optionalText, requiredText } from '@components/form';
import type { Coordinates } from '@platform/types';

export const MAX_LABEL_LENGTH = 40;
export const MAX_DETAILS_LENGTH = 200;

export const addressLabelField = requiredText(MAX_LABEL_LENGTH);
export const addressDetailsField = optionalText(MAX_DETAILS_LENGTH);
export const pinField = z.object({ lat: z.number(), lng: z.number() });

export function isSamePin(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

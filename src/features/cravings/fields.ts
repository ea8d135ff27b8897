import { z } from 'zod';

import { i18n } from '@app/i18n';

export const PRICE_RANGE = { min: 1, max: 5000 };

export const futureTimeField = z
  .date()
  .refine(time => time.getTime() > Date.now(), { error: () => i18n.t('cravings:errors.pastTime') })
  .transform(time => time.toISOString());

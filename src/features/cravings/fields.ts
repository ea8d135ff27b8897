import { z } from 'zod';

import { i18n } from '@app/i18n';
import { getServerTime } from '@app/store/clockStore';
import { MAX_PRICE_MXN } from '@utils/money';

export const PRICE_RANGE = { min: 1, max: MAX_PRICE_MXN };

export const futureTimeField = z
  .date()
  .refine(time => time.getTime() > getServerTime(), {
    error: () => i18n.t('cravings:errors.pastTime'),
  })
  .transform(time => time.toISOString());

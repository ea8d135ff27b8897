import { useTranslation } from 'react-i18next';

import type { Craving } from '@api/endpoints/cravings';
import { useFormatters } from '@app/i18n';
import { formatDistance } from '@utils/distance';
import { formatMoney } from '@utils/money';

export function useCravingLabels(craving: Craving) {
  const { t } = useTranslation('cravings');
  const format = useFormatters();
  const { budgetMxn, distanceMeters } = craving;
  const fulfilment = t(`fulfilment.${craving.fulfilment}`);
  const wantedBy = format.dateTime(craving.wantedBy);

  return {
    budget: budgetMxn === null ? t('noBudget') : t('budget', { amount: formatMoney(budgetMxn) }),
    // Account deletion erases the name and the text.
    customerName: craving.customer.displayName ?? t('deletedCustomer'),
    text: craving.text || t('deletedCraving'),
    distance:
      distanceMeters === null ? '' : t('distance', { distance: formatDistance(distanceMeters) }),
    fulfilment,
    wantedBy,
    schedule: `${wantedBy} · ${fulfilment}`,
  };
}

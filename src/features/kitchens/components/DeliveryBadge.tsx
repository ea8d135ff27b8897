import Bike from 'lucide-react-native/icons/bike';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { Badge } from '@components/ui';
import { formatMoney } from '@utils/money';

interface DeliveryBadgeProps {
  /** Null when the kitchen does not deliver to the user. */
  costMxn: number | null;
}

export function useDeliveryLabel(costMxn: number | null): string {
  const { t } = useTranslation('kitchens');
  if (costMxn === null) {
    return t('delivery.pickupOnly');
  }
  return costMxn === 0 ? t('delivery.free') : t('delivery.cost', { cost: formatMoney(costMxn) });
}

export function DeliveryBadge({ costMxn }: DeliveryBadgeProps) {
  const label = useDeliveryLabel(costMxn);

  return costMxn === null ? (
    <Badge label={label} icon={ShoppingBag} />
  ) : (
    <Badge label={label} icon={Bike} tone="primary" />
  );
}

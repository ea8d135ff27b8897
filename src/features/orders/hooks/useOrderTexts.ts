import { useTranslation } from 'react-i18next';

import type { Order } from '@api/endpoints/orders';
import { formatMoney } from '@utils/money';

export interface OrderTexts {
  reference: string;
  counterpartName: string;
  item: string;
  status: string;
  total: string;
  unreadMessages: string | null;
}

export function useOrderTexts(order: Order): OrderTexts {
  const { t } = useTranslation('orders');
  const { reference, quantity, title, unreadMessageCount: count } = order;

  return {
    reference: t('reference', { reference }),
    counterpartName: order.counterpart.name ?? t('deletedAccount'),
    item: order.source === 'craving' ? title : t('item', { quantity, title }),
    status: t(`status.${order.status}`),
    total: formatMoney(order.totalMxn),
    unreadMessages: count > 0 ? t('unreadMessages', { count }) : null,
  };
}

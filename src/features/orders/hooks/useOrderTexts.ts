import { useTranslation } from 'react-i18next';

import type { Order } from '@api/endpoints/orders';
import { formatMoney } from '@utils/money';

export interface OrderTexts {
  reference: string;
  counterpartName: string;
  title: string;
  item: string;
  status: string;
  total: string;
  unreadMessages: string | null;
}

export function useOrderTexts(order: Order): OrderTexts {
  const { t } = useTranslation(['orders', 'reviews']);
  const { reference, quantity, unreadMessageCount: count } = order;
  // Account deletion erases the title of a craving order.
  const title = order.title || t('reviews:cravingOrder');

  return {
    reference: t('reference', { reference }),
    counterpartName: order.counterpart.name ?? t('deletedAccount'),
    title,
    item: order.source === 'craving' ? title : t('item', { quantity, title }),
    status: t(`status.${order.status}`),
    total: formatMoney(order.totalMxn),
    unreadMessages: count > 0 ? t('unreadMessages', { count }) : null,
  };
}

import { useTranslation } from 'react-i18next';

import type { Order } from '@api/endpoints/orders';
import { PagedList } from '@components/PagedList';
import { Screen, TabHeader } from '@components/ui';
import { NotificationBell } from '@features/notifications/components/NotificationBell';

import { CookQueue } from '../components/CookQueue';
import { EmptyOrderList } from '../components/EmptyOrderList';
import { OrderCard } from '../components/OrderCard';
import { OrderListTabs } from '../components/OrderListTabs';
import { useOrderListState } from '../hooks/useOrderListState';
import { useOrders } from '../hooks/useOrders';

function renderOrder({ item }: { item: Order }) {
  return <OrderCard order={item} />;
}

function CookHistory() {
  const query = useOrders('cook', 'history');
  return (
    <PagedList
      query={query}
      renderItem={renderOrder}
      empty={<EmptyOrderList role="cook" state="history" />}
    />
  );
}

export function CookOrdersScreen() {
  const { t } = useTranslation('orders');
  const [state, setState] = useOrderListState();

  return (
    <Screen header={<TabHeader title={t('titles.cook')} actions={<NotificationBell />} />}>
      <OrderListTabs value={state} onChange={setState} />
      {state === 'active' ? <CookQueue /> : <CookHistory />}
    </Screen>
  );
}

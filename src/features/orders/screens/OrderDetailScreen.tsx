import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@api/endpoints/orders';
import { useIsOffline } from '@api/useIsOffline';
import { useFormatters } from '@app/i18n';
import type { ScreenProps } from '@app/navigation/routes';
import { QueryRefreshControl } from '@components/QueryRefreshControl';
import { QueryState } from '@components/QueryState';
import { RefetchErrorNotice } from '@components/RefetchErrorNotice';
import { AppBar, Button, DetailSkeleton, Screen, useBottomPadding } from '@components/ui';
import { SafetyMenuButton } from '@features/moderation/components/SafetyMenuButton';
import { PushPermissionCard } from '@features/notifications/components/PushPermissionCard';

import { CancelOrderSheet, type CancellationRequest } from '../components/CancelOrderSheet';
import { CounterpartCard } from '../components/CounterpartCard';
import { OrderActionBar } from '../components/OrderActionBar';
import { OrderLocationCard } from '../components/OrderLocationCard';
import { OrderReceiptCard } from '../components/OrderReceiptCard';
import { OrderReceivedSheet } from '../components/OrderReceivedSheet';
import { OrderStatusCard } from '../components/OrderStatusCard';
import { OrderTimelineCard } from '../components/OrderTimelineCard';
import { OwnReviewCard } from '../components/OwnReviewCard';
import { useOrder } from '../hooks/useOrder';
import { getCancellationStatus } from '../orderStatus';

/** True while the viewer travels to the handover, which makes Directions the main action. */
function needsDirections({ role, status }: Order): boolean {
  return status === (role === 'cook' ? 'on_the_way' : 'ready_for_pickup');
}

function OrderAppBar({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const format = useFormatters();
  const { userId, name } = order.counterpart;

  return (
    <AppBar
      title={t('reference', { reference: order.reference })}
      subtitle={format.dateTime(order.createdAt)}
      actions={
        name ? (
          <SafetyMenuButton targetType="user" targetId={userId} userId={userId} userName={name} />
        ) : null
      }
    />
  );
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation('orders');
  const query = useOrder(route.params.orderId);
  const isOffline = useIsOffline();
  // `Screen` omits this padding above a footer, but some statuses have no action bar.
  const paddingBottom = useBottomPadding();
  const [cancellation, setCancellation] = useState<CancellationRequest | null>(null);
  const [isCelebrating, setIsCelebrating] = useState(false);

  return (
    <QueryState
      query={query}
      skeleton={<DetailSkeleton />}
      renderFallback={fallback => (
        <Screen scroll header={<AppBar title={t('detail.title')} />}>
          {fallback}
        </Screen>
      )}
    >
      {order => (
        <Screen
          scroll
          header={<OrderAppBar order={order} />}
          footer={
            <OrderActionBar
              order={order}
              onDecline={setCancellation}
              onReceived={() => setIsCelebrating(true)}
            />
          }
          contentStyle={{ paddingBottom }}
          refreshControl={<QueryRefreshControl refetch={query.refetch} />}
        >
          <RefetchErrorNotice query={query} />
          <OrderStatusCard order={order} />
          {needsDirections(order) && <OrderLocationCard order={order} />}
          {order.role === 'customer' && ['requested', 'accepted'].includes(order.status) && (
            <PushPermissionCard reason="order" />
          )}
          {order.review && <OwnReviewCard orderId={order.id} review={order.review} />}
          <CounterpartCard order={order} />
          <OrderReceiptCard order={order} />
          {!needsDirections(order) && <OrderLocationCard order={order} />}
          <OrderTimelineCard order={order} />
          {getCancellationStatus(order) === 'cancelled' && (
            <Button
              label={t('actions.cancelled')}
              variant="dangerOutline"
              size="medium"
              disabled={isOffline}
              onPress={() => setCancellation({ order, status: 'cancelled' })}
            />
          )}
          {cancellation && (
            <CancelOrderSheet {...cancellation} onClose={() => setCancellation(null)} />
          )}
          {isCelebrating && (
            <OrderReceivedSheet order={order} onClose={() => setIsCelebrating(false)} />
          )}
        </Screen>
      )}
    </QueryState>
  );
}

import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { Button, StickyBar } from '@components/ui';

import { getAdvanceStatus, isCancellationStatus } from '../orderStatus';
import type { CancellationRequest } from './CancelOrderSheet';
import { ReorderButton } from './ReorderButton';
import { ReviewButton } from './ReviewButton';
import { StatusButton } from './StatusButton';

interface OrderActionBarProps {
  order: Order;
  onDecline: (request: CancellationRequest) => void;
  onReceived: () => void;
}

export function OrderActionBar({ order, onDecline, onReceived }: OrderActionBarProps) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { id: orderId, allowedStatuses, canReview, cravingId } = order;
  const advanceStatus = getAdvanceStatus(order);

  if (advanceStatus) {
    return (
      <StickyBar style={styles.row}>
        {allowedStatuses.includes('declined') && (
          <Button
            label={t('actions.declined')}
            variant="dangerText"
            disabled={isOffline}
            onPress={() => onDecline({ order, status: 'declined' })}
          />
        )}
        <StatusButton order={order} status={advanceStatus} style={styles.button} />
      </StickyBar>
    );
  }
  if (allowedStatuses.includes('completed')) {
    return (
      <StickyBar>
        <StatusButton order={order} status="completed" onUpdated={onReceived} />
      </StickyBar>
    );
  }
  if (cravingId && order.role === 'customer' && isCancellationStatus(order.status)) {
    return (
      <StickyBar>
        <Button
          label={t('actions.repost')}
          icon={Sparkles}
          disabled={isOffline}
          onPress={() => navigation.navigate('CravingForm', { repostCravingId: cravingId })}
        />
      </StickyBar>
    );
  }
  if (!canReview && !order.canReorder) return null;
  return (
    <StickyBar style={styles.row}>
      <ReorderButton
        order={order}
        variant={canReview ? 'secondary' : 'primary'}
        size="medium"
        style={styles.button}
      />
      {canReview && <ReviewButton orderId={orderId} size="medium" style={styles.button} />}
    </StickyBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});

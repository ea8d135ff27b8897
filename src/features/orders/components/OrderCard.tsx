import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { useFormatters } from '@app/i18n';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { ActivityCard } from '@components/ActivityCard';

import { useOrderTexts } from '../hooks/useOrderTexts';
import { StatusBadge, UnreadBadge } from './OrderBadges';
import { ReorderButton } from './ReorderButton';
import { ReviewButton } from './ReviewButton';

export const OrderCard = memo(function OrderCard({ order }: { order: Order }) {
  const navigation = useAppNavigation();
  const format = useFormatters();
  const texts = useOrderTexts(order);
  const { id: orderId, canReview, canReorder } = order;
  const date = format.dateTime(order.finishedAt ?? order.createdAt);
  const labelParts = [
    texts.title,
    texts.counterpartName,
    texts.status,
    date,
    texts.total,
    texts.unreadMessages,
  ];

  return (
    <ActivityCard
      photoUrl={order.thumbnailUrl}
      title={order.quantity > 1 ? texts.item : texts.title}
      subtitle={texts.counterpartName}
      caption={`${date} · ${order.reference}`}
      badges={
        <>
          <StatusBadge order={order} />
          <UnreadBadge order={order} />
        </>
      }
      amount={texts.total}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('OrderDetail', { orderId })}
    >
      {(canReview || canReorder) && (
        <>
          {canReview && (
            <ReviewButton orderId={orderId} variant="outline" size="small" style={styles.action} />
          )}
          <ReorderButton order={order} variant="secondary" size="small" style={styles.action} />
        </>
      )}
    </ActivityCard>
  );
});

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

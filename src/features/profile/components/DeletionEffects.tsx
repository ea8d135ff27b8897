import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@api/types';
import { spacing } from '@app/theme';
import { Badge, ListGroup, Notice, Photo, Text } from '@components/ui';

/** What deleting the account does to its orders, cravings and proposals. */
export function DeletionEffects({ preview }: { preview: Schemas['DeletionPreview'] }) {
  const { t } = useTranslation('profile');
  const { orders, openCravingCount, pendingProposalCount } = preview;
  const warning = [
    orders.length > 0 && t('deletion.ordersNote'),
    orders.some(order => !order.willBeCancelled) && t('deletion.continuingOrdersNote'),
    openCravingCount > 0 && t('deletion.openCravings', { count: openCravingCount }),
    pendingProposalCount > 0 && t('deletion.pendingProposals', { count: pendingProposalCount }),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <>
      {orders.length > 0 ? (
        <ListGroup title={t('deletion.ordersTitle')}>
          {orders.map(order => (
            <OrderRow key={order.id} order={order} />
          ))}
        </ListGroup>
      ) : (
        <Notice tone="primary" message={t('deletion.noOrders')} />
      )}
      {warning ? <Notice tone="warning" message={warning} /> : null}
    </>
  );
}

function OrderRow({ order }: { order: Schemas['DeletionPreviewOrder'] }) {
  const { t } = useTranslation(['profile', 'reviews']);

  return (
    <View style={styles.row}>
      <Photo uri={order.thumbnailUrl} size={52} />
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={2}>
          {order.title || t('reviews:cravingOrder')}
        </Text>
        <View style={styles.details}>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={1} style={styles.name}>
            {order.counterpartName ?? t('reviews:deletedAuthor')}
          </Text>
          <Badge
            tone={order.willBeCancelled ? 'error' : 'primary'}
            label={t(order.willBeCancelled ? 'deletion.orderCancelled' : 'deletion.orderContinues')}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});

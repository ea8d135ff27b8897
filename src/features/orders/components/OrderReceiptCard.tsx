import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { spacing } from '@app/theme';
import { Card, Divider, Photo, SectionHeader, SummaryRow, Text } from '@components/ui';
import { formatMoney } from '@utils/money';

import { useOrderTexts } from '../hooks/useOrderTexts';
import { isCancellationStatus } from '../orderStatus';
import { OrderInstructions } from './OrderInstructions';

const PHOTO_SIZE = 56;

export function OrderReceiptCard({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const texts = useOrderTexts(order);
  const deliveryCost =
    order.deliveryMxn > 0 ? formatMoney(order.deliveryMxn) : t('detail.freeDelivery');

  return (
    <Card style={styles.card}>
      <SectionHeader title={t(`detail.contents.${order.role}`)} />
      <View style={styles.item}>
        <Photo uri={order.thumbnailUrl} size={PHOTO_SIZE} />
        <View style={styles.itemTexts}>
          <Text variant="title">{texts.item}</Text>
          {order.choices.map(({ name, option }) => (
            <Text key={name} color="textSecondary">{`${name}: ${option}`}</Text>
          ))}
        </View>
      </View>
      <OrderInstructions order={order} />
      <Divider />
      <View style={styles.totals}>
        {order.fulfilment === 'delivery' && (
          <>
            <SummaryRow label={t('detail.subtotal')} value={formatMoney(order.itemsMxn)} />
            <SummaryRow label={t('detail.delivery')} value={deliveryCost} />
          </>
        )}
        <SummaryRow label={t('detail.total')} value={texts.total} emphasized />
      </View>
      {!isCancellationStatus(order.status) && (
        <Text variant="bodySmall" color="textSecondary">
          {t(`payment.note.${order.role}`)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  item: { flexDirection: 'row', gap: spacing.md },
  itemTexts: { flex: 1, justifyContent: 'center' },
  totals: { gap: spacing.sm },
});

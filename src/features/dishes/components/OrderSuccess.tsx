import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useFocusedTimeout } from '@app/navigation/useFocusedTimeout';
import { spacing } from '@app/theme';
import { Card, Celebration, Photo, Screen, Text } from '@components/ui';
import { useOrderTexts } from '@features/orders/hooks/useOrderTexts';

const DISPLAY_DURATION_MS = 1600;
const PHOTO_SIZE = 56;

interface OrderSuccessProps {
  order: Order;
  kitchenName: string;
}

export function OrderSuccess({ order, kitchenName }: OrderSuccessProps) {
  const { t } = useTranslation('dishes');
  const navigation = useAppNavigation();
  const texts = useOrderTexts(order);

  useFocusedTimeout(DISPLAY_DURATION_MS, () =>
    navigation.replace('OrderDetail', { orderId: order.id }),
  );

  return (
    <Screen edges={['top', 'bottom']}>
      <Celebration
        title={t('success.title')}
        message={t('success.message', { kitchen: kitchenName })}
      >
        <Card padding="small" style={styles.summary}>
          <Photo uri={order.thumbnailUrl} size={PHOTO_SIZE} />
          <Text variant="title" numberOfLines={2} style={styles.item}>
            {texts.item}
          </Text>
          <Text variant="price">{texts.total}</Text>
        </Card>
      </Celebration>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingRight: spacing.lg,
  },
  item: { flex: 1 },
});

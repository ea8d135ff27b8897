import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import type { Order } from '@api/endpoints/orders';
import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { Button, type ButtonProps } from '@components/ui';

type ReorderButtonProps = Pick<ButtonProps, 'variant' | 'size' | 'style'> & { order: Order };

export function ReorderButton({ order, ...buttonProps }: ReorderButtonProps) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { id: orderId, dishId } = order;

  if (!order.canReorder || !dishId) return null;
  return (
    <Button
      label={t('actions.reorder')}
      // Beside the Review button, the icon would not fit a narrow phone.
      icon={order.canReview ? undefined : RotateCw}
      disabled={isOffline}
      onPress={() => navigation.navigate('DishDetail', { dishId, reorderOrderId: orderId })}
      {...buttonProps}
    />
  );
}

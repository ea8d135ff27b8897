import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@api/ApiError';
import type { Order } from '@api/endpoints/orders';
import { useIsOffline } from '@api/useIsOffline';
import { Button, triggerHaptic, useToast, type ButtonProps } from '@components/ui';

import { useUpdateOrderStatus } from '../hooks/useOrderMutations';
import { STATUS_APPEARANCES, type AdvanceStatus } from '../orderStatus';

interface StatusButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  order: Order;
  status: AdvanceStatus | 'completed';
  onUpdated?: (order: Order) => void;
}

export function StatusButton({ order, status, onUpdated, ...buttonProps }: StatusButtonProps) {
  const { t } = useTranslation('orders');
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { mutateAsync, isPending, variables } = useUpdateOrderStatus();

  // The update can unmount this button, and `mutate` skips its callbacks after an unmount.
  async function updateStatus(): Promise<void> {
    try {
      const updatedOrder = await mutateAsync({ orderId: order.id, status });
      triggerHaptic('success');
      onUpdated?.(updatedOrder);
    } catch (error) {
      triggerHaptic('error');
      showToast({
        tone: 'error',
        title: t('reference', { reference: order.reference }),
        message: getErrorMessage(error),
      });
    }
  }

  return (
    <Button
      label={t(`actions.${status}`)}
      icon={STATUS_APPEARANCES[status].icon}
      // FlashList reuses this instance for other orders.
      loading={isPending && variables.orderId === order.id}
      disabled={isOffline}
      onPress={() => void updateStatus()}
      {...buttonProps}
    />
  );
}

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { Button, type ButtonProps } from '@components/ui';

type ReorderButtonProps = Pick<ButtonProps, 'variant' | 'size' | 'style'> & {
  orderId: string;
  dishId: string;
};

export function ReorderButton({ orderId, dishId, ...buttonProps }: ReorderButtonProps) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();

  return (
    <Button
      label={t('actions.reorder')}
      icon={RotateCw}
      disabled={isOffline}
      onPress={() => navigation.navigate('DishDetail', { dishId, reorderOrderId: orderId })}
      {...buttonProps}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useFocusedTimeout } from '@app/navigation/useFocusedTimeout';
import { Celebration, Screen } from '@components/ui';

const DISPLAY_DURATION_MS = 1600;

interface OrderSuccessProps {
  orderId: string;
  kitchenName: string;
}

export function OrderSuccess({ orderId, kitchenName }: OrderSuccessProps) {
  const { t } = useTranslation('dishes');
  const navigation = useAppNavigation();

  useFocusedTimeout(DISPLAY_DURATION_MS, () => navigation.replace('OrderDetail', { orderId }));

  return (
    <Screen edges={['top', 'bottom']}>
      <Celebration
        title={t('success.title')}
        message={t('success.message', { kitchen: kitchenName })}
      />
    </Screen>
  );
}

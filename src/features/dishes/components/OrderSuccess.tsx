import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { Celebration, Screen } from '@components/ui';

const DISPLAY_DURATION_MS = 1600;

interface OrderSuccessProps {
  orderId: string;
  kitchenName: string;
}

export function OrderSuccess({ orderId, kitchenName }: OrderSuccessProps) {
  const { t } = useTranslation('dishes');
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    // `replace` acts on the top screen, which can be one that a notification has just opened.
    if (!isFocused) return undefined;
    const timer = setTimeout(
      () => navigation.replace('OrderDetail', { orderId }),
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isFocused, navigation, orderId]);

  return (
    <Screen edges={['top', 'bottom']}>
      <Celebration
        title={t('success.title')}
        message={t('success.message', { kitchen: kitchenName })}
      />
    </Screen>
  );
}

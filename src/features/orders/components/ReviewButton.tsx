import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { Button, type ButtonProps } from '@components/ui';

type ReviewButtonProps = Pick<ButtonProps, 'variant' | 'size' | 'style'> & { orderId: string };

export function ReviewButton({ orderId, ...buttonProps }: ReviewButtonProps) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();

  return (
    <Button
      label={t('actions.review')}

      disabled={isOffline}
      onPress={() => navigation.navigate('ReviewForm', { orderId })}
      {...buttonProps}
    />
  );
}

import { useTranslation } from 'react-i18next';

import type { Order } from '@api/endpoints/orders';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { Button, Celebration, Sheet } from '@components/ui';

export function OrderReceivedSheet({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation(['orders', 'common']);
  const navigation = useAppNavigation();

  function openReviewForm(): void {
    onClose();
    navigation.navigate('ReviewForm', { orderId: order.id });
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('celebration.sheetTitle')}
      footer={
        order.canReview ? (
          <>
            <Button label={t('celebration.review')} onPress={openReviewForm} />
            <Button
              label={t('celebration.dismiss')}
              variant="text"
              size="medium"
              onPress={onClose}
            />
          </>
        ) : (
          <Button label={t('common:actions.done')} onPress={onClose} />
        )
      }
    >
      <Celebration
        title={t('celebration.title')}
        message={order.canReview ? t('celebration.message') : undefined}
      />
    </Sheet>
  );
}

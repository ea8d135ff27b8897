import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { Button } from '@components/ui';

export function OpenOrderButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation('cravings');
  const navigation = useAppNavigation();

  return (
    <Button
      label={t('detail.openOrder')}
      icon={ReceiptText}
      onPress={() => navigation.replace('OrderDetail', { orderId })}
    />
  );
}

import { useTranslation } from 'react-i18next';

import type { OrderListState } from '@api/endpoints/orders';
import type { Role } from '@api/types';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { CazuelaIllustration, ComalIllustration } from '@components/illustrations';
import { EmptyState } from '@components/ui';

const ILLUSTRATION_SIZE = 150;

export function EmptyOrderList({ role, state }: { role: Role; state: OrderListState }) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const Illustration = state === 'active' ? ComalIllustration : CazuelaIllustration;

  return (
    <EmptyState
      illustration={<Illustration size={ILLUSTRATION_SIZE} />}
      title={t(`empty.${role}.${state}.title`)}
      message={t(`empty.${role}.${state}.message`)}
      action={{
        label: t(`empty.${role}.action`),
        onPress: () => navigation.navigate('Tabs', { screen: role === 'cook' ? 'Dishes' : 'Map' }),
      }}
    />
  );
}

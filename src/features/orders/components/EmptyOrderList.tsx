import { useTranslation } from 'react-i18next';

import type { OrderListState } from '@api/endpoints/orders';
import type { Role } from '@api/types';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { CazuelaIllustration, ComalIllustration } from '@components/illustrations';
import { EmptyState, useIsWindowShort } from '@components/ui';

const ILLUSTRATION_SIZE = 150;

export function EmptyOrderList({ role, state }: { role: Role; state: OrderListState }) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const Illustration = state === 'active' ? ComalIllustration : CazuelaIllustration;
  const isWindowShort = useIsWindowShort();
  // The day summary takes the illustration's space.
  const hasIllustration = !(isWindowShort && role === 'cook' && state === 'active');

  return (
    <EmptyState
      illustration={hasIllustration && <Illustration size={ILLUSTRATION_SIZE} />}
      isCompact={isWindowShort}
      title={t(`empty.${role}.${state}.title`)}
      message={t(`empty.${role}.${state}.message`)}
      action={{
        label: t(`empty.${role}.action`),
        onPress: () => navigation.navigate('Tabs', { screen: role === 'cook' ? 'Dishes' : 'Map' }),
      }}
    />
  );
}

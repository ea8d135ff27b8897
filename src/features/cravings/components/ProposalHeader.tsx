import { useTranslation } from 'react-i18next';

import type { Craving } from '@api/endpoints/cravings';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { AppBar } from '@components/ui';
import { SafetyMenuButton } from '@features/moderation/components/SafetyMenuButton';

export function ProposalHeader({ craving }: { craving?: Craving }) {
  const { t } = useTranslation('cravings');
  const navigation = useAppNavigation();

  return (
    <AppBar
      title={t('offer.title')}
      actions={
        craving?.customer.displayName ? (
          <SafetyMenuButton
            targetType="craving"
            targetId={craving.id}
            userId={craving.customerId}
            userName={craving.customer.displayName}
            onBlocked={() => navigation.goBack()}
          />
        ) : null
      }
    />
  );
}

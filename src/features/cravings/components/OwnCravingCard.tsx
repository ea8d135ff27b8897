import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Craving } from '@api/endpoints/cravings';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { ActivityCard } from '@components/ActivityCard';
import { Badge } from '@components/ui';
import { formatMoney } from '@utils/money';

import { STATUS_APPEARANCES } from '../cravingAppearance';
import { getPendingProposals } from '../cravingRules';
import { useCravingLabels } from '../hooks/useCravingLabels';
import { CravingPhotoFallback } from './CravingThumbnail';
import { TimeLeftBadge } from './TimeLeftBadge';

export const OwnCravingCard = memo(function OwnCravingCard({ craving }: { craving: Craving }) {
  const { t } = useTranslation('cravings');
  const navigation = useAppNavigation();
  const labels = useCravingLabels(craving);
  const isOpen = craving.status === 'open';
  const totals = getPendingProposals(craving).map(proposal => proposal.totalMxn);
  const hasProposals = totals.length > 0;
  const openLabel = hasProposals
    ? t('proposal.count', { count: totals.length })
    : t('ownCard.waiting');
  const statusLabel = isOpen ? openLabel : t(`status.${craving.status}`);
  const priceLabel = hasProposals
    ? t('ownCard.lowestTotal', { amount: formatMoney(Math.min(...totals)) })
    : labels.budget;
  const { icon, tone } = STATUS_APPEARANCES[craving.status];

  return (
    <ActivityCard
      photoUrl={craving.thumbnailUrl}
      photoFallback={<CravingPhotoFallback />}
      title={craving.text}
      subtitle={`${t('ownCard.overline')} · ${priceLabel}`}
      caption={labels.schedule}
      badges={
        <>
          <Badge label={statusLabel} icon={icon} tone={hasProposals ? 'accent' : tone} />
          {isOpen && <TimeLeftBadge expiresAt={craving.expiresAt} />}
        </>
      }
      accessibilityLabel={`${craving.text}, ${statusLabel}`}
      onPress={() => navigation.navigate('CravingDetail', { cravingId: craving.id })}
    />
  );
});

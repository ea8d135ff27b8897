import { useTranslation } from 'react-i18next';

import type { Craving } from '@api/endpoints/cravings';

import { STATUS_APPEARANCES } from '../cravingAppearance';
import { Countdown } from './Countdown';
import { StatusCard, StatusMessage } from './StatusCard';

export function CravingStatusCard({ craving }: { craving: Craving }) {
  const { t } = useTranslation('cravings');
  const { status } = craving;

  return (
    <StatusCard
      variant={status === 'open' || status === 'matched' ? 'brand' : 'neutral'}
      icon={STATUS_APPEARANCES[status].icon}
      label={t(`status.${status}`)}
    >
      {status === 'open' ? (
        <Countdown createdAt={craving.createdAt} expiresAt={craving.expiresAt} />
      ) : (
        <StatusMessage
          title={t(`detail.closed.${status}.title`)}
          message={t(`detail.closed.${status}.message`)}
        />
      )}
    </StatusCard>
  );
}

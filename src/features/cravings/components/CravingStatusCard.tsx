import { useTranslation } from 'react-i18next';

import type { Craving } from '@api/endpoints/cravings';

import { STATUS_APPEARANCES } from '../cravingAppearance';
import { CountdownCard } from './CountdownCard';
import { StatusCard } from './StatusCard';

export function CravingStatusCard({ craving }: { craving: Craving }) {
  const { t } = useTranslation('cravings');
  const { status } = craving;

  if (status === 'open') {
    return <CountdownCard createdAt={craving.createdAt} expiresAt={craving.expiresAt} />;
  }
  return (
    <StatusCard
      variant={status === 'matched' ? 'brand' : 'neutral'}
      icon={STATUS_APPEARANCES[status].icon}
      label={t(`status.${status}`)}
      title={t(`detail.closed.${status}.title`)}
      message={t(`detail.closed.${status}.message`)}
    />
  );
}

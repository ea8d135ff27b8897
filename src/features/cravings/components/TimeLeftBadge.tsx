import { millisecondsInMinute } from 'date-fns/constants';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@app/i18n';
import { Badge, useNow } from '@components/ui';

const TICK_INTERVAL_MS = 15_000;
const URGENCY_THRESHOLD_MS = 30 * millisecondsInMinute;

export function TimeLeftBadge({ expiresAt }: { expiresAt: string }) {
  const { t } = useTranslation('cravings');
  const format = useFormatters();
  const remainingMs = Date.parse(expiresAt) - useNow(TICK_INTERVAL_MS);

  return (
    <Badge
      icon={Timer}
      tone={remainingMs <= URGENCY_THRESHOLD_MS ? 'warning' : 'neutral'}
      label={t('timeLeft', { duration: format.duration(remainingMs) })}
    />
  );
}

import { millisecondsInMinute } from 'date-fns/constants';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@app/i18n';
import { useNow } from '@components/ui';

import { calculateExpiry } from '../cravingRules';
import { IconNote } from './IconNote';

export function ExpiryNote({ wantedBy }: { wantedBy: Date }) {
  const { t } = useTranslation('cravings');
  const format = useFormatters();
  const expiresAt = calculateExpiry(wantedBy, useNow(millisecondsInMinute));
  const key = expiresAt < wantedBy ? 'form.cappedExpiry' : 'form.expiry';
  const day = format.day(expiresAt).toLowerCase();

  return <IconNote icon={Timer} text={t(key, { day, time: format.time(expiresAt) })} />;
}

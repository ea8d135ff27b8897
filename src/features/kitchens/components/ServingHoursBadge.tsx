import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import type { PublicKitchen } from '@api/endpoints/kitchens';
import { useFormatters } from '@app/i18n';
import { Badge } from '@components/ui';

export function ServingHoursBadge({ kitchen: { servingWindow } }: { kitchen: PublicKitchen }) {
  const { t } = useTranslation('kitchens');
  const format = useFormatters();

  if (!servingWindow) {
    return null;
  }
  const hours = {
    start: format.time(servingWindow.startsAt),
    end: format.time(servingWindow.endsAt),
  };
  return <Badge icon={Clock} label={t('hours', hours)} />;
}

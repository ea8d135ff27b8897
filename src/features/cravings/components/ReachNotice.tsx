import ChefHat from 'lucide-react-native/icons/chef-hat';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { Notice } from '@components/ui';
import type { Coordinates } from '@platform/types';

import { useCravingReach } from '../hooks/useCravingReach';

export function ReachNotice({ pin }: { pin: Coordinates }) {
  const { t } = useTranslation('cravings');
  const navigation = useAppNavigation();
  const { data, isLoading } = useCravingReach(pin);

  if (!data) {
    const message = t(isLoading ? 'reach.loading' : 'reach.unknown');
    return <Notice tone="neutral" icon={ChefHat} message={message} />;
  }
  if (data.kitchenCount > 0) {
    const message = t('reach.count', { count: data.kitchenCount });
    return <Notice tone="primary" icon={ChefHat} message={message} />;
  }
  return (
    <Notice
      tone="warning"
      icon={ChefHat}
      title={t('reach.noneTitle')}
      message={t('reach.noneMessage')}
      action={{
        label: t('reach.browseDishes'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
      }}
    />
  );
}

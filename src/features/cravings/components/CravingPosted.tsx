import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useFocusedTimeout } from '@app/navigation/useFocusedTimeout';
import { Celebration, Screen } from '@components/ui';

const DISPLAY_DURATION_MS = 2000;

export function CravingPosted() {
  const { t } = useTranslation('cravings');
  const navigation = useAppNavigation();
  const openOrders = () => navigation.popTo('Tabs', { screen: 'Orders' });

  useFocusedTimeout(DISPLAY_DURATION_MS, openOrders);

  return (
    <Screen edges={['top', 'bottom']}>
      <Celebration
        title={t('form.postedTitle')}
        message={t('form.postedMessage')}
        action={{ label: t('form.openOrders'), variant: 'secondary', onPress: openOrders }}
      />
    </Screen>
  );
}

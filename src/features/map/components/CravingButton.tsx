import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { Button, type ButtonProps } from '@components/ui';

interface CravingButtonProps extends Pick<ButtonProps, 'size'> {
  /** A search without results, which prefills the craving. */
  query?: string;
}

export function CravingButton({ query, size = 'medium' }: CravingButtonProps) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const params = query ? { text: t('noResults.cravingText', { query }) } : undefined;

  return (
    <Button
      label={t(query ? 'noResults.action' : 'craving')}
      icon={Sparkles}
      size={size}
      disabled={isOffline}
      onPress={() => navigation.navigate('CravingForm', params)}
    />
  );
}

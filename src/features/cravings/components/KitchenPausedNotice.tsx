import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@api/ApiError';
import { useIsOffline } from '@api/useIsOffline';
import { Notice } from '@components/ui';
import { useSetKitchenActivity } from '@features/menu/hooks/useOwnKitchen';

export function KitchenPausedNotice() {
  const { t } = useTranslation('cravings');
  const isOffline = useIsOffline();
  const { mutate, isPending, error } = useSetKitchenActivity();

  return (
    <Notice
      tone={error ? 'error' : 'warning'}
      icon={CirclePause}
      title={t('cook.pausedTitle')}
      message={error ? getErrorMessage(error) : t('cook.pausedMessage')}
      action={{
        label: t('cook.resume'),
        disabled: isOffline || isPending,
        onPress: () => mutate(true),
      }}
    />
  );
}

import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@api/ApiError';
import { useIsOffline } from '@api/useIsOffline';
import { Notice, useToast } from '@components/ui';
import { useOwnKitchen, useSetKitchenActivity } from '@features/menu/hooks/useOwnKitchen';

export function PausedKitchenNotice() {
  const { t } = useTranslation('orders');
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { data: kitchen } = useOwnKitchen();
  const { mutate: setActivity, isPending } = useSetKitchenActivity();

  function resumeKitchen(): void {
    setActivity(true, {
      onError: error => showToast({ tone: 'error', message: getErrorMessage(error) }),
    });
  }

  if (!kitchen || kitchen.active) return null;
  return (
    <Notice
      tone="warning"
      icon={CirclePause}
      message={t('queue.paused')}
      action={{
        label: t('queue.resume'),
        disabled: isOffline || isPending,
        onPress: resumeKitchen,
      }}
    />
  );
}

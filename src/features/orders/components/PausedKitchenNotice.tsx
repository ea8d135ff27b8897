import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@api/useIsOffline';
import { Notice } from '@components/ui';
import { useErrorToast } from '@components/useErrorToast';
import { useOwnKitchen, useSetKitchenActivity } from '@features/menu/hooks/useOwnKitchen';

export function PausedKitchenNotice() {
  const { t } = useTranslation('orders');
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const { data: kitchen } = useOwnKitchen();
  const { mutate: setActivity, isPending } = useSetKitchenActivity();

  function resumeKitchen(): void {
    setActivity(true, { onError: showError });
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

import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@api/useIsOffline';
import { useErrorToast } from '@components/useErrorToast';

import { useOwnKitchen, useSetKitchenActivity } from '../hooks/useOwnKitchen';
import { SwitchCard } from './SwitchCard';

export function PauseSwitch() {
  const { t } = useTranslation('menu');
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const activity = useSetKitchenActivity();
  const { data: kitchen } = useOwnKitchen();

  if (!kitchen) return null;
  return (
    <SwitchCard
      icon={Pause}
      label={t('pause.label')}
      description={kitchen.active ? undefined : t('pause.pausedHint')}
      value={!kitchen.active}
      disabled={isOffline || activity.isPending}
      onValueChange={isPaused => activity.mutate(!isPaused, { onError: showError })}
    />
  );
}

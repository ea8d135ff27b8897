import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@api/ApiError';
import { useIsOffline } from '@api/useIsOffline';
import { useToast } from '@components/ui';

import { useOwnKitchen, useSetKitchenActivity } from '../hooks/useOwnKitchen';
import { SwitchCard } from './SwitchCard';

export function PauseSwitch() {
  const { t } = useTranslation('menu');
  const isOffline = useIsOffline();
  const showToast = useToast();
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
      onValueChange={isPaused =>
        activity.mutate(!isPaused, {
          onError: error => showToast({ message: getErrorMessage(error), tone: 'error' }),
        })
      }
    />
  );
}

import { useTranslation } from 'react-i18next';

import type { Schemas } from '@api/types';
import { useCurrentUser, useUpdateCurrentUser } from '@api/useCurrentUser';
import { useIsOffline } from '@api/useIsOffline';
import { SwitchRow } from '@components/ui';
import { useErrorToast } from '@components/useErrorToast';

import { getNotificationIcon } from '../notificationTypes';

export function NotificationTypeSwitch({ type }: { type: Schemas['NotificationType'] }) {
  const { t } = useTranslation('notifications');
  const user = useCurrentUser();
  const update = useUpdateCurrentUser();
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const settings = update.isPending
    ? update.variables.notificationSettings
    : user.notificationSettings;

  function saveSetting(isEnabled: boolean): void {
    update.mutate({ notificationSettings: { [type]: isEnabled } }, { onError: showError });
  }

  return (
    <SwitchRow
      icon={getNotificationIcon(type)}
      label={t(`settings.types.${type}.label`)}
      description={t(`settings.types.${type}.description`)}
      value={settings?.[type] !== false}
      onValueChange={saveSetting}
      disabled={isOffline}
    />
  );
}

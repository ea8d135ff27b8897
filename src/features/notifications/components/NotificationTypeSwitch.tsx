import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@api/ApiError';
import type { Schemas } from '@api/types';
import { useCurrentUser, useUpdateCurrentUser } from '@api/useCurrentUser';
import { useIsOffline } from '@api/useIsOffline';
import { SwitchRow, useToast } from '@components/ui';

import { getNotificationIcon } from '../notificationTypes';

export function NotificationTypeSwitch({ type }: { type: Schemas['NotificationType'] }) {
  const { t } = useTranslation('notifications');
  const user = useCurrentUser();
  const update = useUpdateCurrentUser();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const settings = update.isPending
    ? update.variables.notificationSettings
    : user.notificationSettings;

  function saveSetting(isEnabled: boolean): void {
    update.mutate(
      { notificationSettings: { [type]: isEnabled } },
      { onError: error => showToast({ tone: 'error', message: getErrorMessage(error) }) },
    );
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

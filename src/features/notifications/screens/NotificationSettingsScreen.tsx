import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@api/useCurrentUser';
import { AppBar, ListGroup, Screen, Text } from '@components/ui';

import { NotificationTypeSwitch } from '../components/NotificationTypeSwitch';
import { PushPermissionPrompt } from '../components/PushPermissionPrompt';

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const { isCook } = useCurrentUser();

  return (
    <Screen scroll header={<AppBar title={t('settings.title')} />}>
      <PushPermissionPrompt reason="settings" />
      <ListGroup title={t('settings.groups.orders')}>
        <NotificationTypeSwitch type="order_status" />
        <NotificationTypeSwitch type="new_message" />
        <NotificationTypeSwitch type="new_review" />
      </ListGroup>
      <ListGroup title={t('settings.groups.customer')}>
        <NotificationTypeSwitch type="new_proposal" />
        <NotificationTypeSwitch type="menu_published" />
      </ListGroup>
      {isCook && (
        <ListGroup title={t('settings.groups.cook')}>
          <NotificationTypeSwitch type="new_craving_nearby" />
          <NotificationTypeSwitch type="proposal_accepted" />
        </ListGroup>
      )}
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('settings.note')}
      </Text>
    </Screen>
  );
}

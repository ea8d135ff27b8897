import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { IconButton } from '@components/ui';

import { useUnreadNotificationCount } from '../hooks/useNotifications';

export function NotificationBell({ isOnGradient = false }: { isOnGradient?: boolean }) {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      icon={Bell}
      label={t('title')}
      count={unreadCount}
      variant={isOnGradient ? 'onBrand' : 'surface'}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

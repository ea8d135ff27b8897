import type { ListRenderItemInfo } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { flattenPages } from '@api/pagination';
import type { Schemas } from '@api/types';
import { useFormatters } from '@app/i18n';
import type { ScreenProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import { BellIllustration } from '@components/illustrations';
import { PagedList } from '@components/PagedList';
import { AppBar, EmptyState, formatCount, IconButton, Screen, Text } from '@components/ui';

import { NotificationRow } from '../components/NotificationRow';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../hooks/useNotifications';
import { useOpenNotification } from '../hooks/useOpenNotification';

type Row = { id: string; notification: Schemas['NotificationItem']; startsDay: boolean };

function buildRows(notifications: Schemas['NotificationItem'][]): Row[] {
  return notifications.map((notification, index) => {
    const previous = notifications[index - 1];
    const startsDay = !previous || !isSameDay(previous.createdAt, notification.createdAt);
    return { id: notification.id, notification, startsDay };
  });
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation('notifications');
  const format = useFormatters();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();
  const openNotification = useOpenNotification();
  const rows = useMemo(() => buildRows(flattenPages(query.data)), [query.data]);

  // Marking on exit keeps the unread dots visible while the user reads the list. A notification
  // that the list has not shown must stay unread, or its pending push would be dropped too.
  const createdUntil = rows[0]?.notification.createdAt;
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (createdUntil && unreadCount > 0 && navigation.isFocused()) {
          markRead({ createdUntil });
        }
      }),
    [navigation, createdUntil, unreadCount, markRead],
  );

  const renderRow = useCallback(
    ({ item: { notification, startsDay } }: ListRenderItemInfo<Row>) => (
      <>
        {startsDay && (
          <Text accessibilityRole="header" variant="label" color="textSecondary" style={styles.day}>
            {format.day(notification.createdAt)}
          </Text>
        )}
        <NotificationRow notification={notification} onPress={openNotification} />
      </>
    ),
    [format, openNotification],
  );

  return (
    <Screen
      header={
        <AppBar
          title={t('title')}
          subtitle={
            unreadCount > 0
              ? t('unreadCount', { unreadCount: formatCount(unreadCount) })
              : undefined
          }
          actions={
            <IconButton
              icon={Settings}
              label={t('settings.title')}
              variant="surface"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        rows={rows}
        renderItem={renderRow}
        empty={
          <EmptyState
            illustration={<BellIllustration />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});

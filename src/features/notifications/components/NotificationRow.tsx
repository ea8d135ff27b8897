import BellRing from 'lucide-react-native/icons/bell-ring';
import Bike from 'lucide-react-native/icons/bike';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@api/types';
import { useFormatters } from '@app/i18n';
import { createStyles, type Tone } from '@app/theme';
import { Card, IconTile, Text, type IconComponent } from '@components/ui';

import { getNotificationIcon } from '../notificationTypes';

type Notification = Schemas['NotificationItem'];

const UNREAD_DOT_SIZE = 12;

const ICONS_BY_ORDER_STATUS: Record<Schemas['OrderStatus'], IconComponent> = {
  requested: BellRing,
  accepted: CircleCheck,
  preparing: CookingPot,
  on_the_way: Bike,
  ready_for_pickup: ShoppingBag,
  completed: Utensils,
  cancelled: CircleX,
  declined: CircleX,
};

interface NotificationRowProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

function getTone({ type, orderStatus }: Notification): Tone {
  if (orderStatus === 'cancelled' || orderStatus === 'declined') {
    return 'error';
  }
  if (orderStatus === 'requested' || type === 'new_craving_nearby' || type === 'new_review') {
    return 'warning';
  }
  return type === 'new_message' ? 'info' : 'primary';
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const format = useFormatters();
  const { type, orderStatus, title, body, read, createdAt } = notification;
  const icon = orderStatus ? ICONS_BY_ORDER_STATUS[orderStatus] : getNotificationIcon(type);
  const age = format.relative(createdAt);

  return (
    <Card
      accessibilityLabel={[...(read ? [] : [t('unread')]), title, body, age].join(', ')}
      onPress={() => onPress(notification)}
      padding="small"
      style={styles.card}
    >
      <View>
        <IconTile icon={icon} tone={getTone(notification)} />
        {!read && <View style={styles.unreadDot} />}
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant={read ? 'label' : 'buttonSmall'} style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color={read ? 'textSecondary' : 'textAccent'}>
            {age}
          </Text>
        </View>
        <Text color={read ? 'textSecondary' : 'textPrimary'} numberOfLines={3}>
          {body}
        </Text>
      </View>
    </Card>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    borderRadius: radii.field,
  },
  unreadDot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.pill,
    backgroundColor: colors.textAccent,
  },
  texts: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
}));

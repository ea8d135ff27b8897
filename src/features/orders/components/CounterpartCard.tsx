import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { createStyles, motion } from '@app/theme';
import {
  Avatar,
  Button,
  Card,
  CountBadge,
  Icon,
  Notice,
  PressableScale,
  Rating,
  Text,
} from '@components/ui';
import { useOpenUrl } from '@components/useOpenUrl';
import { buildWhatsAppUrl } from '@utils/urls';

import { useOrderTexts } from '../hooks/useOrderTexts';

const AVATAR_SIZE = 46;

function CounterpartIdentity({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { counterpartName } = useOrderTexts(order);
  const { name, avatarUrl, ratingAvg, ratingCount } = order.counterpart;
  const content = (
    <>
      <Avatar name={name} uri={avatarUrl} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <Text variant="title" color={name ? 'textPrimary' : 'textSecondary'}>
          {counterpartName}
        </Text>
        {name ? <Rating average={ratingAvg} count={ratingCount} /> : null}
      </View>
    </>
  );

  if (order.role === 'cook' || !name) return <View style={styles.identity}>{content}</View>;
  return (
    <PressableScale
      accessibilityLabel={t('detail.viewKitchen', { name })}
      pressedScale={motion.pressedScale.row}
      onPress={() => navigation.navigate('KitchenDetail', { kitchenId: order.kitchenId })}
      style={styles.identity}
    >
      {content}
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </PressableScale>
  );
}

function ContactButtons({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const { unreadMessages } = useOrderTexts(order);
  const { phoneE164 } = order.counterpart;
  const chatLabel = t(order.canChat ? 'actions.chat' : 'actions.chatHistory');
  const whatsAppMessage = t('detail.whatsAppMessage', { reference: order.reference });

  return (
    <View style={styles.buttons}>
      <View style={styles.button}>
        <Button
          label={chatLabel}
          accessibilityLabel={unreadMessages ? `${chatLabel}, ${unreadMessages}` : chatLabel}
          icon={MessageCircle}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Chat', { orderId: order.id })}
        />
        <CountBadge count={order.unreadMessageCount} style={styles.count} />
      </View>
      {phoneE164 ? (
        <View style={styles.button}>
          <Button
            label={t('actions.whatsApp')}
            icon={Phone}
            variant="outline"
            size="small"
            onPress={() => openUrl(buildWhatsAppUrl(phoneE164, whatsAppMessage))}
          />
        </View>
      ) : null}
    </View>
  );
}

export function CounterpartCard({ order }: { order: Order }) {
  const { t } = useTranslation(['orders', 'moderation']);
  const styles = useStyles();
  // An accepted order outlives a block, a suspension or a deletion, without its contact data.
  const isContactRevoked = order.status !== 'requested' && !order.finishedAt && !order.canChat;

  return (
    <Card style={styles.card}>
      <CounterpartIdentity order={order} />
      {(order.canChat || order.messageCount > 0) && <ContactButtons order={order} />}
      {isContactRevoked && <Notice tone="warning" message={t('moderation:contactRevoked')} />}
      {order.status === 'requested' && order.role === 'customer' && (
        <Text variant="bodySmall" color="textSecondary">
          {t('detail.contactPending')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  count: { position: 'absolute', top: -spacing.xs, right: 0, pointerEvents: 'none' },
}));

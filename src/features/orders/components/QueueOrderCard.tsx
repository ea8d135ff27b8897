import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { createStyles, motion } from '@app/theme';
import { Button, Card, Photo, PressableScale, Rating, Text, useToast } from '@components/ui';

import { useOrderTexts } from '../hooks/useOrderTexts';
import { getAdvanceStatus } from '../orderStatus';
import type { CancellationRequest } from './CancelOrderSheet';
import { ResponseDeadlineBadge, StatusBadge, UnreadBadge } from './OrderBadges';
import { OrderCheckbox } from './OrderCheckbox';
import { OrderInstructions } from './OrderInstructions';
import { StatusButton } from './StatusButton';

const PHOTO_SIZE = 48;

interface QueueOrderCardProps {
  order: Order;
  isSelected: boolean;
  onSelectedChange: (orders: Order[], isSelected: boolean) => void;
  onDecline: (request: CancellationRequest) => void;
}

export const QueueOrderCard = memo(function QueueOrderCard({
  order,
  isSelected,
  onSelectedChange,
  onDecline,
}: QueueOrderCardProps) {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const texts = useOrderTexts(order);
  const { reference, counterpart } = order;
  const advanceStatus = getAdvanceStatus(order);
  const isWaiting = order.status === 'requested';

  // The card moves to another group, often off screen.
  function announceStatus({ status }: Order): void {
    showToast({
      tone: 'success',
      message: t('statusChanged', { reference, status: t(`status.${status}`) }),
    });
  }

  return (
    <Card padding="none" style={[styles.card, isSelected && styles.selected]}>
      <PressableScale
        accessibilityLabel={[
          texts.title,
          texts.counterpartName,
          texts.reference,
          texts.total,
          texts.unreadMessages,
        ]
          .filter(Boolean)
          .join(', ')}
        pressedScale={motion.pressedScale.row}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        style={styles.content}
      >
        <View style={[styles.heading, advanceStatus && styles.besideCheckbox]}>
          <Photo uri={order.thumbnailUrl} size={PHOTO_SIZE} />
          <View style={styles.fill}>
            <Text variant="title" numberOfLines={3}>
              {texts.item}
            </Text>
            <View style={styles.customer}>
              <Text color="textSecondary" numberOfLines={1} style={styles.customerName}>
                {texts.counterpartName}
              </Text>
              {counterpart.name ? <Rating average={counterpart.ratingAvg} /> : null}
            </View>
          </View>
        </View>
        {order.choices.length > 0 && (
          <View style={styles.choices}>
            {order.choices.map(({ name, option }) => (
              <Text key={name} color="textSecondary">
                {`${name}: `}
                <Text variant="buttonSmall">{option}</Text>
              </Text>
            ))}
          </View>
        )}
        <OrderInstructions order={order} showsAddress />
        <View style={styles.footer}>
          <View style={styles.badges}>
            {isWaiting && order.deadlineAt ? (
              <ResponseDeadlineBadge deadlineAt={order.deadlineAt} />
            ) : (
              <StatusBadge order={order} />
            )}
            <UnreadBadge order={order} />
          </View>
          <Text variant="caption" color="textSecondary">
            {reference}
          </Text>
          <Text variant="price">{texts.total}</Text>
        </View>
      </PressableScale>
      {advanceStatus && (
        <>
          <OrderCheckbox
            label={t('queue.select', { reference })}
            isChecked={isSelected}
            onChange={isChecked => onSelectedChange([order], isChecked)}
          />
          <View style={styles.actions}>
            {order.allowedStatuses.includes('declined') && (
              <Button
                label={t('actions.declined')}
                variant="dangerText"
                size="small"
                disabled={isOffline}
                onPress={() => onDecline({ order, status: 'declined' })}
              />
            )}
            <View style={styles.primaryAction}>
              <StatusButton
                order={order}
                status={advanceStatus}
                variant={isWaiting && !isSelected ? 'primary' : 'secondary'}
                size="medium"
                onUpdated={announceStatus}
              />
            </View>
          </View>
        </>
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { borderWidth: 2, borderColor: colors.surfaceRaised },
  selected: { borderColor: colors.textAccent },
  content: { gap: spacing.sm, padding: spacing.lg - 2 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  besideCheckbox: { paddingRight: spacing.xxl },
  fill: { flex: 1 },
  customer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  customerName: { flexShrink: 1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xxs },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  primaryAction: { flexGrow: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg - 2,
    paddingBottom: spacing.lg - 2,
  },
}));

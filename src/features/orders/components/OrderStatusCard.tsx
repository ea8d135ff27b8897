import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { useFormatters } from '@app/i18n';
import { createStyles } from '@app/theme';
import { Badge, GradientCard, Text } from '@components/ui';

import { getCancellationCause } from '../cancellationCause';
import { isCancellationStatus } from '../orderStatus';
import { buildOrderSteps } from '../orderTimeline';
import { ResponseDeadlineBadge, StatusBadge } from './OrderBadges';

function ResponseDeadline({ role, deadlineAt }: { role: Order['role']; deadlineAt: string }) {
  const { t } = useTranslation('orders');
  const format = useFormatters();

  return role === 'cook' ? (
    <ResponseDeadlineBadge deadlineAt={deadlineAt} tone="accent" />
  ) : (
    <Badge tone="onBrand" label={t('responseDeadline', { time: format.time(deadlineAt) })} />
  );
}

export function OrderStatusCard({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const { role, status, deadlineAt, cancelReason } = order;
  const isCancelled = isCancellationStatus(status);

  return (
    <GradientCard variant={isCancelled ? 'neutral' : 'brand'} style={styles.card}>
      <View style={styles.badges}>
        <StatusBadge order={order} tone="onBrand" />
        {status === 'requested' && deadlineAt && (
          <ResponseDeadline role={role} deadlineAt={deadlineAt} />
        )}
      </View>
      <Text accessibilityRole="header" aria-live="polite" variant="display3" color="onPrimary">
        {t(`headline.${role}.${status}`)}
      </Text>
      <Text color="onPrimaryMuted">
        {isCancelled
          ? t(`cancellation.${getCancellationCause(order)}`)
          : t(`guidance.${role}.${status}`)}
      </Text>
      {cancelReason ? (
        <Text variant="title" color="onPrimary" style={styles.reason}>
          {t('cancellation.reason', { reason: cancelReason })}
        </Text>
      ) : null}
      {!order.finishedAt && (
        <View style={styles.progress}>
          {buildOrderSteps(order).map(step => (
            <View
              key={step.status}
              style={[styles.segment, step.state !== 'upcoming' && styles.reachedSegment]}
            />
          ))}
        </View>
      )}
    </GradientCard>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.sm },
  reason: { marginTop: spacing.sm },
  progress: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.md },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimaryOverlay,
  },
  reachedSegment: { backgroundColor: colors.accent },
}));

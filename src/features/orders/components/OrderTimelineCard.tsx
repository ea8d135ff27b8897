import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { useFormatters } from '@app/i18n';
import { spacing } from '@app/theme';
import { Card, SectionHeader, Timeline } from '@components/ui';

import { buildOrderSteps } from '../orderTimeline';

export function OrderTimelineCard({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const format = useFormatters();

  function formatEventTime(createdAt: string): string {
    return isSameDay(createdAt, order.createdAt)
      ? format.time(createdAt)
      : format.dateTime(createdAt);
  }

  const steps = buildOrderSteps(order).map(({ status, state, createdAt }) => ({
    key: status,
    state,
    title: status === 'requested' ? t('detail.requestedStep') : t(`status.${status}`),
    time: createdAt && formatEventTime(createdAt),
  }));

  return (
    <Card style={styles.card}>
      <SectionHeader title={t('detail.progress')} />
      <Timeline steps={steps} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });

import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order, OrderAdvance } from '@api/endpoints/orders';
import { useIsOffline } from '@api/useIsOffline';
import { createStyles, spacing } from '@app/theme';
import {
  Button,
  IconButton,
  Notice,
  Sheet,
  triggerHaptic,
  useTabBarHeight,
  useToast,
} from '@components/ui';
import { useErrorToast } from '@components/useErrorToast';

import { useAdvanceOrders } from '../hooks/useOrderMutations';
import type { OrderSelection } from '../hooks/useOrderSelection';

export const SELECTION_BAR_HEIGHT = 76;

interface BatchReport {
  updatedCount: number;
  failures: { order: Order; message: string }[];
}

function getBatchName([firstUpdate, ...otherUpdates]: OrderAdvance[]) {
  return firstUpdate && otherUpdates.every(update => update.status === firstUpdate.status)
    ? firstUpdate.status
    : 'mixed';
}

function BatchReportSheet({
  updatedCount,
  failures,
  onClose,
}: BatchReport & { onClose: () => void }) {
  const { t } = useTranslation(['orders', 'common', 'reviews']);

  return (
    <Sheet
      visible
      onClose={onClose}
      overline={updatedCount > 0 ? t('queue.updated', { count: updatedCount }) : undefined}
      title={t('queue.failed', { count: failures.length })}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      {failures.map(({ order, message }) => (
        <Notice
          key={order.id}
          tone="error"
          title={`${order.reference} · ${order.title || t('reviews:cravingOrder')}`}
          message={message}
        />
      ))}
    </Sheet>
  );
}

export function SelectionBar({
  orders,
  selection,
}: {
  orders: Order[];
  selection: OrderSelection;
}) {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const showToast = useToast();
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const paddingBottom = useTabBarHeight() + spacing.md;
  const { mutateAsync, isPending } = useAdvanceOrders();
  const [report, setReport] = useState<BatchReport | null>(null);
  const { updates, clearSelection } = selection;

  async function advanceSelectedOrders(): Promise<void> {
    try {
      const result = await mutateAsync(updates);
      const updatedCount = result.orders.length;
      const failures = orders.flatMap(order => {
        const failure = result.failures.find(({ orderId }) => orderId === order.id);
        return failure ? [{ order, message: failure.error.message }] : [];
      });
      clearSelection();
      triggerHaptic(failures.length > 0 ? 'error' : 'success');
      if (failures.length > 0) setReport({ updatedCount, failures });
      else showToast({ tone: 'success', message: t('queue.updated', { count: updatedCount }) });
    } catch (error) {
      triggerHaptic('error');
      showError(error);
    }
  }

  return (
    <>
      {updates.length > 0 && (
        <View style={[styles.bar, { paddingBottom }]}>
          <IconButton
            icon={X}
            label={t('queue.clearSelection')}
            onPress={clearSelection}
            style={styles.clear}
          />
          <Button
            label={t(`queue.batch.${getBatchName(updates)}`, { count: updates.length })}
            size="medium"
            loading={isPending}
            disabled={isOffline}
            onPress={() => void advanceSelectedOrders()}
            style={styles.button}
          />
        </View>
      )}
      {report && <BatchReportSheet {...report} onClose={() => setReport(null)} />}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.bottomBar,
  },
  clear: { backgroundColor: colors.surfaceMuted },
  button: { flex: 1 },
}));

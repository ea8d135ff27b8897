import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { flattenPages } from '@api/pagination';
import { spacing } from '@app/theme';
import { PagedList } from '@components/PagedList';
import { useBottomPadding } from '@components/ui';
import { PausedKitchenNotice } from '@features/menu/components/PausedKitchenNotice';
import { PushPermissionCard } from '@features/notifications/components/PushPermissionCard';

import { useKitchenDaySummary } from '../hooks/useKitchenDaySummary';
import { useOrders } from '../hooks/useOrders';
import { useOrderSelection } from '../hooks/useOrderSelection';
import { buildQueueRows, type QueueRow } from '../queueRows';
import { CancelOrderSheet, type CancellationRequest } from './CancelOrderSheet';
import { DaySummaryCard } from './DaySummaryCard';
import { EmptyOrderList } from './EmptyOrderList';
import { QueueGroupHeader } from './QueueGroupHeader';
import { QueueOrderCard } from './QueueOrderCard';
import { SELECTION_BAR_HEIGHT, SelectionBar } from './SelectionBar';

function getRowType(row: QueueRow): string {
  return row.type;
}

export function CookQueue() {
  const { t } = useTranslation('orders');
  const query = useOrders('cook', 'active');
  const { refetch: refetchSummary } = useKitchenDaySummary();
  const orders = useMemo(() => flattenPages(query.data), [query.data]);
  const rows = useMemo(() => buildQueueRows(orders), [orders]);
  const selection = useOrderSelection(orders);
  const [cancellation, setCancellation] = useState<CancellationRequest | null>(null);
  const paddingBottom =
    useBottomPadding() + (selection.updates.length > 0 ? SELECTION_BAR_HEIGHT : 0);
  // The permission card would push waiting orders below the fold.
  const canPromptForPush = query.isSuccess && !orders.some(order => order.status === 'requested');

  function renderRow({ item: row }: { item: QueueRow }) {
    return row.type === 'header' ? (
      <QueueGroupHeader name={row.id} orders={row.orders} selection={selection} />
    ) : (
      <QueueOrderCard
        order={row.order}
        isSelected={selection.isSelected(row.order)}
        onSelectedChange={selection.setSelected}
        onDecline={setCancellation}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        rows={rows}
        renderItem={renderRow}
        getItemType={getRowType}
        refetch={() => Promise.all([query.refetch(), refetchSummary()])}
        header={
          <View style={[styles.header, rows.length === 0 && styles.headerWithoutRows]}>
            <PausedKitchenNotice message={t('queue.paused')} resumeLabel={t('queue.resume')} />
            {/* The list's error state retries the summary too. */}
            {!query.isLoadingError && <DaySummaryCard />}
            {canPromptForPush && <PushPermissionCard reason="kitchen" />}
          </View>
        }
        empty={<EmptyOrderList role="cook" state="active" />}
        contentContainerStyle={{ paddingBottom }}
      />
      <SelectionBar orders={orders} selection={selection} />
      {cancellation && <CancelOrderSheet {...cancellation} onClose={() => setCancellation(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  // The first group header brings its own top margin.
  headerWithoutRows: { paddingBottom: spacing.md },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { MIN_TOUCH_SIZE, spacing } from '@app/theme';
import { SectionHeader } from '@components/ui';

import type { OrderSelection } from '../hooks/useOrderSelection';
import { getAdvanceStatus } from '../orderStatus';
import type { QueueGroupName } from '../queueRows';

interface QueueGroupHeaderProps {
  name: QueueGroupName;
  orders: Order[];
  selection: OrderSelection;
}

export function QueueGroupHeader({ name, orders, selection }: QueueGroupHeaderProps) {
  const { t } = useTranslation('orders');
  const isGroupSelected = orders.every(selection.isSelected);
  const selectAction = {
    label: t(isGroupSelected ? 'queue.deselectAll' : 'queue.selectAll'),
    onPress: () => selection.setSelected(orders, !isGroupSelected),
  };

  return (
    <SectionHeader
      title={`${t(`queue.groups.${name}`)} · ${orders.length}`}
      action={orders.filter(getAdvanceStatus).length > 1 ? selectAction : undefined}
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginBottom: -spacing.sm },
});

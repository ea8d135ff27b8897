import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OrderListState } from '@api/endpoints/orders';
import { spacing } from '@app/theme';
import { SegmentedControl } from '@components/ui';

interface OrderListTabsProps {
  value: OrderListState;
  onChange: (state: OrderListState) => void;
}

export function OrderListTabs({ value, onChange }: OrderListTabsProps) {
  const { t } = useTranslation('orders');
  const options = (['active', 'history'] as const).map(state => ({
    value: state,
    label: t(`lists.${state}`),
  }));

  return (
    <SegmentedControl options={options} value={value} onChange={onChange} style={styles.tabs} />
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});

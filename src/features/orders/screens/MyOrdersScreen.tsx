import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { OrderListState } from '@api/endpoints/orders';
import { useIsOffline } from '@api/useIsOffline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme';
import { PagedList } from '@components/PagedList';
import { Button, Notice, Screen, TabHeader } from '@components/ui';
import { OwnCravingCard } from '@features/cravings/components/OwnCravingCard';

import { EmptyOrderList } from '../components/EmptyOrderList';
import { OrderCard } from '../components/OrderCard';
import { OrderListTabs } from '../components/OrderListTabs';
import { PendingReviewPrompt } from '../components/PendingReviewPrompt';
import { useCustomerActivity, type ActivityRow } from '../hooks/useCustomerActivity';
import { useOrderListState } from '../hooks/useOrderListState';

// On a narrower screen, the craving button's icon would wrap the title.
const MIN_WIDTH_FOR_ICON = 360;

function renderRow({ item: row }: { item: ActivityRow }) {
  return row.type === 'order' ? (
    <OrderCard order={row.order} />
  ) : (
    <OwnCravingCard craving={row.craving} />
  );
}

function getRowType(row: ActivityRow): string {
  return row.type;
}

function ActivityList({ state }: { state: OrderListState }) {
  const { t } = useTranslation(['orders', 'common']);
  const isOffline = useIsOffline();
  const { rows, query, hasCravingsError, refetch } = useCustomerActivity(state);
  const retryAction = { label: t('common:actions.retry'), onPress: () => void refetch() };

  return (
    <PagedList
      query={query}
      rows={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      refetch={refetch}
      header={
        <>
          {hasCravingsError && !isOffline && (
            <Notice
              tone="warning"
              message={t('cravingsFailed')}
              action={retryAction}
              style={styles.headerItem}
            />
          )}
          {state === 'active' && <PendingReviewPrompt style={styles.headerItem} />}
        </>
      }
      empty={<EmptyOrderList role="customer" state={state} />}
    />
  );
}

export function MyOrdersScreen() {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const [state, setState] = useOrderListState();
  const { width } = useWindowDimensions();
  const cravingButton = (
    <Button
      label={t('craving')}
      icon={width >= MIN_WIDTH_FOR_ICON ? Sparkles : undefined}
      variant="secondary"
      size="small"
      disabled={isOffline}
      onPress={() => navigation.navigate('CravingForm')}
    />
  );

  return (
    <Screen header={<TabHeader title={t('titles.customer')} actions={cravingButton} />}>
      <OrderListTabs value={state} onChange={setState} />
      <ActivityList key={state} state={state} />
    </Screen>
  );
}

const styles = StyleSheet.create({ headerItem: { marginBottom: spacing.md } });

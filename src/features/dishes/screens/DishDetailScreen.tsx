import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RootStackParamList, ScreenProps } from '@app/navigation/routes';
import { radii, spacing } from '@app/theme';
import { QueryState } from '@components/QueryState';
import { AppBar, Screen, Skeleton, SkeletonGroup } from '@components/ui';

import { OrderForm } from '../components/OrderForm';
import { useDish } from '../hooks/useDish';
import { useOrderDefaults } from '../hooks/useOrderDefaults';

export function DishDetailScreen({ route: { params } }: ScreenProps<'DishDetail'>) {
  // Navigating to the focused route only replaces its params, and the form must start again.
  return <DishDetail key={`${params.dishId}:${params.reorderOrderId}`} {...params} />;
}

function DishDetail({ dishId, reorderOrderId }: RootStackParamList['DishDetail']) {
  const { t } = useTranslation('dishes');
  const query = useDish(dishId);
  const defaults = useOrderDefaults(reorderOrderId, query.isFetching);

  return (
    <QueryState
      query={{
        ...query,
        data: query.data && defaults ? { dish: query.data, defaults } : undefined,
      }}
      skeleton={<DishSkeleton />}
      renderFallback={fallback => (
        <Screen scroll header={<AppBar title={t('title')} />}>
          {fallback}
        </Screen>
      )}
    >
      {formProps => <OrderForm {...formProps} />}
    </QueryState>
  );
}

function DishSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={240} radius={radii.card} />
      <View style={styles.row}>
        <Skeleton width="60%" height={26} />
        <Skeleton width={56} height={26} />
      </View>
      <Skeleton width="90%" />
      <Skeleton width="55%" />
      <Skeleton height={72} radius={radii.card} />
      <View style={styles.row}>
        <Skeleton width="48%" height={110} radius={radii.field} />
        <Skeleton width="48%" height={110} radius={radii.field} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.sm },
});

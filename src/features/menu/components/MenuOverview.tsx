import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@api/ApiError';
import type { MenuDish } from '@api/endpoints/menu';
import { radii, spacing } from '@app/theme';
import { Notice, Skeleton } from '@components/ui';

import { useLastMenu } from '../hooks/useLastMenu';
import { useOwnKitchen } from '../hooks/useOwnKitchen';
import { selectTodaysDishes } from '../menuSections';
import { PauseSwitch } from './PauseSwitch';
import { TodayCard } from './TodayCard';

const SKELETON_HEIGHT = 240;

export function MenuOverview({ dishes }: { dishes: MenuDish[] }) {
  const { t } = useTranslation();
  const kitchenQuery = useOwnKitchen();
  const lastMenuQuery = useLastMenu();
  const kitchen = kitchenQuery.data;
  const failedQuery = [kitchenQuery, lastMenuQuery].find(query => query.isLoadingError);

  return (
    <View style={styles.overview}>
      {failedQuery && (
        <Notice
          tone="error"
          message={getErrorMessage(failedQuery.error)}
          action={{ label: t('actions.retry'), onPress: () => void failedQuery.refetch() }}
        />
      )}
      {kitchenQuery.isLoading && <Skeleton height={SKELETON_HEIGHT} radius={radii.card} />}
      {kitchen && (
        <TodayCard
          kitchen={kitchen}
          todaysDishes={selectTodaysDishes(dishes)}
          lastMenu={lastMenuQuery.data ?? null}
        />
      )}
      <PauseSwitch />
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.md, paddingBottom: spacing.md } });

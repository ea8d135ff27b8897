import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@api/ApiError';
import type { MenuDish } from '@api/endpoints/menu';
import { useIsOffline } from '@api/useIsOffline';
import { radii, spacing } from '@app/theme';
import { Notice, Skeleton, useToast } from '@components/ui';

import { useLastMenu } from '../hooks/useLastMenu';
import { useOwnKitchen, useSetKitchenActivity } from '../hooks/useOwnKitchen';
import { selectTodaysDishes } from '../menuSections';
import { SwitchCard } from './SwitchCard';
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
      {kitchen && dishes.length > 0 && (
        <TodayCard
          kitchen={kitchen}
          todaysDishes={selectTodaysDishes(dishes)}
          lastMenu={lastMenuQuery.data ?? null}
        />
      )}
      {kitchen && <PauseSwitch isActive={kitchen.active} />}
    </View>
  );
}

function PauseSwitch({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation('menu');
  const isOffline = useIsOffline();
  const showToast = useToast();
  const activity = useSetKitchenActivity();

  return (
    <SwitchCard
      icon={Pause}
      label={t('pause.label')}
      description={isActive ? undefined : t('pause.pausedHint')}
      value={!isActive}
      disabled={isOffline || activity.isPending}
      onValueChange={isPaused =>
        activity.mutate(!isPaused, {
          onError: error => showToast({ message: getErrorMessage(error), tone: 'error' }),
        })
      }
    />
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.md, paddingBottom: spacing.md } });

import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@api/ApiError';
import type { MenuDish } from '@api/endpoints/menu';
import { useIsOffline } from '@api/useIsOffline';
import { radii, spacing } from '@app/theme';
import { Notice, Skeleton, useToast } from '@components/ui';

import { useOwnKitchen, useSetKitchenActivity } from '../hooks/useOwnKitchen';
import { selectTodaysDishes } from '../menuSections';
import { SwitchCard } from './SwitchCard';
import { TodayCard } from './TodayCard';

const SKELETON_HEIGHT = 240;

export function MenuOverview({ dishes }: { dishes: MenuDish[] }) {
  const { t } = useTranslation(['menu', 'common']);
  const kitchenQuery = useOwnKitchen();
  const kitchen = kitchenQuery.data;

  if (kitchenQuery.isLoading) {
    return <Skeleton height={SKELETON_HEIGHT} radius={radii.card} />;
  }
  if (!kitchen) {
    return kitchenQuery.isError ? (
      <Notice
        tone="error"
        message={getErrorMessage(kitchenQuery.error)}
        action={{ label: t('common:actions.retry'), onPress: () => void kitchenQuery.refetch() }}
      />
    ) : null;
  }
  return (
    <View style={styles.overview}>
      {dishes.length > 0 && (
        <TodayCard kitchen={kitchen} todaysDishes={selectTodaysDishes(dishes)} />
      )}
      <PauseSwitch isActive={kitchen.active} />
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

import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@api/ApiError';
import type { LastMenu, MenuDish } from '@api/endpoints/menu';
import { useIsOffline } from '@api/useIsOffline';
import { radii, spacing } from '@app/theme';
import { ListGroup, ListRow, Notice, Skeleton, SwitchRow, useToast } from '@components/ui';

import { useLastMenu } from '../hooks/useLastMenu';
import { useOwnKitchen, useSetKitchenActivity } from '../hooks/useOwnKitchen';
import { selectTodaysDishes } from '../menuSections';
import { RepeatMenuSheet } from './RepeatMenuSheet';
import { TodayCard } from './TodayCard';

const SKELETON_HEIGHT = 240;

export function MenuOverview({ dishes }: { dishes: MenuDish[] }) {
  const { t } = useTranslation(['menu', 'common']);
  const isOffline = useIsOffline();
  const kitchenQuery = useOwnKitchen();
  const lastMenu = useLastMenu();
  // A copy, because `lastMenu` becomes null while the sheet that publishes it is still open.
  const [previewedMenu, setPreviewedMenu] = useState<LastMenu | null>(null);
  const kitchen = kitchenQuery.data;
  const todaysDishes = selectTodaysDishes(dishes);
  const isDayStarted = todaysDishes.length > 0;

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
        <TodayCard
          kitchen={kitchen}
          todaysDishes={todaysDishes}
          lastMenu={isDayStarted ? null : lastMenu}
          onRepeat={() => setPreviewedMenu(lastMenu)}
        />
      )}
      <ListGroup>
        {isDayStarted && lastMenu && (
          <ListRow
            icon={Repeat}
            title={t('repeat.action')}
            disabled={isOffline}
            onPress={() => setPreviewedMenu(lastMenu)}
          />
        )}
        <PauseSwitch isActive={kitchen.active} />
      </ListGroup>
      {previewedMenu && (
        <RepeatMenuSheet lastMenu={previewedMenu} onClose={() => setPreviewedMenu(null)} />
      )}
    </View>
  );
}

function PauseSwitch({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation('menu');
  const isOffline = useIsOffline();
  const showToast = useToast();
  const activity = useSetKitchenActivity();

  return (
    <SwitchRow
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
